import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { IconButton, PagedList, RecordCard, Screen } from '../../../components';
import { dotted, formatCount, formatLoad, formatNearDay } from '../../../format';
import { useCan, useLastKnown, useServerList, useUser } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { requestStatus } from '../../common/request/requestStatus';
import { MonthPrompt } from '../payments/MonthPrompt';
import { RequestFilters } from './RequestFilters';
import { captionOf, keyFigureOf, titleOf } from './requestWords';

function RequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const { loadDate, transporterName, truckNumber, needs = [] } = request;
  // The card's figure already says that it waits for the award, or is late.
  const unsaid = needs.filter((need) => !['award', 'late'].includes(need));
  const need = dotted(...unsaid.map((one) => t(`requests.needs.${one}`)));
  const party = dotted(transporterName, truckNumber && formatTruckNumber(truckNumber));
  const rows = [
    { icon: 'domain', text: party },
    { icon: 'truck-outline', text: formatLoad(request) },
    {
      icon: 'calendar-outline',
      text: loadDate && t('load.loadingOn', { day: formatNearDay(loadDate) }),
    },
  ];
  return (
    <RecordCard
      number={captionOf(request, t)}
      status={requestStatus(request, t)}
      title={titleOf(request, t)}
      rows={[{ icon: 'alert-outline', tone: 'amber', text: need }, ...rows]}
      asRow={{ party, rows, ...(need && { note: need, noteTone: 'amber' }) }}
      onPress={onPress}
      {...keyFigureOf(request, t)}
    />
  );
}

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const { companyName } = useUser();
  const mayCreate = useCan('manageRequests');
  const [q, setSearch] = useState('');
  const [filter, setFilter] = useState({ state: '' });
  const list = useServerList('/requests', { q, ...filter });
  const needCounts = useLastKnown(list.summary?.needCounts);
  const { count, monthToChoose } = list.summary ?? {};
  const filtered = Boolean(q || filter.state || filter.need);

  const create = () => navigation.navigate('NewRequest');
  const filters = (
    <RequestFilters
      filter={filter}
      needCounts={needCounts}
      onSearch={setSearch}
      onChange={setFilter}
    />
  );
  return (
    <Screen
      scroll={false}
      title={t('requests.title')}
      subtitle={dotted(
        companyName,
        count > 0 && t('requests.count', { count, shown: formatCount(count) }),
      )}
      right={
        <>
          <Bell />
          {mayCreate && (
            <IconButton filled icon="plus" label={t('requests.new')} onPress={create} />
          )}
        </>
      }
    >
      <PagedList
        list={list}
        header={filtered || count !== 0 ? filters : null}
        filtered={filtered}
        empty={{
          icon: 'clipboard-text-outline',
          title: t('requests.emptyTitle'),
          hint: t(mayCreate ? 'requests.emptyHint' : 'requests.emptyHintForStaff'),
          action: mayCreate && { icon: 'plus', label: t('requests.create'), onPress: create },
        }}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('Request', { id: request.id })}
          />
        )}
      />
      {monthToChoose && <MonthPrompt key={monthToChoose} month={monthToChoose} />}
    </Screen>
  );
}
