import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';

import { findFaults } from '../../check/index.js';
import { paperFile } from '../../config/dataFolder.js';
import { makeHistory } from '../support/history.js';
import { startTestServer } from '../support/server.js';

let server;
let history;

before(async () => {
  server = await startTestServer();
  history = await makeHistory(server);
});
after(() => server.close());

/** The rules that fail while `sql` is in force. It is rolled back afterwards. */
async function brokenBy(sql = 'select') {
  let results;
  const undo = new Error('undo');
  const planting = server.db.transaction(async (tx) => {
    await tx.script(`alter table audit_entries disable trigger user; ${sql}`);
    results = await findFaults({ transaction: (work) => work(tx) }, server.config.dataDir);
    throw undo;
  });
  await assert.rejects(planting, undo);
  return results.flatMap(({ rule, faults }) => (faults.length > 0 ? [rule] : [])).join('\n');
}

const forget = (action) => `delete from audit_entries where action = '${action}'`;

const PLANTED = {
  'a winner with no won quote': [
    /one winner/,
    `update quotes set status = 'lost' where status = 'won'`,
  ],
  'an award on a closed request': [
    /one winner/,
    `update requests set state = 'closed' where state = 'delivered'`,
  ],
  'a delivery with no award': [
    /one winner/,
    `update requests set state = 'delivered' where state = 'closed'`,
  ],
  'a bid that did not fall': [
    /bid is lower/,
    'update quotes set amount_total = 52000 where amount_total = 51000',
  ],
  'a bid at the instant of the close': [
    /after the close/,
    `update quotes q set created_at = r.auction_ends_at from requests r
     where r.id = q.request_id and q.amount_total = 51000`,
  ],
  'a late quote posing as a revision': [
    /after the close/,
    `update quotes set revised_from = 1, created_at = '2999-01-01' where amount_total = 49000`,
  ],
  'a wrong quote count': [/Quote counts/, 'update requests set quote_count = quote_count + 1'],
  'a paisa too much paid': [/Ledgers/, 'update awards set paid = paid + 0.01'],
  'a lost adjustment': [/Ledgers/, `delete from adjustments where amount = 1500`],
  'a corrected payment that still counts': [
    /corrected one is voided/,
    `update payments set state = 'valid', void_reason = null`,
  ],
  'a payment to the wrong company': [
    /match their award/,
    'update payments set payee_company_id = payer_company_id',
  ],
  'a transfer that lost a paisa of TDS': [
    /sum of its lines/,
    'update transfers set tds = tds - 0.01',
  ],
  'a line that outlived its transfer': [
    /sum of its lines/,
    `update payments set state = 'valid', void_reason = null where transfer_id is not null`,
  ],
  'a claim accepted for another amount': [
    /accepted claim/,
    'update claims set accepted_amount = 800',
  ],
  'a bill with another total': [/bill adds up/, 'update bills set total = total + 1'],
  'a billed load that is free again': [/bill adds up/, 'update awards set bill_id = null'],
  'a skipped bill number': [/no gaps/, 'update bills set serial = 3 where serial = 2'],
  'an unlogged cancelled bill': [/audit entry/, forget('bill.cancelled')],
  'a quote changed behind the log': [
    /audit entry/,
    'update quotes set amount_total = 54000 where amount_total = 53000',
  ],
  'an unlogged bid': [/audit entry/, forget('quote.bid')],
  'an unlogged set-aside': [/audit entry/, forget('quote.set_aside')],
  'an unlogged void': [/audit entry/, forget('payment.voided')],
  'an unlogged back-out': [/audit entry/, forget('award.backed_out')],
  'an unlogged truck': [/audit entry/, `delete from audit_entries where entity = 'truck'`],
};

test('real use breaks no rule', async () => assert.equal(await brokenBy(), ''));

for (const [fault, [rule, sql]] of Object.entries(PLANTED)) {
  test(`it finds ${fault}`, async () => assert.match(await brokenBy(sql), rule));
}

test('it finds a paper that is cut short, or gone', async () => {
  const file = paperFile(server.config.dataDir, history.paper.id);
  fs.truncateSync(file, 10);
  assert.equal(await brokenBy(), 'Each paper has its whole file');
  fs.rmSync(file);
  assert.equal(await brokenBy(), 'Each paper has its whole file');
});
