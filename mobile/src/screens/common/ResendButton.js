import { useTranslation } from 'react-i18next';
import { msBetween } from '#domain/time.js';
import { Button, Text } from '../../components';
import { formatCountdown } from '../../format';
import { useNow } from '../../hooks';

export function ResendButton({ resendAt, ...button }) {
  const { t } = useTranslation();
  const wait = msBetween(useNow(), resendAt);
  if (wait <= 0) {
    return (
      <>
        <Button variant="text" label={t('auth.resend')} {...button} />
        <Text tone="muted">{t('auth.noCodeHint')}</Text>
      </>
    );
  }
  return (
    <Text tone="muted" align="center">
      {t('auth.resendIn', { time: formatCountdown(wait) })}
    </Text>
  );
}
