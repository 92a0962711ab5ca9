import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, dataOf, Loaded, Screen, Text } from '../../../components';
import { useCan, useServerData, useUser } from '../../../hooks';
import { inviteWords } from './InviteCodeSheet';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';
import { AwaitedInvites } from './AwaitedInvites';

function People({ role, title, hint }) {
  const { t } = useTranslation();
  const team = useServerData('/team');
  const canManage = useCan('manageTeam');
  const [isInviting, setInviting] = useState(false);
  const inviteLabel = t(`${inviteWords(useUser(), role)}.title`);
  const invite = () => setInviting(true);
  const count = dataOf(team)?.items.length;
  return (
    <Screen
      title={t(title)}
      subtitle={count && t('team.count', { count })}
      onRefresh={team.refetch}
      footer={
        canManage && <Button icon="account-plus-outline" label={inviteLabel} onPress={invite} />
      }
    >
      <Loaded query={team} skeleton="cards">
        {({ items, invites }) => (
          <>
            <Text tone="muted">{t(hint)}</Text>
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

export const TeamScreen = () => <People role="staff" title="team.title" hint="team.hint" />;

export const ColleaguesScreen = () => (
  <People role="transporter" title="team.colleagues" hint="team.colleaguesHint" />
);
