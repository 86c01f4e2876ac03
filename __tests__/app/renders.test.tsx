import { rendersDuring } from './support/renders';
import { fireEvent } from '@testing-library/react-native';
import {
  button,
  goTo,
  press,
  settingsRecord,
  shownResult,
  startApp,
} from './support/app';
import { phone, resetPhone } from './support/phone';

let mockCareless = false;

// The fault to guard against: the screen itself follows the formula.
jest.mock('../../src/screens/Calculator/components/Calculator', () => {
  const { memo } = require('react');
  const { useSelector } = require('react-redux');
  const { Calculator } = jest.requireActual(
    '../../src/screens/Calculator/components/Calculator',
  );
  return {
    Calculator: memo(function Screen() {
      useSelector(state => mockCareless && state.keypad.entry);
      return Calculator.type();
    }),
  };
});

jest.useFakeTimers();

/** The components outside the display that a digit renders, with the tape mounted. */
async function outsideDisplay() {
  resetPhone(settingsRecord());
  await startApp();
  await press('1', 'plus', '2', 'equals');
  await goTo('Tape');
  await goTo('Calculator');
  phone.writes = [];
  const renders = await rendersDuring(async () => {
    fireEvent(button('7'), 'pressIn');
    await press('7');
  });
  expect(shownResult()).toBe('7');
  expect(renders.some(({ inDisplay }) => inDisplay)).toBe(true);
  return renders.flatMap(({ name, inDisplay }) => (inDisplay ? [] : [name]));
}

test('a digit renders only the display, and writes only the keypad', async () => {
  mockCareless = false;
  expect(await outsideDisplay()).toEqual(['FormulaReadout', 'Readout']);
  expect(phone.writes).toEqual([['keypad/current']]);
});

test('the count notices a screen that renders whole', async () => {
  mockCareless = true;
  expect(await outsideDisplay()).toEqual(
    expect.arrayContaining(['Screen', 'ModeSwitch', 'KeyCap']),
  );
});
