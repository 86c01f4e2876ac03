import assert from 'node:assert/strict';
import bills from '../../__tests__/cases/bills.json';
import { linkFor, type PlainBill } from '../../src/core/bill/plainBill';
import { eventually, type Browser } from './browser';

const picture = bills.find(each => each.case === 'the picture')!;

/** A guest reads their share, corrects the bill and sends it back; then the reply is opened. */
export async function journey(browser: Browser, viewer: string) {
  const all = (selector: string) =>
    `[...document.querySelectorAll(${JSON.stringify(selector)})]`;
  const shows = (selector: string, expected: string[] | RegExp) =>
    eventually(async () => {
      const texts = (await browser.evaluate(
        `${all(selector)}.map(node => node.textContent)`,
      )) as string[];
      if (expected instanceof RegExp) {
        assert.match(texts.join('\n'), expected);
      } else {
        assert.deepEqual(texts, expected);
      }
    });
  const click = async (selector: string) => {
    // Clear of the bar, which stays at the bottom.
    await browser.evaluate(
      `${all(selector)}[0].scrollIntoView({ block: 'center' })`,
    );
    await browser.click(selector);
  };
  const owed = '[data-person] output';
  const total = '.total strong';

  await browser.open(`${viewer}#${linkFor(picture.bill as PlainBill)}`);
  await shows('[data-line] output', picture.results);
  await shows(owed, ['33.79', '47.22', '17.92', '41.07']);
  await click('[data-person="Cleo"] button');
  await shows('[data-person="Cleo"] li', /Wine, 38.00 ÷ 312.67/);

  await click('[data-line="6"] .about');
  await click('.chip:nth-of-type(2)');
  await shows('[data-line="6"] .audience', ['Ben, Cleo']);
  await click('.chip:nth-of-type(3)');
  await shows(owed, ['42.19', '38.82', '17.92', '41.07']);

  // A click selects the whole number, so typing replaces it.
  await click('[data-line="1"] input');
  await browser.type('20');
  await shows(total, ['€135.52']);

  await click('.add button');
  await browser.type('5');
  await shows(total, ['€141.12']);
  await click('[data-line="7"] .sign');
  await shows(total, ['€129.92']);
  await click('.panel input');
  await browser.type('voucher');
  await shows('.reply li', /Added voucher −5.00/);

  await browser.reload();
  await shows(total, ['€129.92']);
  await click('.bar .primary');
  await shows('.status', /Link (copied|shared)|copy this link/);

  const reply = await browser.evaluate(`${all('.reply a')}[0].hash`);
  await browser.open(`${viewer}?reply${reply}`);
  await shows('.history :is(h2, li)', [
    'Edited copy',
    'Steak: 24.00 → 20.00',
    'Tiramisu: Cleo → Ben',
    'Added voucher −5.00 (everyone)',
  ]);
  await shows('.total :is(s, strong)', ['140.00', '€129.92']);
  await shows('.checks', ['The shares add up to Total.']);
  assert.ok(
    await browser.evaluate('document.body.scrollWidth <= innerWidth'),
    'The page is wider than its window.',
  );
}
