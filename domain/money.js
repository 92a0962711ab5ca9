import Big from 'big.js';

// Money is a string of rupees with two places, such as '50000.00'. It is never a float.

export const ZERO = '0.00';

export const toMoney = (value) => new Big(value).round(2, Big.roundHalfUp).toFixed(2);

export const add = (...amounts) => sum(amounts);
export const sum = (amounts) => toMoney(amounts.reduce((total, a) => total.plus(a), new Big(0)));
export const subtract = (a, b) => toMoney(new Big(a).minus(b));
export const negate = (amount) => subtract(ZERO, amount);
export const compare = (a, b) => new Big(a).cmp(b);
export const isPositive = (amount) => compare(amount, 0) > 0;
export const isNegative = (amount) => compare(amount, 0) < 0;
export const min = (a, b) => (compare(a, b) <= 0 ? a : b);
export const atLeastZero = (amount) => (isPositive(amount) ? amount : ZERO);
export const percentOf = (amount, percent) => toMoney(new Big(amount).times(percent).div(100));

/** The figure that was typed rules; the others are derived from it, half up. */
export function priceOf({ basis, amount }, weightKg) {
  const kgPaidFor = { truck: weightKg, tonne: 1000, kg: 1 }[basis];
  const priceFor = (kg) => toMoney(new Big(amount).times(kg).div(kgPaidFor));
  return { amountTotal: priceFor(weightKg), ratePerTonne: priceFor(1000), ratePerKg: priceFor(1) };
}

/** The figure of a price that its sender typed. */
export const typedFigureOf = ({ basis, amountTotal, ratePerTonne, ratePerKg }) =>
  ({ truck: amountTotal, tonne: ratePerTonne, kg: ratePerKg })[basis];

/** Indian grouping: 1234567.5 becomes '12,34,567.5'. */
export function groupDigits(number) {
  const [whole, fraction] = String(number).split('.');
  const grouped = whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** '50,000' or '12,34,567.50': paise show only when there are some. */
export const formatAmount = (amount) => groupDigits(toMoney(amount).replace(/\.00$/, ''));

export const formatRupees = (amount) =>
  isNegative(amount) ? `−₹${formatAmount(negate(amount))}` : `₹${formatAmount(amount)}`;

/** A rate always shows its paise: '5.00'. */
export const formatRate = (rate) => groupDigits(toMoney(rate));
