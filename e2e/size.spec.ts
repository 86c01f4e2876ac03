import { gzipSync } from 'node:zlib';
import { expect, test } from './support/app';

const BUDGET = 550_000;

test('the first screen takes at most 550 KB, gzipped', async ({
  app,
  page,
}) => {
  const bodies = [];
  page.on('response', response => bodies.push(response.body()));
  await app.start('Scientific');
  await app.keys('1234×5=');
  await page.waitForLoadState('networkidle');
  const sizes = (await Promise.all(bodies)).map(body => gzipSync(body).length);
  expect(sizes.length).toBeGreaterThan(3);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(BUDGET);
});

test('a name in another script brings the rest of the font', async ({
  app,
  page,
}) => {
  await app.start();
  await app.sendBill();
  const whole = page.waitForResponse(/Inter_400Regular.*\.ttf$/);
  await app.setLabel(1, 'Ужин Łódź');
  expect((await whole).ok()).toBe(true);
  await expect(app.labels().first()).toHaveText('Ужин Łódź');
});
