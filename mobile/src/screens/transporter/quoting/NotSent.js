import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Notice } from '../../../components';
import { errorText } from '../../../format';

/** Says that a quote did not go, and why. `onRetry(quote)` gives it a button where that can help. */
export function NotSent({ unsent, onRetry }) {
  const { t } = useTranslation();
  if (!unsent) return null;
  const { quote, total, failure, canRetry } = unsent;
  return (
    <Notice
      tone="red"
      title={t('invitation.notSent', { total: formatRupees(total) })}
      text={errorText(failure)}
      action={canRetry && onRetry && { label: t('common.retry'), onPress: () => onRetry(quote) }}
    />
  );
}
