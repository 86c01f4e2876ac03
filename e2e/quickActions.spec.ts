import { expect, test } from './support/app';

test('Split bill shows the bill being typed, ready to be typed over', async ({
  app,
  page,
}) => {
  await app.start('Tip');
  await app.keys('186.35');
  await page.goto('/?action=split');
  await app.shows('186.35');
  await app.keys('⌫');
  await app.shows('186.3');
  await page.goto('/?action=split');
  await app.keys('47.5');
  await app.shows('47.5');
});

test('a digit replaces the bill after the example and after SEND, and a full bill says so', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.press('Try example');
  await app.keys('47.5');
  await app.shows('47.5');
  await app.press('SEND', 'Back');
  await app.keys('86.357');
  await app.shows('86.35');
  await expect(app.toast).toContainText('2 decimals');
  await app.press('OTHER', 'No tip');
  await expect(app.id('Total')).toHaveText('86.35');
});

test('New calculation puts an unfinished formula on the tape, once', async ({
  app,
  page,
}) => {
  await app.start();
  await app.keys('12+30+');
  await page.goto('/?action=new');
  await app.keys('2×3=');
  await page.goto('/?action=new');
  await app.shows('0');
  await app.tab('Tape');
  await expect(app.id('tape-row')).toHaveText([/ = 6/, /12\+30 = 42/]);
});

for (const action of ['new', 'split', 'converter', 'tape']) {
  test(`a first launch by "${action}" postpones the guide`, async ({
    app,
    page,
  }) => {
    await page.goto(`/?action=${action}`);
    await app.tab('Calculator');
    await app.press('Tip', '5', 'Basic');
    await page.reload();
    await app.press('Try example');
    await app.shows('90');
  });
}

test('the guide’s hint stays with its own Replay', async ({ app, page }) => {
  await page.goto('/');
  await app.press('Try example', 'SEND', 'SAVE');
  await expect(app.text('Now share it as a link.')).toBeVisible();
  await app.press('Back');
  await app.tab('Replays');
  await app.press('New Replay', /^Blank/);
  await expect(app.button('SAVE')).toBeAttached();
  await expect(app.text('Now share it as a link.')).toBeHidden();
});

test('Compare takes formulas, gives B the unit of A, and clears with an undo', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start('Compare', '/?textScale=2');
  await app.press(/^Unit of product A/, /^mL/);
  for (const [name, text] of [
    ['Price of product A', '4.99'],
    ['Quantity of product A', '6×330'],
    ['Price of product B', '1.29'],
    ['Quantity of product B', '500'],
  ]) {
    await app.field(name).fill(text);
  }
  await expect(app.text('2.52 per L')).toBeAttached();
  await expect(app.text('Save 2.3% with product A.')).toBeInViewport({
    ratio: 1,
  });
  await app.press('Clear');
  await expect(app.field('Price of product A')).toHaveValue('');
  await app.press('Undo');
  await expect(app.field('Quantity of product A')).toHaveValue('6×330');
});
