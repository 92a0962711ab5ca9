import { useTranslation } from 'react-i18next';
import { isRunning, tripStep } from '#domain/trip.js';
import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { Card, LabelValue, Text } from '../../../../components';
import { dotted, formatRoute } from '../../../../format';
import { ContactButtons } from '../../../common/contact';

/** The winner, how far it has got, and how to reach it. */
export function TransporterCard({ request }) {
  const { t } = useTranslation();
  const { award, contact } = request;
  if (!isRunning(award)) return null;
  return (
    <Card title={award.transporterName} icon="truck-outline">
      <Text tone="muted">{t(`requests.job.${tripStep(award)}`)}</Text>
      <LabelValue
        label={t('load.truck')}
        value={award.truckNumber && formatTruckNumber(award.truckNumber)}
      />
      <LabelValue
        selectable
        label={t('requests.job.driver')}
        value={dotted(award.driverName, award.driverPhone && formatPhone(award.driverPhone))}
      />
      <LabelValue selectable label={t('papers.lrNumber')} value={award.lrNumber} />
      {contact ? (
        <ContactButtons
          phone={contact.phone}
          message={dotted(request.shipperName, `#${request.number}`, formatRoute(request))}
        />
      ) : (
        <Text tone="muted">{t('errors.company_closed')}</Text>
      )}
    </Card>
  );
}
