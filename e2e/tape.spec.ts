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
  await app.text('4×2.5 = 10').click();
  await page.getByRole('checkbox').first().click();
  await expect(app.text('2 selected')).toBeVisible();
  await app.press('REPLAY');
  await expect(app.results()).toHaveText(['10', '5.5', '15.5']);
  await expect(app.field('Label of L1')).toHaveValue('Coffees');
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
