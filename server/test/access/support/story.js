import { percentOf, priceOf, subtract, sum } from '#domain/money.js';
import { PAPER_KINDS } from '#domain/papers.js';
import { DAY, HOUR, later, MINUTE } from '#domain/time.js';
import {
  adjust,
  answer,
  bill as issueBill,
  claim,
  refund,
  SAMPLE_BILLING,
  transfer,
} from '../../support/accounts.js';
import { refused } from '../../support/client.js';
import { link } from '../../support/people.js';
import { dispatch, paperForm, quote, report, SAMPLE_PNG } from '../../support/world.js';

const PRICED = ['director', 'staffWithPrices'];
const SHIPPER = [...PRICED, 'staff'];
const BIDDERS = ['winner', 'loser', 'blocked'];
export const WATCHED = [
  ...SHIPPER,
  ...BIDDERS,
  'dispatcher',
  'driver',
  'uninvited',
  'otherShipper',
];

// Light enough that a rate per kg has five digits, and can be searched for.
const WEIGHT = 1370;
const ADVANCE_PCT = 70;
const FOR_THE_ROAD = ['invoice', 'eway_bill'];
const MAYBE_SHOWN = { isShown: false };

/**
 * Takes a sealed request and an auction through every state, planting unusual amounts and words in
 * `secrets` with who may know each. It yields the name of each stage once that is reached.
 */
export async function* playStory(cast, secrets) {
  const { server, world, otherWorld, director, staff, winner, blocked } = cast;
  const act = (who, { id }, action, body) => who.post(`/requests/${id}/${action}`, body);
  const toPriced = (words, ...others) => secrets.typed(words, [...PRICED, ...others]);

  function plantPrice(what, amount, knownTo) {
    const { ratePerKg } = priceOf({ basis: 'truck', amount }, WEIGHT);
    const reveals = [amount, ratePerKg].map((figure) => secrets.amount(what, figure, knownTo));
    return () => reveals.forEach((reveal) => reveal(...PRICED));
  }

  async function bid(name, request, amount, knownTo = []) {
    const unseal = plantPrice(`the ${name}'s quote`, amount, [name, ...knownTo]);
    return { ...(await quote(cast[name], request, amount)), name, unseal };
  }

  function derived(what, amount, name) {
    secrets.amount(what, amount, [...PRICED, name].filter(Boolean), MAYBE_SHOWN);
    return amount;
  }

  async function award(
    request,
    { id, name, amountTotal },
    reason,
    { action = 'award', lines } = {},
  ) {
    const advance = derived('an advance', percentOf(amountTotal, ADVANCE_PCT), name);
    derived('a balance', subtract(amountTotal, advance), name);
    await act(director, request, action, { quoteId: id, lines, reason: toPriced(reason) });
  }

  function money(what, amount, name = 'winner') {
    secrets.amount(what, amount, [...PRICED, name]);
    return amount;
  }

  /** A paper of each kind. A photo or a proof of delivery with a price has to be marked so. */
  async function addEveryPaper(uploader, request, animal, othersWhoMayOpen) {
    for (const [index, kind] of PAPER_KINDS.entries()) {
      const knownTo = [...PRICED, ...othersWhoMayOpen(kind)];
      const amount = `${animal.length}${index}6429.58`;
      secrets.amount(`an amount in a paper (${kind})`, amount, knownTo);
      const text = ` ${secrets.words(`${animal}-${kind}`, knownTo)} ${amount}`;
      // Only a PDF keeps its name.
      const isPdf = ['eway_bill', 'other'].includes(kind);
      const start = isPdf ? Buffer.from('%PDF-1.4\n') : SAMPLE_PNG;
      const fields = {
        kind,
        ...(isPdf && { fileName: `${secrets.typed(`${kind}-of-${animal}`, knownTo)}.pdf` }),
        ...(['pod', 'photo'].includes(kind) && { showsPrice: true }),
        ...(uploader === winner &&
          kind === 'lr' && {
            lrNumber: secrets.words('LR-YAK', [...SHIPPER, 'winner', 'dispatcher']),
          }),
      };
      const form = paperForm(fields, Buffer.concat([start, Buffer.from(text)]));
      await act(uploader, request, 'documents', form);
    }
  }

  const setAside = ({ id, name }, reason) =>
    director.post(`/quotes/${id}/set-aside`, { reason: toPriced(reason, name) });

  async function billAndSettle(request) {
    const asked = await claim(winner, request, money('a claim', '23718.43'), {
      reason: toPriced('Quoll', 'winner'),
    });
    await answer(world, asked, { accept: false, reason: toPriced('Zorilla', 'winner') });
    const open = await claim(winner, request, money('an open claim', '27164.39'));
    const bank = {
      ...SAMPLE_BILLING.bank,
      accountNumber: secrets.words('839201746553', [...PRICED, 'winner', 'otherShipper']),
    };
    await winner.put('/billing', { ...SAMPLE_BILLING, bank });
    const { id } = await issueBill(winner, [request]);
    await winner.post(`/bills/${id}/cancel`, { reason: toPriced('Markhor', 'winner') });
    await issueBill(winner, [request]);
    const sent = await transfer(world, money('a transfer', '173659.21'), {
      tdsPct: 11,
      reference: toPriced('Saola', 'winner'),
    });
    for (const figure of [sent.net, sent.tds]) money('a part of a transfer', figure);
    await winner.post(`/transfers/${sent.id}/not-received`);
    const { replacement } = await director.post(`/transfers/${sent.id}/void`, {
      reason: toPriced('Takin', 'winner'),
      replacement: {
        amount: sent.amount,
        paidOn: sent.paidOn,
        reference: toPriced('Dhole', 'winner'),
      },
    });
    await director.post(`/transfers/${replacement.id}/void`, {
      reason: toPriced('Nilgai', 'winner'),
    });
    const back = money('a refund', '41287.93', 'blocked');
    await refund(world, request, back, { reason: toPriced('Gharial', 'blocked') });
    return open;
  }

  // Names: rivals are kept from each other, and the winner's two shippers likewise.
  for (const name of [...BIDDERS, 'uninvited']) {
    const { companyName, companyId, phone } = cast[name].user;
    const knownTo = [
      ...SHIPPER,
      name,
      ...(name === 'winner' ? ['otherShipper', 'dispatcher'] : []),
    ];
    secrets.words(companyName, knownTo);
    for (const words of [companyId, phone]) secrets.words(words, knownTo, MAYBE_SHOWN);
  }
  for (const name of ['director', 'otherShipper']) {
    const own = name === 'director' ? WATCHED.filter((one) => one !== 'otherShipper') : [name];
    const { companyName, companyId } = cast[name].user;
    const knownTo = [...own, 'winner', 'dispatcher'];
    secrets.words(companyName, knownTo);
    secrets.words(
      companyId,
      knownTo.filter((one) => one !== 'driver'),
    );
  }
  await link(otherWorld.director, winner);
  otherWorld.transporters.push(winner);
  plantPrice("another shipper's price", '587246.13', ['otherShipper', 'winner']);
  await otherWorld.delivered(['587246.13'], { weightKg: WEIGHT });

  const terms = { advancePct: ADVANCE_PCT, balanceDays: 15, note: toPriced('Quokka', ...BIDDERS) };
  const inHours = (hours) => ({
    weightKg: WEIGHT,
    terms,
    deadline: later(world.now(), hours * HOUR),
  });
  const instructions = secrets.typed('Marmot', SHIPPER, PRICED);
  const draft = await world.publish({ publish: false, instructions });
  await director.patch(`/requests/${draft.id}`, {
    instructions: secrets.typed('Agouti', SHIPPER, PRICED),
    terms: { ...terms, note: toPriced('Binturong') },
  });
  const invited = [...BIDDERS, 'dispatcher'];
  const forAll = secrets.typed('Fossa', [...SHIPPER, ...invited], [...PRICED, ...BIDDERS]);
  const [lot, sealed, dropped, auction] = await cast.beforeBlocking(async () => [
    await world.publish({ ...inHours(3), truckCount: 2 }),
    await world.publish({ ...inHours(3), instructions: forAll }),
    await world.publish(inHours(3)),
    await world.auction({ ...inHours(2), auctionMinutes: 60 }),
  ]);

  await bid('winner', sealed, '813572.29');
  const lowest = await bid('winner', sealed, '734193.37');
  const mistaken = await bid('loser', sealed, '768425.53');
  await bid('blocked', sealed, '692758.81');
  await act(blocked, sealed, 'decline', { reason: 'other', note: toPriced('Narwhal', 'blocked') });
  const highest = await bid('blocked', sealed, '789631.17');

  await bid('winner', dropped, '657914.47');
  await setAside(await bid('loser', dropped, '645389.91'), 'Pangolin');
  await act(director, dropped, 'cancel', { reason: toPriced('Axolotl') });

  const forLot = [await bid('winner', lot, '524168.39'), await bid('loser', lot, '539712.83')];

  await bid('loser', auction, '941867.67');
  const openingBids = [
    await bid('loser', auction, '935481.19'),
    await bid('winner', auction, '927314.43'),
  ];
  await addEveryPaper(director, sealed, 'Manatee', (kind) =>
    // The blocked transporter holds the award for a while, and the winner after it.
    FOR_THE_ROAD.includes(kind) ? ['blocked', 'winner', 'dispatcher'] : [],
  );
  yield 'sealed';

  server.clock.set(auction.auctionStartsAt);
  openingBids.forEach(({ unseal }) => unseal());
  await bid('loser', auction, '912647.77', PRICED);
  await setAside(await bid('blocked', auction, '193826.59', PRICED), 'Capybara');
  await refused(quote(winner, auction, '999999'), 'not_lower');
  server.clock.set(later(auction.deadline, -MINUTE));
  const lastBid = await bid('winner', auction, '896152.31', PRICED);
  derived('the gap', subtract('912647.77', lastBid.amountTotal));
  const floor = '874319.57';
  secrets.amount("the winner's floor", floor, ['winner']);
  await winner.put(`/requests/${auction.id}/auto-bid`, { floor, step: '500' });
  yield 'live';

  server.clock.set(sealed.deadline);
  [lowest, mistaken, highest, ...forLot].forEach(({ unseal }) => unseal());
  await setAside(mistaken, 'Tapir');
  const revised = await bid('loser', sealed, '751278.63', PRICED);
  derived('the gap', subtract(revised.amountTotal, lowest.amountTotal));
  plantPrice('an offer', '741836.91', [...PRICED, 'loser']);
  await director.put(`/quotes/${revised.id}/offer`, { amount: '741836.91' });
  yield 'closed';

  await award(lot, forLot[0], 'Oryx');
  const lines = [{ quoteId: forLot[1].id, truckCount: 1 }];
  await award(lot, forLot[1], 'Serval', { action: 'award-trucks', lines });
  await award(auction, lastBid, 'Okapi');
  await award(sealed, highest, 'Wombat');
  await world.pay(sealed, money('a payment', '216843.71', 'blocked'));
  derived('what is owed', subtract(highest.amountTotal, '216843.71'), 'blocked');
  yield 'awarded';

  await act(director, auction, 'take-back', { reason: toPriced('Ibex', 'winner') });
  await act(director, auction, 'cancel', { reason: toPriced('Gecko') });
  await act(blocked, sealed, 'back-out', { reason: toPriced('Lemur', 'blocked') });
  await award(sealed, lowest, 'Meerkat');
  await dispatch(winner, sealed);
  secrets.words((await world.detail(sealed)).award.truckNumber, [
    ...SHIPPER,
    'winner',
    'dispatcher',
    'driver',
  ]);
  await cast.linkDriver(sealed);
  secrets.words(cast.driver.accessToken, ['winner', 'dispatcher']);
  await cast.driver.post('/driver/trip-events', { status: 'loaded' });
  await cast.driver.put('/driver/position', { lat: 20.5, lon: 73.1 });
  await cast.driver.post('/driver/proof', paperForm({}));
  await report(winner, sealed, 'delayed', {
    reason: 'checkpost',
    note: toPriced('Walrus', 'winner'),
  });
  await report(cast.dispatcher, sealed, 'delayed', {
    note: toPriced('Chital', 'winner', 'dispatcher'),
  });
  await addEveryPaper(winner, sealed, 'Dugong', (kind) => [
    'winner',
    ...(FOR_THE_ROAD.includes(kind) ? ['dispatcher'] : []),
  ]);
  const hire = '471926.58';
  secrets.amount("the winner's own cost", hire, ['winner']);
  await winner.patch(`/requests/${sealed.id}/cost`, { hire });
  const reference = toPriced('Numbat', 'winner');
  const typo = await world.pay(sealed, money('a payment', '318764.23'), { reference });
  derived('what is owed', subtract(lowest.amountTotal, typo.amount), 'winner');
  yield 'in transit';

  const paid = money('a corrected payment', '381467.89');
  await director.post(`/payments/${typo.id}/void`, {
    reason: toPriced('Jerboa', 'winner'),
    replacement: { amount: paid, paidOn: typo.paidOn, reference: toPriced('Sambar', 'winner') },
  });
  const detention = money('an adjustment', '14937.61');
  await adjust(world, sealed, 'detention', detention, { reason: toPriced('Kudu', 'winner') });
  const cost = money('the cost', sum([lowest.amountTotal, detention]));
  money('what is owed', subtract(cost, paid));
  await refused(world.pay(sealed, '9999999'), 'overpayment');
  const early = await report(winner, sealed, 'reached');
  await director.post(`/trip-events/${early.id}/undo`, { reason: toPriced('Bongo', 'winner') });
  await act(director, sealed, 'deliver', { reason: toPriced('Civet', 'winner') });
  for (const remover of [staff, director]) {
    const photo = await act(staff, sealed, 'documents', paperForm({ kind: 'photo' }));
    const reason =
      remover === director ? toPriced('Vicuna', 'winner') : toPriced('Langur', 'winner', 'staff');
    await remover.post(`/documents/${photo.id}/remove`, { reason });
  }
  const openClaim = await billAndSettle(sealed);
  yield 'delivered';

  await answer(world, openClaim, { accept: true, amount: money('an accepted claim', '19372.57') });
  server.clock.advance(32 * DAY);
  await director.put('/month-sheet', { choice: 'carry' });
  yield 'a month later';
}
