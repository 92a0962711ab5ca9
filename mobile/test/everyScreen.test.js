import { screen, waitFor } from '@testing-library/react-native';
import { linkTo } from '../../e2e/support/linkTo';
import { i18n, SENTENCES } from '../src/locales';
import { screensFor } from '../src/navigation/registry';
import { queryClient } from '../src/services/queryClient';
import { withRealServer } from './support/realServer';
import { renderApp, untilLive } from './support/renderApp';

const real = withRealServer();
const VIEWERS = {
  transporter: { role: 'transporter', isFounder: true, canSeePrices: true },
  director: { role: 'director' },
  staff: { role: 'staff', canSeePrices: false },
};
const RAW_KEY = new RegExp(`(^|\\s)(${Object.keys(SENTENCES.en).join('|')})\\.\\w|{{`);

let people;
let requests;
let records;

/** One load in each state that the first transporter can meet. Those that close move the clock. */
async function requestsInEachState(world) {
  const { director, transporters } = world;
  const [me] = transporters;
  async function after(making, step) {
    const request = await making;
    await step(request, `/requests/${request.id}`);
    return request;
  }
  const quoted = (making) => after(making, (request) => real.quote(me, request, '50000'));
  const reason = 'Sample reason';

  return {
    paid: await after(world.delivered(['50000', '52000']), (load) => world.pay(load, '20000')),
    inTransit: await world.inTransit(),
    toDispatch: await after(world.awarded(), (_load, path) => me.post(`${path}/confirm`)),
    toConfirm: await world.awarded(),
    lost: await after(world.closed(['52000', '50000']), ({ quotes }, path) =>
      director.post(`${path}/award`, { quoteId: quotes[1].id }),
    ),
    missed: await world.closed([]),
    awaitingAward: await world.closed(),
    setAside: await after(world.closed(), ({ quotes }) =>
      director.post(`/quotes/${quotes[0].id}/set-aside`, { reason }),
    ),
    cancelled: await after(world.publish(), (_load, path) =>
      director.post(`${path}/cancel`, { reason }),
    ),
    declined: await after(world.publish(), (_load, path) =>
      me.post(`${path}/decline`, { reason: 'no_truck' }),
    ),
    quoted: await quoted(world.publish()),
    comingAuction: await quoted(world.auction({ auctionMinutes: 10 })),
    auctionWithoutBid: await world.auction(),
    liveAuction: await quoted(world.auction()),
    open: await world.publish(),
  };
}

beforeAll(async () => {
  const world = await real.createWorld(real.server);
  requests = await requestsInEachState(world);
  const [me] = world.transporters;
  const entry = {
    transporterId: me.companyId,
    amount: '1000',
    paidOn: (await world.detail(requests.paid)).payments[0].paidOn,
    confirmEarly: true,
  };
  records = {
    bills: (await me.post('/bills', { requestIds: [requests.paid.id] })).id,
    transfers: (await world.director.post('/transfers', { ...entry, tdsPct: 1 })).id,
  };
  await me.post(`/requests/${requests.paid.id}/claims`, {
    kind: 'detention',
    amount: '900',
    reason: 'Waited',
  });
  const staff = await real.addStaff(real.server, world.director);
  people = { transporter: world.transporters[0], director: world.director, staff };
});

function idFor(path) {
  const { transporter, director } = people;
  return {
    requests: requests.open.id,
    routes: requests.paid.id,
    transporters: transporter.companyId,
    money: director.companyId,
    ...records,
  }[path.split('/')[0]];
}

async function expectToRender(path, as) {
  await renderApp(path, { as, language: 'hi' });
  await untilLive();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  const failed = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error });
  expect(failed.map(({ queryKey }) => queryKey)).toEqual([]);
  expect(screen.queryByText(i18n.t('common.states.notFoundTitle'))).toBeNull();
  expect(screen.queryAllByText(RAW_KEY).map(({ props }) => props.children)).toEqual([]);
}

describe.each(Object.entries(VIEWERS))('as %s', (name, viewer) => {
  const { tabs, stacked } = screensFor(viewer);

  test.each([...tabs, ...stacked])('$name renders in Hindi', ({ path }) =>
    expectToRender(linkTo(path, idFor(path)), people[name]),
  );
});

test.each([
  ['open', 'invitation.sendAndNext'],
  ['quoted', 'invitation.change'],
  ['declined', 'invitation.decline.takeBack'],
  ['setAside', 'invitation.sendAndNext'],
  ['comingAuction', 'invitation.lowerBid'],
  ['auctionWithoutBid', 'invitation.sendBid'],
  ['liveAuction', 'auction.youAre'],
  ['awaitingAward', 'outcome.waiting'],
  ['lost', 'outcome.hints.lost'],
  ['missed', 'outcome.hints.missed'],
  ['cancelled', 'outcome.hints.cancelled'],
  ['toConfirm', 'trip.confirm.action'],
  ['toDispatch', 'trip.assign.action'],
  ['inTransit', 'trip.status.reached'],
  ['paid', 'trip.delivered.title'],
])("the transporter's request renders in the state %s", async (state, sentence) => {
  await expectToRender(`/requests/${requests[state].id}`, people.transporter);
  expect(screen.getAllByText(i18n.t(sentence)).length).toBeGreaterThan(0);
});
