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

jest.useFakeTimers();

beforeEach(async () => {
  resetPhone(settingsRecord());
  await startApp();
});

test('the second tap of a double tap is taken only if something else has come under it', () => {
  const guard = screen.getByTestId('double-tap-guard').props;
  const control = left => {
    const view = {
      contains: other => other === view,
      getBoundingClientRect: () => ({
        left,
        top: 0,
        right: left + 50,
        bottom: 50,
      }),
    };
    return view;
  };
  const isTaken = (target, pageX, timestamp) => {
    const event = { target, nativeEvent: { pageX, pageY: 25, timestamp } };
    const taken = guard.onStartShouldSetResponderCapture(event);
    guard.onTouchEndCapture(event);
    return taken;
  };
  const [key, neighbour, beneath] = [control(0), control(50), control(0)];
  expect([
    isTaken(key, 45, 0),
    isTaken(key, 45, 100),
    isTaken(neighbour, 55, 200),
    isTaken(key, 45, 300),
    isTaken(beneath, 45, 400),
    isTaken(key, 45, 1000),
    isTaken(beneath, 45, 1500),
  ]).toEqual([false, false, false, false, true, false, false]);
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
  expect(stored('snapshot/')).toHaveLength(1);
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
    { url: 'file:///cache/tape-1.png', type: 'image/png' },
  ]);
});
