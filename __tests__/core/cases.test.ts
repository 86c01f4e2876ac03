import { calculate, parseAmount, recalculate, splitBill } from '../../src/core';
import amounts from '../cases/amounts.json';
import formulas from '../cases/formulas.json';
import replays from '../cases/replays.json';
import splits from '../cases/splits.json';

const shown = result => (result.ok ? result.text : result.error);

test.each(formulas)('$kind: $formula is $result', ({ formula, result }) => {
  expect(shown(calculate(formula))).toBe(result);
});

test.each(amounts)(
  'pasting "$text" with the mark "$decimalMark" gives $amount',
  ({ text, decimalMark, amount }) => {
    expect(parseAmount(text, decimalMark)).toBe(amount);
  },
);

test.each(splits)(
  '$bill with $tipPercent percent for $people is $perPerson each',
  ({ bill, tipPercent, people, ...split }) => {
    expect(splitBill(bill, tipPercent, people)).toEqual(split);
  },
);

test.each(replays)('Replay: $case', replay => {
  expect(recalculate(replay.formulas).map(shown)).toEqual(replay.results);
});
