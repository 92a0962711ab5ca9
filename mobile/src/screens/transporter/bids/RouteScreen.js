import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { BarChart, Button, Card, Hero, PagedList, Screen } from '../../../components';
import { dotted, formatMonth, formatRoute } from '../../../format';
import { useServerList } from '../../../hooks';
import { BidCard } from './BidCard';
import { averageRank, roundRate, winCount } from './winRate';

const MONTHS_AT_FIRST = 4;

const standingOf = (figures, t) =>
  dotted(
    t('routes.quotes', { count: figures.quoteCount }),
    figures.decided > 0 && winCount(figures, t),
    averageRank(figures, t),
  );

function Overall({ overall }) {
  const { t } = useTranslation();
  const { won, lastWon, lowestWon, highestWon, averageQuoted } = overall;
  const range =
    lowestWon !== highestWon &&
    t('routes.wonBetween', {
      lowest: formatRupees(Math.round(lowestWon)),
      highest: formatRupees(Math.round(highestWon)),
    });
  return (
    <Hero
      label={t(won > 0 ? 'routes.lastWon' : 'routes.quotedOnAverage')}
      value={roundRate(lastWon ?? averageQuoted)}
      hint={[range, standingOf(overall, t)].filter(Boolean).join('\n')}
    />
  );
}

/** Latest first. A month with a win shows the rate that won, and any other the rate that did not. */
function Months({ months }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(MONTHS_AT_FIRST);
  const title = t('earnings.byMonth');
  const bars = [...months].reverse().map((figures) => {
    const { month, averageWon, averageQuoted } = figures;
    const rate = roundRate(averageWon ?? averageQuoted);
    return {
      label: formatMonth(month),
      value: averageWon ?? averageQuoted,
      text: t(averageWon ? 'routes.wonAt' : 'routes.quotedAt', { rate }),
      hint: standingOf(figures, t),
      tone: averageWon ? 'good' : 'neutral',
    };
  });
  return (
    <Card title={title} icon="chart-bar">
      <BarChart horizontal label={title} bars={bars.slice(0, count)} />
      {bars.length > count && (
        <Button
          variant="text"
          label={t('routes.earlierMonths')}
          onPress={() => setCount(count * 3)}
        />
      )}
    </Card>
  );
}

/** The company's own record on the route of the request `id`, under the filter chosen in Routes. */
export function RouteScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { id, shipperId, from, to } = params;
  const list = useServerList(`/requests/${id}/route`, { shipperId, from, to });
  const { summary } = list;
  const header = summary?.overall && (
    <>
      <Overall overall={summary.overall} />
      <Months months={summary.months} />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={summary ? formatRoute(summary) : t('routes.title')}
      subtitle={t(shipperId || from || to ? 'routes.filtered' : 'routes.ownRecords')}
    >
      <PagedList
        filtered
        list={list}
        header={header}
        keyOf={(bid) => bid.requestId}
        sectionOf={() => t('bids.title')}
        renderItem={(bid) => <BidCard bid={bid} />}
      />
    </Screen>
  );
}
