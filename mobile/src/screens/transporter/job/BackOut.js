import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ReasonSheet } from '../../../components';
import { reasonsOf } from '../../../format';
import { useAwardWrite } from './useAwardWrite';

export function BackOut({ request }) {
  const { t } = useTranslation();
  const [isGivingReason, setIsGivingReason] = useState(false);
  const backOut = useAwardWrite('POST', request, 'back-out');

  // A reason is sent by one tap and a job cannot be had back, so the question comes first.
  async function ask() {
    const agreed = await confirm({
      title: t('trip.backOut.question'),
      message: t('trip.backOut.hint'),
      confirmLabel: t('trip.backOut.confirm'),
      cancelLabel: t('trip.backOut.keep'),
      destructive: true,
    });
    setIsGivingReason(agreed);
  }
  return (
    <>
      <Button variant="text" tone="red" label={t('trip.backOut.action')} onPress={ask} />
      {isGivingReason && (
        <ReasonSheet
          title={t('trip.backOut.title')}
          reasons={reasonsOf(t, 'trip.backOut.reasons', ['noTruck', 'noDriver', 'wrongRate'])}
          destructive
          onSubmit={({ text }) => backOut.send({ reason: text })}
          onClose={() => setIsGivingReason(false)}
        />
      )}
    </>
  );
}
