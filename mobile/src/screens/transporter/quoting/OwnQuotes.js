import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../../components';
import { dotted, formatPrice, formatReason } from '../../../format';
import { outcomeStatus } from '../outcomeStatus';

const IN_RANKING = { icon: 'check', tone: 'info' };
const SUPERSEDED = { icon: 'swap-vertical', tone: 'neutral' };

function standingOf({ status, outdated }, t) {
  if (outdated) return { ...SUPERSEDED, label: t('outcome.quoteStatus.outdated') };
  const look = { active: IN_RANKING, replaced: SUPERSEDED }[status];
  return look ? { ...look, label: t(`outcome.quoteStatus.${status}`) } : outcomeStatus(status, t);
}

/** The company's quotes on one load, oldest first, each with what became of it. */
export function OwnQuotes({ request: { myQuotes } }) {
  const { t } = useTranslation();
  if (myQuotes.length === 0) return null;
  const steps = myQuotes.map((quote) => {
    const { label, icon, tone } = standingOf(quote, t);
    return {
      icon,
      tone,
      title: formatPrice(quote),
      note: dotted(label, formatReason(quote.setAsideReason)),
      at: quote.createdAt,
      current: quote === myQuotes.at(-1),
    };
  });
  return (
    <Card title={t('outcome.yourQuotes')} icon="history">
      <Timeline steps={steps} />
    </Card>
  );
}
