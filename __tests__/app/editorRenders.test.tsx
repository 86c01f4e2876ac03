import { rendersDuring } from './support/renders';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  goTo,
  lineResults,
  press,
  settingsRecord,
  settle,
  startApp,
} from './support/app';
import { resetPhone } from './support/phone';

jest.useFakeTimers();

/** A search by role is slow in a tree of this size. */
async function tap(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

test('a key in a Replay of 50 lines renders only the rows that it changes', async () => {
  resetPhone(settingsRecord());
  await startApp();
  await goTo('Replays');
  await press('New Replay', /Several people paid/, 'Paste a list');
  fireEvent.changeText(screen.getByLabelText('List'), 'Fuel 2.00\n'.repeat(49));
  await settle();
  await tap('Add 49 lines');
  await tap(/^Formula of L1:/);
  await tap('7');

  const renders = await rendersDuring(() => tap('7'));
  const count = (component: string) =>
    renders.filter(({ name }) => name === component).length;
  expect(lineResults().pop()).toBe('173.00');
  expect([count('LineWords'), count('KeyCap')]).toEqual([2, 0]);
}, 60_000);
