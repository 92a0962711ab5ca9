import { AUDIT_ACTIONS, AUDIT_KINDS } from '#domain/audit.js';
import { i18n, SENTENCES } from '../src/locales';
import { auditText } from '../src/screens/shipper/audit/auditText';

const entryOf = (action, after) => ({
  action,
  entity: action.split('.')[0],
  actorName: 'Sample Director',
  subject: 'Sample Roadlines',
  before: null,
  after: { name: 'Cotton', month: '2027-04', kind: 'other', ...after },
});

afterAll(() => i18n.changeLanguage('en'));

describe.each(['en', 'hi'])('in %s', (language) => {
  beforeAll(() => i18n.changeLanguage(language));

  test('every action and kind has its words', () => {
    const { actions, kinds } = SENTENCES[language].audit;
    const isMissing = ([noun, verb]) => !actions[noun]?.[verb];
    expect(AUDIT_ACTIONS.map((action) => action.split('.')).filter(isMissing)).toEqual([]);
    expect(Object.keys(kinds)).toEqual(Object.keys(AUDIT_KINDS));
  });

  test('every sentence is whole when the reader is sent no amount', () => {
    const sentences = AUDIT_ACTIONS.map((action) => auditText(entryOf(action)).sentence);
    const broken = /₹|{{|undefined|false|\w\.\w| {2}|^ |[ :]$/;
    expect(sentences.filter((sentence) => broken.test(sentence))).toEqual([]);
  });

  test.each([
    ['quote.sent', { amountTotal: '125000.00' }],
    ['quote.bid', { amountTotal: '125000.00' }],
    ['award.made', { amount: '125000.00' }],
    ['payment.recorded', { amount: '125000.00' }],
    ['payment.voided', { amount: '125000.00' }],
    ['payment.corrected', { amount: '125000.00' }],
    ['adjustment.made', { amount: '-125000.00' }],
  ])('%s tells its amount to a reader who is sent it', (action, after) => {
    expect(auditText(entryOf(action, after)).sentence).toMatch(/ ₹1,25,000( |$)/);
  });
});

test('a deduction reads as one, with its kind and reason', async () => {
  await i18n.changeLanguage('en');
  const shortage = { amount: '-500.00', kind: 'shortage', reason: 'Two bags short' };
  expect(auditText(entryOf('adjustment.made', shortage))).toEqual({
    sentence: 'Sample Director deducted ₹500 from the freight of Sample Roadlines',
    detail: 'Shortage · “Two bags short”',
  });
});

test.each([
  ['quote.carried', { amountTotal: '48000.00' }],
  ['invitation.offered', { offer: { amountTotal: '48000.00' } }],
  ['claim.accepted', { acceptedAmount: '48000.00' }],
])('%s shows the amount for which its reader is listed as having seen prices', (action, after) => {
  expect(auditText(entryOf(action, after)).detail).toContain('₹48,000');
});
