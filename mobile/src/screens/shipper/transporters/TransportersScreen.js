import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  PagedList,
  Row,
  Screen,
  SearchField,
  Segmented,
  StatusPill,
  Toolbar,
} from '../../../components';
import { dotted } from '../../../format';
import { Bell } from '../../common/Bell';
import { ImportButton } from '../../common/imports/ImportButton';
import { InviteCodeSheet } from '../../common/team/InviteCodeSheet';
import { InviteSheet } from '../../common/team/InviteSheet';
import { countText, LISTS, phoneOf, useSearchedList } from '../directory/lists';
import { GroupSheet } from './GroupSheet';

const ICONS = { transporters: 'truck-outline', groups: 'account-multiple-outline' };

function TransporterRow({ transporter, onPress }) {
  const { t } = useTranslation();
  const { name, status, hasJoined, groups } = transporter;
  const isBlocked = status === 'blocked';
  const pill = isBlocked
    ? { tone: 'red', label: t('transporters.blocked') }
    : !hasJoined && { tone: 'amber', label: t('transporters.notJoined') };
  return (
    <Row
      icon={ICONS.transporters}
      tone={pill ? 'neutral' : 'primary'}
      title={name}
      hint={dotted(phoneOf(transporter), groups.map((group) => group.name).join(', '))}
      value={pill && <StatusPill soft {...pill} />}
      onPress={onPress}
    />
  );
}

export function TransportersScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('transporters');
  const [isInviting, setInviting] = useState(false);
  const [invite, setInvite] = useState(null);
  const [group, setGroup] = useState(null);
  const { list, search, setSearch } = useSearchedList(LISTS[view]);
  const showsGroups = view === 'groups';

  const transporterRow = (transporter) => (
    <TransporterRow
      transporter={transporter}
      onPress={() =>
        transporter.hasJoined
          ? navigation.navigate('Transporter', { id: transporter.id })
          : setInvite(transporter.invite)
      }
    />
  );
  const groupRow = (one) => (
    <Row
      icon={ICONS.groups}
      title={one.name}
      hint={LISTS.groups.hintOf(one)}
      onPress={() => setGroup(one)}
    />
  );
  const header = (
    <Toolbar>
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
      {!search && !showsGroups && <ImportButton kind="transporters" />}
    </Toolbar>
  );
  return (
    <Screen
      scroll={false}
      title={t('transporters.transporters.title')}
      subtitle={countText(`transporters.${view}.count`, list)}
      right={<Bell />}
      footer={
        <Button
          icon="plus"
          label={t(showsGroups ? 'transporters.groups.add' : 'team.invite.transporter.title')}
          onPress={() => (showsGroups ? setGroup({}) : setInviting(true))}
        />
      }
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={header}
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
      {invite && <InviteCodeSheet invite={invite} onClose={() => setInvite(null)} />}
      {group && <GroupSheet id={group.id} onClose={() => setGroup(null)} />}
    </Screen>
  );
}
