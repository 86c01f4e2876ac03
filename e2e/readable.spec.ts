import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { tour } from './support/tour';

test.use({ reducedMotion: 'reduce' });

/** With SHOTS set to a folder, each stop of a tour is saved there as a picture. */
function inspecting(page, title, faultsOf) {
  let count = 10;
  return async name => {
    await page.evaluate(
      () =>
        new Promise(done =>
          requestAnimationFrame(() => requestAnimationFrame(done)),
        ),
    );
    expect.soft(await faultsOf(), name).toEqual([]);
    if (process.env.SHOTS) {
      await page.screenshot({
        path: `${process.env.SHOTS}/${title}/${count++} ${name}.png`,
      });
    }
  };
}

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
  [1024, 768],
]) {
  for (const scale of [1, 2]) {
    test(`nothing is clipped at ${width}×${height} with ${
      scale * 100
    }% text`, async ({ app, page }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      const stop = inspecting(page, `${width}-${scale}`, () =>
        page.evaluate(layoutFaults),
      );
      await tour(app, stop, { address: `/?textScale=${scale}` });
    });
  }
}

for (const theme of [
  'Indigo',
  'Midnight',
  'Amber',
  'Phosphor',
  'Desk',
  'Lagoon',
  'Rose',
]) {
  test(`axe finds nothing in ${theme}`, async ({ app, page }) => {
    test.slow();
    const violations = async () =>
      (
        await new AxeBuilder({ page }).setLegacyMode().analyze()
      ).violations.flatMap(({ id, nodes }) =>
        nodes.map(
          node =>
            `${id}: ${node.html
              .replace(/ (class|style)="[^"]*"/g, '')
              .slice(0, 120)}`,
        ),
      );
    await tour(app, inspecting(page, theme, violations), { theme });
  });
}

test('the layout check notices each kind of fault', async ({ page }) => {
  await page.setContent(`<!DOCTYPE html>
    <div style="width: 40px; overflow: hidden; white-space: nowrap">too long to fit</div>
    <div style="width: 20px; overflow-wrap: anywhere">123456</div>
    <div>under</div><div style="margin-top: -16px">over</div>
    <button>small</button>
    <div data-testid="toast" style="position: relative; top: -16px; height: 16px"></div>
    <div style="height: 10px; overflow: auto"><div>far</div></div>`);
  expect((await page.evaluate(layoutFaults)).sort()).toEqual([
    'broken across lines: 123456',
    'clipped: too long to fit',
    'out of reach: far',
    'overlap: over / under',
    'under 44: small',
    'under a message: small',
  ]);
});

test('with reduced motion the guide’s ring stands still', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.press('Try example');
  const opacities = await app.id('spotlight').evaluate(async ring => {
    const seen = new Set();
    for (let frame = 0; frame < 30; frame++) {
      seen.add(getComputedStyle(ring).opacity);
      await new Promise(requestAnimationFrame);
    }
    return [...seen];
  });
  expect(opacities).toEqual(['1']);
});

test('a keyboard alone reaches the display’s actions and sheets, and results are announced', async ({
  app,
  page,
}) => {
  await app.start();
  await page.keyboard.type('6*7\n');
  await expect(page.getByRole('status')).toHaveText('Equals 42');
  await app.button('Convert, locked').focus();
  await page.keyboard.press('Tab');
  await expect(app.button('Copy result')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText('Copied 42');

  await app.press('Tip', 'OTHER');
  await page.keyboard.press('Tab');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('OTHER')).toBeFocused();
});

test('the Tab key never enters a tab that is out of sight', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tab('Settings');
  await app.button(/^Themes/).focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});
