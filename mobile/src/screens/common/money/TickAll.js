import { useTranslation } from 'react-i18next';
import { Button, Inline, Text } from '../../../components';

/** Above a list of requests to tick: how many are, and a button that ticks all or none. */
export function TickAll({ ticked, all, onChange }) {
  const { t } = useTranslation();
  if (all === 0) return null;
  const isAll = ticked === all;
  return (
    <Inline wrap justify="space-between">
      <Text bold>{t('money.ticked', { ticked, all })}</Text>
      <Button
        variant="text"
        label={t(isAll ? 'money.tickNone' : 'money.tickAll')}
        onPress={() => onChange(!isAll)}
      />
    </Inline>
  );
}
