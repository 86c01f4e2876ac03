import fc from 'fast-check';
import Fraction from 'fraction.js';
import { workOut } from '../../src/core';
import { explainShare } from '../../src/core/bill/explanation';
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
import { presentLines } from '../../src/core/replay/present';
import { tipTemplate } from '../../src/core/replay/templates';
import { contentFrom, ENGLISH } from './support/replays';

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
