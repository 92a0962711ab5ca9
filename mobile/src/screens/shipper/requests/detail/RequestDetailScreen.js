import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, dataOf, Loaded, Screen } from '../../../../components';
import { dotted } from '../../../../format';
import { useServerData } from '../../../../hooks';
import { useNewsRead } from '../../../common/inbox/useNewsRead';
import { PapersCard } from '../../../common/job/PapersCard';
import { TripTimeline } from '../../../common/job/TripTimeline';
import { MoneyCard } from '../../../common/money/MoneyCard';
import { LoadCard } from '../../../common/request/LoadCard';
import { titleOf } from '../requestWords';
import { InviteesCard } from './InviteesCard';
import { PriceViewersCard } from './PriceViewersCard';
import { QuotesCard } from './QuotesCard';
import { Standing } from './Standing';
import { TransporterCard } from './TransporterCard';
import { useSteps } from './useSteps';

function headerOf(request, t) {
  if (!request) return { title: t('requests.one') };
  const { number, mode } = request;
  return {
    title: titleOf(request, t),
    subtitle: dotted(`#${number}`, mode && t(`requests.modes.${mode}`)),
  };
}

export function RequestDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useServerData(`/requests/${route.params.id}`);
  useNewsRead(route.params.id);
  const { steps, sheet } = useSteps(dataOf(query));
  const [next, ...others] = steps;
  return (
    <Screen
      {...headerOf(dataOf(query), t)}
      right={others.length > 0 && <ActionMenu label={t('requests.moreSteps')} actions={others} />}
      footer={next && <Button {...next} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(request) => (
          <>
            <Standing request={request} />
            <LoadCard request={request} />
            <QuotesCard request={request} />
            <TransporterCard request={request} />
            <InviteesCard request={request} />
            <PapersCard request={request} />
            <MoneyCard request={request} />
            <TripTimeline request={request} />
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
