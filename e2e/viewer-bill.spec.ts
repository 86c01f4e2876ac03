import { expect, test } from '@playwright/test';
import bills from '../__tests__/cases/bills.json';
import { localize } from '../src/core/amount/style';
import type { PlainBill } from '../src/core/bill/plainBill';
import {
  billOf,
  billPath,
  button,
  expectResults,
  field,
  line,
  person,
  replayOf,
  viewerPath,
} from './support/viewer';

const shown = (amount: string) =>
  localize(amount, { decimal: '.', group: ',' });

test('every worked case shows its results, and what each person owes', async ({
  page,
}) => {
  for (const { bill, results, shares, balances } of bills) {
    await page.goto(billPath(bill as PlainBill));
    await expectResults(page, results.map(shown));
    for (const [name, share] of Object.entries<string>(shares ?? {})) {
      const balance: string = Reflect.get(balances ?? {}, name) ?? '';
      await expect(person(page, name).locator('output')).toHaveText(
        shown(balance.startsWith('-') ? balance.slice(1) : share),
      );
    }
  }
});

for (const viewport of [
  { width: 390, height: 664 },
  { width: 320, height: 568 },
]) {
  test(`six people are on the first screen at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto(billPath(billOf('dinner')));
    await expect(page.locator('.total')).toHaveText('TotalPaid by Ana$307.58');
    await expect(page.locator('[data-person]')).toHaveCount(6);
    const last = await page.locator('[data-person]').last().boundingBox();
    const bar = await page.locator('.bar').boundingBox();
    expect(last!.y + last!.height).toBeLessThanOrEqual(bar!.y);
  });
}

test('one tap shows why, and the reasons follow an edit', async ({ page }) => {
  await page.goto(billPath(billOf('the picture')));
  await page.getByRole('button', { name: 'Cleo pays Ana' }).click();
  const reasons = person(page, 'Cleo').getByRole('listitem');
  await expect(reasons).toHaveText([
    'Sea bass22.00',
    'Wine, 38.00 ÷ 312.67',
    'Tiramisu7.50',
    'Tip, in proportion5.06',
    'Rounding−0.01',
  ]);
  await field(page, 3).fill('20');
  await expect(reasons.first()).toHaveText('Sea bass20.00');
  await expect(person(page, 'Cleo').locator('s')).toHaveText('47.22');
});

test('someone who pays two people sees both payments without a tap', async ({
  page,
}) => {
  await page.goto(billPath(billOf('trip')));
  await expect(person(page, 'Dev')).toContainText(
    '€126.20 to Ana, €47.16 to Ben',
  );
});

test('a stranger meets neither "Replay" nor "L1"', async ({ page }) => {
  for (const path of [
    billPath(billOf('dinner')),
    billPath(billOf('utilities')),
    viewerPath(replayOf('5', 'L1×2', 'L1+L2', 'L4', 'L4+1')),
  ]) {
    await page.goto(path);
    await field(page, 1).fill('');
    await expect(page.locator('main')).not.toContainText(/Replay|L\d/);
  }
});

test('it says what it checked', async ({ page }) => {
  const checks = page.locator('.checks');
  await page.goto(billPath(billOf('dinner')));
  await expect(checks).toHaveText('The shares add up to Total.');
  await field(page, 1).fill('');
  await expect(checks).toContainText('no shares until Steak has a result');
  await expect(person(page, 'Ben').locator('output')).toHaveText('—');

  await page.goto(billPath(billOf('quote')));
  await expect(checks).toHaveText('Nothing is left out or counted twice.');
  await page.goto(billPath(billOf('a line for nobody')));
  await expect(checks).toContainText('12.53 less than Total.For nobody: Wine.');
  await page.goto(viewerPath(replayOf('1', '2', '3', 'L1+L2', 'L4+L2')));
  await expect(checks).toHaveText('Not counted: Line 3.Counted twice: Line 2.');
  await expect(line(page, 3)).toContainText('Not counted');
});

test('names and notes stay text', async ({ page }) => {
  const name = '<b>"Al"</b>';
  await page.goto(
    billPath({
      name: 'Lunch',
      people: [name],
      lines: [{ label: 'Soup', formula: '5', for: { [name]: 1 } }],
    }),
  );
  await page.getByLabel('Reason').fill('<img src=x>');
  const reply = await page.getByText('Open in app').getAttribute('href');
  await page.goto(reply!.replace('billcalc:/', ''));
  await expect(page.locator('.history')).toHaveText(
    'Sent back unchanged“<img src=x>”',
  );
  await expect(page.locator('[data-person]')).toContainText(name);
  await expect(page.locator('img, b')).toHaveCount(0);
});

test('in 50 lines for 20 people, an edit touches only what changed', async ({
  page,
}) => {
  const people = Array.from({ length: 20 }, (_, index) => `P${index}`);
  const items = Array.from({ length: 49 }, (_, index) => ({
    label: `Item ${index + 1}`,
    formula: '10',
    for: { [people[index % 20]!]: 1 },
  }));
  const formula = items.map((_, index) => `L${index + 1}`).join('+');
  await page.goto(
    billPath({
      name: 'Large',
      people,
      lines: [...items, { label: 'Total', formula }],
    }),
  );
  await expect(button(page, 'Add a forgotten item')).toHaveCount(0);
  await field(page, 3).focus();
  const touched = await page.evaluateHandle(() => {
    const rows = new Set<string>();
    new MutationObserver(records =>
      records.forEach(({ target }) => {
        const node = target instanceof Element ? target : target.parentElement;
        const row = node?.closest<HTMLElement>('.line, [data-person]');
        const marked = row?.querySelector<HTMLElement>('[data-line]') ?? row;
        rows.add(marked?.dataset.line ?? marked?.dataset.person ?? 'other');
      }),
    ).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return rows;
  });
  await page.keyboard.type('12');
  await expect(line(page, 50).locator('output')).toHaveText('492.00');
  expect(await touched.evaluate(rows => [...rows].sort())).toEqual([
    '3',
    '50',
    'P2',
    'other',
  ]);
});

test('a coupon of −10% stands once in its row', async ({ page }) => {
  const lines = ['80', '−10%', 'L1+L2'].map(formula => ({
    label: '',
    formula,
  }));
  await page.goto(billPath({ name: 'Coupon', lines }));
  await expectResults(page, ['80.00', '−10%', '72.00']);
  await expect(line(page, 2).locator('output')).not.toBeInViewport({
    ratio: 0.5,
  });
  await field(page, 2).fill('5+7');
  await expect(line(page, 2).locator('output')).toBeInViewport({ ratio: 0.5 });
});
