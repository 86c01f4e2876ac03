import fc from 'fast-check';
import Fraction from 'fraction.js';
import {
  addSum,
  dependentsOf,
  moveLine,
  removeLine,
  setType,
} from '../../src/core/replay/lines';
import { answerIndex } from '../../src/core/replay/model';
import { tipTemplate } from '../../src/core/replay/templates';
import { presentLines } from '../../src/core/results/present';
import {
  add,
  contentFrom,
  ENGLISH,
  idOf,
  remove,
  resultsOf,
  rowsOf,
  set,
} from './support/replays';

const bill = contentFrom([
  'Soup: 10',
  'Fish: 20',
  'Subtotal: L1+L2',
  'Tip: L3×10%',
  'Total: L3+L4',
]);
const after = (content, ...edits) =>
  edits.reduce((sum, edit) => edit(sum), content);
const marks = content => presentLines(content, ENGLISH).map(line => line.mark);

describe('references follow their line', () => {
  const general = rows => contentFrom(rows, { kind: 'general' });

  test('a deleted line leaves its sums, and any other use never binds to another line', () => {
    const flat = general([
      'Rent: 1200',
      'Power: 84.30',
      'Sum: L1+L2',
      'Yearly: L2×12',
    ]);
    expect(dependentsOf(flat, idOf(flat, 'Power'))).toEqual({
      sums: ['L3 Sum'],
      others: ['L4 Yearly'],
    });
    const edited = after(flat, remove('Power'), add('Water', '5', 1));
    expect(rowsOf(edited).slice(2)).toEqual(['Sum: L1+L2', 'Yearly: L0×12']);
    expect(resultsOf(edited).slice(2)).toEqual(['1,205', 'Missing line']);
  });

  test('references past the end wait for the lines that are added there', () => {
    const lines = after(
      general(['L2+L3']),
      add('First', '1', 0),
      remove('First'),
      add('', '20'),
      add('', '300'),
    );
    expect(resultsOf(lines)).toEqual(['320', '20', '300']);
  });

  test('moves never change a result', () => {
    const operand = fc.oneof(
      fc.nat(99).map(String),
      fc.nat(9).map(n => `L${n}`),
      fc.nat(9).map(n => ` l${n}%`),
    );
    const formula = fc
      .tuple(operand, fc.constantFrom('+', '×', '/', '−'), operand)
      .map(parts => parts.join(''));
    const byLine = content =>
      Object.fromEntries(
        resultsOf(content).map((result, index) => [
          content.lines[index].id,
          result,
        ]),
      );
    fc.assert(
      fc.property(
        fc.array(formula, { minLength: 1, maxLength: 8 }),
        fc.array(fc.tuple(fc.nat(), fc.nat())),
        (formulas, moves) => {
          const before = general(formulas);
          const moved = moves.reduce(
            (content, [a, b]) =>
              moveLine(content, a % formulas.length, b % formulas.length),
            before,
          );
          expect(byLine(moved)).toEqual(byLine(before));
        },
      ),
      { seed: 4, numRuns: 400 },
    );
  });
});

describe('sums stay complete', () => {
  test.each([
    ['above the totals', undefined, 'Subtotal: L1+L2+L3', '38.50'],
    ['first', 0, 'Subtotal: L1+L2+L3', '38.50'],
    ['between the totals', 3, 'Total: L3+L4+L5', '38.00'],
  ])('an item added %s joins its sum', (_, index, sum, total) => {
    const edited = add('Wine', '5', index)(bill);
    expect(rowsOf(edited)).toContain(sum);
    expect(resultsOf(edited).pop()).toBe(total);
  });

  test('an amount below the total is not counted, and one added again is counted twice', () => {
    expect(marks(add('Wine', '5', 5)(bill)).pop()).toBe('notCounted');
    expect(marks(set('Total', 'L3+L4+L1')(bill))).toEqual([
      'countedTwice',
      null,
      null,
      null,
      null,
    ]);
  });

  test('a new line that uses its sum goes below it', () => {
    expect(
      rowsOf(after(bill, add('Tax', 'L4×5%'), add('Each', 'L7÷3'))).slice(2),
    ).toEqual([
      'Subtotal: L1+L2',
      'Tax: L3×5%',
      'Tip: L3×10%',
      'Total: L3+L4+L5',
      'Each: L6÷3',
    ]);
  });

  test('a sum that lost every term takes the next item', () => {
    expect(
      resultsOf(
        after(bill, remove('Soup'), remove('Fish'), add('Wine', '5')),
      ).pop(),
    ).toBe('5.50');
  });

  test('a number leaves the sum, and comes back as an amount', () => {
    const id = idOf(bill, 'Fish');
    const number = setType(bill, id, 'number');
    expect(
      [number, setType(number, id, 'amount')].map(content =>
        resultsOf(content).pop(),
      ),
    ).toEqual(['11.00', '33.00']);
  });

  test.each([
    [tipTemplate('100', 20, 4), 'L3'],
    [contentFrom(['1', '', '2', 'L1+L3', 'L4×10%']), 'L4+L5'],
    [
      contentFrom(['0.28', ['900', { type: 'number' }], 'L1×L2', '12', '19%']),
      'L3+L4',
    ],
    [contentFrom(['100', '19%', 'L1+L2', '5']), 'L3+L4'],
    [
      contentFrom(['30', '60', 'L1+L2', '3', 'L3÷L4'], { kind: 'general' }),
      'L3',
    ],
  ])(
    '"Sum lines above" adds only what belongs together: %#',
    (content, formula) => {
      expect(addSum(content).lines.pop().formula).toBe(formula);
    },
  );

  test('whatever is inserted, moved or deleted, each item is in the total once, or is marked', () => {
    const step = fc.tuple(fc.nat(2), fc.nat(), fc.nat());
    fc.assert(
      fc.property(fc.array(step, { maxLength: 14 }), steps => {
        let content = contentFrom([
          'Item: 1',
          'Item: 4',
          'Subtotal: L1+L2',
          'Item: 16',
          'Total: L3+L4',
        ]);
        content = { ...content, answer: idOf(content, 'Total') };
        steps.forEach(([kind, a, b], count) => {
          const { lines } = content;
          const items = lines.filter(line => line.label === 'Item');
          if (kind === 0) {
            content = add(
              'Item',
              String(4 ** (count + 3)),
              a % (lines.length + 1),
            )(content);
          } else if (kind === 1) {
            content = moveLine(content, a % lines.length, b % lines.length);
          } else if (items.length > 1) {
            content = removeLine(content, items[a % items.length].id);
          }
        });
        const shown = presentLines(content, ENGLISH);
        const counted = content.lines.filter(
          (line, index) => line.label === 'Item' && !shown[index].mark,
        );
        const total = shown[answerIndex(content)];
        if (total.failed) {
          expect(rowsOf(content).join()).toContain('L0');
        } else {
          expect(total.result.replace(/,|\.00/g, '')).toBe(
            counted
              .reduce((sum, line) => sum.add(line.formula), new Fraction(0))
              .toString(),
          );
        }
      }),
      { seed: 9, numRuns: 600 },
    );
  });
});
