import { fireEvent, screen } from '@testing-library/react-native';
import { certainTown, withText } from '../src/screens/common/request/townOfAddress';
import { withRealServer } from './support/realServer';
import { renderApp, type } from './support/renderApp';

const real = withRealServer();

// Queries by role are slow on a form this long.
const tap = async (words) => fireEvent.press(await screen.findByText(words));

const town = (name, placeId = name) => ({ placeId, town: name });
const [VAPI, PUNE, UJJAIN] = ['Vapi', 'Pune', 'Ujjain'].map((name) => town(name));

test('a town is taken unasked only when the address names it beyond doubt', () => {
  expect(certainTown({ text: 'Plot 12,vapi-396195' }, [VAPI, PUNE])).toBe(VAPI);
  expect(certainTown({ text: 'Vapiwadi' }, [VAPI])).toBeNull();
  const namesakes = [town('Aurangabad', 'mh'), town('Aurangabad', 'br')];
  expect(certainTown({ text: 'Aurangabad' }, namesakes)).toBeNull();
});

test('a town goes when its name is typed over', () => {
  const place = { ...VAPI, text: 'Gala 7, Vapi' };
  expect(withText(place, 'Gala 8, Vapi').placeId).toBe('Vapi');
  expect(withText(place, 'Gala 7, Gurgaon')).toEqual({ text: 'Gala 7, Gurgaon' });
  expect(withText(place, '')).toBeNull();
});

test('a town picked as the nearest stays until the address names a new one', () => {
  const touchedUp = withText({ ...UJJAIN, text: 'Kharsod, Vapi road' }, 'Kharsod, Vapi road, 2');
  expect(touchedUp.placeId).toBe('Ujjain');
  expect(certainTown(touchedUp, [VAPI])).toBeNull();
  expect(certainTown(withText(touchedUp, 'Pune'), [PUNE])).toBe(PUNE);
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
