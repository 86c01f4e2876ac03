import { expect, test } from './support/app';
import { requestsOf, typeEntries } from './support/habits';
import { copyLink, expectResults, field } from './support/viewer';

const WITH_100 = ['100.00', '20.00', '120.00', '4', '30.00'];

test('1. a fresh install offers the guide on Tip, and the example highlights SEND', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.press('Try example');
  await expect(app.button('Tip')).toHaveAttribute('aria-pressed', 'true');
  await app.shows('90');
  await expect(app.button('SEND').getByTestId('spotlight')).toBeVisible();
  await app.press('SEND');
  await expect(
    app.button('SHARE REPLAY').getByTestId('spotlight'),
  ).toBeVisible();
  await app.share();
  await expect(app.id('spotlight')).toBeHidden();

  await app.press('Back', 'Scientific');
  await page.reload();
  await expect(app.button('Scientific')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(app.button('Try example')).toBeHidden();
});

for (const [locale, mark] of [
  ['en-US', '.'],
  ['de-DE', ','],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ app }) => app.start());

    test('2. 2+3×(4−1) is 11, on the tape under today', async ({ app }) => {
      await app.keys('2+3×(4−1)=');
      await app.shows('11');
      await app.tab('Tape');
      await expect(app.text('Today')).toBeVisible();
      await expect(app.text('2+3×(4−1) = 11')).toBeVisible();
    });

    test('3. 200−15% is 170', async ({ app }) => {
      await app.keys('200−15%=');
      await app.shows('170');
    });

    test('4. the 101st entry pushes out the oldest', async ({ app, page }) => {
      await typeEntries(page, 101);
      await app.tab('Tape');
      await app.press('Clear tape');
      await expect(
        page.getByText('This deletes 100 calculations'),
      ).toBeVisible();
      await app.press('Cancel');
      await page.getByRole('searchbox').fill('2+0=2');
      await expect(app.text('2+0 = 2')).toBeVisible();
      await page.getByRole('searchbox').fill('1+0=1');
      await expect(app.id('tape-row').last()).toContainText('11+0 = 11');
    });

    test('5. a double tap adds a note, which search finds', async ({
      app,
      page,
    }) => {
      await app.keys('1+1=2+2=');
      await app.tab('Tape');
      await app.text('1+1 = 2').dblclick();
      await app.field('Note').fill('VAT');
      await app.press('Save');
      await page.getByRole('searchbox').fill('vat');
      await expect(app.id('tape-row')).toHaveText([/1\+1 = 2.*VAT/]);
    });

    test('6. Subtotal then Use puts 15.5 on the keypad', async ({
      app,
      page,
    }) => {
      await app.keys('4×2.5=11÷2=');
      await app.tab('Tape');
      await page.getByRole('checkbox').first().click();
      await page.getByRole('checkbox').last().click();
      await app.press('Subtotal');
      await expect(app.id('subtotal')).toHaveText(`15${mark}5`);
      await app.press('Use');
      await app.shows(`15${mark}5`);
    });
  });
}

test('7. 90 with 20% for 4 is 18, 108 and 27, and SEND makes five lines', async ({
  app,
}) => {
  await app.start('Tip');
  await expect(app.text('Enter the bill amount.')).toBeVisible();
  await app.keys('90');
  await app.press('20%', 'More people', 'More people');
  await expect(app.id(/^(Tip|Total|Per person)$/)).toHaveText([
    '18.00',
    '108.00',
    '27.00',
  ]);
  await app.press('SEND');
  await expect(app.results()).toHaveText([
    '90.00',
    '18.00',
    '108.00',
    '4',
    '27.00',
  ]);
});

test('8. changing L1 to 100 makes L5 30', async ({ app }) => {
  await app.start();
  await app.sendBill();
  await app.press('Formula of L1: 90');
  await app.keys('100');
  await expect(app.results()).toHaveText(WITH_100);
});

test('9. a fourth SAVE opens the Store at Replay Pro, and buying completes it', async ({
  app,
  page,
}) => {
  await app.start();
  for (const bill of ['1', '2', '3']) {
    await app.sendBill(bill);
    await app.press('SAVE', 'Back');
  }
  await app.tab('Replays');
  await expect(app.text('3/3')).toBeVisible();
  await app.tab('Calculator');
  await app.sendBill('4');
  await app.press('SAVE');
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText(
    'Replay Pro',
  );
  await app.press('Buy Replay Pro, No charge');
  await expect(app.toast).toHaveText('Saved');
  await app.press('Back');
  await app.tab('Replays');
  await expect(app.text('Today · 5 lines')).toHaveCount(4);
});

test('10. the link recalculates in a clean browser with no request, and comes back', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  const link = await app.share();
  expect(await app.clipboard()).toBe(link);

  const { page: browser } = await device();
  await browser.goto(link);
  const requests = requestsOf(browser);
  await field(browser, 1).fill('100');
  await expectResults(browser, WITH_100);
  const updated = await copyLink(browser);
  expect(requests).toEqual([]);

  await app.press('Back');
  await app.paste(`I think it was 100: ${updated} thanks`);
  await expect(app.text('Bill: 90.00 → 100.00')).toBeVisible();
  await expect(app.results()).toHaveText(WITH_100);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`11. offline in ${timezoneId}, the saved rate converts and shows its date`, async ({
    device,
  }) => {
    const app = await device({ timezoneId });
    await app.start();
    await app.buy('Converter');
    await app.press('Convert');
    await expect(app.text('ECB · 5 Jan 2027')).toBeVisible();
    await expect(app.text('Saved rates')).toBeHidden();

    await app.page.route('**/rates.xml', route =>
      route.abort('internetdisconnected'),
    );
    await app.page.reload();
    await app.keys('1');
    await app.page.context().setOffline(true);
    await app.keys('0');
    await expect(app.id('converted')).toHaveText('11.42');
    await expect(app.text('ECB · 5 Jan 2027')).toBeVisible();
    await expect(app.text('Saved rates')).toBeVisible();
  });
}

test('12. without the converter, a tour of the app asks only for its own files', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = requestsOf(page);
  await app.start();
  await app.keys('1+1=');
  await app.press(
    'Scientific',
    'Compare',
    'Convert, locked',
    'Unlock Converter',
    'Restore',
    'Back',
  );
  await app.buy('Replay Pro', 'Theme bundle');
  await app.sendBill();
  await app.share();
  await app.press('SAVE', 'Back');
  for (const tab of ['Tape', 'Replays', 'Settings']) {
    await app.tab(tab);
  }
  await page.reload();
  await app.shows('90');
  expect(requests.filter(url => !url.startsWith(`${baseURL}/assets/`))).toEqual(
    [`${baseURL}/`, `${baseURL}/`],
  );
});
