import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { canDecline } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import { Button, Inline, Notice, Stack, SubmitButton, useLeaveGuard } from '../../../components';
import { dotted, formatChanges, formatReason } from '../../../format';
import { useIsLargeText } from '../../../theme';
import { NotSent } from '../quoting/NotSent';
import { QuoteFields } from '../quoting/QuoteFields';
import { useQuoteForm } from '../quoting/useQuoteForm';
import { DeclineButton } from './DeclineButton';
import { InvitationFrame } from './InvitationFrame';
import { LastTime } from './LastTime';

/** Why the form is here again, if it is. */
function backgroundOf({ myQuote, changed }, t) {
  const total = myQuote && formatRupees(myQuote.amountTotal);
  const changes = changed.length > 0 && formatChanges(changed);
  if (myQuote?.status === 'set_aside') {
    const text = dotted(
      changes,
      t('inbox.reason', { reason: formatReason(myQuote.setAsideReason) }),
    );
    return { tone: 'amber', title: t('invitation.setAside', { total }), text, lines: 2 };
  }
  if (myQuote?.status === 'active') return { text: t('invitation.stands', { total }) };
  if (changes) {
    const title = myQuote?.outdated && t('inbox.titles.quote_again');
    return { tone: 'amber', title, text: changes, lines: 1 };
  }
  return myQuote && { text: t('invitation.withdrawn', { total }) };
}

/** `onCancel` is given when this changes a quote that stands. */
export function QuoteEntry({ query, request, sender, onCancel }) {
  const { t } = useTranslation();
  const quoteForm = useQuoteForm({ request, sender });
  const { form, typed, onSubmit } = quoteForm;
  useLeaveGuard(form);
  // Pinned, the field stays above the keyboard. In large text it would leave no room for the load.
  const isPinned = !useIsLargeText();

  const unsent = sender.unsent?.failure.field ? null : sender.unsent;
  const background = backgroundOf(request, t);
  const sendLabel = t(isAuction(request) ? 'invitation.sendBid' : 'invitation.sendQuote');
  const fields = (
    <Stack gap="none">
      <QuoteFields request={request} quoteForm={quoteForm} autoFocus={Boolean(onCancel)} />
      <LastTime request={request} />
    </Stack>
  );
  const footer = (
    <>
      {isPinned && fields}
      <NotSent unsent={unsent} />
      <Inline align="stretch">
        {onCancel ? (
          <Button grow={2} variant="outlined" label={t('common.cancel')} onPress={onCancel} />
        ) : (
          canDecline(request, { quote: request.myQuote }) && (
            <DeclineButton request={request} onDeclined={sender.forget} />
          )
        )}
        <SubmitButton
          grow={3}
          form={form}
          onSubmit={onSubmit}
          label={typed && sender.isRetry(typed) ? t('common.retry') : sendLabel}
        />
      </Inline>
    </>
  );
  return (
    <InvitationFrame
      query={query}
      request={request}
      footer={footer}
      crowded={Boolean(background || unsent)}
    >
      {background && !unsent?.canRetry && <Notice {...background} />}
      {!isPinned && fields}
    </InvitationFrame>
  );
}
