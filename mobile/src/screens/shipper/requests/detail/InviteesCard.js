import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { isRanked } from '#domain/ranking.js';
import { Button, Card, IconButton, Row, Text } from '../../../../components';
import { dotted, formatDecline, formatInstant, formatReason } from '../../../../format';
import { serverNow } from '../../../../state/serverClock';
import { callPhone, shareOnWhatsApp } from '../../../common/contact';
import { InviteCodeSheet } from '../../../common/team/InviteCodeSheet';
import { invitationText } from '../requestWords';

const MOST_AT_FIRST = 5;

function setAsideAnswer({ quote, requoteUntil }, t) {
  const mayRequote = requoteUntil > serverNow();
  return {
    icon: 'minus-circle-outline',
    tone: 'amber',
    hint: dotted(
      t('requests.invitees.setAside'),
      quote.amountTotal && formatRupees(quote.amountTotal),
      formatReason(quote.setAsideReason),
    ),
    meta: mayRequote && t('requests.invitees.mayRequote', { time: formatInstant(requoteUntil) }),
  };
}

/** Where one transporter stands, as a Row's props. */
function answerOf(invitee, awards, t) {
  const { quote, decline, seenAt, messagedAt } = invitee;
  const said = (answer, at) => t(`requests.invitees.${answer}`, { time: at && formatInstant(at) });
  if (invitee.isLeftOut) return { icon: 'cancel', tone: 'neutral', hint: said('leftOut') };
  if (invitee.hasJoined === false) {
    const hint = dotted(t('transporters.notJoined'), messagedAt && said('messaged', messagedAt));
    return { icon: 'account-clock-outline', tone: 'amber', hint };
  }
  if (decline) {
    const reason = formatDecline({ reason: decline.reason });
    const hint = t('requests.invitees.declined', { reason });
    return { icon: 'close', tone: 'red', hint, meta: decline.note };
  }
  if (isRanked(quote))
    return { icon: 'check', tone: 'good', hint: said('quoted', quote.createdAt) };
  if (quote?.status === 'allotted') {
    const hint = dotted(said('allotted'), quote.amountTotal && formatRupees(quote.amountTotal));
    return { icon: 'trophy-outline', tone: 'good', hint };
  }
  if (quote?.status === 'set_aside') return setAsideAnswer(invitee, t);
  if (quote) {
    const { endKind } = awards.findLast((award) => award?.quoteId === quote.id) ?? {};
    if (endKind) return { icon: 'undo-variant', tone: 'red', hint: t(`outcome.labels.${endKind}`) };
    const hint = said(quote.outdated ? 'askedAgain' : 'withdrawn');
    return { icon: 'undo-variant', tone: 'amber', hint };
  }
  if (seenAt) return { icon: 'eye-outline', tone: 'info', hint: said('seen', seenAt) };
  return messagedAt
    ? { icon: 'message-text-outline', tone: 'info', hint: said('messaged', messagedAt) }
    : { icon: 'eye-off-outline', tone: 'neutral', hint: said('notSeen') };
}

function groupOf({ quote, decline, seenAt, messagedAt }) {
  if (decline) return 'declined';
  if (isRanked(quote) || quote?.status === 'allotted') return 'quoted';
  if (seenAt) return 'seen';
  return messagedAt ? 'messaged' : 'notSeen';
}

/** '12 quoted · 3 declined · 16 not opened' */
function summaryOf(invitees, t) {
  const groups = invitees.map(groupOf);
  const parts = ['quoted', 'declined', 'seen', 'messaged', 'notSeen'].map((group) => {
    const total = groups.filter((one) => one === group).length;
    return total > 0 && t(`requests.invitees.counts.${group}`, { total });
  });
  return dotted(...parts);
}

const isToChase = (request, invitee) =>
  request.state === 'open' &&
  Boolean(invitee.phone) &&
  !invitee.isLeftOut &&
  !invitee.isBlocked &&
  ['messaged', 'notSeen'].includes(groupOf(invitee));

function ChaseButtons({ request, invitee: { transporterName: name, phone, invite } }) {
  const { t } = useTranslation();
  const message = () =>
    invite
      ? `${invitationText({ ...request, link: invite.link }, t)}\n${t('team.invite.signInWith', { code: invite.code })}`
      : invitationText(request, t);
  return (
    <>
      <IconButton
        icon="whatsapp"
        tone="good"
        label={t('requests.invitees.whatsApp', { name })}
        onPress={() => shareOnWhatsApp(message(), phone)}
      />
      <IconButton
        icon="phone-outline"
        tone="primary"
        label={t('ranking.call', { name })}
        onPress={() => callPhone(phone)}
      />
    </>
  );
}

/** Who has seen, quoted or declined: many are counted first. Those in the ranking are not listed twice. */
export function InviteesCard({ request }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const [invite, setInvite] = useState(null);
  const { ranking = [], takenBack = [] } = request;
  const rankedIds = [...ranking, ...takenBack].map((row) => row.transporterCompanyId);
  const invitees = request.invitees.filter((one) => !rankedIds.includes(one.transporterCompanyId));
  if (invitees.length === 0) return null;

  const awards = [...request.earlierAwards, request.award];
  const shown = showsAll || invitees.length <= MOST_AT_FIRST ? invitees : [];
  const title = rankedIds.length > 0 ? 'requests.invitees.others' : 'requests.invitees.title';
  return (
    <Card title={t(title, { total: invitees.length })} icon="account-multiple-outline" gap="xs">
      {invitees.length > MOST_AT_FIRST && <Text tone="muted">{summaryOf(invitees, t)}</Text>}
      {shown.map((invitee) => (
        <Row
          key={invitee.transporterCompanyId}
          title={invitee.transporterName}
          onPress={invitee.invite && (() => setInvite(invitee.invite))}
          {...answerOf(invitee, awards, t)}
          right={
            isToChase(request, invitee) && <ChaseButtons request={request} invitee={invitee} />
          }
        />
      ))}
      {shown.length < invitees.length && (
        <Button
          variant="text"
          label={t('requests.showAll', { total: invitees.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {invite && <InviteCodeSheet invite={invite} onClose={() => setInvite(null)} />}
    </Card>
  );
}
