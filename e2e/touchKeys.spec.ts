import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/touch';

test.use({ hasTouch: true });

test('two thumbs that overlap type both keys, once each', async ({
  app,
  page,
}) => {
  await app.start();
  const finger = await fingerOn(page);
  await finger.roll(app.button('7'), app.button('3'));
  await finger.tap(app.button('1'));
  await app.shows('731');
});

test('a finger that slides off a key types nothing, and a slow one types it', async ({
  app,
  page,
}) => {
  await app.start();
  const finger = await fingerOn(page);
  await finger.drag(await centreOf(app.button('7')), { x: 0, y: 120 });
  await expect(app.button('7').locator('> div')).toHaveCSS('opacity', '1');
  await finger.hold(await centreOf(app.button('2')));
  await app.shows('2');
});

test('holding a memory key clears the memory, and does not add to it', async ({
  app,
  page,
}) => {
  await app.start();
  const finger = await fingerOn(page);
  await finger.tap(app.button('5'), app.button(/^M\+/));
  await expect(page.getByLabel('M1 in use')).toBeVisible();
  await finger.hold(await centreOf(app.button(/^M\+/)));
  await expect(page.getByLabel('M1 empty')).toBeVisible();
  await finger.tap(app.button(/^M\+/));
  await expect(page.getByLabel('M1 in use')).toBeVisible();
});
