/**
 * Parses every real ECB file in a folder. Each file's name holds its date.
 * Usage: tsx scripts/check-ecb.ts <folder>
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseRates } from '../src/core/convert/rates';

const folder = process.argv[2];
assert(folder, 'Usage: tsx scripts/check-ecb.ts <folder>');

const names = readdirSync(folder).filter(name => name.endsWith('.xml'));
assert(names.length > 0, `No .xml file in ${folder}`);

for (const name of names) {
  const xml: string = readFileSync(path.join(folder, name), 'utf8');
  const parsed = parseRates(xml);
  if (!parsed.ok) {
    assert.fail(`${name}: ${parsed.error}`);
  }
  const date = /\d{4}-\d\d-\d\d/.exec(name)?.[0];
  assert.equal(parsed.referenceDate, date, `${name}: wrong date`);

  const codes = Object.keys(parsed.rates);
  const listed: number = xml.split('currency=').length - 1;
  assert.equal(codes.length, listed + 1, `${name}: wrong number of rates`);
  for (const code of codes) {
    assert.notEqual(currencyName(code), code, `${name}: ${code} has no name`);
  }
  console.log(`${name}: ${listed} rates and EUR`);
}
