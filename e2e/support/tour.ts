import { expect } from './app';
import { LABEL, tourBill } from './tourBill';
import { payloadOf, viewerPath } from './viewer';

/** Someone else's edit of a shared Replay. */
const replyTo = shared => ({
  ...shared,
  l: shared.l.map(([label, formula, ...rest], index) => [
    label,
    ['123456789.12', 'L1×10%'][index] ?? formula,
    ...rest,
  ]),
  h: 'Reply1',
  a: [shared.h],
  o: shared.h,
});

/** Visits every screen and sheet with long numbers and labels, calling `stop` at each. */
export async function tour(
  app,
  stop,
  { address = '/', theme = 'Indigo' } = {},
) {
  const { page } = app;
  const type = text => page.keyboard.type(text);
  await page.goto(address);
  await app.button('Skip').waitFor();
  await stop('guide');
  await app.press('Use my amount');
  await app.tab('Tape');
  await stop('empty tape');
  await app.tab('Replays');
  await stop('no Replays');
  await app.tab('Settings');
  await stop('settings');
  await app.press(/^Themes/);
  if (theme !== 'Indigo') {
    await app.press(`Buy ${theme} theme, No charge`);
  }
  await stop('themes');
  await app.press('Back');
  await app.tab('Calculator');

  await type('987654321.99');
  await app.press('More people', 'OTHER');
  await stop('other tips');
  await app.press('25%');
  await stop('tip');
  await app.press('SEND');
  await stop('guided editor');
  await app.press('More', 'Rename');
  await app
    .field('Name')
    .fill('The annual dinner of the rowing club, with wine and the taxi');
  await stop('rename');
  await app.press('Save');
  await app.setLabel(1, LABEL);
  await app.press('SHARE REPLAY');
  const shared = payloadOf(await app.id('link').textContent());
  await stop('link');
  await app.press('Done', /^Formula of L2/);
  await type('/0');
  await stop('editor with keypad');
  await app.press('Type as text');
  await stop('editor with text field');
  await app.press('More for L2');
  await stop('line menu');
  await app.press('Delete line');
  await stop('question');
  await app.press('Cancel', 'Done', 'More');
  await expect(app.id('menu-surface')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
  await stop('editor menu');
  await app.press('Show QR code');
  await stop('QR code');
  await app.press('Done', 'SAVE', 'Back', 'Basic');

  await type('-123456789.123*987654321.987/7\n');
  await type('(12.5*58+1234.56+3*(18.90+4.25)-120)+19%+1234567.891*(2');
  await stop('basic');
  await app.press(/^\d+ terms/);
  await stop('terms');
  await app.press('Done', 'Scientific');
  await type('/0\n');
  await stop('scientific');
  await app.press('backspace', '7', 'equals', 'Compare');
  for (const [name, amount] of [
    ['Price of product A', '123456789.12'],
    ['Quantity of product A', '7'],
    ['Price of product B', '99'],
    ['Quantity of product B', '3'],
  ]) {
    await app.field(name).fill(amount);
  }
  await stop('compare');
  await app.press('Convert, locked');
  await stop('converter offer');
  await app.press('Unlock Converter');
  await stop('store');
  await app.press('Buy Converter, No charge');
  await expect(app.text('ECB · 5 Jan 2027')).toBeVisible();
  await app.press(/^To:/, /^IDR/);
  await stop('converter');
  await app.press(/^From:/);
  await stop('currencies');
  await app.press('Close');

  await app.tab('Tape');
  await app
    .button(/^More for/)
    .first()
    .click();
  await stop('tape menu');
  await app.press('Add note');
  await app.field('Note').fill(`${LABEL}, ${LABEL}`);
  await app.press('Save');
  await page.getByRole('checkbox').first().click();
  await app.press('Subtotal');
  await stop('tape');
  await app
    .button(/^More for/)
    .first()
    .click();
  await app.press('Correct');
  await stop('tape correction');
  await app.press('Cancel');

  await app.paste('https://example.org/r/#cut');
  await stop('paste');
  await app.field('Link or message').fill(viewerPath(replyTo(shared)));
  await app.press('Open');
  await stop('review');
  await app.press('Back');
  await stop('Replays');
  await app.press('Search, with Replay Pro', 'Buy Replay Pro, No charge');
  await stop('Replays with Pro');
  await tourBill(app, stop);
  await page.evaluate(() => (location.hash = 'cut'));
  await expect(app.text('This Replay link is damaged.')).toBeVisible();
  await stop('damaged link');
}
