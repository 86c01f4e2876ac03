import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.start());

test('a refused or cancelled purchase changes nothing; a real one returns with the number', async ({
  app,
}) => {
  await app.keys('2×5');
  await app.press(
    'Convert, locked',
    'Unlock Converter',
    'Fail',
    'Buy Converter, No charge',
  );
  await expect(app.toast).toHaveText(
    'The purchase was refused. Nothing changed.',
  );
  await app.press('Cancel', 'Buy Converter, No charge');
  await expect(app.toast).toHaveText('Purchase cancelled. Nothing changed.');
  await app.press('Succeed', 'Buy Converter, No charge');
  await expect(app.id('converted')).toHaveText('11.42');
  await expect(app.text('1 EUR = 1.1415 USD')).toBeVisible();
});

test('pickers search, swap and remember', async ({ app, page }) => {
  await app.buy('Converter');
  await app.press('Convert', /^To:/);
  await page.getByRole('searchbox').fill('yen');
  await app.press(/^JPY/, '1', '0');
  await expect(app.id('converted')).toHaveText('1,853');

  await app.press('Unit', /^From:/, /^°C/);
  await app.keys('C12.5±');
  await expect(app.id('converted')).toHaveText('9.5');
  await app.result.click();
  await expect(app.toast).toHaveText('Copied 9.5');
  await app.press('Swap');
  await page.reload();
  await expect(app.button(/^From: °F/)).toBeVisible();
  await app.keys('C−500');
  await expect(app.id('converted')).toHaveText(/absolute zero/i);
  await app.press('Currency', /^From:/, 'JPY');
  await expect(app.button(/^To: EUR/)).toBeVisible();
});

test('with no rates it says so, units still work, and Retry fetches them', async ({
  app,
  page,
}) => {
  await page.route('**/rates.xml', route =>
    route.fulfill({ body: '<html>Hotel Wi-Fi</html>' }),
  );
  await app.buy('Converter');
  await app.press('Convert', '8');
  await expect(app.text('Rates unavailable — connect once.')).toBeVisible();
  await app.press('Unit');
  await expect(app.id('converted')).toHaveText('4.9709695379');
  await page.unroute('**/rates.xml');
  await app.press('Currency', 'Retry');
  await expect(app.id('converted')).toHaveText('9.13');
});

test('a lost purchase locks the converter and takes back its theme', async ({
  app,
}) => {
  await app.buy('Converter');
  await app.tab('Settings');
  await app.press(/^Themes/, 'Buy Midnight theme, No charge', 'Back');
  await expect(app.text('Settings').first()).toHaveCSS(
    'color',
    'rgb(241, 243, 251)',
  );
  await app.press(/^Store/, 'Refund everything', 'Restore', 'Back');
  await expect(app.button('Themes Indigo')).toBeVisible();
  await app.tab('Calculator');
  await expect(app.button('Convert, locked')).toBeVisible();
});

test('= prints the conversion with its working, and REPLAY carries it on', async ({
  app,
  page,
}) => {
  await app.buy('Converter');
  await app.press('Convert', /^From:/);
  await page.getByRole('searchbox').fill('Japan');
  await app.press(/^JPY/);
  await app.keys('1280==');
  await app.shows('7.88');
  await app.press('Unit', 'equals');
  await expect(app.text('km → mi')).toBeVisible();
  await app.tab('Tape');
  await expect(app.id('tape-row')).toHaveCount(2);
  await page.getByRole('searchbox').fill('jpy');
  await expect(app.id('tape-row')).toContainText(
    /cents\(.*1,280.*÷.*×.*1\.1415.*= 7\.88.*JPY → USD, ECB 5 Jan 2027/,
  );
  await app.press(/^More for/, 'REPLAY');
  await expect(app.results()).toHaveText(['7.88']);
  await expect(app.labels()).toHaveText(['JPY → USD, ECB 5 Jan 2027']);
});

test('the ECB tag is in view in landscape, and Retry answers while offline', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await app.buy('Converter');
  await app.press('Convert');
  await expect(app.text('ECB · 5 Jan 2027')).toBeInViewport({ ratio: 1 });
  await context.setOffline(true);
  await page.evaluate(() =>
    navigator.connection.dispatchEvent(new Event('change')),
  );
  await expect(app.text('Saved rates')).toBeInViewport({ ratio: 1 });
  await app.press('Retry');
  await expect(app.toast).toContainText('No connection');
});

test('the Store applies a theme, has Restore at the top, and drops a bundle that adds nothing', async ({
  app,
}) => {
  await app.buy(
    ...['Midnight', 'Amber', 'Phosphor', 'Desk', 'Lagoon', 'Rose'].map(
      name => `${name} theme`,
    ),
  );
  await app.tab('Settings');
  await app.press(/^Store/);
  await expect(app.button('Restore')).toBeInViewport();
  await expect(app.text('Theme bundle')).toBeHidden();
  await app.press('Use Amber', 'Back');
  await expect(app.button('Themes Amber')).toBeVisible();
});

test('a line converted from yen can be checked with no purchase and no request', async ({
  app,
  device,
}) => {
  await app.buy('Converter');
  await app.tab('Replays');
  await app.press('New Replay', /^Split by item/);
  await app.setLabel(1, 'Ramen');
  await app.setFormula(1, '1280');
  await app.lineMenu(1, 'Convert from another currency');
  await expect(app.text('This Replay has no currency.')).toBeVisible();
  await app.press('Close', 'Done', 'Currency: none', 'USD');
  await app.lineMenu(1, 'Convert from another currency');
  await app.page.getByRole('searchbox').fill('yen');
  await app.press(/^JPY/);
  await expect(app.results().first()).toHaveText('7.88');
  await expect(app.labels().first()).toHaveText(/^Ramen.*JPY, ECB \d+ \w+ 20/);

  const friend = await device();
  const requests = [];
  friend.page.on('request', request => requests.push(request.url()));
  await friend.start();
  await friend.paste(await app.share());
  await expect(friend.line(1)).toContainText(
    /1,280 ÷ 185\.31 × 1\.1415 = 7\.88473368949 → 7\.88/,
  );
  expect(requests.filter(url => url.includes('rates'))).toEqual([]);
  await friend.lineMenu(1);
  await expect(friend.button('Move down')).toBeVisible();
  await expect(friend.button('Convert from another currency')).toBeHidden();
});
