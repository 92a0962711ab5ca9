import { screen, waitFor } from '@testing-library/react-native';
import { i18n, SENTENCES } from '../src/locales';
import { screensFor } from '../src/navigation/registry';
import { queryClient } from '../src/services/queryClient';
import { withRealServer } from './support/realServer';
import { renderApp, untilLive } from './support/renderApp';

const real = withRealServer();
const VIEWERS = {
  transporter: { role: 'transporter', isFounder: true },
  director: { role: 'director' },
  staff: { role: 'staff', canSeePrices: false },
};
const RAW_KEY = new RegExp(`(^|\\s)(${Object.keys(SENTENCES.en).join('|')})\\.\\w|{{`);

let people;
let request;

beforeAll(async () => {
  const world = await real.createWorld(real.server);
  await world.pay(await world.delivered(['50000', '52000']), '20000');
  await world.inTransit();
  request = await world.publish();
  const staff = await real.addStaff(real.server, world.director);
  people = { transporter: world.transporters[0], director: world.director, staff };
});

function linkTo(path) {
  const { transporter, director } = people;
  const id = {
    requests: request.id,
    transporters: transporter.companyId,
    money: director.companyId,
  }[path.split('/')[0]];
  return `/${path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, id)}`;
}

describe.each(Object.entries(VIEWERS))('as %s', (name, viewer) => {
  const { tabs, stacked } = screensFor(viewer);

  test.each([...tabs, ...stacked])('$name renders in Hindi', async ({ path }) => {
    await renderApp(linkTo(path), { as: people[name], language: 'hi' });
    await untilLive();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    const failed = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error });
    expect(failed.map(({ queryKey }) => queryKey)).toEqual([]);
    expect(screen.queryByText(i18n.t('common.states.notFoundTitle'))).toBeNull();
    expect(screen.queryAllByText(RAW_KEY).map(({ props }) => props.children)).toEqual([]);
  });
});
