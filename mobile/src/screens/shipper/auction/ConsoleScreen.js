import { useTranslation } from 'react-i18next';
import { isAuction } from '#domain/requests.js';
import {
  Button,
  Card,
  dataOf,
  EmptyState,
  Loaded,
  Notice,
  Screen,
  Text,
  TimeLeft,
} from '../../../components';
import { dotted, formatRoute } from '../../../format';
import { useServerData } from '../../../hooks';
import { AuctionClock } from '../../common/auction/AuctionClock';
import { KeepAwake } from '../../common/auction/KeepAwake';
import { Extension, LivePill, useIsStale } from '../../common/auction/LiveState';
import { RankingRows } from '../requests/RankingRows';

const hasAuction = (request) => isAuction(request) && Boolean(request.publishedAt);

function Standing({ request, isStale }) {
  const { t } = useTranslation();
  if (request.state !== 'open') return <Notice tone="neutral" title={t('auction.console.ended')} />;
  if (!request.live) {
    const start = (
      <TimeLeft
        until={request.auctionStartsAt}
        sentence="auction.console.startsIn"
        ended={t('auction.console.starting')}
      />
    );
    return <Notice icon="gavel" title={start} text={t('auction.console.beforeLive')} />;
  }
  if (isStale) return <Notice tone="amber" text={t('auction.staleRanking')} />;
  return <Extension request={request} />;
}

function Console({ request, isStale }) {
  const { t } = useTranslation();
  const { live, ranking, quoteCount, invitedIds } = request;
  const bidders = t('auction.console.bidders', { count: quoteCount, invited: invitedIds.length });
  return (
    <>
      {live && <KeepAwake />}
      <AuctionClock request={request} />
      <Standing request={request} isStale={isStale} />
      <Card title={bidders} icon="podium">
        {ranking?.length > 0 && <RankingRows request={request} actions />}
        {live && ranking?.length === 0 && <Text tone="muted">{t('auction.console.noBids')}</Text>}
      </Card>
    </>
  );
}

/** The shipper's view of an auction: the bidders' clock, and the ranking as it moves. */
export function ConsoleScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useServerData(`/requests/${id}`);
  const request = dataOf(query);
  const isStale = useIsStale(query);
  const isRunning = request?.state === 'open' && hasAuction(request);
  const openRequest = () => navigation.popTo('Request', { id });
  return (
    <Screen
      title={request?.publishedAt ? formatRoute(request) : t('load.live')}
      subtitle={request && dotted(`#${request.number}`, request.productName)}
      right={request?.live && <LivePill isStale={isStale} />}
      onRefresh={query.refetch}
      footer={
        request &&
        !isRunning && <Button label={t('auction.console.openRequest')} onPress={openRequest} />
      }
    >
      <Loaded query={query}>
        {() =>
          hasAuction(request) ? (
            <Console request={request} isStale={isStale} />
          ) : (
            <EmptyState icon="gavel" tone="neutral" title={t('auction.console.notAuction')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
