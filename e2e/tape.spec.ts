import { expect, test } from './support/app';
import { downloaded, typeEntries } from './support/habits';

test.beforeEach(({ app }) => app.start());

test('an entry is reused, deleted with undo, and cleared after a question', async ({
  app,
}) => {
  await app.keys('10÷3=C3×');
  await app.tab('Tape');
  await app.press(/^More for/, 'Use formula');
  await app.shows('10');
  await app.keys('C');
  await app.tab('Tape');
  await app.press(/^More for/, 'Use result');
  expect(await app.formula()).toBe('3.33333333333');

  await app.tab('Tape');
  await app.press(/^More for/, 'Delete');
  await expect(app.text('No calculations yet.')).toBeVisible();
  await app.press('Undo', 'Clear tape', 'Clear');
  await expect(app.text('No calculations yet.')).toBeVisible();
});

test('REPLAY on a selection has notes as labels and a total', async ({
  app,
  page,
}) => {
  await app.keys('4×2.5=11÷2=');
  await app.tab('Tape');
  await app.press(/^More for 4 times/, 'Add note');
  await app.field('Note').fill('Coffees');
  await page.keyboard.press('Enter');
  await app.id('list').getByText('4×2.5 = 10').click();
  await page.getByRole('checkbox').first().click();
  await expect(app.text('2 selected')).toBeVisible();
  await app.press('REPLAY');
  await expect(app.results()).toHaveText(['10', '5.5', '15.5']);
  await expect(app.labels().first()).toHaveText('Coffees');
});

test('a long tape is shared as several images', async ({ app, page }) => {
  await typeEntries(page, 50);
  await app.tab('Tape');
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await app.press('Share as image');
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(3);
  const images = await Promise.all(downloads.map(downloaded));
  expect(images.map(({ name }) => name).sort()).toEqual([
    'tape-1.png',
    'tape-2.png',
    'tape-3.png',
  ]);
  for (const { bytes } of images) {
    expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16)]).toEqual([
      'PNG',
      392,
    ]);
    expect(bytes.length).toBeGreaterThan(5000);
  }
});

test('a finger scrolls the tape from a row, and selects nothing', async ({
  device,
}) => {
  const app = await (await device({ hasTouch: true })).start();
  await typeEntries(app.page, 40);
  await app.tab('Tape');
  await expect(app.text('40+0 = 40')).toBeInViewport();
  const devtools = await app.page.context().newCDPSession(app.page);
  const touch = (type, ...heights) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map(y => ({ x: 200, y })),
    });
  await touch('touchStart', 700);
  for (let y = 680; y >= 300; y -= 20) {
    await touch('touchMove', y);
  }
  await touch('touchEnd');
  await expect(app.text('40+0 = 40')).not.toBeInViewport();
  await expect(app.button('Subtotal')).toBeHidden();
});

test('40 entries are added up in two taps, and a day in one more', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(Date.now() - 24 * 3600_000);
  await typeEntries(page, 37);
  await page.clock.setFixedTime(Date.now());
  await app.keys('100=200=0.5=');
  await app.tab('Tape');
  await app.press('Select all');
  await expect(app.id('subtotal')).toHaveText('1,003.5');
  await app.press('Select day: Yesterday');
  await expect(app.id('subtotal')).toHaveText('300.5');
  await page.getByRole('checkbox', { name: 'Select 200' }).click();
  await app.press('Subtotal');
  await expect(app.id('tape-row')).toHaveText([/0\.5/, /100/]);
  await app.press('Use');
  await app.shows('100.5');
});

test('Use replaces an unfinished formula, and undo brings it back', async ({
  app,
}) => {
  await app.keys('15.5=12+30');
  await app.tab('Tape');
  await app.press('Select all', 'Use');
  expect(await app.formula()).toBe('15.5');
  await app.press('undo');
  expect(await app.formula()).toBe('12+30');
});

test('an entry is corrected in place, with its note, and the correction undone', async ({
  app,
  page,
}) => {
  const rows = app.id('tape-row');
  await app.keys('1=12+43=3=');
  await app.tab('Tape');
  await app.press(/^More for 12/, 'Add note');
  await app.field('Note').fill('Taxi');
  await app.press('Save', /^More for 12/, 'Correct');
  await app.keys('÷0');
  await app.press('Done');
  await expect(app.toast).toHaveText("Can't divide by zero");
  await app.keys('⌫⌫⌫⌫34');
  await app.press('Done');
  await expect(rows.nth(1)).toHaveText(/12\+34 = 46.*Taxi/);
  await app.press('Undo', /^More for 3/, 'Correct', '9', 'Cancel');
  await app.press(/^More for 1$/, 'Correct', '7', 'Done');
  await page.reload();
  await app.tab('Tape');
  await expect(rows).toHaveText([/^3\d/, /12\+43 = 55.*Taxi/, /^7\d/]);
});

test('a search opens at its newest match, and hides no new entry', async ({
  app,
  page,
}) => {
  await typeEntries(page, 90);
  await app.tab('Tape');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await expect(app.text('90+0 = 90')).not.toBeInViewport();
  await page.getByRole('searchbox').fill('+0 1');
  await expect(app.text('81+0 = 81')).toBeInViewport();
  await app.tab('Calculator');
  await app.keys('5×5=');
  await app.tab('Tape');
  await expect(app.text('5×5 = 25')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('Delete and Clear spare what the search hides', async ({ app, page }) => {
  const search = page.getByRole('searchbox');
  await app.keys('11=22=33=');
  await app.tab('Tape');
  await app.press('Select all');
  await search.fill('22');
  await expect(app.text('3 selected, 2 hidden')).toBeVisible();
  await app.press('Delete selected', 'Clear selection');
  await search.fill('33');
  await app.press('Clear tape');
  await expect(page.getByRole('dialog')).toContainText(
    'keeps the 1 that the search hides',
  );
  await app.press('Clear', 'Clear search');
  await expect(app.id('tape-row')).toHaveText([/^11\d/]);
});
