import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markDeliveredSchema } from '#domain/schemas/trip.js';
import { dayOf } from '#domain/time.js';
import { standingOf } from '#domain/trip.js';
import { Button, DateTimeField, FormSheet, Stack, Text, TextField } from '../../../components';
import { reasonsOf } from '../../../format';
import { useWrite } from '../../../hooks';
import { serverNow } from '../../../state/serverClock';
import { ReasonWriteSheet } from '../ReasonWriteSheet';

function MarkDeliveredSheet({ request, onClose }) {
  const { t } = useTranslation();
  const [now] = useState(serverNow);
  const deliver = useWrite('POST', `/requests/${request.id}/deliver`);
  return (
    <FormSheet
      title={t('trip.correct.deliver')}
      schema={markDeliveredSchema}
      defaults={{ reason: '', at: now }}
      submitLabel={t('trip.correct.deliver')}
      onSubmit={deliver.send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text tone="muted">{t('trip.correct.deliverHint')}</Text>
          <DateTimeField
            form={form}
            name="at"
            label={t('trip.correct.deliveredAt')}
            max={dayOf(now)}
          />
          <TextField form={form} name="reason" kind="note" label={t('common.reason')} />
        </>
      )}
    </FormSheet>
  );
}

/** For when the transporter has gone silent, or has tapped the wrong status. */
export function TripCorrections({ request }) {
  const { t } = useTranslation();
  const [isDelivering, setIsDelivering] = useState(false);
  // The status that the Director saw, though a newer one may arrive while the sheet is open.
  const [takingBack, setTakingBack] = useState(null);
  const last = standingOf(request.tripEvents).pop();
  return (
    <Stack gap="sm">
      {!request.award.deliveredAt && (
        <Button
          variant="outlined"
          icon="flag-checkered"
          label={t('trip.correct.deliver')}
          onPress={() => setIsDelivering(true)}
        />
      )}
      {last && (
        <Button
          variant="text"
          icon="undo"
          label={t('trip.correct.takeBack')}
          onPress={() => setTakingBack(last)}
        />
      )}
      {isDelivering && (
        <MarkDeliveredSheet request={request} onClose={() => setIsDelivering(false)} />
      )}
      {takingBack && (
        <ReasonWriteSheet
          path={`/trip-events/${takingBack.id}/undo`}
          title={t('trip.correct.takeBackTitle', { status: t(`trip.status.${takingBack.status}`) })}
          message={t('trip.correct.takeBackHint')}
          reasons={reasonsOf(t, 'trip.correct.reasons', ['mistake', 'notYet'])}
          onClose={() => setTakingBack(null)}
        />
      )}
    </Stack>
  );
}
