/** One late load among many never reads as 100. */
export const onTimePercent = ({ onTimeCount, deliveredCount }) =>
  onTimeCount === deliveredCount
    ? 100
    : Math.min(99, Math.round((100 * onTimeCount) / deliveredCount));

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
