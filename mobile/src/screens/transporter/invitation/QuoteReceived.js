import { useTranslation } from 'react-i18next';
import { isLot } from '#domain/lots.js';
import { formatRupees } from '#domain/money.js';
import { canWithdraw } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import {
  Button,
  Card,
  confirm,
  FailureNotice,
  IconLine,
  Inline,
  Text,
  TimeLeft,
} from '../../../components';
import { formatInstant, formatRateOf } from '../../../format';
import { REPEATABLE, useUser, useWrite } from '../../../hooks';
import { toastFailure } from '../../common/toastFailure';
import { AutoBidButton, AutoBidState } from '../auction/AutoBid';
import { LoadChanged } from '../quoting/LoadChanged';
import { receivedText } from '../quoting/receivedText';
import { SendNotice } from '../quoting/SendNotice';
import { totalInWords } from '../quoting/totalInWords';
import { InvitationFrame } from './InvitationFrame';

function WhatNext({ request }) {
  const { t } = useTranslation();
  if (!isAuction(request)) {
    return (
      <IconLine icon="lock-outline" tone="muted">
        {t('invitation.sealedUntil', { time: formatInstant(request.closesAt) })}
      </IconLine>
    );
  }
  return (
    <IconLine icon="gavel" tone="muted">
      <TimeLeft
        until={request.auctionStartsAt}
        sentence="invitation.liveIn"
        ended={t('auction.console.starting')}
      />
    </IconLine>
  );
}

export function QuoteReceived({ query, request, sender, queue, setTyping }) {
  const { t } = useTranslation();
  const user = useUser();
  const { myQuote, terms, changed } = request;
  const withdraw = useWrite('POST', `/requests/${request.id}/withdraw`, REPEATABLE);
  const total = formatRupees(myQuote.amountTotal);

  async function askToWithdraw() {
    const question = {
      title: t('invitation.withdraw.title', { total }),
      message: t('invitation.withdraw.message'),
      confirmLabel: t('invitation.withdraw.button'),
      destructive: true,
    };
    if (await confirm(question)) sender.giveUp().then(() => void withdraw.send(), toastFailure);
  }

  const footer = (
    <>
      <SendNotice news={sender.news} onRetry={sender.sendQuietly} />
      <FailureNotice failure={withdraw.error} />
      <Inline align="stretch">
        {isAuction(request) && <AutoBidButton grow={2} request={request} />}
        {canWithdraw(request, { quote: myQuote }) && (
          <Button
            grow={2}
            variant="outlined"
            label={t('invitation.withdraw.button')}
            busy={withdraw.isPending}
            onPress={askToWithdraw}
          />
        )}
        <Button
          grow={3}
          variant="tonal"
          label={t(isAuction(request) ? 'invitation.lowerBid' : 'invitation.change')}
          onPress={() => setTyping(true)}
        />
        {queue.next && queue.position > 1 && (
          <Button grow={1.6} label={t('invitation.next')} onPress={queue.next} />
        )}
      </Inline>
    </>
  );
  return (
    <InvitationFrame
      query={query}
      request={request}
      footer={footer}
      crowded={changed.length > 0 || Boolean(sender.news)}
    >
      <LoadChanged request={request} lines={1} />
      <Card dense tone="good" role="status">
        <IconLine icon="check-circle" bold>
          {receivedText(myQuote, user, t)}
        </IconLine>
        <Inline wrap align="baseline" style={{ rowGap: 0 }}>
          <Text variant="hero">{total}</Text>
          <Text>{formatRateOf(myQuote)}</Text>
        </Inline>
        {isLot(request) && (
          <Text bold>{t('invitation.trucks.offered', { count: myQuote.truckCount })}</Text>
        )}
        <Text variant="meta">{totalInWords(myQuote.amountTotal, terms)}</Text>
      </Card>
      <AutoBidState request={request} />
      <WhatNext request={request} />
    </InvitationFrame>
  );
}
