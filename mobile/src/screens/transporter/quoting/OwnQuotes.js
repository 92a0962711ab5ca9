import { useTranslation } from 'react-i18next';
import { fateOf } from '#domain/outcome.js';
import { Card, Timeline } from '../../../components';
import { dotted, formatPrice, formatReason } from '../../../format';
import { outcomeStatus } from '../outcomeStatus';

const IN_RANKING = { icon: 'check', tone: 'info' };
const SUPERSEDED = { icon: 'swap-vertical', tone: 'neutral' };

const LOOKS = { active: IN_RANKING, replaced: SUPERSEDED, outdated: SUPERSEDED };

const standingOf = (fate, t) =>
  LOOKS[fate]
    ? { ...LOOKS[fate], label: t(`outcome.quoteStatus.${fate}`) }
    : outcomeStatus(fate, t);

/** The company's quotes on one load, oldest first, each with what became of it. */
export function OwnQuotes({ request: { myQuotes, outcome } }) {
  const { t } = useTranslation();
  if (myQuotes.length === 0) return null;
  const steps = myQuotes.map((quote) => {
    const isLatest = quote === myQuotes.at(-1);
    const { label, icon, tone } = standingOf(fateOf(quote, { isLatest, outcome }), t);
    return {
      icon,
      tone,
      title: formatPrice(quote),
      note: dotted(label, formatReason(quote.setAsideReason)),
      who: quote.createdByName,
      at: quote.createdAt,
      current: isLatest,
    };
  });
  return (
    <Card title={t('outcome.yourQuotes')} icon="history">
      <Timeline steps={steps} />
    </Card>
  );
}
