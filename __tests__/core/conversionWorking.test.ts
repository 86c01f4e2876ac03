import fc from 'fast-check';
import { calculate, convertUnit, parseRates } from '../../src/core';
import { searchChoices } from '../../src/core/choices';
import {
  convertCurrency,
  roundedCurrencyFormula,
} from '../../src/core/convert/currency';
import { currencyChoice } from '../../src/core/convert/currencyNames';
import { convertLine } from '../../src/core/convert/lineConversion';
import { UNITS } from '../../src/core/convert/units';
import { unitFormula } from '../../src/core/convert/working';
import { ecbFeed } from '../fixtures/ecbFeed';
import { contentFrom, resultsOf, rowsOf } from './support/replays';

const feed = parseRates(ecbFeed());
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 9_999_999 }).map(cents => String(cents / 100)),
  fc.constantFrom(
    '0',
    '10÷3',
    '200−15%',
    '−5',
    '2^3',
    '5%',
    '1E−9',
    '123456789012.5',
    '√(2)',
  ),
);

test('every pair of units prints a formula that gives the converted amount', () => {
  for (const from of UNITS) {
    for (const to of UNITS.filter(
      ({ category }) => category === from.category,
    )) {
      for (const amount of [
        ...fc.sample(amounts, { seed: 16, numRuns: 12 }),
        '500',
        '480+20%',
      ]) {
        const converted = convertUnit(amount, from.id, to.id);
        const formula = unitFormula(amount, from.id, to.id);
        expect([formula, converted.ok && calculate(formula).text]).toEqual([
          formula,
          converted.ok && converted.text,
        ]);
      }
    }
  }
});

test.each([
  ['10', 'km', 'mi', '10÷1.609344'],
  ['2+3', 'in', 'cm', '(2+3)×2.54'],
  ['20', 'c', 'f', '20×1.8+32'],
  ['68', 'f', 'c', '(68−32)÷1.8'],
])('%s %s in %s is %s', (amount, from, to, formula) => {
  expect(unitFormula(amount, from, to)).toBe(formula);
});

test('a currency prints a formula that gives the amount as it is shown', () => {
  const code = fc.constantFrom(...Object.keys(feed.rates));
  fc.assert(
    fc.property(amounts, code, code, (amount, from, to) => {
      const formula = roundedCurrencyFormula(amount, from, to, feed.rates);
      const shown = Number(convertCurrency(amount, from, to, feed.rates).text);
      const result = Number(calculate(formula).text);
      // Only an amount too small to be rounded keeps more than the three digits shown.
      expect(
        /^(cents|round)/.test(formula)
          ? result
          : Number(result.toPrecision(Math.abs(shown) < 1 ? 3 : 12)),
      ).toBe(shown);
    }),
    { seed: 16, numRuns: 1500 },
  );
});

test('a converted line carries its rate, its currency and the date', () => {
  const bill = contentFrom(
    ['A very long name for a dinner in Zürich: 100+86.40'],
    { currency: { code: 'EUR', decimals: 2 } },
  );
  const converted = convertLine(bill, bill.lines[0].id, 'USD', {
    ...feed,
    rates: { EUR: '1', USD: '1.1415' },
  });
  expect([...rowsOf(converted), ...resultsOf(converted)]).toEqual([
    'A very long name fo, USD, ECB 5 Jan 2027: (100+86.40)÷1.1415',
    '163.29',
  ]);
});

test.each([
  ['meter', 'm'],
  ['miles', 'mi'],
  ['feet', 'ft'],
  ['lbs', 'lb'],
  ['gallons', 'us-gal'],
  ['l', 'l'],
  ['L', 'l'],
  ['m', 'm'],
  ['c', 'c'],
  ['inches', 'in'],
  ['ms', undefined],
  ['fl oz', 'us-floz'],
  ['kilos', 'kg'],
  ['kph', 'km/h'],
  ['pounds', 'lb'],
])('the unit picker finds %j as %s', (query, id) => {
  expect(searchChoices(UNITS, query)[0]?.id).toBe(id);
});

test.each([
  ['zloty', 'PLN'],
  ['$', 'USD'],
  ['£', 'GBP'],
  ['Thailand', 'THB'],
  ['Sweden', 'SEK'],
  ['us dollars', 'USD'],
  ['japan', 'JPY'],
  ['France', 'EUR'],
  ['try', 'TRY'],
  ['swiss francs', 'CHF'],
])('the currency picker finds %j as %s', (query, code) => {
  expect(
    searchChoices(Object.keys(feed.rates).sort().map(currencyChoice), query)[0]
      .id,
  ).toBe(code);
});

test('"dollars" finds every dollar', () => {
  expect(
    searchChoices(
      Object.keys(feed.rates).sort().map(currencyChoice),
      'dollars',
    ).map(({ id }) => id),
  ).toEqual(['AUD', 'CAD', 'HKD', 'NZD', 'SGD', 'USD']);
});
