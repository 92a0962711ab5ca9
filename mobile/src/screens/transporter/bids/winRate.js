import { groupDigits } from '#domain/money.js';
import { formatPerTonne, wholePercent } from '../../../format';

export const winShare = ({ won, decided }) => wholePercent(won, decided);

export const winCount = ({ won, decided }, t) =>
  t('bids.wonOf', { won: groupDigits(won), decided: groupDigits(decided) });

export const averageRank = ({ averageRank: rank }, t) => rank && t('routes.averageRank', { rank });

/** A rate to compare by, where paise would only be noise. */
export const roundRate = (rate) => formatPerTonne(Math.round(rate));
