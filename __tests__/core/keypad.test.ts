import fc from 'fast-check';
import { calculate } from '../../src/core';
import { editBill } from '../../src/core/money/billInput';
import { entryOf } from '../../src/core/keypad/entry';
import { emptyKeypad, press } from '../../src/core/keypad/keypad';
import { preview } from '../../src/core/keypad/preview';
import { formulaSpans } from '../../src/core/display/spans';
import { speak } from '../../src/core/display/speech';
import { readFormula, toTyped } from '../../src/core/formula/typed';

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
  K: 'cos',
  P: 'M+',
  N: 'M−',
  M: 'MR',
  X: 'MC',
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
const holding = formula => ({ ...emptyKeypad, entry: entryOf(formula) });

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
    ['4R', '(1÷4)', '0.25'],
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
    [['2+', { paste: '-3' }], '2+(−3)'],
    [['2+45◀', { paste: '7' }], '2+7'],
    [['5±', { paste: '7' }], '7'],
    [['(1+2)', { paste: '7' }], '(1+2)×7'],
    [['1+1=', { paste: '1.5E20' }, '3'], '3'],
    [[{ paste: '-3' }, '±'], '3'],
    [['2×', { useFormula: '1+2' }], '2×(1+2)'],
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
    const outcome = ({ entry }) => [preview(entry).value, entry.problem];
    expect(outcome(run('1', full))).toEqual(['5010', 'full']);
    expect(outcome(run('1⌫', full))).toEqual(['5000', undefined]);
  });
});

describe('what the hand expects', () => {
  const use = { useResult: '15.5' };
  test.each([
    ['120P80P30NM', '170', '170'],
    ['3×4P5×6PM', '42', '42'],
    ['10÷3=PPPM', '10', '10'],
    ['10÷3PM×3', '(10÷3)×3', '10'],
    ['2√PM²−2', '√(2)²−2', '0'],
    ['10%P200+M', '200+0.1', '200.1'],
    ['8P5PUM', '8', '8'],
    ['8PXUM', '8', '8'],
    ['8P1+M3', '1+3', '4'],
    ['8N5×−MM', '5×−(−8)', '40'],
    ['8PM±3', '3', '3'],
    [[{ paste: '45.9' }, '7'], '7', '7'],
    ['100+20=−÷4=', '(100+20)÷4', '30'],
    ['100+20=−⌫÷4=', '(100+20)÷4', '30'],
    ['100+20=−4⌫÷4=', '(100+20)÷4', '30'],
    ['2×3=×^2=', '(2×3)^2', '36'],
    ['2+3=×²=', '(2+3)²', '25'],
    ['3±×^2=', '(−3)^2', '9'],
    ['(1+2+)×3', '(1+2)×3', '9'],
    ['S30=K60=', 'cos(60)', '0.5'],
    ['9√=', '√(9)', '3'],
    ['30S=', 'sin(30)', '0.5'],
    ['2√9=', '2×√(9)', '6'],
    ['7+9√−1=', '7+√(9)−1', '9'],
    ['(7+9)√√=', '√(√(7+9))', '2'],
    ['2S±30=', '2×sin(−30)', '-1'],
    ['30S⌫K', 'cos(30)', '0.866025403784'],
    ['2+3=±²=', '(−(2+3))²', '25'],
    ['E1)²=', '(e^(1))²', '7.38905609893'],
    ['E1)%', '(e^(1))%', '0.0271828182846'],
    ['4R%', '(1÷4)%', '0.0025'],
    ['3±R²', '(1÷−3)²', '0.111111111111'],
    ['34±⌫²', '(−3)²', '9'],
    ['(−3)±5', '(3)×5', '15'],
    ['5+R=', '5', '5'],
    ['5=±3', '3', '3'],
    ['5=²3', '3', '3'],
    [['12+30', use], '15.5', '15.5'],
    [['12+30', use, 'U'], '12+30', '42'],
    [['12+', use], '12+15.5', '27.5'],
    [['12+◀◀', use], '12+15.5', '27.5'],
    [['(1+2)', { useFormula: '3+4' }], '3+4', '7'],
    [['2√', { useFormula: '4+5' }], '2×√((4+5)', '6'],
  ])('%j writes %s', (script, formula, value) => {
    const { entry } = run(script);
    expect([entry.formula, preview(entry).value]).toEqual([formula, value]);
  });

  test('a memory stays short enough to recall, however much is added to it', () => {
    const roots = Array.from({ length: 120 }, (_, n) => `${n + 2}√P`).join('');
    const sum = Array.from({ length: 120 }, (_, n) => Math.sqrt(n + 2)).reduce(
      (a, b) => a + b,
    );
    expect(preview(run(`${roots}M+M−M`).entry).value).toBe(sum.toPrecision(12));
  });

  test('a memory refuses a sum that is out of range, and keeps its value', () => {
    const full = run([{ paste: '9E299' }, 'P']);
    expect(run('P', full).memories).toBe(full.memories);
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
      cause: "Can't divide by zero",
    });
    expect(preview(run('1÷0=.5').entry).value).toBe('2');
  });

  test('9^9^9 is an error before =, and keys after it still work', () => {
    expect(preview(run('9^9^9').entry).errorAt).not.toBeNull();
    expect(run('9^9^9=+2=').entry).toMatchObject({
      formula: '9^9^9+2',
      problem: 'failed',
    });
  });
});

describe('any sequence of keys', () => {
  const input = fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom(
        ...inputsOf('0123456789..+−×÷^%²(())π±===⌫⌦◀◀▶USRE√PNMX'),
      ),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'clear',
        { paste: '-2.5' },
        { paste: '1E-7' },
        { useFormula: '1+2' },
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

  test('can be undone to an empty display and empty memories', () =>
    check(inputs => {
      const undone = run('U'.repeat(40), inputs.reduce(press, emptyKeypad));
      expect([undone.entry.formula, undone.memories.values]).toEqual(['', {}]);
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
    expect(readFormula(text, style.decimal)).toBe(formula),
  );

  test.each(['1.234', '(1.234)', '1.234+5.', '1.5E−3×L2', '.5'])(
    '%s keeps its value through the field',
    formula => {
      const value = text => calculate(text.replace('L2', '2')).text;
      for (const style of [ENGLISH, GERMAN]) {
        expect(value(readFormula(toTyped(formula, style), style.decimal))).toBe(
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
  expect(
    inputsOf(keys).reduce(
      (typed, key) => editBill(typed, key, false) ?? typed,
      '0',
    ),
  ).toBe(bill);
});
