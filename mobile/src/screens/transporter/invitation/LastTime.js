import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Text } from '../../../components';
import { dotted, formatWeight } from '../../../format';
import { outcomeStatus } from '../outcomeStatus';

export function LastTime({ request: { lastOnRoute, weightKg } }) {
  const { t } = useTranslation();
  if (!lastOnRoute) return null;
  const total = formatRupees(lastOnRoute.amountTotal);
  return (
    <Text variant="meta" tone="muted">
      {dotted(
        t('invitation.lastTime', { total }),
        lastOnRoute.weightKg !== weightKg && formatWeight(lastOnRoute.weightKg),
        outcomeStatus(lastOnRoute.outcome, t).label,
      )}
    </Text>
  );
}
