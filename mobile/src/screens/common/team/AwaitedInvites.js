import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '#domain/time.js';
import { formatPhone } from '#domain/formatPhone.js';
import { Card, Row } from '../../../components';
import { dotted, formatDay } from '../../../format';
import { useNow } from '../../../hooks';
import { InviteCodeSheet } from './InviteCodeSheet';

export function AwaitedInvites({ invites = [] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const now = useNow(MINUTE);
  const usable = invites.filter(({ expiresAt }) => expiresAt > now);
  if (usable.length === 0) return null;
  return (
    <Card title={t('team.invite.pending')} gap="xs">
      {usable.map((invite) => (
        <Row
          key={invite.id}
          icon="account-clock-outline"
          tone="amber"
          title={formatPhone(invite.phone)}
          hint={dotted(invite.code, t('team.invite.until', { day: formatDay(invite.expiresAt) }))}
          onPress={() => setOpened(invite)}
        />
      ))}
      {opened && <InviteCodeSheet invite={opened} onClose={() => setOpened(null)} />}
    </Card>
  );
}
