import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { confirm, toast } from '../../../components';
import { useWrite } from '../../../hooks';

/** A form's `onSubmit` that asks before more is paid than is owed, and gives false on a "no". */
export function usePaymentWrite(path, doneText) {
  const { t } = useTranslation();
  const { send } = useWrite('POST', path, { onSuccess: () => toast(doneText) });
  // A retry must repeat the confirmed call exactly, or a lost reply would pay twice.
  const confirmedEntry = useRef(null);

  return async function submit(entry) {
    if (confirmedEntry.current !== JSON.stringify(entry)) {
      try {
        return await send(entry);
      } catch (failure) {
        if (failure.code !== 'overpayment') throw failure;
        const isMeant = await confirm({
          title: t('money.over.title'),
          message: t('money.over.message', {
            amount: formatRupees((entry.replacement ?? entry).amount),
            owed: formatRupees(failure.params.owed),
          }),
          confirmLabel: t('money.over.confirm'),
        });
        if (!isMeant) return false;
        confirmedEntry.current = JSON.stringify(entry);
      }
    }
    return send({ ...entry, confirmOver: true });
  };
}
