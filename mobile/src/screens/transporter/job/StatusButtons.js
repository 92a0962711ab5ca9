import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statusesAllowed } from '../../../../../domain/trip.js';
import { Button, Inline, ReasonSheet, Stack } from '../../../components';
import { queueStatus } from '../../../services/outbox/entries';
import { leaveTruck, placeOfTruck } from '../../../services/position';
import { STATUS_LOOKS } from '../../common/job/looks';
import { reasonsOf } from '../../common/job/reasonsOf';
import { toastFailure } from '../../common/toastFailure';

const DOUBLE_TAP_MS = 600;
const DELAYS = ['traffic', 'breakdown', 'checkpost', 'queue'];

/** A status changes the buttons under the thumb, so they rest until a double tap has passed. */
function useRest() {
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  return [isResting, () => setIsResting(true)];
}

export function StatusButtons({ request }) {
  const { t } = useTranslation();
  const [isDelaying, setIsDelaying] = useState(false);
  const [isResting, rest] = useRest();
  const offered = statusesAllowed(request.award).filter(
    (status) => status === 'delayed' || status !== request.award.tripStatus,
  );
  const main = offered.find((status) => status !== 'delayed');

  async function report(status, note) {
    await queueStatus(request, { status, note, ...placeOfTruck(request.id) });
    if (status === 'reached') await leaveTruck(request.id);
  }
  function tap(status) {
    if (status === 'delayed') return setIsDelaying(true);
    rest();
    report(status).catch(toastFailure);
  }
  const propsOf = (status) => ({
    icon: STATUS_LOOKS[status].icon,
    label: t(`trip.status.${status}`),
    disabled: isResting,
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
          reasons={reasonsOf(t, 'trip.delay.reasons', DELAYS)}
          onSubmit={({ text }) => report('delayed', text)}
          onClose={() => setIsDelaying(false)}
        />
      )}
    </Stack>
  );
}
