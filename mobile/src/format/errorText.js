import { formatAmount } from '#domain/money.js';
import { i18n } from '../locales';

const MONEY = /^\d+\.\d\d$/;

/** Money reads as people write it: '50000.00' becomes '50,000'. A suggestion is already so. */
const formatParam = (name, value) =>
  name !== 'suggestion' && MONEY.test(value) ? formatAmount(value) : value;

/** The sentence for a failure `{code, params}`, in the user's language. */
export function errorText({ code, params }) {
  const values = Object.entries(params ?? {}).map(([name, value]) => [
    name,
    formatParam(name, value),
  ]);
  return i18n.t([`errors.${code}`, 'errors.internal'], { replace: Object.fromEntries(values) });
}
