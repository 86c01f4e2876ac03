import { presentLines } from '../../src/core/results/present';
import { recalculate } from '../../src/core/results/recalculate';
import { contentFrom } from './support/replays';

const shown = formulas =>
  recalculate(formulas).map(line => (line.ok ? line.text : line.error));
const CIRCULAR = 'Circular reference';

describe('recalculate', () => {
  test.each([
    [
      'an empty line',
      ['', ' ', 'L1', 'L2'],
      ['', '', 'Missing line', 'Missing line'],
    ],
    ['syntax before a cycle', ['L2+', 'L1'], ['Error', '—']],
    ['a cycle before a missing line', ['L9+L1'], [CIRCULAR]],
    [
      'a missing line before a failed one',
      ['1÷0', 'L1+L9'],
      ['Error', 'Missing line'],
    ],
    [
      'a missing line after a cycle',
      ['L1', 'L1+L9', 'L2'],
      [CIRCULAR, 'Missing line', '—'],
    ],
    ['a failed line before arithmetic', ['1÷0', '1÷0+L1'], ['Error', '—']],
    [
      'a line between two cycles',
      ['L1+L2', 'L3', 'L4', 'L5', 'L3'],
      [CIRCULAR, '—', CIRCULAR, CIRCULAR, CIRCULAR],
    ],
    ['operands in their order', ['8', '2', 'L2^L1÷L1−L2'], ['8', '2', '30']],
    ['inexact values', ['√2', 'L1²−2'], ['1.41421356237', '0']],
  ])('%s', (_, formulas, results) => {
    expect(shown(formulas)).toEqual(results);
  });

  test('each failure has a cause and a position', () => {
    expect(
      recalculate(['1÷0', '2+L1', '2×L3', 'L0', '1+L9']).map(
        ({ cause, position }) => [cause, position],
      ),
    ).toEqual([
      ["Can't divide by zero", 1],
      ['L1 has no result', 2],
      ['L3 leads back to this line', 2],
      ['It uses a line that was deleted', 0],
      ["L9 is empty or doesn't exist", 2],
    ]);
  });

  test('only a line that would pass 10,000 characters in all fails', () => {
    const formulas = ['1'.padEnd(9996), '2+2+2', 'L2', '33', '4'];
    expect(shown(formulas)).toEqual(['1', 'Error', '—', '33', 'Error']);
    expect(recalculate(formulas)[1].cause).toBe(
      'A Replay can have at most 10000 characters',
    );
  });

  test('only a line that would pass 100 costly steps in all fails', () => {
    const formulas = [`${'√'.repeat(99)}1`, '√√16', '2^3', '3²', 'ln1'];
    expect(shown(formulas)).toEqual(['1', 'Error', '8', '9', 'Error']);
  });
});

describe('presentLines', () => {
  const english = { decimal: '.', group: ',' };
  const bill = ['86.35', 'L1×18%', 'L1+L2', '4', 'L3/L4'];
  const present = (kind, formulas, style = english) =>
    presentLines(
      contentFrom(
        formulas.map(formula => [
          formula,
          { type: kind === 'bill' ? 'unrounded' : 'number' },
        ]),
        { kind },
      ),
      style,
    );
  const last = (kind, formulas) => present(kind, formulas).pop();

  test('an unrounded amount shows cents, with the full value in the working', () => {
    expect(
      present('bill', bill).map(line => [line.result, line.working]),
    ).toEqual([
      ['86.35', null],
      ['15.54', '86.35 × 18% = 15.543'],
      ['101.89', '86.35 + 15.543 = 101.893'],
      ['4', null],
      ['25.47', '101.893 ÷ 4 = 25.47325'],
    ]);
  });

  test('all of it follows the number style', () => {
    const lines = present('bill', ['10000', '3', 'L1÷L2'], {
      decimal: ',',
      group: '.',
    });
    expect(lines[2]).toMatchObject({
      result: '3.333,33',
      failed: false,
      waiting: false,
      cause: null,
      working: '10.000 ÷ 3 = 3.333,33333333',
      note: '+0,01 on one share',
      uses: [1, 2],
    });
  });

  test('a general Replay shows twelve digits and no note', () => {
    expect(last('general', bill)).toMatchObject({
      result: '25.47325',
      working: '101.893 ÷ 4',
      note: null,
    });
  });

  test.each([
    [['27.5'], '27.50', null],
    [['√2²'], '2', null],
    [['10÷3'], '3.33', '10 ÷ 3 = 3.33333333333'],
    [['12.345'], '12.35', '12.345'],
    [['−0.001'], '0.00', '−0.001'],
    [['90.5', 'L1×2'], '181', '90.50 × 2'],
    [['−3', '2L1²−−L1'], '15', '2 × (−3)² − −(−3)'],
    [['30', 'sinL1+√(L1−5)^2'], '25.50', 'sin 30 + √(30 − 5)^2'],
    [['9999999999.994'], '9,999,999,999.99', null],
    [['1E11÷3'], '33,333,333,333.3', null],
    [['π×1E20'], '3.14159265359E20', null],
    [['0', '5÷L1'], 'Error', '5 ÷ 0'],
    [['1÷0', 'L1+1'], '—', null],
    [[''], '', null],
  ])('the bill %j ends in "%s" over %j', (formulas, result, working) => {
    expect(last('bill', formulas)).toMatchObject({ result, working });
  });

  test.each([
    ['100', '6', 'L1 / L2', '−0.01 on 2 shares'],
    ['100', '√9', 'L1÷L2', '+0.01 on one share'],
    ['100', '21', 'L1÷L2', null],
    ['100', '3.5', 'L1÷L2', null],
    ['100', '3', 'L1÷3', null],
    ['100', '3', 'L1÷L2+0', null],
    ['1E20', '3', 'L1÷L2', null],
  ])('%s and %s in %s has the note %j', (total, people, share, note) => {
    expect(last('bill', [total, people, share]).note).toBe(note);
  });

  test('an amount says where it is rounded, and a working names its lines', () => {
    const rows = [
      'Net: 2027.63',
      'VAT: L1×19%',
      '1',
      '2',
      'L1+L2+L3+L4',
      'min(L1;5)',
    ];
    expect(
      presentLines(contentFrom(rows), english).map(({ formula, working }) => [
        formula,
        working,
      ]),
    ).toEqual([
      [null, null],
      ['L1×19%', 'Net 2,027.63 × 19% = 385.2497 → 385.25'],
      [null, null],
      [null, null],
      ['L1 + … + L4', null],
      ['min(L1;5)', 'min(Net 2,027.63; 5)'],
    ]);
  });

  test('the remainder note counts in the smallest unit', () => {
    const yen = contentFrom(['500', ['3', { type: 'number' }], 'L1÷L2'], {
      currency: { code: 'JPY', decimals: 0 },
    });
    expect(presentLines(yen, english).pop()).toMatchObject({
      result: '167',
      note: '−1 on one share',
    });
  });

  test('a failed line has its cause, and uses only lines that exist', () => {
    expect(last('general', ['1', '2', 'L2+L0+L1+L2'])).toMatchObject({
      result: 'Missing line',
      failed: true,
      waiting: false,
      cause: 'It uses a line that was deleted',
      working: null,
      note: null,
      uses: [1, 2],
    });
  });
});
