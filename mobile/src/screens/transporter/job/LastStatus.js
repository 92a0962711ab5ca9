import { useTranslation } from 'react-i18next';
import { SECOND } from '#domain/time.js';
import { canUndoOwnStatus, standingOf } from '#domain/trip.js';
import { dotted, formatDelay } from '../../../format';
import { useNow, useWrite } from '../../../hooks';
import { cacheRecord } from '../../../services/outbox/delivery';
import { changeEntry } from '../../../services/outbox/entries';
import { toastFailure } from '../../common/toastFailure';
import { Receipt } from './Receipt';

/** Says whether the last status has gone, and offers to undo it while that is allowed. */
export function LastStatus({ request }) {
  const { t } = useTranslation();
  const now = useNow(15 * SECOND);
  const undo = useWrite('POST', ({ id }) => `/trip-events/${id}/undo`, {
    body: () => ({}),
    onSuccess: (event) => cacheRecord('status', event),
    onError: toastFailure,
  });
  const last = standingOf(request.tripEvents).pop();
  if (!last) return null;

  const { waiting } = last;
  const canUndo = Boolean(waiting) || canUndoOwnStatus(last, now);
  // The card's own words tell of a delivery.
  if (last.status === 'reached' && !canUndo) return null;

  const status = t(`trip.status.${last.status}`);
  const action = {
    label: t('common.undo'),
    'aria-label': t('trip.undo', { status }),
    busy: undo.isPending,
    onPress: () => (waiting ? changeEntry(waiting, { isTakenBack: true }) : undo.send(last)),
  };
  return (
    <Receipt
      record={last}
      title={dotted(status, formatDelay(last))}
      action={canUndo ? action : null}
    />
  );
}
