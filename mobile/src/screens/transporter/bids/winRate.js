import { groupDigits } from '#domain/money.js';
import { wholePercent } from '../../../format';

export const winShare = ({ won, decided }) => wholePercent(won, decided);

export const winCount = ({ won, decided }, t) =>
  t('bids.wonOf', { won: groupDigits(won), decided: groupDigits(decided) });

export const averageRank = ({ averageRank: rank }, t) => rank && t('routes.averageRank', { rank });
