import { expect, test } from './support/app';

test.describe('in English', () => {
  test.beforeEach(({ app }) => app.start());

  test('a chain is taped in full, and a held Enter adds nothing', async ({
    app,
    page,
  }) => {
    await page.keyboard.type('2+3\n*4\n\n\n1/0\n');
    await app.shows('Error');
    await expect(app.text("Can't divide by zero")).toBeVisible();
    await expect(app.id('error')).toHaveText('÷');
    await app.tab('Tape');
    await expect(app.id('tape-row')).toHaveText([
      /\(2\+3\)×4 = 20/,
      /2\+3 = 5/,
    ]);
  });

  test('a hardware keyboard edits, and Enter does not also press the key last clicked', async ({
    app,
    page,
  }) => {
    await app.keys('7');
    await page.keyboard.type('^2-(1,5+2.59');
    for (const key of ['Backspace', 'ArrowLeft', 'ArrowLeft', '0', 'Enter']) {
      await page.keyboard.press(key);
    }
    expect(await app.formula()).toBe('7^2−(1.5+20.5)');
    await app.shows('27');
    await page.keyboard.press('Escape');
    await app.shows('0');
    await app.press('undo');
    await app.shows('27');
  });

  test('a sideways drag moves the caret, and copies nothing', async ({
    app,
    page,
  }) => {
    await app.keys('123');
    const { x, y, width } = await app.result.boundingBox();
    await page.mouse.move(x + width - 10, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 10, y + 10, { steps: 12 });
    await page.mouse.up();
    await app.keys('9');
    await app.shows('9,123');
    await expect(app.toast).toBeHidden();
  });

  test('the formula survives a change of mode, rotation and a reload', async ({
    app,
    page,
  }) => {
    await app.keys('12+(3');
    await app.press('Tip', 'Basic');
    await page.setViewportSize({ width: 844, height: 390 });
    await app.press('squared');
    await page.reload();
    await app.shows('21');
    expect(await app.formula()).toBe('12+(3²)');
  });

  test('the angle key changes what is written, not what a formula means', async ({
    app,
  }) => {
    await app.press(
      'Scientific',
      'sine',
      '3',
      '0',
      'close bracket',
      /^DEG/,
      'plus',
      'cosine in radians',
      'pi',
      'equals',
    );
    expect(await app.formula()).toBe('sin(30)+cosr(π)');
    await app.shows('−0.5');
  });

  test('tap copies; double tap pastes without overwriting the clipboard', async ({
    app,
  }) => {
    await app.keys('1234.5');
    await app.result.click();
    await expect(app.toast).toHaveText('Copied 1234.5');
    await app.copyToClipboard('12×4');
    await app.result.dblclick();
    await expect(app.toast).toHaveText('Nothing to paste');
    await app.shows('1,234.5');
    await app.copyToClipboard('(45.90)');
    await app.result.dblclick();
    await expect(app.toast).toHaveText('Pasted −45.9');
    expect([await app.formula(), await app.clipboard()]).toEqual([
      '(−45.9)',
      '(45.90)',
    ]);
  });

  test('three memories add, subtract, recall, persist and clear', async ({
    app,
    page,
  }) => {
    const lights = page.getByRole('img', { name: /^M\d in use/ });
    await app.press(
      '8',
      /^M\+/,
      /^M\+/,
      /^Memory M1/,
      /^M−/,
      /^Memory M2/,
      'all clear',
      /^M\+/,
    );
    await page.reload();
    await expect(lights).toHaveCount(3);
    await app.button(/^MR/).click({ delay: 800 });
    await expect(lights).toHaveText(['M1', 'M2']);
    await app.press(/^Memory M3/, /^MR/, 'times', /^Memory M1/, /^MR/);
    expect(await app.formula()).toBe('16×(−8)');
  });

  test('M+ finishes each entry onto the tape, keeps its full value, and is undone', async ({
    app,
    page,
  }) => {
    for (const [keys, memoryKey] of [
      ['120', /^M\+/],
      ['80÷3', /^M\+/],
      ['30', /^M−/],
    ]) {
      await app.keys(keys);
      await app.press(memoryKey);
    }
    await page.reload();
    await app.press(/^M−/, 'undo', /^MR/);
    await app.keys('×3=');
    await app.shows('350');
    await app.tab('Tape');
    await expect(app.id('tape-row')).toHaveText([
      /^\(350÷3\)×3 = 350/,
      /^30\d/,
      /80÷3 = /,
      /^120\d/,
    ]);
  });

  test('OTHER offers 5, 25 and 30, and the remainder is noted', async ({
    app,
  }) => {
    await app.press('Tip', 'OTHER', '25%', 'More people');
    await app.keys('80');
    await expect(app.id('Per person')).toHaveText('33.33');
    await expect(app.text('+0.01 on one share')).toBeVisible();
  });

  test('price compare', async ({ app, page }) => {
    async function product(side, price, quantity, unit) {
      await app.field(`Price of product ${side}`).fill(price);
      await app.field(`Quantity of product ${side}`).fill(quantity);
      await app.press(
        new RegExp(`^Unit of product ${side}`),
        new RegExp(`^${unit} `),
      );
    }
    await app.press('Compare');
    await product('A', '0.30', '3', 'each');
    await product('B', '0.10', '0', 'each');
    await expect(app.text('Enter a number above 0.')).toBeVisible();
    await product('B', '3*soup', '1', 'each');
    await expect(app.text('"soup" can\'t be used in a formula')).toBeVisible();
    await product('B', '3*4.50', '135', 'each');
    await expect(app.text('Same price.')).toBeVisible();
    await product('B', '0.10', '1', 'each');
    await expect(app.text('Same price.')).toBeVisible();
    await product('A', '2.00', '500', 'g');
    await product('B', '0.10', '1', 'each');
    await expect(app.text('Units differ.')).toBeVisible();
    await product('B', '3,50 €', '1', 'kg');
    await page.reload();
    await expect(app.text('Save 12.5% with product B.')).toBeVisible();
    await expect(app.text('3.50 per kg').locator('..')).toContainText(
      'Better deal',
    );
  });
});

test('on a decimal-comma device, 0.025 pastes as 0,025', async ({ device }) => {
  const app = await (await device({ locale: 'de-DE' })).start();
  await app.copyToClipboard('0.025');
  await app.result.dblclick();
  await app.shows('0,025');
});

test('keys sink when pressed', async ({ app, page }) => {
  await app.start();
  await app.button('5').hover();
  await page.mouse.down();
  await expect(app.button('5').locator('> div')).toHaveCSS('opacity', '0.65');
});
