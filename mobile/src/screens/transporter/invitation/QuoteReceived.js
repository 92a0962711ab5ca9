import { useTranslation } from 'react-i18next';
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
  Notice,
  Text,
  TimeLeft,
} from '../../../components';
import { formatChanges, formatInstant, formatRateOf } from '../../../format';
import { useWrite } from '../../../hooks';
import { receivedText } from '../quoting/receivedText';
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

export function QuoteReceived({ query, request, onChange }) {
  const { t } = useTranslation();
  const { myQuote, terms, changed } = request;
  const withdraw = useWrite('POST', `/requests/${request.id}/withdraw`);
  const total = formatRupees(myQuote.amountTotal);

  async function askToWithdraw() {
    const question = {
      title: t('invitation.withdraw.title', { total }),
      message: t('invitation.withdraw.message'),
      confirmLabel: t('invitation.withdraw.button'),
      destructive: true,
    };
    if (await confirm(question)) withdraw.send();
  }

  const footer = (
    <>
      <FailureNotice failure={withdraw.error} />
      <Inline align="stretch">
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
          onPress={onChange}
        />
      </Inline>
    </>
  );
  return (
    <InvitationFrame query={query} request={request} footer={footer} crowded={changed.length > 0}>
      {changed.length > 0 && <Notice tone="amber" text={formatChanges(changed)} lines={1} />}
      <Card dense tone="good" role="status">
        <IconLine icon="check-circle" bold>
          {receivedText(myQuote, t)}
        </IconLine>
        <Inline wrap align="baseline" style={{ rowGap: 0 }}>
          <Text variant="hero">{total}</Text>
          <Text>{formatRateOf(myQuote)}</Text>
        </Inline>
        <Text variant="meta">{totalInWords(myQuote.amountTotal, terms)}</Text>
      </Card>
      <WhatNext request={request} />
    </InvitationFrame>
  );
}
