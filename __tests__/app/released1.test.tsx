import { screen } from '@testing-library/react-native';
import links from '../fixtures/released-1/links.json';
import records from '../fixtures/released-1/storage.json';
import {
  button,
  goTo,
  lineResults,
  pasteLink,
  press,
  settingsRecord,
  settle,
  shownResult,
  startApp,
} from './support/app';
import { phone, record, resetPhone, stored } from './support/phone';

// Version 1 of the app wrote these fixtures. They never change: every later
// version has to open them.

jest.useFakeTimers();

test('stored data of version 1 opens whole', async () => {
  resetPhone(records);
  await startApp();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(shownResult()).toBe('15');
  await press('all clear', /^MR/);
  expect(shownResult()).toBe('20');
  await press('Convert');
  expect(screen.getByTestId('converted')).toHaveTextContent('22.83');
  await press('Tip');
  expect(screen.getByTestId('Per person')).toHaveTextContent('25.91');
  await press('Compare');
  expect(screen.getByLabelText('Price of product A')).toHaveDisplayValue(
    '2.00',
  );

  await goTo('Tape');
  expect(screen.getAllByTestId('tape-row')).toHaveLength(3);
  expect(screen.getByText('Jacket, sale')).toBeTruthy();
  await goTo('Settings');
  expect(button(/Midnight/)).toBeTruthy();
  await goTo('Replays');
  expect(screen.getAllByRole('button', { name: /Not saved/ })).toHaveLength(2);
  expect(button('42')).toHaveTextContent(/Not saved/);
  expect(button(/Received/)).toHaveTextContent(/12Per person/);
  expect(button('Café dinner')).toHaveTextContent(/Unsaved edits.*26\.72/);
  await press(/Uneven split/);
  expect(lineResults()).toEqual([
    '16.00',
    '',
    '16.00',
    '0.00',
    '0.00',
    '16.00',
  ]);
  expect(screen.getByTestId('person-Person 1')).toHaveTextContent(/16\.00/);
});

test.each([0, 1, 2])(
  'a kill after %i writes of the upgrade loses nothing, and doubles nothing',
  async allowed => {
    resetPhone(records);
    let writes = 0;
    phone.fault = operation => {
      if (/^(set|remove)Many$/.test(operation) && ++writes > allowed) {
        throw new Error('Killed');
      }
    };
    await startApp();
    screen.unmount();
    await settle();
    phone.fault = () => {};
    await startApp();
    expect(
      stored('draft/').filter(({ replay }) => replay.name === 'Uneven split'),
    ).toHaveLength(1);
    const others = Object.entries(records).filter(([key]) =>
      /^(replay|draft|snapshot|tape)\//.test(key),
    );
    expect(others.map(([key]) => [key, phone.disk.get(key)])).toEqual(others);
  },
);

test('a failed formula, its undo steps and a negative memory of version 1 carry on', async () => {
  const entry = (formula, phase) => ({ formula, caret: formula.length, phase });
  resetPhone({
    ...settingsRecord(),
    'keypad/current': record({
      entry: entry('8÷0', 'failed'),
      past: [entry('8÷4', 'full')],
    }),
    'memories/current': record({ selected: 'M2', values: { M2: '-1.5E-7' } }),
  });
  await startApp();
  expect(shownResult()).toBe('Error');
  await press('undo');
  expect(shownResult()).toBe('2');
  await press('all clear', '2', 'times', /^MR/);
  expect(shownResult()).toBe('−3E−7');
});

test('a reply of version 1 applies to the stored original', async () => {
  resetPhone(records);
  await startApp();
  await pasteLink(links.corrected);
  await press('APPLY');
  expect(lineResults()).toEqual([
    '86.35',
    '17.27',
    '135.62',
    '5',
    '27.12',
    '32',
  ]);
});

test.each([
  ['shared', ['86.35', '17.27', '103.62', '4', '25.91']],
  ['added', ['86.35', '17.27', '133.62', '4', '33.41', '30']],
])(
  'the %s link of version 1 opens on another device',
  async (name, results) => {
    resetPhone(settingsRecord());
    await startApp();
    await pasteLink(links[name]);
    expect(lineResults()).toEqual(results);
  },
);
