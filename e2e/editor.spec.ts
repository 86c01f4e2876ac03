import { drive, expect, test } from './support/app';
import { downloaded } from './support/habits';
import { dinner, linkIn, payloadOf, viewerPath } from './support/viewer';

test.beforeEach(({ app }) => app.start());

test('a flat share is written on the keypad alone, and its references follow their lines', async ({
  app,
}) => {
  await app.tab('Replays');
  await app.press('New Replay', /^Blank/, 'Add line');
  await app.keys('1200');
  for (const amount of ['84.30', '39.99']) {
    await app.press('NEXT');
    await app.keys(amount);
  }
  await app.press('Sum lines above', 'Add sum', 'Add below totals', /^Use L4/);
  await app.keys('÷');
  await expect(app.results().last()).toHaveText('1,324.29');
  await app.keys('3');
  await app.lineMenu(2, 'Insert line above', '5');
  await app.lineMenu(1, 'Move down');
  await expect(app.results()).toHaveText([
    '5',
    '1,200',
    '84.3',
    '39.99',
    '1,329.29',
    '443.096666667',
  ]);

  await app.lineMenu(3, 'Delete line');
  await expect(app.page.getByText(/It is used by L5 Total/)).toBeVisible();
  await app.press('Delete');
  await expect(app.results().nth(3)).toHaveText('1,244.99');
  await app.lineMenu(4, 'Delete line');
  await expect(app.page.getByText(/will read “Missing line”/)).toBeVisible();
  await app.press('Delete');
  await expect(app.results().last()).toHaveText('Missing line');
  await app.press('Undo', 'Undo');
  await expect(app.results().last()).toHaveText('443.096666667');
  await app.press('Redo');
  await expect(app.results().last()).toHaveText('414.996666667');
});

test('a hardware keyboard writes references and functions', async ({
  app,
  page,
}) => {
  await app.sendBill('10');
  await app.press('Add below totals');
  await page.keyboard.type('2*cents(l1/3)\n');
  await expect(app.results().last()).toHaveText('6.66');
});

test('a changed draft survives a reload, and is replaced only after a question', async ({
  app,
  page,
}) => {
  await app.sendBill();
  await app.setLabel(1, 'Lunch');
  await app.setFormula(1, '50');
  await page.reload();
  await app.press('SEND', 'Keep draft');
  await app.tab('Replays');
  await app.press(/Not saved/);
  await expect(app.labels().first()).toHaveText('Lunch');
  await expect(app.results().last()).toHaveText('15.00');
  await app.press('Back');
  await app.tab('Calculator');
  await app.press('SEND', 'Replace');
  await expect(app.results().last()).toHaveText('27.00');
});

test('an incoming link never displaces an edited one without asking', async ({
  app,
}) => {
  await app.paste(viewerPath(dinner));
  await app.setFormula(4, '3');
  await app.press('Back');
  await app.paste(viewerPath(dinner));
  await expect(app.results().last()).toHaveText('36');
  await app.press('Back');
  await app.paste(viewerPath({ ...dinner, n: 'Another', i: 'AAAAAAAAAA' }));
  await app.press('Keep draft', /Rosa/);
  const { replayId, original, version } = linkIn(await app.share('SEND BACK'));
  expect([replayId, !!original, version.content.lines[3].formula]).toEqual([
    dinner.i,
    true,
    '3',
  ]);
});

test('a cut link is damaged, and markup in a label stays text', async ({
  app,
  page,
}) => {
  await app.paste(viewerPath(dinner).slice(0, -5));
  await expect(app.text('This Replay link is damaged.')).toBeVisible();
  await app.field('Link or message').fill('see you at eight');
  await app.press('Open');
  await expect(app.text('There is no Replay link in this text.')).toBeVisible();
  await app.copyToClipboard(
    viewerPath({ ...dinner, l: [['<img src=x onerror=alert(1)>\u202e', '1']] }),
  );
  await app.press('From clipboard');
  await expect(app.labels().first()).toHaveText('<img src=x onerror=alert(1)>');
  await expect(page.locator('img')).toHaveCount(0);
});

test('the QR code opens with the notice said once', async ({ app, page }) => {
  await app.sendBill();
  await app.press('More', 'Show QR code');
  await expect(
    page.getByRole('img', { name: 'QR code of the link' }),
  ).toBeVisible();
  await expect(page.getByText(/anyone who holds the link/)).toBeVisible();
  await app.press('Done', 'SHARE REPLAY');
  await expect(app.text('It opens only on this computer.')).toBeVisible();
});

test('two tabs keep each other’s Replays', async ({ app, context }) => {
  const other = drive(await context.newPage());
  await other.page.goto('/');
  for (const [tab, bill] of [
    [app, '10'],
    [other, '20'],
  ]) {
    await tab.sendBill(bill);
    await tab.press('SAVE', 'Back');
  }
  await app.tab('Replays');
  await expect(app.text('2/3')).toBeVisible();
  await app.page.reload();
  await app.tab('Replays');
  await expect(app.text('2/3')).toBeVisible();
});

test('Pro searches, duplicates and exports; without it those lead to the Store', async ({
  app,
  page,
}) => {
  await app.sendBill();
  await app.press('More', 'Rename');
  await app.field('Name').fill('Café, January');
  await app.press(
    'Save',
    'SAVE',
    'More',
    /^EXPORT CSV/,
    'Buy Replay Pro, No charge',
    'More',
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press('EXPORT CSV'),
  ]);
  const { name, bytes } = await downloaded(download);
  expect(name).toBe('café-january.csv');
  expect(bytes.toString()).toMatch(
    /^\ufeffline,label,formula,result\r\nL1,Bill,90,90\.00\r\n[^]*L5,Per person,L3\/L4,27\.00\r\n$/,
  );

  const original = payloadOf(await app.share());
  await app.press('More', 'DUPLICATE', 'SAVE');
  const copy = payloadOf(await app.share());
  expect([copy.n, copy.l, copy.a, copy.i === original.i]).toEqual([
    'Café, January copy',
    original.l,
    undefined,
    false,
  ]);

  await app.press('Back');
  await app.tab('Replays');
  await page.getByRole('searchbox').fill('copy CAFE');
  await expect(app.button(/^Café/)).toHaveCount(1);
  await app.field('From date').fill('2020-01-01');
  await expect(app.button(/^Café/)).toHaveCount(1);
  await app.field('To date').fill('2020-12-31');
  await expect(app.text('Nothing matches.')).toBeVisible();
});

test('after Pro is lost every Replay opens and saves, but no new one is added', async ({
  app,
}) => {
  await app.buy('Replay Pro');
  for (const bill of ['1', '2', '3', '4']) {
    await app.sendBill(bill);
    await app.press('SAVE', 'Back');
  }
  await app.tab('Settings');
  await app.press(/^Store/, 'Refund everything', 'Restore', 'Back');
  await app.tab('Replays');
  await expect(app.text('4/3')).toBeVisible();
  await app
    .button(/^Bill split/)
    .last()
    .click();
  await app.setFormula(1, '7');
  await app.press('SAVE');
  await expect(app.toast).toHaveText('Saved');
  await app.press('More', 'Delete', 'Delete', 'New Replay', /^Blank/, 'SAVE');
  await expect(app.button('Buy Replay Pro, No charge')).toBeVisible();
});
