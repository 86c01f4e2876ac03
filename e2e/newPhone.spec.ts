import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { expect, test } from './support/app';
import { layoutFaults } from './support/layoutFaults';

async function saveBills(app, ...bills) {
  for (const bill of bills) {
    await app.sendBill(bill);
    await app.press('SAVE', 'Back');
  }
}

async function exportFrom(app) {
  await app.tab('Settings');
  const download = app.page.waitForEvent('download');
  await app.press(/^Export Replays/, 'Export');
  return readFile(await (await download).path(), 'utf8');
}

async function choose(app, text) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'replays.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

test('past the free limit, an import leads to the Store and then finishes', async ({
  app,
  device,
}) => {
  const old = await (await device()).start();
  await old.buy('Replay Pro');
  await saveBills(old, '10', '20', '30', '40');
  const text = await exportFrom(old);

  await app.start();
  await app.tab('Settings');
  await app.press(/^Import Replays/);
  await choose(app, `\ufeff${text.replaceAll('\n', '\r\n')}`);
  await expect(app.text('Imported 3 Replays')).toBeVisible();
  await expect(app.text('1 Replay left out')).toBeVisible();
  await app.press('Open the Store', 'Buy Replay Pro, No charge');
  await expect(app.text('Imported 1 Replay')).toBeVisible();

  await app.copyToClipboard(text);
  await app.press('From clipboard');
  await expect(app.text('Nothing was added')).toBeVisible();
  await app.page.reload();
  await app.tab('Replays');
  await expect(app.button(/^Bill split/)).toHaveCount(4);
});

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [568, 320, 2],
]) {
  test(`export and import are readable at ${width}×${height} with ${
    scale * 100
  }% text`, async ({ app, page }) => {
    const check = async () => {
      expect(await page.evaluate(layoutFaults)).toEqual([]);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    };
    await app.start('Basic', `/?textScale=${scale}`);
    await saveBills(app, '10', '20');
    await page.setViewportSize({ width, height });
    const text = await exportFrom(app);
    await expect(app.text(/^replays-.*\.txt$/)).toBeVisible();
    await check();
    await app.press('Back', /^Import Replays/);
    await app.field('Or paste its text').fill(text.replace('#e', '#'));
    await app.press('Import');
    await expect(app.text('Line 3 (“Bill split”) is damaged.')).toBeVisible();
    await check();
  });
}
