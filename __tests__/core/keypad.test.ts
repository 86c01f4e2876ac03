import fc from 'fast-check';
import { calculate } from '../../src/core';
import { editBill } from '../../src/core/keypad/bill';
import { entryOf } from '../../src/core/keypad/entry';
import { emptyKeypad, press } from '../../src/core/keypad/keypad';
import { FORMULA_FULL, preview } from '../../src/core/keypad/preview';
import { formulaSpans } from '../../src/core/keypad/spans';
import { speak } from '../../src/core/keypad/speech';
import { fromTyped, toTyped } from '../../src/core/keypad/typedFormula';

const ENGLISH = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };
const NAMED = {
  C: 'clear',
  '⌫': 'backspace',
  '⌦': 'delete',
  '◀': 'left',
  '▶': 'right',
  U: 'undo',
  S: 'sin',
  R: '1/x',
  E: 'e^',
};

const inputsOf = script =>
  [script]
    .flat()
    .flatMap(part =>
      typeof part === 'string'
        ? Array.from(part, key => NAMED[key] ?? key)
        : [part],
    );
const run = (script, from = emptyKeypad) =>
  inputsOf(script).reduce(press, from);
const holding = formula => ({ entry: entryOf(formula), past: [] });

describe('keys', () => {
  test.each([
    ['2+3×(4−1)=', '2+3×(4−1)', '11'],
    ['50+(200−10%)=', '50+(200−10%)', '230'],
    ['2×(3+(4+=', '2×(3+(4))', '14'],
    ['2(3)4π', '2×(3)×4×π', '75.3982236862'],
    ['2S30', '2×sin(30', '1'],
    ['5+×3', '5×3', '15'],
    ['5×−3', '5×−3', '-15'],
    ['5×−+3', '5+3', '8'],
    ['5−−−3', '5−−3', '8'],
    ['(×3', '(3', '3'],
    ['×3', '0×3', '0'],
    ['007.5.0', '7.50', '7.5'],
    ['.5', '0.5', '0.5'],
    ['2)%', '2%', '0.02'],
    ['3±²', '(−3)²', '9'],
    ['−3²', '−3²', '-9'],
    ['1±2.5', '−12.5', '-12.5'],
    ['5+3±±', '5+3', '8'],
    ['2×(1+2)±', '2×−(1+2)', '-6'],
    ['4R', '1÷4', '0.25'],
    ['8÷4R', '8÷(1÷4)', '32'],
    ['12+34◀◀◀5', '125+34', '159'],
    ['(2)◀◀◀3', '3×(2)', '6'],
    ['1+S⌫2', '1+2', '3'],
    ['12+3◀◀⌦', '123', '123'],
    ['12+3CU', '12+3', '15'],
    ['12+3UU', '12', '12'],
  ])('%s writes %s', (keys, formula, value) => {
    const { entry } = run(keys);
    expect([entry.formula, preview(entry).value]).toEqual([formula, value]);
  });

  test.each([
    ['2+3=×4=', '(2+3)×4', '20'],
    ['2×3=÷4=', '2×3÷4', '1.5'],
    ['10÷3=×3=−10=', '10÷3×3−10', '0'],
    ['4+4=7', '7', '7'],
    ['6×3=±=', '−(6×3)', '-18'],
    ['6×3=±=±=', '(6×3)', '18'],
    ['2−5=²=', '(2−5)²', '9'],
    ['−3=²=', '(−3)²', '9'],
    ['2^3=^2=', '(2^3)^2', '64'],
    ['200+10%=×2=', '(200+10%)×2', '440'],
    ['10+20=S=', 'sin(10+20)', '0.5'],
    ['2+2=R=', '1÷(2+2)', '0.25'],
    ['1−1=E=', 'e^(1−1)', '1'],
  ])('after a result, %s writes %s', (keys, formula, value) => {
    const { entry } = run(keys);
    expect([entry.formula, preview(entry).value]).toEqual([formula, value]);
  });

  test.each([
    [['2+', { amount: '-3' }], '2+(−3)'],
    [['2+45◀', { amount: '7' }], '2+7'],
    [['5±', { amount: '7' }], '7'],
    [['(1+2)', { amount: '7' }], '(1+2)×7'],
    [['1+1=', { amount: '1.5E20' }, '3'], '1.5E20×3'],
    [[{ amount: '-3' }, '±'], '3'],
    [['2×', { formula: '1+2' }], '2×(1+2)'],
    [[{ line: 1 }, { line: 2 }, '3'], 'L1+L2×3'],
  ])('%j enters whole operands as %s', (script, formula) => {
    expect(run(script).entry.formula).toBe(formula);
  });

  test('deleting an operator never fuses its neighbours into something else', () => {
    expect(run('◀⌫', holding('L1×2')).entry.formula).toBe('L1 2');
    expect(preview(run('◀◀◀⌫', holding('2×e−1')).entry).value).toBe(
      '4.43656365692',
    );
  });

  test('near a limit a result continues from its shown digits', () => {
    const long = `${'1+'.repeat(4990)}1`;
    expect(run('=×2', holding(long)).entry.formula).toBe('4991×2');
    expect(run('=^2', holding(`${'√(4)+'.repeat(99)}√(4)`)).entry.formula).toBe(
      '200^2',
    );
  });

  test('at a limit a key is refused with the reason, and backspace still works', () => {
    const full = holding(`${'1+'.repeat(4999)}11`);
    expect(preview(run('1', full).entry)).toMatchObject({
      value: '5010',
      message: FORMULA_FULL,
    });
    expect(preview(run('1⌫', full).entry)).toMatchObject({
      value: '5000',
      message: null,
    });
  });
});

describe('the preview', () => {
  test.each(['1÷0', '1÷0.0', '1÷(2−2', '√(−1', '9^9^9+', '2+3×4◀◀⌫'])(
    '%s shows no error while unfinished',
    keys => {
      expect(preview(run(keys.replace('√(', '√')).entry)).toMatchObject({
        value: null,
        errorAt: null,
      });
    },
  );

  test('= names the cause, and the formula stays editable', () => {
    expect(preview(run('1÷0=').entry)).toMatchObject({
      errorAt: 1,
      message: "Can't divide by zero",
    });
    expect(preview(run('1÷0=.5').entry).value).toBe('2');
  });

  test('9^9^9 is an error before =, and keys after it still work', () => {
    expect(preview(run('9^9^9').entry).errorAt).not.toBeNull();
    expect(run('9^9^9=+2=').entry).toMatchObject({
      formula: '9^9^9+2',
      phase: 'failed',
    });
  });
});

describe('any sequence of keys', () => {
  const input = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        ...inputsOf('0123456789..+−×÷^%²(())π±===⌫⌦◀◀▶USRE√'),
      ),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'clear',
        { amount: '-2.5' },
        { amount: '1E-7' },
        { formula: '1+2' },
      ),
    },
  );
  const check = property =>
    fc.assert(
      fc.property(fc.array(input, { maxLength: 40, size: 'max' }), property),
      { seed: 3, numRuns: 1500 },
    );

  test('leaves a valid state, and finishes only on a formula that evaluates to what is shown', () =>
    check(inputs => {
      let keypad = emptyKeypad;
      for (const key of inputs) {
        keypad = press(keypad, key);
        const { formula, caret, phase } = keypad.entry;
        expect(caret >= 0 && caret <= formula.length).toBe(true);
        if (phase === 'finished') {
          expect(calculate(formula)).toMatchObject({
            ok: true,
            text: preview(keypad.entry).value,
          });
        }
      }
    }));

  test('continues a result with its full value', () =>
    check(inputs => {
      const finished = run('=', inputs.reduce(press, emptyKeypad));
      const { formula, phase } = finished.entry;
      for (const keys of phase === 'finished'
        ? ['×3', '÷3', '−3', '²', '^3', '%']
        : []) {
        expect(calculate(run(keys, finished).entry.formula).text).toBe(
          calculate(`(${formula})${keys}`).text,
        );
      }
    }));

  test('can be undone to an empty display', () =>
    check(inputs => {
      expect(
        run('U'.repeat(40), inputs.reduce(press, emptyKeypad)).entry.formula,
      ).toBe('');
    }));
});

describe('the shown formula', () => {
  const shown = (formula, marks, style = ENGLISH) =>
    formulaSpans(formula, style, marks)
      .map(({ kind, text }) => (kind === 'plain' ? text : `<${kind} ${text}>`))
      .join('')
      .replace(/\u200b/g, '');

  test('marks the caret, its bracket pair, unclosed brackets and errors', () => {
    expect(shown('1234567.5', { caret: 2 }, GERMAN)).toBe(
      '1.2<caret >34.567,5',
    );
    expect(shown('((1)+2', { caret: 4 })).toBe(
      '(<partner (>1<partner )><caret >+2<pending )>',
    );
    expect(shown('2 3 + L1 4')).toBe('2 3+<reference L1> 4');
    expect(shown('1÷0', { errorAt: 1 })).toBe('1<error ÷>0');
  });

  test('offers a line break between tokens only', () => {
    expect(formulaSpans('1234+5', ENGLISH)[0].text).toBe('1,234\u200b+\u200b5');
  });

  test('is read as words', () => {
    expect(speak('ln(L2)×−1.5E-7', GERMAN)).toBe(
      'natural logarithm open bracket line 2 close bracket times minus 1,5 times ten to the power of minus 7',
    );
  });
});

describe('a formula typed as text', () => {
  test.each([
    ['1,200', ENGLISH, '1200'],
    ['1,200+3,50', ENGLISH, '1200+3.5'],
    ['$1,250.75', ENGLISH, '1250.75'],
    ['(45.90)', ENGLISH, '(45.90)'],
    ['1,200', GERMAN, '1.2'],
    ['1.200+L1×2,5%', GERMAN, '1200+L1×2.5%'],
    ['1.234,56 €', GERMAN, '1234.56'],
    ['1 200,50+3', GERMAN, '1200.5+3'],
    ['1,2,3', ENGLISH, '1,2,3'],
  ])('%s', (text, style, formula) =>
    expect(fromTyped(text, style)).toBe(formula),
  );

  test.each(['1.234', '(1.234)', '1.234+5.', '1.5E−3×L2', '.5'])(
    '%s keeps its value through the field',
    formula => {
      const value = text => calculate(text.replace('L2', '2')).text;
      for (const style of [ENGLISH, GERMAN]) {
        expect(value(fromTyped(toTyped(formula, style), style))).toBe(
          value(formula),
        );
      }
    },
  );
});

test.each([
  ['086.355', '86.35'],
  ['.5', '0.5'],
  ['12+×=⌫⌫⌫', '0'],
  ['1234567890', '123456789'],
])('the keys %s give the bill %s', (keys, bill) => {
  expect(inputsOf(keys).reduce(editBill, '0')).toBe(bill);
});
