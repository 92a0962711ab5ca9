import { useTranslation } from 'react-i18next';
import { Card, IconLine, Inline, Stack, Text, Touchable } from '../../../components';
import { formatDay, formatDistance, formatLoad, formatRoute, formatTerms } from '../../../format';

export function LoadSummary({ request, crowded, roomy, onPress }) {
  const { t } = useTranslation();
  const { distanceKm, instructions } = request;
  const days = { load: formatDay(request.loadDate), deliver: formatDay(request.expectedDelivery) };
  return (
    <Touchable onPress={onPress}>
      <Stack gap={crowded ? 'none' : 'xs'}>
        <Inline justify="space-between">
          <Text variant="section" lines={2}>
            {formatRoute(request)}
          </Text>
          {distanceKm > 0 && (
            <Text variant="meta" tone="muted" style={{ flexShrink: 0 }}>
              {t('load.about', { distance: formatDistance(distanceKm) })}
            </Text>
          )}
        </Inline>
        {roomy && (
          <>
            <IconLine icon="circle-outline" lines={2}>
              {request.pickup.text}
            </IconLine>
            <IconLine icon="map-marker" lines={2}>
              {request.drop.text}
            </IconLine>
          </>
        )}
        <IconLine icon="truck-outline" lines={1}>
          {formatLoad(request)}
        </IconLine>
        <IconLine icon="calendar-outline">{t('invitation.days', days)}</IconLine>
        <Inline align="flex-end">
          <Stack grow>
            {(instructions || !roomy) && (
              <IconLine
                icon={instructions ? 'alert-circle-outline' : 'map-marker-outline'}
                lines={crowded ? 1 : 3}
              >
                {instructions || request.pickup.text}
              </IconLine>
            )}
          </Stack>
          <Text bold tone="primary">
            {t('invitation.more')}
          </Text>
        </Inline>
      </Stack>
    </Touchable>
  );
}

/** The terms as promised, and how long this shipper has really taken to pay this transporter. */
export function TermsSummary({ request: { terms, daysToPay }, crowded, onPress }) {
  const { t } = useTranslation();
  const isSlow = daysToPay?.days > terms.balanceDays;
  return (
    <Card dense gap={crowded ? 'none' : 'xs'} onPress={onPress}>
      <IconLine icon="cash" bold>
        {formatTerms(terms)}
      </IconLine>
      {terms.note ? (
        <IconLine icon="text" tone="muted" lines={crowded ? 1 : 2}>
          {terms.note}
        </IconLine>
      ) : null}
      {daysToPay?.jobs > 0 && (
        <IconLine icon={isSlow ? 'clock-alert-outline' : 'check'} tone={isSlow ? 'amber' : 'good'}>
          {t('invitation.paysIn', { count: daysToPay.days })}
        </IconLine>
      )}
    </Card>
  );
}
