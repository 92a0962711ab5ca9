import { i18n } from '../src/locales';
import { reminderText } from '../src/screens/transporter/money/balanceText';

const job = (number, overdue, billNumber) => ({
  ...{ id: String(number), number, billNumber, pickup: { town: 'Vapi' }, drop: { town: 'Indore' } },
  ledger: { overdue },
});

const rupeesIn = (text) =>
  [...text.matchAll(/₹([\d,]+)/g)].map(([, digits]) => Number(digits.replaceAll(',', '')));

beforeAll(() => i18n.changeLanguage('en'));

test.each([3, 50, 120])(
  'a reminder of %i overdue jobs adds up, and names no job that is not due',
  (count) => {
    const jobs = [
      job(1, '0.00'),
      ...[2, 3].map((number) => job(number, '500.00', 'B/7')),
      ...Array.from({ length: count }, (_, at) => job(1001 + at, '1000.00')),
    ];
    const text = reminderText(
      { jobs, overdue: `${1000 * (count + 1)}.00` },
      'Sample Roadlines',
      i18n.t,
    );
    const [total, ...lines] = rupeesIn(text);
    expect(lines.reduce((a, b) => a + b)).toBe(total);
    expect(lines).toHaveLength(Math.min(count + 1, 81));
    expect(text).toContain('Bill B/7 · 2 loads · ₹1,000');
    expect(text).not.toMatch(/#1\b/);
  },
);
