import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_STATES } from '#domain/requests.js';
import { Chips, IconButton, PagedList, RecordCard, Screen, SearchField } from '../../../components';
import { dotted, filterOptionsOf, formatCount, formatLoad, formatNearDay } from '../../../format';
import { useCan, useServerList, useUser } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { requestStatus } from '../../common/request/requestStatus';
import { MonthPrompt } from '../payments/MonthPrompt';
import { keyFigureOf, titleOf } from './requestWords';

function RequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const { loadDate, transporterName, mode } = request;
  const rows = [
    { icon: 'truck-outline', text: formatLoad(request) },
    {
      icon: 'calendar-outline',
      text: loadDate && t('load.loadingOn', { day: formatNearDay(loadDate) }),
    },
    { icon: 'domain', text: transporterName },
  ];
  return (
    <RecordCard
      number={dotted(`#${request.number}`, mode && t(`requests.modes.${mode}`))}
      status={requestStatus(request, t)}
      title={titleOf(request, t)}
      rows={rows}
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
  const [state, setState] = useState('');
  const list = useServerList('/requests', { q, state });
  const count = list.summary?.count;
  const filtered = Boolean(q || state);

  const create = () => navigation.navigate('NewRequest');
  const states = filterOptionsOf(t, 'load.states', REQUEST_STATES);
  const filters = (
    <>
      <SearchField label={t('requests.search')} onSearch={setSearch} />
      <Chips
        scroll
        label={t('requests.filter')}
        options={states}
        value={state}
        onChange={setState}
      />
    </>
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
      <MonthPrompt month={list.summary?.monthToChoose} />
    </Screen>
  );
}
