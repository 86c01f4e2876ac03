import { formatDay, nameDay } from '../../src/core/calendar';
import { receiptPages } from '../../src/core/tape/receipt';
import { searchTape } from '../../src/core/tape/search';
import {
  describeEntry,
  groupByDay,
  newestFirst,
  subtotalOf,
} from '../../src/core/tape/tape';

const ENGLISH = { decimal: '.', group: ',' };
const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const entry = (
  position,
  expression,
  result,
  note = null,
  createdAt = at(6, 12),
) => ({
  id: `e${position}`,
  position,
  expression,
  result,
  note,
  createdAt,
});
const tape = [
  entry(3, '1234.5×2', '2469', 'Café VAT'),
  entry(2, '3−9÷2', '-1.5', null, at(6, 0)),
  entry(1, '7+7', '14', 'Taxi', at(5, 23)),
];

test.each([
  ['vat', [3]],
  ['CAFE', [3]],
  ['1234,5*2', [3]],
  ['1,234.5', [3]],
  ['2,469', [3]],
  ['3-9/2', [2]],
  ['-1,5', [2]],
  ['7 + 7 = 14', [1]],
  ['taxi ', [1]],
  ['', [3, 2, 1]],
  ['rent', []],
  ['vat 2469', [3]],
  ['2469  café', [3]],
  ['vat 14', []],
  ['1.50', [2]],
  ['€1,50', [2]],
  ['14.00', [1]],
  ['4.00', []],
  ['1234.50*2', [3]],
])('searching "%s"', (query, positions) => {
  expect(searchTape(tape, query, ENGLISH).map(found => found.position)).toEqual(
    positions,
  );
});

test('entries keep insertion order when the clock goes back, and group by local day', () => {
  const late = entry(4, '1', '1', null, at(1, 9));
  const days = groupByDay(newestFirst([...tape, late]));
  expect(
    days.map(({ day, entries }) => [
      nameDay(day, '2027-01-06'),
      entries.length,
    ]),
  ).toEqual([
    ['1 Jan 2027', 1],
    ['Today', 2],
    ['Yesterday', 1],
  ]);
  expect(formatDay('2026-07-06')).toBe('6 Jul 2026');
});

test('a subtotal adds the shown results', () => {
  expect(subtotalOf(['10', '5.5', '-1E-7'].map(n => entry(1, n, n))).text).toBe(
    '15.4999999',
  );
});

test.each([
  ['78.25', '78.25', '78.25'],
  ['12.50', '12.5', '12.50'],
  ['(−1200)', '-1200', '−1,200'],
  ['1.0000000000001', '1', '1.0000000000001 = 1'],
  ['2+3', '5', '2+3 = 5'],
  ['1+2+3+4+5+6+7', '28', '1+2+3+4+5+6… = 28'],
])('%s with the result %s reads %s', (expression, result, words) => {
  const described = describeEntry(entry(1, expression, result), ENGLISH);
  expect(described.replace(/\u200b/g, '')).toBe(words);
});

test('the receipt of a selection ends in its subtotal, and shows a bare number once', () => {
  const entries = [entry(2, '78.25', '78.25'), entry(1, '1000×2', '2000')];
  const [page] = receiptPages(entries, ENGLISH, true);
  expect(page.map(row => row.text)).toEqual([
    '6 Jan 2027',
    '1,000×2',
    '= 2,000',
    '78.25',
    'Subtotal of 2: 2,078.25',
  ]);
});

test('a receipt holds every row, on pages of bounded height', () => {
  const long = `${'123+'.repeat(2000)}1`;
  const entries = [
    entry(100, long, '1'),
    ...Array.from({ length: 99 }, (_, n) =>
      entry(99 - n, `${99 - n}+0`, `${99 - n}`),
    ),
  ];
  const pages = receiptPages(entries, ENGLISH);
  const texts = kind =>
    pages.flat().flatMap(row => (row.kind === kind ? row.text : []));
  expect(Math.max(...pages.map(page => page.length))).toBe(48);
  expect(pages.every(page => page[0].text === '6 Jan 2027')).toBe(true);
  expect(texts('result')).toEqual([
    ...Array.from({ length: 99 }, (_, n) => `= ${n + 1}`),
    '= 1',
  ]);
  expect(texts('formula').slice(99).join('')).toBe(long);
});
