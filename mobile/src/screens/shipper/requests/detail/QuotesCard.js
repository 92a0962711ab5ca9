import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAuction, opensAt } from '#domain/requests.js';
import { Button, Card, IconLine } from '../../../../components';
import { formatInstant, formatReason } from '../../../../format';
import { RankingRows } from '../RankingRows';
import { TakenBackRows } from './TakenBackRows';

const RUNNERS_UP = 2;
const MOST_TO_CHOOSE_FROM = 5;

function Sealed({ request }) {
  const { t } = useTranslation();
  const sentence = isAuction(request) ? 'requests.quotes.beforeAuction' : 'requests.quotes.sealed';
  return (
    <IconLine icon="lock-outline" tone="muted">
      {request.state === 'open'
        ? t(sentence, { time: formatInstant(opensAt(request)) })
        : t('requests.quotes.neverOpened')}
    </IconLine>
  );
}

function Ranking({ request }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { ranking, award } = request;
  const winner = ranking.find(({ quoteId }) => quoteId === request.awardedQuoteId);
  const others = ranking.filter((row) => row !== winner);
  const most = winner ? RUNNERS_UP : MOST_TO_CHOOSE_FROM;
  const rows = [winner, ...(showsAll ? others : others.slice(0, most))].filter(Boolean);
  return (
    <>
      {rows.length > 0 && <RankingRows request={request} rows={rows} actions />}
      <TakenBackRows request={request} />
      {winner && award.reason ? (
        <IconLine icon="message-text-outline" tone="muted">
          {t('requests.quotes.awardReason', { reason: formatReason(award.reason) })}
        </IconLine>
      ) : null}
      {rows.length < ranking.length && (
        <Button
          variant="text"
          label={t('requests.showAll', { total: ranking.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export function QuotesCard({ request }) {
  const { t } = useTranslation();
  const { ranking, state, quoteCount } = request;
  const isEmpty = ranking ? ranking.length === 0 : state !== 'open' && quoteCount === 0;
  if (isEmpty && !request.takenBack?.length) return null;
  return (
    <Card title={t('requests.quotes.title')} icon="podium">
      {ranking ? <Ranking request={request} /> : <Sealed request={request} />}
    </Card>
  );
}
