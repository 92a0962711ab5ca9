import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, dataOf, Loaded, Screen, Text } from '../../../components';
import { useCan, useServerData } from '../../../hooks';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';
import { AwaitedInvites } from './AwaitedInvites';

function People({ title, hint, role, inviteLabel }) {
  const { t } = useTranslation();
  const team = useServerData('/team');
  const canManage = useCan('manageTeam');
  const [isInviting, setInviting] = useState(false);
  const count = dataOf(team)?.items.length;
  return (
    <Screen
      title={title}
      subtitle={count && t('team.count', { count })}
      onRefresh={team.refetch}
      footer={
        canManage && (
          <Button
            icon="account-plus-outline"
            label={inviteLabel}
            onPress={() => setInviting(true)}
          />
        )
      }
    >
      <Loaded query={team} skeleton="cards">
        {({ items, invites }) => (
          <>
            <Text tone="muted">{hint}</Text>
            {items.map((member) => (
              <MemberCard key={member.id} member={member} team={items} />
            ))}
            <AwaitedInvites invites={invites} />
          </>
        )}
      </Loaded>
      {isInviting && <InviteSheet role={role} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  return (
    <People
      title={t('team.title')}
      hint={t('team.hint')}
      role="staff"
      inviteLabel={t('team.invite.staff.title')}
    />
  );
}

export function ColleaguesScreen() {
  const { t } = useTranslation();
  return (
    <People
      title={t('team.colleagues')}
      hint={t('team.colleaguesHint')}
      role="transporter"
      inviteLabel={t('team.invite.colleague.title')}
    />
  );
}
