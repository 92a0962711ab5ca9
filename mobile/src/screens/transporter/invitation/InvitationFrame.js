import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { isAuction } from '#domain/requests.js';
import { Screen, StaleNotice, Text, TimeLeft } from '../../../components';
import { space } from '../../../theme';
import { ClockPill } from '../../common/auction/AuctionClock';
import { DetailsSheet } from '../quoting/DetailsSheet';
import { OwnQuotes } from '../quoting/OwnQuotes';
import { LoadSummary, ReturnTruck, TermsSummary } from './Summaries';

const ROOMY_HEIGHT = 760;

function Subtitle({ request }) {
  const { t } = useTranslation();
  const { number, live, state, closesAt, quoteUntil } = request;
  if (live) return `#${number} · ${t('load.live')}`;
  return (
    <>
      {`#${number} · ${t(isAuction(request) ? 'requests.modes.auction' : 'jobs.sealed')} · `}
      <TimeLeft until={state === 'open' ? closesAt : quoteUntil} sentence="invitation.closesIn" />
    </>
  );
}

function Position({ queue: { position, total } }) {
  const { t } = useTranslation();
  if (total < 2) return null;
  return (
    <Text variant="meta" tone="muted" style={{ paddingRight: space.sm }}>
      {t('invitation.position', { position, total })}
    </Text>
  );
}

// The frame is drawn again at every key and every step of a send, and these need not be.
const Summaries = memo(function Summaries({ setShowsDetails, ...summary }) {
  const onPress = () => setShowsDetails(true);
  return (
    <>
      <LoadSummary {...summary} onPress={onPress} />
      <TermsSummary {...summary} onPress={onPress} />
    </>
  );
});

/**
 * The load and its terms, above whatever the transporter can do next. It fits 360 × 640: when a
 * notice makes it `crowded`, long texts are cut to a line. A taller phone also gets the addresses.
 */
export function InvitationFrame({ query, request, queue, footer, crowded, children }) {
  const [showsDetails, setShowsDetails] = useState(false);
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT && !crowded;
  return (
    <Screen
      dense={!roomy}
      title={request.shipperName}
      subtitle={<Subtitle request={request} />}
      right={request.live ? <ClockPill request={request} /> : queue && <Position queue={queue} />}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Summaries {...{ request, crowded, roomy, setShowsDetails }} />
      {children}
      <StaleNotice query={query} />
      {showsDetails && (
        <DetailsSheet request={request} onClose={() => setShowsDetails(false)}>
          <ReturnTruck request={request} />
          <OwnQuotes request={request} />
        </DetailsSheet>
      )}
    </Screen>
  );
}
