import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { expectedDeliveryFor, hasRoute, roadKm } from '#domain/requests.js';
import * as field from '#domain/schemas/fields.js';
import { Card, Chips, DateTimeField, DayField, Stack } from '../../../../components';
import { formatDistance, today } from '../../../../format';
import { nearDayOptions } from '../requestWords';

/** The delivery time follows the suggestion until the user sets another. */
function useSuggestedDelivery({ getValues, setValue, clearErrors }, suggested) {
  const previous = useRef(suggested);
  useEffect(() => {
    if (!suggested) return;
    const current = getValues('expectedDelivery');
    if (!current || current === previous.current) {
      setValue('expectedDelivery', suggested);
      clearErrors('expectedDelivery');
    }
    previous.current = suggested;
  }, [suggested, getValues, setValue, clearErrors]);
}

export function DateFields({ form }) {
  const { t } = useTranslation();
  const [pickup, drop, loadDate] = useWatch({
    control: form.control,
    name: ['pickup', 'drop', 'loadDate'],
  });
  const isRouted = hasRoute({ pickup, drop });
  const canSuggest = isRouted && field.day.safeParse(loadDate).success;
  useSuggestedDelivery(form, canSuggest ? expectedDeliveryFor({ pickup, drop, loadDate }) : null);

  const deliveryHint = isRouted
    ? t('requestForm.deliveryFrom', { distance: formatDistance(roadKm(pickup, drop)) })
    : t('requestForm.deliveryWaits');
  return (
    <Card title={t('requestForm.dates')} icon="calendar-blank-outline" gap="md">
      <Stack gap="xs">
        <DayField form={form} name="loadDate" label={t('load.loadDate')} min={today()} />
        <Chips
          label={t('requestForm.quickDays')}
          options={nearDayOptions()}
          value={loadDate}
          onChange={(day) => form.fill('loadDate', day)}
        />
      </Stack>
      <DateTimeField
        form={form}
        name="expectedDelivery"
        label={t('requestForm.expectedDelivery')}
        hint={deliveryHint}
        min={loadDate || today()}
      />
    </Card>
  );
}
