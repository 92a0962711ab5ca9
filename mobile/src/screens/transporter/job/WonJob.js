import { useTranslation } from 'react-i18next';
import { canEndAward } from '#domain/trip.js';
import { formatPhone } from '#domain/formatPhone.js';
import { Card, Row, Screen, StaleNotice } from '../../../components';
import { formatRequestName, formatRoute } from '../../../format';
import { useWithWaiting } from '../../../services/outbox/withWaiting';
import { ContactButtons } from '../../common/contact';
import { PapersCard } from '../../common/job/PapersCard';
import { TripTimeline } from '../../common/job/TripTimeline';
import { UnsentNotices } from '../../common/job/UnsentNotices';
import { MoneyCard } from '../../common/money/MoneyCard';
import { LinkedRequests } from '../../common/request/LinkedRequests';
import { LoadCard } from '../../common/request/LoadCard';
import { BackOut } from './BackOut';
import { CostCard } from './CostCard';
import { NextStep } from './NextStep';
import { TruckCard } from './TruckCard';

function ShipperCard({ request }) {
  const { t } = useTranslation();
  const { contact, number, shipperName } = request;
  if (!contact) return null;
  return (
    <Card>
      <Row
        icon="domain"
        title={shipperName}
        hint={contact.name}
        meta={formatPhone(contact.phone)}
      />
      <ContactButtons
        phone={contact.phone}
        message={t('trip.whatsApp', { number, route: formatRoute(request) })}
      />
    </Card>
  );
}

/** The screen of a request whose running award is the viewer's. `query` must hold its data. */
export function WonJob({ query }) {
  const saved = query.data;
  const request = useWithWaiting(saved);
  // Once the goods are delivered, the money is what the screen is opened for.
  const isDelivered = Boolean(request.award.deliveredAt);
  const money = <MoneyCard request={saved} />;
  return (
    <Screen
      title={formatRoute(request)}
      subtitle={formatRequestName(request)}
      onRefresh={query.refetch}
    >
      <UnsentNotices requestId={request.id} />
      <NextStep request={request} />
      {/* Below the buttons, so that a signal that comes and goes never moves them. */}
      <StaleNotice query={query} />
      {isDelivered && money}
      <TruckCard request={request} />
      <ShipperCard request={request} />
      <LoadCard request={request} />
      <PapersCard request={saved} />
      {!isDelivered && money}
      <CostCard request={saved} />
      <TripTimeline request={saved} />
      <LinkedRequests request={saved} />
      {canEndAward(request.award) && <BackOut request={request} />}
    </Screen>
  );
}
