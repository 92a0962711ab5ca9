import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { isRanked } from '#domain/ranking.js';
import { Button, Card, Row, Text } from '../../../../components';
import { dotted, formatDecline, formatInstant, formatReason } from '../../../../format';
import { serverNow } from '../../../../state/serverClock';
import { InviteCodeSheet } from '../../../common/team/InviteCodeSheet';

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
  const { quote, decline, seenAt } = invitee;
  const said = (answer, at) => t(`requests.invitees.${answer}`, { time: at && formatInstant(at) });
  if (invitee.isLeftOut) return { icon: 'cancel', tone: 'neutral', hint: said('leftOut') };
  if (invitee.hasJoined === false) {
    return { icon: 'account-clock-outline', tone: 'amber', hint: t('transporters.notJoined') };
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
  return seenAt
    ? { icon: 'eye-outline', tone: 'info', hint: said('seen', seenAt) }
    : { icon: 'eye-off-outline', tone: 'neutral', hint: said('notSeen') };
}

function groupOf({ quote, decline, seenAt }) {
  if (decline) return 'declined';
  if (isRanked(quote) || quote?.status === 'allotted') return 'quoted';
  return seenAt ? 'seen' : 'notSeen';
}

/** '12 quoted · 3 declined · 16 not opened' */
function summaryOf(invitees, t) {
  const groups = invitees.map(groupOf);
  const parts = ['quoted', 'declined', 'seen', 'notSeen'].map((group) => {
    const total = groups.filter((one) => one === group).length;
    return total > 0 && t(`requests.invitees.counts.${group}`, { total });
  });
  return dotted(...parts);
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
