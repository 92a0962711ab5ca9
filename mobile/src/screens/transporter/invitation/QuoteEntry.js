import { memo, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRupees, priceOf } from '#domain/money.js';
import { hasActiveQuote } from '#domain/quoting.js';
import { Notice, toast, useLeaveGuard } from '../../../components';
import { dotted, formatChanges, formatReason, formatRequestName } from '../../../format';
import { afterDrawing } from '../../../hooks';
import { useIsLargeText } from '../../../theme';
import { QuoteFields } from '../quoting/QuoteFields';
import { SendNotice } from '../quoting/SendNotice';
import { useQuoteDraft, useQuoteForm } from '../quoting/useQuoteForm';
import { InvitationFrame } from './InvitationFrame';
import { LastPrice } from './LastPrice';
import { QuoteButtons } from './QuoteButtons';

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

/** Apart from the form, which would be drawn twice more at each submit. */
function Guard({ form, setTyping }) {
  useLeaveGuard(form);
  const { isDirty } = useFormState({ control: form.control });
  useEffect(() => {
    if (isDirty) setTyping(true);
  }, [isDirty, setTyping]);
  return null;
}

const Entry = memo(function Entry({ draft, query, request, sender, queue, setTyping }) {
  const { t } = useTranslation();
  const isChange = hasActiveQuote({ quote: request.myQuote });
  // One who enters a live auction wants to see its rank.
  const goesOn = Boolean(queue.next) && !isChange && !request.live;

  function goOn(quote) {
    const total = formatRupees(priceOf(quote, request.weightKg).amountTotal);
    toast(dotted(t('invitation.sent.received', { total }), formatRequestName(request)));
    queue.next();
  }
  const { prepareNext } = queue;
  useEffect(() => prepareNext && afterDrawing(prepareNext), [prepareNext]);

  function onLeave() {
    sender.forget();
    setTyping(false);
  }

  const quoteForm = useQuoteForm({
    draft,
    request,
    sender,
    onSent: goesOn ? goOn : undefined,
    onDone: () => setTyping(false),
  });
  const { fill, isBlank, news } = quoteForm;
  // Pinned, the field stays above the keyboard. In large text it would leave no room for the load.
  const isPinned = !useIsLargeText();

  const background = backgroundOf(request, t);
  const fields = (
    <QuoteFields
      request={request}
      quoteForm={quoteForm}
      autoFocus={isChange}
      offer={isBlank && request.lastOnRoute && <LastPrice request={request} onPick={fill} />}
    />
  );
  const footer = (
    <>
      {isPinned && fields}
      <SendNotice news={news} />
      <QuoteButtons {...{ request, sender, queue, quoteForm, goesOn, onLeave }} />
    </>
  );
  return (
    <InvitationFrame
      query={query}
      request={request}
      queue={isChange ? undefined : queue}
      footer={footer}
      crowded={Boolean(background || news)}
    >
      {background && !news?.retry && !news?.received && <Notice {...background} />}
      {!isPinned && fields}
    </InvitationFrame>
  );
});

// Whatever holds a form is drawn again as soon as it is mounted, so this holds nothing else.
export function QuoteEntry(props) {
  const draft = useQuoteDraft(props.request, props.sender);
  const followsAnother = props.queue.position > 1;
  // An effect waits until the form is in sight, as `autoFocus` does not.
  useEffect(() => void (followsAnother && draft.form.setFocus('amount')), [followsAnother, draft]);
  return (
    <>
      <Entry draft={draft} {...props} />
      <Guard form={draft.form} setTyping={props.setTyping} />
    </>
  );
}
