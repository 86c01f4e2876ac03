import { rendersDuring } from './support/renders';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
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

const counter = renders => (component: string) =>
  renders.filter(({ name }) => name === component).length;

async function typeInLongReplay() {
  resetPhone(settingsRecord());
  await startApp();
  await goTo('Replays');
  await press('New Replay', /Several people paid/, 'Paste a list');
  fireEvent.changeText(screen.getByLabelText('List'), 'Fuel 2.00\n'.repeat(49));
  await settle();
  await tap('Add 49 lines');
  await tap(/^Formula of L1:/);
  await tap('7');
}

test('a key in a Replay of 50 lines renders only the rows that it changes', async () => {
  await typeInLongReplay();
  const count = counter(await rendersDuring(() => tap('7')));
  expect(lineResults().pop()).toBe('173.00');
  expect([count('LineWords'), count('LineRows'), count('KeyCap')]).toEqual([
    2, 0, 0,
  ]);
}, 60_000);

test('rows are drawn by the scroll event, though their boxes lag behind it as on Android', async () => {
  await typeInLongReplay();
  const spies = [
    jest
      .spyOn(View.prototype, 'getBoundingClientRect')
      .mockImplementation(function () {
        const number = /^line-(\d+)/.exec(this.props.testID)?.[1] ?? 1;
        return {
          top: 60 * (number - 1),
          bottom: 60 * number,
          height: 60,
          width: 0,
        };
      }),
    jest.spyOn(ScrollView.prototype, 'getNativeScrollRef').mockReturnValue({
      getBoundingClientRect: () => ({ top: 0, bottom: 300, height: 300 }),
    }),
  ];
  fireEvent.scroll(screen.getByTestId('line-1'), {
    nativeEvent: { contentOffset: { y: 2700 } },
  });
  await tap('7');
  expect(lineResults()).toEqual([...Array(5).fill('2.00'), '173.00']);
  expect(screen.getAllByLabelText(/^Formula of L\d+:/)).toHaveLength(50);
  await tap('Done');
  expect(lineResults()).toEqual(['77.00', ...Array(48).fill('2.00'), '173.00']);
  spies.forEach(spy => spy.mockRestore());
}, 60_000);

test('leaving the calculator renders none of its keys, and a search not the tape’s frame', async () => {
  resetPhone(settingsRecord());
  await startApp();
  await press('1', 'plus', '2', 'equals');
  const leaving = counter(await rendersDuring(() => goTo('Tape')));
  const searching = counter(
    await rendersDuring(async () => {
      fireEvent.changeText(screen.getByLabelText(/^Search formula/), '3');
      await settle();
    }),
  );
  expect([
    leaving('KeyCap'),
    searching('ScreenFrame'),
    searching('SearchField'),
  ]).toEqual([0, 0, 1]);
}, 60_000);
