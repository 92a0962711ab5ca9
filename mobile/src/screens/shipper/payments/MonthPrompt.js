import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { addMonths } from '#domain/time.js';
import { Button, Hero, Sheet, Text, toast } from '../../../components';
import { formatMonth } from '../../../format';
import { useIsOnScreen, useServerData, useWrite } from '../../../hooks';
import { toastFailure } from '../../common/toastFailure';

/** `month` is the request list's `monthToChoose`, sent only to a Director who has yet to be asked. */
export function MonthPrompt({ month }) {
  const { t } = useTranslation();
  const [isAnswered, setAnswered] = useState(false);
  const { data: sheet, isFetchedAfterMount } = useServerData('/month-sheet');
  const choose = useWrite('PUT', '/month-sheet', {
    onSuccess: ({ choice }) => toast(t(`payments.sheet.chosen.${choice}`)),
    onError: toastFailure,
  });
  const isOpen = isFetchedAfterMount && sheet?.month === month && !sheet.choice && !isAnswered;
  if (!useIsOnScreen() || !isOpen) return null;

  function answer(choice) {
    setAnswered(true);
    choose.send({ choice });
  }
  const footer = (
    <>
      <Button label={t('payments.prompt.carry')} onPress={() => answer('carry')} />
      <Button
        variant="outlined"
        label={t('payments.prompt.fresh')}
        onPress={() => answer('fresh')}
      />
    </>
  );
  // It is asked only once, so closing it takes the answer that leaves nothing out.
  return (
    <Sheet
      title={t('payments.prompt.title', { month: formatMonth(month) })}
      footer={footer}
      onClose={() => answer('carry')}
    >
      <Hero
        label={t('payments.prompt.leftover', { month: formatMonth(addMonths(month, -1)) })}
        value={formatRupees(sheet.leftover)}
      />
      <Text tone="muted">{t('payments.prompt.hint')}</Text>
    </Sheet>
  );
}
