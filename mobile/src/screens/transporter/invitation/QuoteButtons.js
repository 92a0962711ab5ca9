import { startTransition } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canDecline, hasActiveQuote } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import { Button, confirmDiscard, Inline, Stack, SubmitButton } from '../../../components';
import { useIsLargeText } from '../../../theme';
import { DeclineButton } from './DeclineButton';

/** Can't do, Skip and Send; or Cancel and Send, when the form changes a quote that stands. */
export function QuoteButtons({ request, sender, queue, quoteForm, goesOn, onLeave }) {
  const { t } = useTranslation();
  const { form, typed, onSubmit } = quoteForm;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isLargeText = useIsLargeText();
  const isChange = hasActiveQuote({ quote: request.myQuote });
  const canSkip = !isChange && queue.next;

  async function skip() {
    if (!isDirty || (await confirmDiscard())) queue.next();
  }
  function onDeclined() {
    onLeave();
    queue.next?.();
  }
  function sendLabel() {
    if (typed && sender.isRetry(typed)) return t('common.retry');
    if (goesOn) return t('invitation.sendAndNext');
    return t(isAuction(request) ? 'invitation.sendBid' : 'invitation.sendQuote');
  }

  // A call that is under way cannot be called back, so nothing offers to.
  const idle = { disabled: isSubmitting || sender.isSending };
  const sendBeforeDrawing = () => startTransition(() => void form.submit(onSubmit)());
  const isStacked = canSkip && isLargeText;
  const send = (
    <SubmitButton
      grow={!isStacked && 3.4}
      form={form}
      onSubmit={onSubmit}
      label={sendLabel()}
      {...(goesOn && { onPress: sendBeforeDrawing })}
      {...(sender.isSending && { busy: true })}
    />
  );
  return (
    <Stack gap="sm">
      <Inline align="stretch">
        {isChange && (
          <Button
            grow={2}
            variant="outlined"
            label={t('common.cancel')}
            onPress={onLeave}
            {...idle}
          />
        )}
        {!isChange && canDecline(request, { quote: request.myQuote }) && (
          <DeclineButton request={request} sender={sender} onDeclined={onDeclined} {...idle} />
        )}
        {canSkip && (
          <Button
            grow={1.4}
            variant="outlined"
            label={t('invitation.skip')}
            onPress={skip}
            {...idle}
          />
        )}
        {!isStacked && send}
      </Inline>
      {isStacked && send}
    </Stack>
  );
}
