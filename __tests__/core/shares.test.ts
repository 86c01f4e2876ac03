import fc from 'fast-check';
import Fraction from 'fraction.js';
import { workOut } from '../../src/core';
import { explainShare, settlingRows } from '../../src/core/bill/explanation';
import {
  addPerson,
  linesOnlyFor,
  removePerson,
  toggledFor,
} from '../../src/core/bill/people';
import { contentOfBill } from '../../src/core/bill/plainBill';
import { settle } from '../../src/core/bill/settlement';
import { checksOf, personCaption } from '../../src/core/bill/wording';
import { splitBill } from '../../src/core/money/split';
import { changeLine } from '../../src/core/replay/lines';
import { tipTemplate } from '../../src/core/replay/templates';
import { presentLines } from '../../src/core/results/present';
import { add, change, contentFrom, ENGLISH } from './support/replays';

const ZERO = new Fraction(0);
const sum = list => list.reduce((total, each) => total.add(each), ZERO);

const bills = fc.integer({ min: 1, max: 20 }).chain(count => {
  const people = Array.from({ length: count }, (_, index) => `P${index}`);
  const someone = fc.constantFrom(...people);
  const item = fc.record({
    cents: fc.integer({ min: -2000, max: 99999 }),
    rate: fc.integer({ min: 1, max: 20000 }),
    for: fc.oneof(
      fc.constantFrom('everyone', 'proportion'),
      fc.dictionary(someone, fc.integer({ min: 1, max: 99 }), { minKeys: 1 }),
    ),
    paidBy: fc.option(someone, { nil: undefined }),
  });
  return fc.record({
    people: fc.constant(people),
    paidBy: someone,
    currency: fc.constantFrom(['EUR', 2], ['JPY', 0], ['KWD', 3]),
    items: fc.array(item, { minLength: 1, maxLength: 12 }),
  });
});

/** The rules, in fractions and with nothing of the product's. */
function exactly({ people, items, currency: [, decimals] }) {
  const unit = new Fraction(1, 10 ** decimals);
  const values = items.map(({ cents, rate }) => {
    const units = new Fraction(cents, 100).mul(rate, 10000).div(unit);
    return units.abs().add(1, 2).floor().mul(Number(units.s)).mul(unit);
  });
  const direct = people.map(name =>
    sum(
      items.map((item, index) => {
        const parts =
          item.for === 'everyone'
            ? Object.fromEntries(people.map(each => [each, 1]))
            : item.for;
        return parts === 'proportion'
          ? ZERO
          : values[index].mul(parts[name] ?? 0).div(sum(Object.values(parts)));
      }),
    ),
  );
  const extra = sum(
    values.filter((_, index) => items[index].for === 'proportion'),
  );
  const shares = direct.map(own =>
    own.add(
      sum(direct).equals(0)
        ? extra.div(people.length)
        : extra.mul(own).div(sum(direct)),
    ),
  );
  return { unit, values, shares };
}

test('columns, shares, reasons and transfers all add up', () =>
  fc.assert(
    fc.property(bills, input => {
      const { people, paidBy, items } = input;
      const bill = {
        name: '',
        currency: input.currency[0],
        people,
        paidBy,
        lines: [
          ...items.map(({ cents, rate, ...item }) => ({
            ...item,
            label: '',
            formula: `${cents}÷100×${rate}÷10000`,
          })),
          {
            label: '',
            formula: items.map((_, index) => `L${index + 1}`).join('+'),
          },
        ],
      };
      const { unit, values, shares: exact } = exactly(input);
      const { results, shares, transfers, difference } = workOut(bill);
      expect(results.map(text => new Fraction(text).toFraction())).toEqual(
        [...values, sum(values)].map(value => value.toFraction()),
      );
      expect([
        sum(Object.values(shares)).equals(results.at(-1)),
        Number(difference),
      ]).toEqual([true, 0]);

      const content = contentOfBill(bill);
      people.forEach((name, index) => {
        expect(exact[index].sub(shares[name]).abs().lt(unit)).toBe(true);
        expect(!exact[index].equals(0) || Number(shares[name]) === 0).toBe(
          true,
        );
        const reasons = explainShare(
          content,
          content.people[index].id,
          ENGLISH,
        );
        expect(sum(reasons.map(row => row.amount)).equals(shares[name])).toBe(
          true,
        );

        const paid = sum(
          values.filter((_, at) => (items[at].paidBy ?? paidBy) === name),
        );
        const [sent, got] = ['from', 'to'].map(end =>
          sum(
            transfers
              .filter(each => each[end] === name)
              .map(each => each.amount),
          ),
        );
        expect(paid.add(sent).sub(got).equals(shares[name])).toBe(true);
        expect(sent.equals(0) || got.equals(0)).toBe(true);
      });
      expect(transfers.length).toBeLessThan(people.length);
    }),
    { seed: 13, numRuns: Number(process.env.RUNS ?? 300) },
  ));

const trip = lines => ({
  name: '',
  people: ['Ana', 'Ben', 'Cleo', 'Dev'],
  lines,
});

test('two balances that cancel are settled directly', () => {
  const lines = [
    { label: '', formula: '7', for: { Dev: 1 }, paidBy: 'Ana' },
    { label: '', formula: '30', for: { Cleo: 1 }, paidBy: 'Ben' },
  ];
  expect(workOut(trip(lines)).transfers).toEqual([
    { from: 'Cleo', to: 'Ben', amount: '30.00' },
    { from: 'Dev', to: 'Ana', amount: '7.00' },
  ]);
});

test('what nobody has paid yet is owed to no person', () => {
  const { people } = settle(
    contentOfBill(
      trip([
        { label: '', formula: '40', for: 'everyone', paidBy: 'Ana' },
        { label: '', formula: '8', for: { Dev: 1 } },
      ]),
    ),
  );
  expect(
    people.map(person => `${personCaption(person)} ${person.headline}`),
  ).toEqual([
    'Ana’s own share 10.00',
    'Ben pays Ana 10.00',
    'Cleo pays Ana 10.00',
    'Dev owes 18.00',
  ]);
});

test('the checks name what is amiss', () => {
  const lines = [
    { label: 'Pizza', formula: '20', for: 'everyone' },
    { label: 'Wine', formula: '12.53' },
    { label: 'Total', formula: 'L1+L2' },
  ];
  const problems = rows =>
    checksOf(contentOfBill({ ...trip(rows), currency: 'EUR' }), ENGLISH)
      .problems;
  expect(problems(lines)).toEqual([
    'The shares come to €12.53 less than Total.',
    'For nobody: Wine.',
  ]);
  expect(problems([{ ...lines[0], formula: '1÷0' }])).toEqual([
    'There are no shares until Pizza has a result.',
  ]);
});

test('a forgotten person joins only what is for everyone, and a removed one charges nobody else', () => {
  const shares = content =>
    settle(content).people.map(({ name, share }) => `${name} ${share}`);
  const start = ['Ana', 'Ben'].reduce(
    addPerson,
    contentFrom([
      'Bread: 6',
      'Fish: 20',
      'Subtotal: L1+L2',
      'Tip: L3×10%',
      'Total: L3+L4',
    ]),
  );
  const [, ben] = start.people;
  const fish = start.lines[1];
  const three = addPerson(
    changeLine(start, fish.id, { for: toggledFor(fish, ben.id) }),
    'Cleo',
  );
  expect(shares(three)).toEqual(['Ana 2.20', 'Ben 24.20', 'Cleo 2.20']);
  expect(linesOnlyFor(three, ben.id)).toEqual(['Fish']);
  expect(settle(removePerson(three, ben.id))).toMatchObject({
    difference: '20.00',
    forNobody: [1],
  });
});

test('SEND’s bill has the results of the Tip screen', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999_999 }),
      fc.nat(30),
      fc.integer({ min: 1, max: 20 }),
      (cents, percent, people) => {
        const bill = new Fraction(cents, 100).toString();
        const { tip, total, perPerson, note } = splitBill(
          bill,
          percent,
          people,
        );
        const shown = presentLines(tipTemplate(bill, percent, people), {
          decimal: '.',
          group: '',
        });
        expect([
          shown[1].result,
          shown[2].result,
          shown[4].result,
          shown[4].note,
        ]).toEqual([tip, total, perPerson, note]);
      },
    ),
    { seed: 3, numRuns: 500 },
  ));

const forTwo = (...rows) =>
  contentFrom(
    [['Fish: 30', { for: { a: 1 } }], ['Soup: 10', { for: { b: 1 } }], ...rows],
    {
      people: [
        { id: 'a', name: 'Ana' },
        { id: 'b', name: 'Ben' },
      ],
    },
  );
const sharesIn = content => settle(content).people.map(({ share }) => share);

describe('a percentage among a sum’s terms', () => {
  test.each([
    ['12.5%', 'Comes to 5.00', ['33.75', '11.25']],
    ['−10%', 'Comes to −4.00', ['27.00', '9.00']],
    ['(−10)%', 'Comes to −4.00', ['27.00', '9.00']],
  ])('typed as %s is shared in proportion', (formula, note, shares) => {
    const bill = add('Service', formula)(forTwo('Total: L1+L2'));
    expect(presentLines(bill, ENGLISH)[2]).toMatchObject({
      note,
      audience: 'in proportion',
    });
    expect(sharesIn(bill)).toEqual(shares);
  });

  test('covers an item that is added later', () => {
    const bill = add('Service', '10%')(forTwo('Total: L1+L2'));
    expect(sharesIn(add('Bread', '20')(bill))).toEqual(['44.00', '22.00']);
  });

  test('is named when it is for nobody', () =>
    expect(
      checksOf(forTwo('Tip: 10%', 'Total: L1+L2+L3'), ENGLISH).problems,
    ).toEqual([
      'The shares come to 4.00 less than Total.',
      'For nobody: Tip.',
    ]));

  test('comes to within a cent of exact, and the shares come to the total', () =>
    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(
            fc.integer({ min: -999, max: 9999 }),
            fc.boolean(),
            fc.constantFrom(1, -1),
          ),
          { maxLength: 8 },
        ),
        terms => {
          const bill = forTwo(
            ...terms.map(([size, isRate]) => [
              `${size / 100}${isRate ? '%' : ''}`,
              { for: 'proportion' },
            ]),
            `L1+L2${terms
              .map(([, , sign], at) => `${sign > 0 ? '+' : '−'}L${at + 3}`)
              .join('')}`,
          );
          const shown = presentLines(bill, { decimal: '.', group: '' });
          const amountIn = text =>
            text.replace('Comes to ', '').replace('−', '-');
          let running = new Fraction(40);
          terms.forEach(([size, isRate, sign], at) => {
            const step = new Fraction(size * sign, 100).mul(
              isRate ? running.div(100) : 1,
            );
            running = running.add(step);
            expect(
              !isRate ||
                step
                  .sub(amountIn(shown[at + 2].note))
                  .abs()
                  .lte('0.01'),
            ).toBe(true);
          });
          expect(
            running
              .sub(sum(sharesIn(bill)))
              .abs()
              .lte('0.005'),
          ).toBe(true);
          expect(
            sum(sharesIn(bill)).equals(amountIn(shown.at(-1).result)),
          ).toBe(true);
        },
      ),
      { seed: 15, numRuns: 300 },
    ));
});

test('a coupon that the total takes away comes off the shares, but spending from a budget does not', () => {
  expect(
    sharesIn(forTwo(['Coupon: 8', { for: 'proportion' }], 'Total: L1+L2−L3')),
  ).toEqual(['24.00', '8.00']);
  expect(
    sharesIn(forTwo('Spent: L1+L2', 'Budget: 100', 'Left: L4−L3')),
  ).toEqual(['30.00', '10.00']);
});

test('a typed amount after the subtotal is in proportion, also when the people come last', () => {
  const bill = addPerson(
    contentFrom(['30', '10', 'L1+L2', 'Tax: 3.55', 'L3+L4']),
    'Ana',
  );
  expect(bill.lines.map(line => line.for)).toEqual([
    'everyone',
    'everyone',
    null,
    'proportion',
    null,
  ]);
});

test('the checks name a sum that is shared on top of its lines, and a forgotten payer', () => {
  expect(
    checksOf(forTwo(['Food: L1+L2', { for: 'everyone' }], 'Total: L3'), ENGLISH)
      .problems,
  ).toEqual([
    'The shares come to 40.00 more than Total.',
    'Shared as well as the lines in it: Food.',
  ]);
  expect(
    checksOf(change('Fish', { paidBy: 'b' })(forTwo('L1+L2')), ENGLISH)
      .problems,
  ).toEqual(['Not paid by anyone yet: Soup.']);
});

test('whoever paid sees what they get back', () => {
  const [ana] = settle({ ...forTwo('L1+L2'), paidBy: 'a' }).people;
  expect(settlingRows(ana)).toEqual([
    { label: 'Share', amount: '30.00' },
    { label: 'Paid already', amount: '40.00' },
    { label: 'Gets back', amount: '10.00' },
  ]);
});
