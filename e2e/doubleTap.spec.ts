import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/touch';

test.use({ hasTouch: true });

test('a second tap does not land on what the first one opened', async ({
  app,
  page,
}) => {
  const finger = await fingerOn(page);
  await page.goto('/');
  const gone = name => () => app.button(name).waitFor({ state: 'hidden' });
  await finger.doubleTap(app.button('Try example'), gone('Try example'));
  await finger.tap(app.button('More people'));
  await expect(app.id('People')).toHaveText('5');
  await app.shows('90');
  await expect(app.id('spotlight')).toBeVisible();

  await finger.doubleTap(app.button('SEND'), gone('SEND'));
  await finger.tap(app.button('Back'), app.button('Convert, locked'));
  await finger.doubleTap(app.button('Unlock Converter'), () =>
    app.button('Restore').waitFor(),
  );
  await expect(page.getByText('Owned')).toHaveCount(0);
  await finger.tap(app.button('Buy Converter, No charge'), app.button(/^To:/));
  await finger.doubleTap(app.button(/^DKK/), gone(/^DKK/));
  await finger.tap(app.button('4'));
  await app.shows('30.00');
  expect(await app.formula()).toBe('4');
  await expect(app.button(/^To: DKK/)).toBeVisible();
});

test('a double click is guarded like a double tap', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Try example').dblclick({ delay: 60 });
  await app.press('More people');
  await expect(app.id('People')).toHaveText('5');
  await app.shows('90');
});

test('quick taps on one key, on neighbours, and elsewhere on a new screen all count', async ({
  app,
  page,
}) => {
  const finger = await fingerOn(page);
  await app.start();
  await finger.doubleTap(app.button('7'));
  const [one, two] = await Promise.all(
    ['1', '2'].map(name => app.button(name).boundingBox()),
  );
  await finger.tapAt({ x: one.x + one.width - 4, y: one.y + 20 }, 60);
  await finger.tapAt({ x: two.x + 4, y: one.y + 20 }, 60);
  await app.shows('7,712');

  await finger.tap(app.button('Tip'));
  await finger.tapAt(await centreOf(app.button('double zero')), 60);
  await finger.tapAt(await centreOf(app.button('5')), 60);
  await finger.tapAt(await centreOf(app.button('double zero')), 60);
  await app.shows('500');
});

test('a double tap on the top row of the tape opens its note, which stays open', async ({
  app,
  page,
}) => {
  await app.start();
  await app.keys('190×20%=');
  await app.tab('Tape');
  await (await fingerOn(page)).doubleTap(app.text('190×20% = 38'));
  await expect(page.getByRole('dialog')).toContainText('190×20% = 38');
  await page.waitForTimeout(500);
  await expect(app.field('Note')).toBeFocused();
});
