import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, dataOf, Loaded, Screen } from '../../../../components';
import { useServerData } from '../../../../hooks';
import { useNewsRead } from '../../../common/inbox/useNewsRead';
import { PapersCard } from '../../../common/job/PapersCard';
import { TripTimeline } from '../../../common/job/TripTimeline';
import { MoneyCard } from '../../../common/money/MoneyCard';
import { LinkedRequests } from '../../../common/request/LinkedRequests';
import { LoadCard } from '../../../common/request/LoadCard';
import { captionOf, titleOf } from '../requestWords';
import { DraftCard } from './DraftCard';
import { InviteesCard } from './InviteesCard';
import { PriceViewersCard } from './PriceViewersCard';
import { QuotesCard } from './QuotesCard';
import { Standing } from './Standing';
import { TransporterCard } from './TransporterCard';
import { useSteps } from './useSteps';

export function RequestDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useServerData(`/requests/${route.params.id}`);
  const request = dataOf(query);
  useNewsRead(route.params.id);
  const { steps, sheet } = useSteps(request);
  const [next, ...others] = steps;
  return (
    <Screen
      title={request ? titleOf(request, t) : t('requests.one')}
      subtitle={request && captionOf(request, t)}
      right={others.length > 0 && <ActionMenu label={t('requests.moreSteps')} actions={others} />}
      footer={next && <Button {...next} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Standing request={request} />
            {request.state === 'closed' && <QuotesCard request={request} />}
            <LoadCard request={request} />
            <DraftCard request={request} />
            {request.state !== 'closed' && <QuotesCard request={request} />}
            <TransporterCard request={request} />
            {!request.awardedQuoteId && <InviteesCard request={request} />}
            <PapersCard request={request} />
            <MoneyCard request={request} />
            <TripTimeline request={request} />
            <LinkedRequests request={request} />
            {request.awardedQuoteId && <InviteesCard request={request} />}
            <PriceViewersCard request={request} />
            <Button
              variant="text"
              icon="history"
              label={t('requests.history')}
              onPress={() => navigation.navigate('Audit', { number: `${request.number}` })}
            />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
