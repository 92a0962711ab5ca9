import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/formatPhone.js';
import { Card, IconLine, LabelValue, Screen, Text } from '../../../components';
import { useCan, useUser } from '../../../hooks';
import { roleText } from './roleText';

export function LinkedDataScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const runsTrips = useCan('runTrips');
  return (
    <Screen title={t('account.linked.title')}>
      <Card title={t('account.linked.contact')} icon="card-account-phone-outline">
        <LabelValue label={t('auth.yourName')} value={user.name} />
        <LabelValue label={t('auth.phone')} value={formatPhone(user.phone)} />
        <LabelValue label={t('auth.companyName')} value={user.companyName} />
        <LabelValue label={t('account.linked.role')} value={roleText(user)} />
        <Text tone="muted">{t('account.linked.contactHint')}</Text>
      </Card>
      <Card title={t('account.linked.usage')} icon="history">
        <IconLine icon="pencil-outline">{t('account.linked.actions')}</IconLine>
        <IconLine icon="eye-outline">
          {runsTrips ? t('account.linked.invitationsSeen') : t('account.linked.pricesSeen')}
        </IconLine>
        {runsTrips && <IconLine icon="map-marker-outline">{t('account.linked.position')}</IconLine>}
        <IconLine icon="login">{t('account.linked.signIns')}</IconLine>
      </Card>
      <Card title={t('account.linked.where')} icon="server">
        <Text>{t('account.linked.whereHint')}</Text>
      </Card>
    </Screen>
  );
}
