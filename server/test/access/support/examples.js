import { HOUR } from '#domain/time.js';
import {
  addStaff,
  addTransporter,
  join,
  newPhone,
  signIn,
  signUpDirector,
} from '../../support/people.js';
import { driverCode, paperForm, report } from '../../support/world.js';
import { moneyExamples } from './moneyExamples.js';
import { nameOf } from './routes.js';

const reason = 'Sample reason';
const QUOTES = ['50000', '51000', '52000'];
const isShipper = ({ user }) => user.role !== 'transporter';

const requestThatIs = (state) => (cast) => cast.beforeBlocking(() => cast.world[state](QUOTES));
const open = (cast) => cast.beforeBlocking(() => cast.world.publish());
const [closed, awarded, inTransit] = ['closed', 'awarded', 'inTransit'].map(requestThatIs);

/** A call on the record that `make` gives. `input` is the body, or a function that gives it. */
const on = (make, input) => async (cast, actor) => {
  const record = await make(cast, actor);
  return { id: record.id, input: typeof input === 'function' ? await input(cast, record) : input };
};
const sending = (input) => async (cast, actor) => ({ input: await input(cast, actor) });

/** What `step(request, actor, cast)` gives on a request that `make` prepared. */
const after = (make, step) => async (cast, actor) => step(await make(cast), actor, cast);

const answered = (path, body) =>
  after(open, async (request, actor) => {
    await actor.post(`/requests/${request.id}/${path}`, body);
    return request;
  });
const quoted = answered('quotes', { basis: 'truck', amount: '50000' });
const declined = answered('decline', { reason: 'no_truck' });
const paper = after(awarded, ({ id }, actor) =>
  actor.post(`/requests/${id}/documents`, paperForm({ kind: 'photo' })),
);
const firstQuote = after(closed, ({ quotes }) => quotes[0]);
const autoBid = { floor: '40000', step: '500' };
async function bidOn({ world, beforeBlocking }, actor) {
  const auction = await beforeBlocking(() => world.auction());
  await actor.post(`/requests/${auction.id}/quotes`, { basis: 'truck', amount: '50000' });
  return auction;
}
const autoBidding = async (cast, actor) => {
  const auction = await bidOn(cast, actor);
  await actor.put(`/requests/${auction.id}/auto-bid`, autoBid);
  return auction;
};
const offered = after(closed, async (request, _actor, { director }) => {
  for (const { id } of request.quotes)
    await director.put(`/quotes/${id}/offer`, { amount: '45000' });
  return request;
});
const payment = after(awarded, (request, _actor, { world }) => world.pay(request, '1000'));
const status = after(inTransit, (request, _actor, { winner }) => report(winner, request, 'on_way'));
const linked = after(inTransit, async (request, _actor, { winner }) => {
  await driverCode(winner, request);
  return request;
});
const byDriver = (input) => sending((cast) => cast.linkDriver().then(() => input(cast)));
const entry = ({ world }) => ({ amount: '2000', paidOn: world.today() });

async function secondSignIn({ server }, actor) {
  server.clock.advance(HOUR);
  return signIn(server, { phone: actor.user.phone });
}

async function signUp({ nobody, server }) {
  const phone = newPhone();
  await nobody.post('/auth/otp/request', { phone });
  return { phone, code: server.codeFor(phone), companyName: 'Sample Foods' };
}

const newMember = async ({ server }, actor) =>
  (await (isShipper(actor) ? addStaff(server, actor) : join(server, actor, 'transporter'))).user;

/** A new member with the actor's role and access, in the cast's company on that side. */
async function twinOf({ server, director, winner }, actor) {
  const head = isShipper(actor) ? director : winner;
  const twin = await join(server, head, isShipper(actor) ? 'staff' : 'transporter');
  const { role, canSeePrices } = actor.user;
  await head.patch(`/team/${twin.user.id}`, { canSeePrices, ...(isShipper(actor) && { role }) });
  return twin;
}
const invitation = (phone = newPhone()) => ({ phone, role: 'transporter' });

let trucksMade = 0;
const LISTS = {
  products: ['director', () => ({ name: 'Yarn' })],
  consignees: ['director', () => ({ name: 'Sample Stores', placeId: 'indore-mp' })],
  groups: ['director', ({ winner }) => ({ name: 'West', memberIds: [winner.companyId] })],
  drivers: ['winner', () => ({ name: 'Sample Driver', phone: newPhone() })],
  trucks: [
    'winner',
    () => ({ number: `GJ15XY${1000 + (trucksMade += 1)}`, type: 'Open', capacityKg: 12000 }),
  ],
};

const newIn = (list) => (cast) => {
  const [owner, input] = LISTS[list];
  return cast[owner].post(`/${list}`, input(cast));
};
const newIdIn = async (list, cast) => (await newIn(list)(cast)).id;

const listExamples = Object.entries(LISTS).flatMap(([list, [, input]]) => [
  [`POST /${list}`, sending(input)],
  [`GET /${list}/:id`, on(newIn(list))],
  [`PUT /${list}/:id`, on(newIn(list), input)],
  [`DELETE /${list}/:id`, on(newIn(list))],
  [
    `POST /${list}/merge`,
    sending(async (cast) => ({
      keeperId: await newIdIn(list, cast),
      duplicateId: await newIdIn(list, cast),
    })),
  ],
]);

const IMPORTS = {
  consignees: () => `Name,City\nSample Stores ${newPhone()},Indore`,
  products: () => `Name\nYarn ${newPhone()}`,
  transporters: () => `Name,Mobile,Group\nSample Cargo,${newPhone()},West`,
  trucks: () => `Truck,Type,Capacity\n${LISTS.trucks[1]().number},Open,9`,
  drivers: () => `Name,Mobile\nSample Driver,${newPhone()}`,
};
const importExamples = Object.entries(IMPORTS).map(([kind, fileOf]) => [
  `POST /imports/${kind}`,
  () => ({ file: fileOf() }),
]);

// From a new shipper each time, so that the cast's other shipper stays a stranger to them all.
async function codeForActor({ server }, actor) {
  const shipper = await signUpDirector(server);
  return { code: (await shipper.post('/invites', invitation(actor.user.phone))).code };
}

const EXAMPLES = {
  ...Object.fromEntries([...listExamples, ...importExamples]),
  ...moneyExamples,

  'POST /auth/otp/request': sending(() => ({ phone: newPhone() })),
  'POST /auth/otp/verify': sending(signUp),
  'POST /auth/refresh': sending(({ director }) => ({ refreshToken: director.refreshToken })),
  'POST /auth/sign-out': async (cast, actor) => ({ as: await secondSignIn(cast, actor) }),
  'POST /auth/sign-out-others': (cast, actor) => secondSignIn(cast, actor).then(() => ({})),
  'POST /writes/settle': sending(() => ({ key: 'never-sent' })),
  'POST /me/phone': async (cast, actor) => ({
    as: await twinOf(cast, actor),
    input: await signUp(cast),
  }),
  'DELETE /me': async (cast, actor) => ({ as: await twinOf(cast, actor) }),
  'PATCH /me': sending(() => ({ language: 'en' })),

  'PATCH /team/:id': on(newMember, (_cast, member) => ({ canSeePrices: !member.canSeePrices })),
  'POST /team/:id/hand-over': async ({ server, director }) => {
    const founder = await addTransporter(server, director, 'Sample Carriers');
    return { as: founder, id: (await newMember({ server }, founder)).id };
  },
  'DELETE /team/:id': on(newMember),
  'POST /invites': sending(() => invitation()),
  'DELETE /invites/:id': on((_cast, actor) => actor.post('/invites', invitation())),
  'GET /invites/preview': sending(codeForActor),
  'POST /invites/accept': sending(codeForActor),
  'GET /transporters/:id': ({ winner }) => ({ id: winner.companyId }),
  'PATCH /transporters/:id': async ({ server, director }) => ({
    id: (await addTransporter(server, director, 'Sample Carriers')).companyId,
    input: { status: 'blocked' },
  }),

  'POST /requests': sending(async (cast) =>
    cast.world.form({
      invitedIds: [cast.winner.companyId],
      groupIds: [await newIdIn('groups', cast)],
    }),
  ),
  'GET /requests/:id': on(awarded),
  'PATCH /requests/:id': on(open, ({ world, uninvited }) => ({
    productId: world.product.id,
    invitedIds: [uninvited.companyId],
  })),
  'POST /requests/:id/cancel': on(open),
  'POST /quotes/:id/set-aside': on(firstQuote, { reason }),
  'POST /requests/:id/award': on(closed, (_cast, { quotes }) => ({ quoteId: quotes[0].id })),
  'POST /requests/:id/award-trucks': on(
    (cast) => cast.beforeBlocking(() => cast.world.closed(QUOTES, { truckCount: 2 })),
    (_cast, { quotes }) => ({
      lines: quotes.slice(0, 2).map(({ id }) => ({ quoteId: id, truckCount: 1 })),
    }),
  ),
  'POST /requests/:id/take-back': on(awarded, { reason }),

  'POST /requests/:id/quotes': on(open, { basis: 'truck', amount: '50000' }),
  'PUT /requests/:id/auto-bid': on(bidOn, autoBid),
  'DELETE /requests/:id/auto-bid': on(autoBidding),
  'PUT /quotes/:id/offer': on(firstQuote, { amount: '45000' }),
  'DELETE /quotes/:id/offer': on(after(offered, ({ quotes }) => quotes[0])),
  'POST /requests/:id/answer-offer': on(offered, { accept: true, amountTotal: '45000' }),
  'POST /requests/:id/withdraw': on(quoted),
  'POST /requests/:id/decline': on(open, { reason: 'no_truck' }),
  'DELETE /requests/:id/decline': on(declined),

  'GET /requests/:id/route': on(awarded),
  'PATCH /requests/:id/cost': on(awarded, { hire: '42000' }),
  'POST /requests/:id/confirm': on(awarded),
  'POST /requests/:id/back-out': on(awarded, { reason }),
  'PUT /requests/:id/assignment': on(inTransit, async (cast) => ({
    truckId: await newIdIn('trucks', cast),
    driverId: await newIdIn('drivers', cast),
  })),
  'POST /requests/:id/trip-events': on(inTransit, { status: 'on_way', lat: 21, lon: 73 }),
  'PUT /requests/:id/position': on(inTransit, { lat: 21, lon: 73 }),
  'POST /trip-events/:id/undo': on(status, { reason }),
  'POST /requests/:id/deliver': on(awarded, { reason }),

  'PUT /requests/:id/driver-link': on(inTransit),
  'DELETE /requests/:id/driver-link': on(linked),
  'GET /driver/trip': byDriver(() => ({})),
  'POST /driver/trip-events': byDriver(() => ({ status: 'delayed', reason: 'traffic' })),
  'POST /driver/trip-events/:id/undo': on(async ({ driver, linkDriver }) => {
    await linkDriver();
    return driver.post('/driver/trip-events', { status: 'on_way' });
  }),
  'PUT /driver/position': byDriver(() => ({ lat: 21, lon: 73 })),
  'POST /driver/proof': byDriver(() => ({})),

  'POST /requests/:id/documents': on(awarded, { kind: 'photo' }),
  'GET /documents/:id/file': on(paper),
  'PATCH /documents/:id': on(paper, { showsPrice: true }),
  'POST /documents/:id/remove': on(paper, { reason }),

  'POST /requests/:id/payments': on(awarded, async (cast, request) => ({
    ...entry(cast),
    awardId: (await cast.world.detail(request)).award.id,
  })),
  'POST /payments/:id/void': on(payment, (cast) => ({ reason, replacement: entry(cast) })),
  'POST /requests/:id/adjustments': on(awarded, { kind: 'detention', amount: '500', reason }),
  'PUT /month-sheet': sending(() => ({ choice: 'carry' })),
  'GET /statements/:id': ({ director, winner }, actor) => ({
    id: (isShipper(actor) ? winner : director).companyId,
    input: { format: 'csv' },
  }),
};

/**
 * Prepares a call, `{ id?, input?, as? }`, that succeeds for `actor` if the route is theirs to use.
 * `as` is another sign-in of theirs, for a call that ends it.
 */
export const exampleFor = async (route, cast, actor) =>
  (await EXAMPLES[nameOf(route)]?.(cast, actor)) ?? {};
