import { groupDigits } from '../../../../../domain/money.js';

export const winShare = ({ won, decided }) => Math.round((100 * won) / decided);

export const winCount = ({ won, decided }, t) =>
  t('bids.wonOf', { won: groupDigits(won), decided: groupDigits(decided) });
