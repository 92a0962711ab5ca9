import { fireEvent, screen } from '@testing-library/react-native';
import { withFoundTowns, withText } from '../src/screens/common/request/townOfAddress';
import { withRealServer } from './support/realServer';
import { renderApp, type } from './support/renderApp';

const real = withRealServer();

// Queries by role are slow on a form this long.
const tap = async (words) => fireEvent.press(await screen.findByText(words));

const town = (name, placeId = name) => ({ placeId, town: name });
const [VAPI, PUNE, UJJAIN] = ['Vapi', 'Pune', 'Ujjain'].map((name) => town(name));

const certain = (place) => ({ ...place, isCertain: true });

test('a town is taken unasked only when the server has no doubt', () => {
  expect(withFoundTowns({ text: 'Plot 12, Vapi' }, [certain(VAPI), PUNE]).placeId).toBe('Vapi');
  expect(withFoundTowns({ text: 'Vapiwadi' }, [VAPI])).toEqual({ text: 'Vapiwadi' });
});

test('a town goes when it turns out to be the name of a road', () => {
  const atPause = withFoundTowns({ text: 'Pune' }, [certain(PUNE)]);
  expect(withFoundTowns(withText(atPause, 'Pune Road'), [])).toEqual({ text: 'Pune Road' });
  const inOneGo = withText(atPause, 'Pune Road, Vapi');
  expect(withFoundTowns(inOneGo, [certain(VAPI)]).placeId).toBe('Vapi');
  const stored = withText({ ...PUNE, text: 'Pune' }, 'Pune Road, Kharsod');
  expect(withFoundTowns(stored, [])).toEqual({ text: 'Pune Road, Kharsod' });
});

test.each([
  ['Gala 7, Vapi', 'Gala 8, Vapi', 'Vapi'],
  ['Gala 7, Vapi', 'Gala 7, Gurgaon', undefined],
  ['Plot 9, 396195', 'Plot 10, 396195', 'Vapi'],
  ['Plot 9, 396195', 'Plot 9, 380001', undefined],
  ['Plot 9, 396195', 'Plot 9, 39619', undefined],
  ['Godown 4', 'Godown 4, gate 2', 'Vapi'],
  ['Godown 4', 'Godown 7, Sidhrawali', undefined],
  ['Godown 4', 'Shed 4', undefined],
  ['Godown 4', '', undefined],
])('"%s" in Vapi, changed to "%s", is in %s', (before, after, placeId) => {
  expect(withText({ ...VAPI, text: before }, after)?.placeId).toBe(placeId);
});

test('a town picked as the nearest stays until the address names a new one', () => {
  const touchedUp = withText({ ...UJJAIN, text: 'Kharsod, near Vapi' }, 'Kharsod, near Vapi, 2');
  expect(withFoundTowns(touchedUp, [certain(VAPI)]).placeId).toBe('Ujjain');
  const moved = withText(touchedUp, 'Kharsod, near Vapi, 2, Pune');
  expect(withFoundTowns(moved, [certain(PUNE)]).placeId).toBe('Pune');
});

test('a load is repeated in Hindi, with its weight answered in tonnes', async () => {
  const world = await real.createWorld(real.server);
  const first = await world.publish();
  await renderApp(`/requests/new?repeat=${first.id}`, { as: world.director, language: 'hi' });
  await tap('कल');
  await tap('2 घंटे बाद');
  await tap('ड्राफ़्ट रखें');
  await tap('जाँचें और भेजें');
  await screen.findByDisplayValue('10,000 किलो');
  await type('वज़न', '32');
  await tap('32 टन');
  await tap('सबको भेजें');
  await screen.findByText('अभी कोई बोली नहीं');
  const { items } = await world.director.get('/requests');
  expect(items.map(({ state, weightKg }) => [state, weightKg])).toEqual([
    ['open', 32000],
    ['open', 10000],
  ]);
});
