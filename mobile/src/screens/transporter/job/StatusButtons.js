import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DELAY_REASONS, statusesOffered } from '#domain/trip.js';
import { Button, Inline, ReasonSheet, Stack } from '../../../components';
import { reasonsOf } from '../../../format';
import { queueStatus } from '../../../services/outbox/entries';
import { leaveTruck, placeOfTruck } from '../../../services/position';
import { STATUS_LOOKS } from '../../common/job/looks';
import { toastFailure } from '../../common/toastFailure';

export function StatusButtons({ request }) {
  const { t } = useTranslation();
  const [isDelaying, setIsDelaying] = useState(false);
  const offered = statusesOffered(request.award);
  const main = offered.find((status) => status !== 'delayed');

  async function report(status, why) {
    await queueStatus(request, { status, ...why, ...placeOfTruck(request.id) });
    if (status === 'reached') await leaveTruck(request.id);
  }
  function tap(status) {
    if (status === 'delayed') return setIsDelaying(true);
    report(status).catch(toastFailure);
  }
  const propsOf = (status) => ({
    icon: STATUS_LOOKS[status].icon,
    label: t(`trip.status.${status}`),
    onPress: () => tap(status),
  });

  if (offered.length === 0) return null;
  return (
    <Stack gap="sm">
      {main && <Button {...propsOf(main)} />}
      <Inline align="stretch">
        {offered
          .filter((status) => status !== main)
          .map((status) => (
            <Button key={status} grow variant={main ? 'tonal' : 'text'} {...propsOf(status)} />
          ))}
      </Inline>
      {isDelaying && (
        <ReasonSheet
          title={t('trip.delay.title')}
          reasons={reasonsOf(t, 'trip.delay.reasons', DELAY_REASONS)}
          onSubmit={({ reason, note }) => report('delayed', { reason, note })}
          onClose={() => setIsDelaying(false)}
        />
      )}
    </Stack>
  );
}
