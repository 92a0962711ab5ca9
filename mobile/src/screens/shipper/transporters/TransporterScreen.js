import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/formatPhone.js';
import {
  Button,
  Card,
  confirm,
  dataOf,
  LabelValue,
  Loaded,
  Notice,
  Screen,
  Tiles,
} from '../../../components';
import { formatDay } from '../../../format';
import { useServerData, useWrite } from '../../../hooks';
import { ContactButtons } from '../../common/contact';
import { toastFailure } from '../../common/toastFailure';
import { onTimeTile } from '../analytics/onTime';

function BlockButton({ transporter: { id, name, status } }) {
  const { t } = useTranslation();
  const change = useWrite('PATCH', `/transporters/${id}`, { onError: toastFailure });
  async function askToBlock() {
    const isSure = await confirm({
      title: t('transporters.blockQuestion', { name }),
      message: t('transporters.blockedHint'),
      confirmLabel: t('transporters.block'),
      destructive: true,
    });
    if (isSure) change.send({ status: 'blocked' });
  }
  const action =
    status === 'blocked'
      ? { label: t('transporters.unblock'), onPress: () => change.send({ status: 'active' }) }
      : { label: t('transporters.block'), tone: 'red', icon: 'cancel', onPress: askToBlock };
  return <Button variant="outlined" busy={change.isPending} {...action} />;
}

function Record({ transporter }) {
  const { t } = useTranslation();
  const { status, contact, groups, createdAt, invitedCount, quoteCount, winCount } = transporter;
  const tiles = [
    {
      icon: 'tag-outline',
      tone: 'info',
      label: t('transporters.quotes'),
      value: quoteCount,
      hint: t('transporters.ofInvitations', { count: invitedCount }),
    },
    { icon: 'trophy-outline', tone: 'good', label: t('transporters.wins'), value: winCount },
    onTimeTile(transporter, t),
  ];
  if (!contact) {
    return (
      <>
        <Notice tone="neutral" text={t('errors.company_closed')} />
        <Tiles tiles={tiles} />
      </>
    );
  }
  return (
    <>
      {status === 'blocked' && (
        <Notice
          tone="amber"
          icon="cancel"
          title={t('transporters.blocked')}
          text={t('transporters.blockedHint')}
        />
      )}
      <Tiles tiles={tiles} />
      <Card title={contact.name} icon="account-outline">
        <LabelValue label={t('transporters.phone')} value={formatPhone(contact.phone)} />
        <LabelValue label={t('transporters.since')} value={formatDay(createdAt)} />
        <LabelValue
          label={t('transporters.groups.title')}
          value={groups.map(({ name }) => name).join(', ')}
        />
        <ContactButtons phone={contact.phone} />
      </Card>
      <BlockButton transporter={transporter} />
    </>
  );
}

export function TransporterScreen({ route }) {
  const { t } = useTranslation();
  const query = useServerData(`/transporters/${route.params.id}`);
  return (
    <Screen
      title={dataOf(query)?.name ?? t('account.roles.transporter')}
      subtitle={t('transporters.record')}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(transporter) => <Record transporter={transporter} />}</Loaded>
    </Screen>
  );
}
