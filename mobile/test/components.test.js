import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Image, Modal, Platform, StyleSheet, TextInput } from 'react-native';
import * as z from 'zod';
import { amount } from '#domain/schemas/fields.js';
import {
  FormSheet,
  Loaded,
  PagedList,
  PictureViewer,
  ReasonSheet,
  Text,
  TextField,
  UiProvider,
} from '../src/components';

const UNREACHABLE = { code: 'unreachable' };
const NO_ANSWER = /Couldn't reach the server/;

const show = (element) => render(<UiProvider>{element}</UiProvider>);
const settle = (action) => act(async () => void action());
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
const queryWith = (state) => ({ refetch: jest.fn(), dataUpdatedAt: Date.now(), ...state });

describe('the states of a screen', () => {
  const showLoaded = (query) =>
    show(<Loaded query={query}>{(data) => <Text>{data}</Text>}</Loaded>);

  test('with no signal, the saved copy shows under a Retry', async () => {
    const query = queryWith({ data: 'Sample Mills', error: UNREACHABLE });
    showLoaded(query);
    await press('Retry');
    expect(query.refetch).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Sample Mills')).toBeTruthy();
    expect(screen.getByText(/Saved copy from/)).toBeTruthy();
  });

  test.each([
    ['forbidden', "You don't have access to this"],
    ['not_found', "This isn't available"],
  ])('%s hides the saved copy', async (code, title) => {
    showLoaded(queryWith({ data: 'Sample Mills', error: { code } }));
    await screen.findByText(title);
    expect(screen.queryByText('Sample Mills')).toBeNull();
  });

  test('a list that failed to load never says that it is empty', async () => {
    const list = queryWith({ items: [], error: UNREACHABLE });
    show(<PagedList list={list} empty={{ icon: 'truck', title: 'No requests yet' }} />);
    await screen.findByText(NO_ANSWER);
    expect(screen.queryByText('No requests yet')).toBeNull();
  });
});

test('a list ignores the size of a row that has gone since it was measured', async () => {
  const listOf = (...ids) => {
    const items = ids.map((id) => ({ id }));
    const list = queryWith({ data: items, items });
    return <PagedList list={list} renderItem={({ id }) => <Text>{id}</Text>} />;
  };
  render(listOf('First', 'Last'), { wrapper: UiProvider });
  const sizeHandlerAround = (node) => node.props.onLayout ?? sizeHandlerAround(node.parent);
  const onLayout = sizeHandlerAround(await screen.findByText('Last'));
  screen.rerender(listOf('First'));
  await settle(() => onLayout({ nativeEvent: { layout: { width: 360, height: 90 } } }));
  expect(screen.getByText('First')).toBeTruthy();
  expect(screen.queryByText('Last')).toBeNull();
});

describe('a form in a sheet', () => {
  function showForm(onSubmit) {
    const onClose = jest.fn();
    show(
      <FormSheet
        title="Payment"
        schema={z.object({ amount })}
        defaults={{ amount: '' }}
        onSubmit={onSubmit}
        onClose={onClose}
      >
        {(form) => <TextField form={form} name="amount" label="Amount" kind="amount" />}
      </FormSheet>,
    );
    return onClose;
  }

  test('offers the likely amount, and saves the clean value', async () => {
    const onSubmit = jest.fn();
    const onClose = showForm(onSubmit);
    await type('Amount', '50.000');
    await press('Save');
    await press('Use 50,000');
    await press('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onSubmit.mock.calls).toEqual([[{ amount: '50000.00' }]]);
  });

  test('keeps the text when the save fails, and can be sent again', async () => {
    const onClose = showForm(jest.fn().mockRejectedValueOnce(UNREACHABLE));
    await type('Amount', '500');
    await press('Save');
    await screen.findByText(NO_ANSWER);
    expect(screen.getByDisplayValue('500')).toBeTruthy();
    await press('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  test('on iOS, its question is not a Modal inside a Modal', async () => {
    showForm(jest.fn());
    await type('Amount', '500');
    await press('Close');
    expect(screen.getByRole('button', { name: 'Discard' })).toBeTruthy();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
    await press('Keep editing');
  });

  test('asks before it drops what was typed', async () => {
    const onClose = showForm(jest.fn());
    await type('Amount', '500');
    await press('Close');
    await press('Keep editing');
    await press('Close');
    expect(onClose).not.toHaveBeenCalled();
    await press('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

test('a reason goes with one tap', async () => {
  const [onSubmit, onClose] = [jest.fn(), jest.fn()];
  const reasons = [{ value: 'no_truck', label: 'No truck' }];
  show(<ReasonSheet title="Why?" reasons={reasons} onSubmit={onSubmit} onClose={onClose} />);
  await press('No truck');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit.mock.calls).toEqual([[{ reason: 'no_truck', text: 'No truck' }]]);
});

test('a field in a sheet takes the focus only once the sheet has opened', async () => {
  const { focus } = TextInput.prototype;
  focus.mockClear();
  show(<ReasonSheet title="Why?" onSubmit={jest.fn()} onClose={jest.fn()} />);
  const field = await screen.findByLabelText('Reason');
  expect([field.props.autoFocus, focus.mock.calls]).toEqual([undefined, []]);

  // The sheet opens once the phone has measured it.
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 300 } };
  const sheet = screen.UNSAFE_getByType(BottomSheet.type);
  for (const { props } of sheet.findAll(({ type }) => typeof type === 'string')) {
    await settle(() => props.onLayout?.({ nativeEvent }) ?? props.onContentSizeChange?.(360, 200));
  }
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
});

test('two fingers zoom a picture about the point between them, and it never leaves the screen', async () => {
  show(<PictureViewer uri="file:///paper.jpg" title="LR" onClose={jest.fn()} />);
  const { props } = await screen.findByTestId('picture');
  const { width, height } = Dimensions.get('window');
  const fingersAt = (...xs) => ({
    nativeEvent: { touches: xs.map((x) => ({ pageX: width / 2 + x, pageY: height / 2 })) },
  });
  async function move(from, to) {
    props.onResponderStart(fingersAt(...from));
    await settle(() => props.onResponderMove(fingersAt(...to)));
    const { transform } = StyleSheet.flatten(screen.UNSAFE_getByType(Image).props.style);
    const { scale, translateX } = Object.assign({}, ...transform);
    return [scale, Math.round(translateX) || 0];
  }
  expect(await move([40, 60], [20, 80])).toEqual([3, -100]);
  expect(await move([0], [9000])).toEqual([3, width]);
  expect(await move([-90, 90], [-1, 1])).toEqual([1, 0]);
});
