import { expect, test } from './support/app';

const back = page => page.evaluate(() => history.back());

test.beforeEach(async ({ app, page }) => {
  await page.goto('/r/');
  await app.start();
});

test('Back closes the sheet, the screen and the tab, and only then leaves', async ({
  app,
  page,
}) => {
  await app.sendBill();
  await app.press('SAVE', 'Back');
  await app.tab('Replays');
  await app.press(/^Bill split/, 'SHARE REPLAY');
  await expect(app.id('link')).toBeVisible();
  await back(page);
  await expect(app.id('link')).toBeHidden();
  await expect(app.button('SHARE REPLAY')).toBeVisible();
  await back(page);
  await expect(app.text('1/3')).toBeVisible();
  await back(page);
  await expect(app.button('SEND')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/r\/$/);
});

test('what was closed in the app, or by a reload, costs no extra Back', async ({
  app,
  page,
}) => {
  await app.sendBill();
  await app.press('SHARE REPLAY', 'Done', 'More');
  await page.reload();
  await app.press('SEND', 'Replace', 'Back');
  await expect(app.button('SEND')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/r\/$/);
});

test('Back keeps a name that was being typed', async ({ app, page }) => {
  await app.sendBill();
  await app.press('More', 'Rename');
  await app.field('Name').fill('Lunch');
  await back(page);
  await expect(app.button('Lunch, rename')).toBeVisible();
});

test('Back from a link in the address bar closes it, and does not open it again', async ({
  app,
  page,
  device,
}) => {
  const friend = await (await device()).start();
  await friend.sendBill();
  await page.goto(`/${new URL(await friend.share()).hash}`);
  await expect(app.line(5)).toBeVisible();
  await back(page);
  await expect(app.button('equals')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/r\/$/);
});
