/** Runs inside Hermes: every shared case through the core. Throws on a mismatch. */
import amounts from '../../__tests__/cases/amounts.json';
import bills from '../../__tests__/cases/bills.json';
import formulas from '../../__tests__/cases/formulas.json';
import links2 from '../../__tests__/cases/links-2.json';
import links from '../../__tests__/cases/links.json';
import lists from '../../__tests__/cases/lists.json';
import replays from '../../__tests__/cases/replays.json';
import splits from '../../__tests__/cases/splits.json';
import typed from '../../__tests__/cases/typed.json';
import { ecbFeed } from '../../__tests__/fixtures/ecbFeed';
import { parseAmount } from '../../src/core/amount/parse';
import {
  linkFor,
  workOut,
  type PlainBill,
} from '../../src/core/bill/plainBill';
import { convertCurrency } from '../../src/core/convert/currency';
import { parseRates } from '../../src/core/convert/rates';
import { calculate } from '../../src/core/formula/calculate';
import { readFormula } from '../../src/core/formula/typed';
import { decodeLink } from '../../src/core/link/decode';
import { splitBill } from '../../src/core/money/split';
import { readLines } from '../../src/core/paste/readLines';
import {
  recalculate,
  type LineResult,
} from '../../src/core/results/recalculate';

declare const print: (line: string) => void;

let checked = 0;
let mismatches = 0;

/** JSON with sorted keys, so that the order of fields makes no difference. */
const canonical = (data: unknown) =>
  JSON.stringify(data, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).sort())
      : value,
  );

function check(name: string, actual: unknown, expected: unknown): void {
  checked++;
  if (canonical(actual) !== canonical(expected)) {
    mismatches++;
    print(`${name}: ${canonical(actual)}, expected ${canonical(expected)}`);
  }
}

const shown = (result: LineResult) => (result.ok ? result.text : result.error);

for (const { formula, result } of formulas) {
  check(formula, shown(calculate(formula)), result);
}
for (const { text, decimalMark, result } of typed) {
  check(text, shown(calculate(readFormula(text, decimalMark))), result);
}
for (const list of lists) {
  const { lines } = readLines(list.text, list.decimalMark);
  const results = recalculate(lines.map(line => line.formula)).map(shown);
  const read = lines.map(({ label }, at) => ({ label, result: results[at] }));
  check(list.case, read, list.lines);
}
for (const { text, decimalMark, amount } of amounts) {
  check(text, parseAmount(text, decimalMark), amount);
}
for (const { bill, tipPercent, people, ...split } of splits) {
  check(bill, splitBill(bill, tipPercent, people), split);
}
for (const replay of replays) {
  check(replay.case, recalculate(replay.formulas).map(shown), replay.results);
}
for (const { bill, ...expected } of bills) {
  const { results, shares, difference } = workOut(bill as PlainBill);
  check(
    expected.case,
    [results, shares, difference],
    [expected.results, expected.shares ?? null, expected.difference ?? null],
  );
  check(
    `${expected.case} in a link`,
    decodeLink(`/r/#${linkFor(bill as PlainBill)}`).ok,
    true,
  );
}
for (const link of [...links, ...links2]) {
  const decoded = decodeLink(link.text);
  const actual = decoded.ok ? decoded.payload : decoded.error;
  check(link.case, actual, link.payload ?? link.error);
}

const feed = parseRates(ecbFeed());
check(
  '10 EUR in USD',
  feed.ok ? shown(convertCurrency('10', 'EUR', 'USD', feed.rates)) : feed.error,
  '11.42',
);

if (mismatches > 0) {
  throw new Error(`${mismatches} of ${checked} cases differ on Hermes`);
}
print(`All ${checked} cases agree on Hermes.`);
