import { useTranslation } from 'react-i18next';
import { Card, LabelValue, Text } from '../../../../components';
import { formatInstant } from '../../../../format';

/** The server sends `priceViewers` to the Director alone. */
export function PriceViewersCard({ request: { priceViewers, ranking } }) {
  const { t } = useTranslation();
  if (!priceViewers || (priceViewers.length === 0 && !ranking?.length)) return null;
  return (
    <Card title={t('requests.viewers.title')} icon="eye-check-outline">
      <Text variant="meta" tone="muted">
        {t(priceViewers.length > 0 ? 'requests.viewers.hint' : 'requests.viewers.nobody')}
      </Text>
      {priceViewers.map(({ userId, name, firstAt }) => (
        <LabelValue key={userId} label={name} value={formatInstant(firstAt)} />
      ))}
    </Card>
  );
}
