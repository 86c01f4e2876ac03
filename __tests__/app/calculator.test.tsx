import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  button,
  goTo,
  press,
  settingsRecord,
  settle,
  shownResult,
  startApp,
} from './support/app';
import { phone, resetPhone, stored } from './support/phone';

const mockRenders = { key: 0, tapeRow: 0, digits: 0 };

// Each of these is called once for each render of the part that it counts.
jest.mock('../../src/components/keypad/styles/Keys.styles', () => {
  const { useStyles: actual } = jest.requireActual(
    '../../src/components/keypad/styles/Keys.styles',
  );
  return { useStyles: () => ++mockRenders.key && actual() };
});
jest.mock('../../src/screens/Tape/styles/Tape.styles', () => {
  const { useStyles: actual } = jest.requireActual(
    '../../src/screens/Tape/styles/Tape.styles',
  );
  return { useStyles: () => ++mockRenders.tapeRow && actual() };
});
jest.mock('../../src/components/lcd/segments', () => {
  const actual = jest.requireActual('../../src/components/lcd/segments');
  return {
    ...actual,
    segmentsOf: (...args) => ++mockRenders.digits && actual.segmentsOf(...args),
  };
});

jest.useFakeTimers();

beforeEach(async () => {
  resetPhone(settingsRecord());
  await startApp();
});

test('a digit press renders the display only, and writes the keypad only', async () => {
  await press('1', 'plus', '2', 'equals');
  await goTo('Tape');
  await goTo('Calculator');
  expect(Math.min(...Object.values(mockRenders))).toBeGreaterThan(0);
  Object.assign(mockRenders, { key: 0, tapeRow: 0, digits: 0 });
  phone.writes = [];

  fireEvent(button('7'), 'pressIn');
  await press('7');
  expect(shownResult()).toBe('7');
  expect(mockRenders).toEqual({ key: 0, tapeRow: 0, digits: 1 });
  expect(phone.writes).toEqual([['keypad/current']]);
});

test('numbers, operators and equals feel different, until haptics are off', async () => {
  await press('1', 'plus', 'equals');
  expect(phone.haptics).toEqual(['impactLight', 'impactMedium', 'impactHeavy']);
  await goTo('Settings');
  fireEvent.press(screen.getByRole('switch'));
  await goTo('Calculator');
  await press('1');
  expect(phone.haptics).toHaveLength(3);
});

test('a screen reader hears the display in words, and copies and pastes by name', async () => {
  const perform = actionName =>
    act(async () =>
      fireEvent(screen.getByTestId('display'), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
  await press('6', 'times', 'minus', '7', 'equals');
  expect(
    screen.getByLabelText('6 times minus 7, result minus 42'),
  ).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Equals minus 42',
  );
  await perform('copy');
  expect(phone.clipboard).toBe('-42');
  phone.clipboard = '$1,250.75';
  await perform('paste');
  expect(shownResult()).toBe('1,250.75');
});

test('SAVE and SHARE REPLAY are their own screen-reader targets, and the link goes last', async () => {
  await press('Tip', '9', '0', 'SEND');
  for (const name of ['SAVE', 'SHARE REPLAY']) {
    const hosts = [];
    for (let parent = button(name).parent; parent; parent = parent.parent) {
      hosts.push(...(typeof parent.type === 'string' ? [parent] : []));
    }
    expect(hosts.filter(host => host.props.accessible)).toEqual([]);
  }
  await press('SHARE REPLAY');
  expect(
    screen.getByText(/anyone who holds the link can read it/),
  ).toBeTruthy();
  await press('Share', 'SHARE REPLAY');
  expect(phone.shared).toHaveLength(2);
  expect(phone.shared[1].message).toMatch(
    /only with the app\.\nbillcalc:\/\/r\/#[\w-]+$/,
  );
  expect(stored('snapshot/').map(snapshot => snapshot.revision)).toEqual([1]);
});

test('the tape image goes to the share sheet from the cache folder', async () => {
  await press('1', 'equals');
  await goTo('Tape');
  await press('Share as image');
  fireEvent(
    screen.getByTestId('receipt', { includeHiddenElements: true }),
    'layout',
    { nativeEvent: { layout: {} } },
  );
  await settle();
  expect(phone.files).toEqual({ '/cache/tape-1.png': 'cGFwZXI=' });
  expect(phone.shared).toMatchObject([
    { urls: ['file:///cache/tape-1.png'], type: 'image/png' },
  ]);
});
