import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Card, LabelValue, Stack, Text } from '../../../components';
import { yearText } from '../../common/filter/periods';

/** The year's TDS by shipper and quarter, to hold against the tax statement. */
export function TdsCard({ earnings: { withholders = [], year } }) {
  const { t } = useTranslation();
  if (withholders.length === 0) return null;
  return (
    <Card title={t('earnings.tdsIn', { period: yearText(year, t) })} icon="percent-outline">
      {withholders.map(({ id, name, tds, quarters }) => (
        <Stack key={id} gap="none">
          <LabelValue bold label={name} value={formatRupees(tds)} />
          {quarters.map((one) => (
            <LabelValue
              key={one.quarter}
              label={t(`earnings.quarters.${one.quarter}`)}
              value={formatRupees(one.tds)}
            />
          ))}
        </Stack>
      ))}
      <Text variant="meta" tone="muted">
        {t('earnings.tdsRule')}
      </Text>
    </Card>
  );
}
