import { wholePercent } from '../../../format';

export const onTimePercent = ({ onTimeCount, deliveredCount }) =>
  wholePercent(onTimeCount, deliveredCount);

export const onTimeText = ({ onTimeCount, deliveredCount }, t) =>
  deliveredCount === 0
    ? t('analytics.noDeliveries')
    : t('analytics.ofDeliveries', { onTime: onTimeCount, count: deliveredCount });

export const onTimeTile = (record, t) => ({
  icon: 'clock-check-outline',
  label: t('analytics.onTime'),
  value: record.deliveredCount === 0 ? '–' : `${onTimePercent(record)}%`,
  hint: onTimeText(record, t),
});
