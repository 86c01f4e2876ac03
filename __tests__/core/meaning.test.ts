import fc from 'fast-check';
import { emptyKeypad, press } from '../../src/core/keypad/keypad';
import { preview } from '../../src/core/keypad/preview';
import { Person, Undecided } from './support/person';

const RUNS = Number(process.env.RUNS ?? 3000);

const weighted = (...groups) =>
  fc.oneof(
    ...groups.map(([weight, keys]) => ({
      weight,
      arbitrary: fc.constantFrom(...keys.split(' ')),
    })),
  );

const key = weighted(
  [14, '0 1 2 3 4 5 9 .'],
  [7, '+ − × ÷ + − ×'],
  [1, '^'],
  [3, '= = = ( )'],
  [4, '± ± ² % 1/x'],
  [3, '√ sin cos ln e^'],
  [3, 'M+ M− MR MR'],
);

/** A key pressed by mistake, and then taken back. */
const slip = fc.record({
  wrong: weighted([1, '+ − × ÷ ^ ² 1/x √ sin 7 ( M+']),
  undone: fc.boolean(),
});

function makeSlip(keypad, person, { wrong, undone }) {
  const slipped = press(keypad, wrong);
  if (undone || wrong === 'M+') {
    return slipped.past === keypad.past ? keypad : press(slipped, 'undo');
  }
  // ⌫ removes a key, but does not bring back what that key replaced.
  const replaces =
    wrong === '7' ? !person.canRetractDigit : person.awaitsOperand;
  return replaces ? keypad : press(slipped, 'backspace');
}

function expectShown({ entry }, meant) {
  const shown = Number(preview(entry).value ?? NaN);
  const error = Math.abs(shown - meant.toNumber());
  expect({
    formula: entry.formula,
    shown,
    right: error <= Math.abs(shown) * 6e-12,
  }).toMatchObject({ right: true });
}

test('after any keys, slips included, the display shows what the person meant', () => {
  let compared = 0;
  const steps = fc.array(
    fc.oneof({ weight: 8, arbitrary: key }, { weight: 1, arbitrary: slip }),
    { minLength: 1, maxLength: 24, size: 'max' },
  );
  fc.assert(
    fc.property(fc.constantFrom(...'2359'), steps, (first, rest) => {
      const person = new Person();
      let keypad = emptyKeypad;
      try {
        for (const step of [first, ...rest, '=', 'clear', 'MR']) {
          if (typeof step === 'object') {
            keypad = makeSlip(keypad, person, step);
            continue;
          }
          person.press(step);
          keypad = press(keypad, step);
          if (person.hand?.isResult) {
            expectShown(keypad, person.hand.value);
            compared++;
          }
        }
        if (person.memory) {
          expectShown(keypad, person.memory);
        }
      } catch (thrown) {
        if (!(thrown instanceof Undecided)) {
          throw thrown;
        }
      }
    }),
    { seed: Number(process.env.SEED ?? 11), numRuns: RUNS },
  );
  // The model gives up on errors and extremes, but must not on most sequences.
  expect(compared).toBeGreaterThan(RUNS);
});
