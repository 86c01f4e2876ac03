import { expect, test } from '@playwright/test';
import { fingerOn } from './support/touch';
import {
  billOf,
  billPath,
  button,
  copyLink,
  dinner,
  field,
  item,
  line,
  linkIn,
  offerSharing,
  person,
  viewerPath,
} from './support/viewer';

const picture = billPath(billOf('the picture'));

test.use({ hasTouch: true });

test('a dish moves to someone else and is sent back in 4 taps', async ({
  page,
}) => {
  const shared = await offerSharing(page);
  await page.goto(picture);
  const finger = await fingerOn(page);
  await item(page, 6).evaluate(row => row.scrollIntoView({ block: 'center' }));
  await finger.tap(
    item(page, 6),
    button(page, 'Ben'),
    button(page, 'Cleo'),
    button(page, 'Send back'),
  );
  const message = await shared();
  expect(finger.taps).toBe(4);
  expect(message).toMatch(/^the picture \(edited copy\)\nTotal: €140.00\nhttp/);

  await page.goto(message.split('\n').pop()!);
  await expect(page.locator('.history')).toHaveText(
    'Edited copyTiramisu: Cleo → Ben',
  );
  await expect(person(page, 'Ben').locator('output')).toHaveText('42.19');
  await expect(person(page, 'Ben').locator('s')).toHaveText('33.79');
  await expect(item(page, 6).locator('s')).toHaveText('Cleo');
});

test('without a share sheet, Send back copies the message', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(picture);
  await field(page, 1).fill('20');
  await button(page, 'Send back').click();
  await expect(page.getByText('Paste it into your reply')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(linkIn(message).version.content.lines[0]?.formula).toBe('20');
});

test('a cancelled share claims nothing', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.share = () => Promise.reject(new DOMException('', 'AbortError'));
  });
  await page.goto(picture);
  await field(page, 1).fill('20');
  await button(page, 'Send back').click();
  await expect(page.locator('.status')).toBeEmpty();
  await expect(page.getByText('1 change · Total €135.52')).toBeVisible();
});

test('a name and a reason travel, 80 code points together', async ({
  page,
}) => {
  await page.goto(picture);
  await field(page, 1).fill('20');
  await button(page, 'Add a note').click();
  await page.keyboard.type('Cleo\n');
  await page.keyboard.insertText('🍰'.repeat(90));
  await expect(page.getByText('0 characters left')).toBeVisible();
  await page.reload();
  await page.goto(await copyLink(page));
  await expect(page.locator('.history')).toHaveText(
    `Edited copySteak: 24.00 → 20.00“${'🍰'.repeat(76)}” · Cleo`,
  );
});

test('a forgotten item joins the sums, and can be removed', async ({
  page,
}) => {
  await page.goto(picture);
  await field(page, 8).fill('10');
  const finger = await fingerOn(page);
  await finger.doubleTap(button(page, 'Add a forgotten item'));
  await expect(page.locator('[data-line]')).toHaveCount(10);
  expect(linkIn(await copyLink(page)).version.content.lines).toHaveLength(9);

  await page.getByLabel('What was it?').fill('Iced tea');
  await button(page, 'Send back').click();
  await expect(page.getByText('Finish the number in Iced tea')).toBeVisible();
  await page.keyboard.type('2*2.50');
  await button(page, 'Dev').click();
  await expect(line(page, 10).locator('output')).toHaveText('143.00');
  await expect(person(page, 'Dev').locator('output')).toHaveText('23.10');
  await expect(page.getByText('Added Iced tea 5.00 (Dev)')).toBeVisible();

  await button(page, 'Remove this item').click();
  await expect(line(page, 9).locator('output')).toHaveText('137.50');
});

test('someone taken off a line and put back keeps their parts', async ({
  page,
}) => {
  await page.goto(billPath(billOf('trip')));
  await item(page, 7).click();
  await button(page, 'Ben').click();
  await expect(item(page, 7)).toContainText('Changed');
  await button(page, 'Ben').click();
  await expect(item(page, 7)).toHaveText('BeerBen ×3, Dev ×2· paid by Ben');
});

test('an item that is left for nobody is flagged beside Send back', async ({
  page,
}) => {
  await page.goto(picture);
  await item(page, 6).click();
  await button(page, 'Cleo').click();
  await expect(page.locator('.bar')).toContainText('Shares don’t add up');
});

test('an item added to a version 1 bill strikes only what it changes', async ({
  page,
}) => {
  await page.goto(viewerPath(dinner));
  await button(page, 'Add a forgotten item').click();
  await page.keyboard.type('7');
  await expect(page.locator('[data-line] s:not(:empty)')).toHaveText([
    '108',
    '27',
  ]);
});

test('each copy descends from the one before, through reloads and a reset', async ({
  page,
}) => {
  const copied = async () => linkIn(await copyLink(page)).version;
  const received = linkIn(picture).version;
  await page.goto(picture);
  await button(page, 'Add a forgotten item').click();
  await page.keyboard.type('40\nWine');
  const first = await copied();
  expect(first.ancestors).toEqual([received.id]);

  await page.reload();
  expect(await copied()).toEqual(first);
  await field(page, 7).fill('45');
  const second = await copied();
  expect(second.ancestors).toEqual([first.id, received.id]);
  expect(second.content.lines[6]?.id).toBe(first.content.lines[6]?.id);

  await button(page, 'Reset').click();
  expect(await copied()).toMatchObject({
    ancestors: [second.id, first.id, received.id],
    content: received.content,
  });
});

test('a reply to a reply shows every change since the original', async ({
  page,
}) => {
  await page.goto(picture);
  for (const number of [1, 2, 3, 4]) {
    await field(page, number).fill('10');
  }
  await page.goto(await copyLink(page));
  await expect(page.getByText('None yet.')).toBeVisible();
  await field(page, 5).fill('10');
  await page.goto(await copyLink(page));
  await button(page, 'Show all 5 changes').click();
  await expect(page.locator('.history li')).toHaveCount(5);
  await expect(line(page, 1).locator('.figure s')).toHaveText('24.00');
});

test('a version 1 reply is an edited copy, with no former values', async ({
  page,
}) => {
  await page.goto(viewerPath({ ...dinner, o: [1, 2, 3, 4, 5] }));
  await expect(page.locator('.history')).toContainText(
    /Edited copy.*doesn’t hold the earlier values/,
  );
  await field(page, 1).fill('100');
  await expect(line(page, 5).locator('.figure s')).toHaveText('27');
  expect(linkIn(await copyLink(page)).original?.id).toBe('3');
});
