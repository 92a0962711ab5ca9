import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  dataOf,
  PagedList,
  Row,
  Screen,
  SearchField,
  Segmented,
  StatusPill,
} from '../../../components';
import { hasText } from '../../../format';
import { useServerData } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { InviteSheet } from '../../common/team/InviteSheet';
import { PendingInvites } from '../../common/team/PendingInvites';
import { GroupSheet } from './GroupSheet';

const ICONS = { transporters: 'truck-outline', groups: 'account-multiple-outline' };

const namesOf = (records, ids) =>
  records
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');

export function TransportersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState('transporters');
  const [search, setSearch] = useState('');
  const [isInviting, setInviting] = useState(false);
  const [group, setGroup] = useState(null);
  const list = useServerData('/transporters');
  const { items: transporters = [], groups = [], invites } = dataOf(list) ?? {};
  const showsGroups = view === 'groups';
  const records = showsGroups ? groups : transporters;

  const transporterRow = ({ id, name, status, groupIds }) => (
    <Row
      icon={ICONS.transporters}
      tone={status === 'blocked' ? 'neutral' : 'primary'}
      title={name}
      hint={namesOf(groups, groupIds)}
      value={
        status === 'blocked' && <StatusPill soft tone="red" label={t('transporters.blocked')} />
      }
      onPress={() => navigation.navigate('Transporter', { id })}
    />
  );
  const groupRow = (one) => (
    <Row
      icon={ICONS.groups}
      title={one.name}
      hint={t('transporters.transporters.count', { count: one.memberIds.length })}
      onPress={() => setGroup(one)}
    />
  );
  const header = (
    <>
      <Segmented
        label={t('transporters.list')}
        options={Object.keys(ICONS).map((value) => ({
          value,
          label: t(`transporters.${value}.title`),
        }))}
        value={view}
        onChange={setView}
      />
      <SearchField onSearch={setSearch} />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('transporters.transporters.title')}
      subtitle={dataOf(list) && t(`transporters.${view}.count`, { count: records.length })}
      right={<Bell />}
      footer={
        <Button
          icon="plus"
          label={t(showsGroups ? 'transporters.groups.add' : 'team.invite.transporter.title')}
          onPress={() => (showsGroups ? setGroup({ name: '', memberIds: [] }) : setInviting(true))}
        />
      }
    >
      <PagedList
        list={list}
        items={records.filter(({ name }) => hasText(search, name))}
        skeleton="rows"
        header={header}
        footer={!showsGroups && !search && <PendingInvites invites={invites} />}
        filtered={Boolean(search)}
        empty={{
          icon: ICONS[view],
          title: t(`transporters.${view}.emptyTitle`),
          hint: t(`transporters.${view}.emptyHint`),
          compact: true,
        }}
        renderItem={showsGroups ? groupRow : transporterRow}
      />
      {isInviting && <InviteSheet role="transporter" onClose={() => setInviting(false)} />}
      {group && (
        <GroupSheet group={group} transporters={transporters} onClose={() => setGroup(null)} />
      )}
    </Screen>
  );
}
