import Big from 'big.js';
import { add, isPositive, min, subtract, sum, toMoney, ZERO } from './money.js';

/** TDS is rounded to the rupee, on the whole transfer. */
export const tdsOf = (amount, percent) =>
  min(
    amount,
    toMoney(
      new Big(amount)
        .times(percent ?? 0)
        .div(100)
        .round(0, Big.roundHalfUp),
    ),
  );

/** Each line's share of the TDS. Rounding the running total makes the shares add up exactly. */
export function shareTds(tds, amounts) {
  const total = sum(amounts);
  let [settled, shared] = [ZERO, ZERO];
  return amounts.map((amount) => {
    settled = add(settled, amount);
    const share = subtract(toMoney(new Big(tds).times(settled).div(total)), shared);
    shared = add(shared, share);
    return share;
  });
}

/** What each ledger gets of an amount: first what is due on each, in their order, then the rest. */
export function spread(amount, ledgers) {
  let left = amount;
  function take(wanted) {
    const taken = isPositive(wanted) ? min(left, wanted) : ZERO;
    left = subtract(left, taken);
    return taken;
  }
  return ledgers
    .map(({ due }) => take(due))
    .map((first, index) => add(first, take(subtract(ledgers[index].owed, first))));
}
