import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { flagGroups } from '../src/screens/shipper/map/geometry';
import { withRealServer } from './support/realServer';
import { renderApp, untilLive } from './support/renderApp';

const real = withRealServer();

/** The library's own components run; only the native modules beneath them are stood in for. */
function installMapLibre() {
  const nativeModule = new Proxy({}, { get: () => () => ({ remove() {} }) });
  for (const method of ['get', 'getEnforcing']) {
    const find = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : find(name)));
  }
}

async function openMapOfOneTruck() {
  const world = await real.createWorld(real.server);
  const request = await world.inTransit();
  await renderApp('/map', { as: world.director });
  await untilLive();
  return (position) => world.transporters[0].put(`/requests/${request.id}/position`, position);
}

test('without MapLibre, as in Expo Go, the shipments are listed', async () => {
  await openMapOfOneTruck();
  expect(await screen.findByText('Vapi → Indore')).toBeTruthy();
  expect(screen.getByText(/The map can't be shown here/)).toBeTruthy();
});

test('with MapLibre the route is in the style, a truck moves, and a failure leaves the list', async () => {
  installMapLibre();
  const move = await openMapOfOneTruck();
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  const map = screen.getByTestId('map');
  const { sources } = JSON.parse(map.props.mapStyle);
  expect(sources.base.tiles).toEqual([`${real.server.url}/map/tiles/{z}/{x}/{y}.pbf`]);
  expect(sources.routes.data.features[0].geometry.coordinates).toHaveLength(2);

  await move({ lat: 21.5, lon: 74.5 });
  await screen.findByText('just now');
  await move({ lat: 22, lon: 75 });
  const markers = () => map.findAll(({ type, props }) => typeof type === 'string' && props.lngLat);
  await waitFor(() => expect(markers().map(({ props }) => props.lngLat)).toEqual([[75, 22]]));

  fireEvent(map, 'didFailLoadingMap');
  expect(await screen.findByText('Position sent just now')).toBeTruthy();
});

test('flags that would cover each other are one, until the map is zoomed in far enough', () => {
  const trucks = [73, 73, 73.5].map((lon, id) => ({ id, position: { lat: 21, lon } }));
  const idsAt = (zoom) =>
    flagGroups([...trucks, { id: 3 }], zoom).map((group) => group.map(({ id }) => id));
  expect(idsAt(5)).toEqual([[0, 1, 2]]);
  expect(idsAt(9)).toEqual([[0, 1], [2]]);
});
