import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components';
import { useUser } from '../../../hooks';
import { shareOnWhatsApp } from '../../common/contact';
import { shareStatement } from '../../common/money/StatementButton';
import { toastFailure } from '../../common/toastFailure';
import { reminderText } from './balanceText';

/** WhatsApp takes a message or a file from another app, not both, so these are two steps. */
export function RemindSheet({ balance, onClose }) {
  const { t, i18n } = useTranslation();
  const text = reminderText(balance, useUser().companyName, t);
  const [isSent, setSent] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const { shipper, contact } = balance;

  function sendMessage() {
    setSent(true);
    shareOnWhatsApp(text, contact?.phone);
  }
  function sendStatement() {
    setBusy(true);
    shareStatement(
      { what: 'account', partyId: shipper.id, format: 'pdf', language: i18n.language },
      [shipper],
    )
      .catch(toastFailure)
      .finally(() => setBusy(false));
  }
  const footer = (
    <>
      <Button
        variant={isSent ? 'tonal' : 'filled'}
        icon="whatsapp"
        label={t('owed.reminder.sendMessage')}
        onPress={sendMessage}
      />
      <Button
        variant={isSent ? 'filled' : 'tonal'}
        icon="file-document-outline"
        label={t('owed.reminder.sendStatement')}
        busy={isBusy}
        onPress={sendStatement}
      />
    </>
  );
  return (
    <Sheet title={t('owed.remind')} footer={footer} onClose={onClose}>
      <Text>{text}</Text>
    </Sheet>
  );
}
