import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DECLINE_REASONS } from '#domain/quoting.js';
import { Button, ReasonSheet } from '../../../components';
import { reasonsOf } from '../../../format';
import { REPEATABLE, useWrite } from '../../../hooks';

const ONE_TAP_REASONS = DECLINE_REASONS.filter((reason) => reason !== 'other');

export function DeclineButton({ request, sender, disabled, onDeclined }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const decline = useWrite('POST', `/requests/${request.id}/decline`, {
    ...REPEATABLE,
    body: ({ reason, note }) => ({ reason, note }),
    onSuccess: onDeclined,
  });
  const reasons = reasonsOf(t, 'inbox.declineReasons', ONE_TAP_REASONS);
  return (
    <>
      <Button
        grow={2}
        disabled={disabled}
        variant="outlined"
        label={t('invitation.decline.button')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          title={t('invitation.decline.title')}
          message={t('invitation.decline.message')}
          reasons={reasons}
          onSubmit={(choice) => sender.giveUp().then(() => decline.send(choice))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
