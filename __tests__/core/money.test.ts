import fc from 'fast-check';
import { comparePrices } from '../../src/core/money/compare';
import { splitBill } from '../../src/core/money/split';
import { presentLines } from '../../src/core/results/present';
import { contentFrom } from './support/replays';

describe('splitBill', () => {
  test.each([
    ['', '0.00', '0.00', '0.00', null],
    ['12.', '1.20', '13.20', '4.40', null],
    ['1E-300', '0.00', '0.00', '0.00', null],
    ['-0.004', '0.00', '0.00', '0.00', null],
    ['-100', '-10.00', '-110.00', '-36.67', '+0.01 on one share'],
    [`0.${'9'.repeat(198)}`, '0.10', '1.10', '0.37', '−0.01 on one share'],
    [
      '999999999999.99',
      '100000000000.00',
      '1099999999999.99',
      '366666666666.66',
      '+0.01 on one share',
    ],
  ])(
    '"%s" with a tenth on top, for three',
    (bill, tip, total, perPerson, note) => {
      expect(splitBill(bill, 10, 3)).toEqual({ tip, total, perPerson, note });
    },
  );

  test('the shares add up to the total, and a Replay of them agrees', () => {
    const cents = text => Math.round(Number(text) * 100);
    fc.assert(
      fc.property(
        fc.nat(1e7),
        fc.nat(30),
        fc.integer({ min: 1, max: 20 }),
        (billCents, tip, people) => {
          const bill = (billCents / 100).toFixed(2);
          const { total, perPerson, note } = splitBill(bill, tip, people);
          const count = Number(/on (\d+)/.exec(note)?.[1] ?? (note ? 1 : 0));
          const adjustment = note?.startsWith('−') ? -count : count;
          expect(people * cents(perPerson) + adjustment).toBe(cents(total));

          const lines = [bill, `L1×${tip}%`, 'L1+L2', `${people}`, 'L3/L4'];
          const share = presentLines(
            contentFrom(lines.map(line => [line, { type: 'unrounded' }])),
            {
              decimal: '.',
              group: '',
            },
          )[4];
          expect(cents(share.result)).toBe(cents(perPerson));
          expect(share.note).toBe(note);
        },
      ),
      { seed: 20270106, numRuns: 500 },
    );
  });
});

describe('comparePrices', () => {
  const item = text => {
    const [price, quantity, unit = 'each'] = text.split(' ');
    return { price, quantity, unit };
  };
  const compare = (a, b) => comparePrices(item(a), item(b));

  test.each([
    ['0.30 3', '0.10 1', 'each', '0.10'],
    ['1 1 oz', '16 1 lb', 'lb', '16.00'],
  ])('%s and %s cost the same', (a, b, unit, cost) => {
    expect(compare(a, b)).toEqual({ kind: 'same', unit, costs: [cost, cost] });
  });

  test.each([
    ['2.00 500 g', '3.50 1 kg', 1, '12.5', 'kg', ['4.00', '3.50']],
    ['1 1 l', '4 1 us-gal', 0, '5.4', 'us-gal', ['3.79', '4.00']],
    ['1 300 g', '2 700 g', 1, '14.3', 'kg', ['3.33', '2.86']],
    ['10.001 1', '10 1', 1, '0.01', 'each', ['10.001', '10.00']],
    ['1 1', '1000000 1', 0, '99.9', 'each', ['1.00', '1000000.00']],
    ['1E-9 3', '1E20 3', 0, '99.9', 'each', ['3.33E-10', '3.33333333333E19']],
    [`1.${'0'.repeat(59)}1 1`, '1 1', 1, '1E-58', 'each', ['1.00', '1.00']],
  ])('%s against %s', (a, b, better, saving, unit, costs) => {
    expect(compare(a, b)).toEqual({
      kind: 'better',
      better,
      saving,
      unit,
      costs,
    });
  });

  test.each([
    ['1 1 kg', '1 1 l', 'unitsDiffer'],
    ['1 1 kg', '1 1', 'unitsDiffer'],
    ['1E299 1E-299', '1 1', 'outOfRange'],
    ['1 1', '1E999 1', 'outOfRange'],
    ['1 0', '1 1', 'outOfRange'],
  ])('%s against %s is %s', (a, b, kind) => {
    expect(compare(a, b)).toEqual({ kind });
  });
});
