import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/touch';

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.start());

const answer = app => expect(app.results().last());

test('Undo after SAVE changes the draft, and leaves what is stored', async ({
  app,
  page,
}) => {
  await app.sendBill('1200');
  await app.press('SAVE');
  await app.setFormula(1, '1350');
  await app.press('More', 'Rename');
  await app.field('Name').fill('Rent');
  await app.press('Save', 'SAVE', 'Undo');
  await expect(page.getByRole('heading', { name: 'Bill split' })).toBeVisible();
  await page.reload();
  await app.tab('Replays');
  await app.press(/Unsaved edits/, 'More', 'Discard edits', 'Discard');
  await expect(page.getByRole('heading', { name: 'Rent' })).toBeVisible();
  await answer(app).toHaveText(/^405/);
});

test('Undo and Redo keep their places', async ({ app, page }) => {
  await app.sendBill('100');
  await app.press(/^Formula of L1/, '5', 'Done', /^Formula of L4/, '2', 'Done');
  const finger = await fingerOn(page);
  const spot = await centreOf(app.button('Undo'));
  for (let tap = 0; tap < 3; tap++) {
    await finger.tapAt(spot, 1000);
  }
  await answer(app).toHaveText(/^30/);
  expect(await centreOf(app.button('Undo'))).toEqual(spot);
});

test('a draft that was refused a SAVE is replaced only after a question', async ({
  app,
}) => {
  for (const bill of ['1', '2', '3', '40']) {
    await app.sendBill(bill);
    await app.press('SAVE', 'Back');
  }
  await app.press('Back');
  await app.sendBill('5');
  await app.press('Keep draft');
  await app.tab('Replays');
  await expect(app.button(/Not saved/)).toContainText('12');
});

for (const [way, leave] of Object.entries({
  Back: app => app.press('Back'),
  'a restart': app => app.page.reload(),
})) {
  test(`${way} finishes the line being typed`, async ({ app }) => {
    await app.sendBill();
    await app.press(/^Formula of L1/);
    await app.keys('(100+');
    await leave(app);
    await app.tab('Replays');
    await app.press(/Not saved/);
    await answer(app).toHaveText(/^30/);
  });
}

test('DUPLICATE of an unsaved draft keeps both', async ({ app }) => {
  await app.buy('Replay Pro');
  await app.sendBill();
  await app.press('More', 'DUPLICATE', 'Save and duplicate', 'Back');
  await app.tab('Replays');
  await expect(app.button(/^Bill split/)).toHaveCount(2);
});

for (const [reducedMotion, slides] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion at ${reducedMotion}, a sheet ${
    slides ? 'slides' : 'stands still'
  }`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    await app.press('Tip');
    const placesAfter = name =>
      app.button(name).evaluate(async button => {
        const tops = new Set();
        button.click();
        for (let frame = 0; frame < 40; frame++) {
          await new Promise(requestAnimationFrame);
          tops.add(
            document
              .querySelector('[data-testid=sheet]')
              ?.getBoundingClientRect().top,
          );
        }
        return [...tops].filter(Boolean).length;
      });
    expect([
      (await placesAfter('OTHER')) > 1,
      (await placesAfter('Close')) > 1,
    ]).toEqual([slides, slides]);
  });
}
