import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import links from '../fixtures/released-2/links.json';
import records from '../fixtures/released-2/storage.json';
import {
  button,
  goTo,
  lineResults,
  pasteLink,
  press,
  settingsRecord,
  shownResult,
  startApp,
} from './support/app';
import { resetPhone } from './support/phone';

// Version 2 of the formats wrote these fixtures. They never change: every later
// version has to open them.

jest.useFakeTimers();

/** Ben had the pizza, Zoë the risotto, and all three the wine. */
function expectBill(pizza, wine, total, shares) {
  expect(lineResults()).toEqual([pizza, '17.00', wine, total, '0.00', total]);
  Object.entries(shares).forEach(([name, share]) =>
    expect(screen.getByTestId(`person-${name}`)).toHaveTextContent(share, {
      exact: false,
    }),
  );
}

const expectApplied = () =>
  expectBill('14.50', '30.00', '61.50', {
    Ben: '€24.50',
    Zoë: '€27.00',
    Ana: '€10.00',
  });

test('stored data of version 2 opens whole', async () => {
  resetPhone(records);
  await startApp();
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(shownResult()).toBe('15');
  await press('all clear', /^MR/, 'times', '3');
  expect(shownResult()).toBe('10');
  await goTo('Tape');
  expect(screen.getAllByTestId('tape-row')[0]).toHaveTextContent(
    / = 22\.83.*EUR.*USD.*ECB/,
  );

  await goTo('Replays');
  expect(button(/Taxi/)).toHaveTextContent(/Received.*700/);
  await press(/Taxi/, 'Your note');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('With the toll');
  await press('Close', 'Back', /Trattoria/);
  expectApplied();
  await press('Undo');
  expect(lineResults()[0]).toBe('12.50');
});

test('a reply of version 2 merges with the one that was applied', async () => {
  resetPhone(records);
  await startApp();
  await pasteLink(links.reply);
  await press('APPLY');
  expectBill('14.50', '36.00', '67.50', { Ben: '€26.50', Zoë: '€29.00' });
});

test.each([
  ['shared', '12.50', '30.00', '59.50', '€22.50'],
  ['applied', '14.50', '30.00', '61.50', '€24.50'],
  ['reply', '12.50', '36.00', '65.50', '€24.50'],
])(
  'the %s link of version 2 opens on another device',
  async (name, pizza, wine, total, share) => {
    resetPhone(settingsRecord());
    await startApp();
    await pasteLink(links[name]);
    expectBill(pizza, wine, total, { Ben: share });
  },
);

test('an export of format 1 is imported', async () => {
  resetPhone(settingsRecord());
  await startApp();
  await goTo('Settings');
  await press(/Import Replays/);
  fireEvent.changeText(
    screen.getByLabelText('Or paste its text'),
    readFileSync(`${__dirname}/../fixtures/released-2/export.txt`, 'utf8'),
  );
  await press('Import', 'Back');
  await goTo('Replays');
  expect(button(/Taxi/)).toHaveTextContent(/700/);
  await press(/Trattoria/);
  expectApplied();
});
