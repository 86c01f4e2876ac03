import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/touch';

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.start());

const AMOUNTS = Array.from({ length: 40 }, (_, n) => `${101 + n}.25`);

/** Where a piece of the formula is drawn. */
const boxOf = (app, text) =>
  app.id('formula').evaluate((formula, wanted) => {
    const walker = document.createTreeWalker(formula, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode().data.includes(wanted));
    const range = new Range();
    const start = walker.currentNode.data.indexOf(wanted);
    range.setStart(walker.currentNode, start);
    range.setEnd(walker.currentNode, start + wanted.length);
    return range.getBoundingClientRect().toJSON();
  }, text);

test('hidden lines are counted each way, and a key brings the caret back', async ({
  app,
  page,
}) => {
  await page.keyboard.type(AMOUNTS.join('+'));
  const hidden = app.id('hidden-lines');
  await expect(hidden).toHaveAttribute('aria-label', /^\d+ more lines above$/);
  const finger = await fingerOn(page);
  await finger.drag(await centreOf(app.result), { x: 0, y: 300 });
  expect(await app.formula()).toMatch(/^101.25\+102.25/);
  await expect(hidden).toHaveAttribute('aria-label', /^\d+ more lines below$/);
  await expect(app.id('caret')).not.toBeInViewport();
  await app.keys('9');
  await expect(app.id('caret')).toBeInViewport();
  for (let step = 0; step < 190; step++) {
    await page.keyboard.press('ArrowLeft');
  }
  await expect(app.id('caret')).toBeInViewport();
  await expect(hidden).toHaveAttribute('aria-label', /above, .* below$/);
});

test('press and hold puts the caret under the finger, and copies nothing', async ({
  app,
  page,
}) => {
  const finger = await fingerOn(page);
  await page.keyboard.type(`${AMOUNTS.join('+')}+(1234.5*7%)^2\n`);
  for (const [piece, typed] of [
    ['137.2', '137.295'],
    ['(1,23', '(12,394.5'],
  ]) {
    const { right, top } = await boxOf(app, piece);
    await finger.hold({ x: right + 2, y: top + 12 });
    await app.keys('9');
    expect(await app.formula()).toContain(typed);
  }
  await expect(app.toast).toBeHidden();
});

test('a tap anywhere on the display copies', async ({ app, page }) => {
  const finger = await fingerOn(page);
  const { x, y, height } = await app.id('lcd').boundingBox();
  for (const [digit, point] of [
    ['1', { x: x + 30, y: y + 14 }],
    ['2', { x: x + 200, y: y + height / 2 }],
    ['3', { x: x + 6, y: y + height - 6 }],
    ['4', await centreOf(app.id('caret'))],
  ]) {
    await app.keys(`C${digit}`);
    await finger.tapAt(point, 1000);
    await expect(app.toast).toHaveText(`Copied ${digit}`);
  }
});

test('one wrong amount among 40 is corrected in three taps, and REPLAY lists them', async ({
  app,
  page,
}) => {
  const finger = await fingerOn(page);
  await page.keyboard.type(
    `${AMOUNTS.join('+').replace('107.25', '170.25')}\n`,
  );
  await app.shows('4,893');
  await finger.tap(app.button(/^40 terms/));
  await expect(app.id('term').nth(1)).toHaveText('2+ 102.25203.50');
  await finger.tap(app.button(/^Term 7: plus 170.25/));
  await expect(app.id('selected')).toBeInViewport();
  await page.keyboard.type('107.25');
  await finger.tap(app.button('equals'));
  await app.shows('4,830');
  expect(finger.taps).toBe(3);

  await app.press(/^40 terms/, 'REPLAY');
  await expect(app.results()).toHaveText([...AMOUNTS, '4,830']);
});

test('on a tablet the tape stands beside the keypad, and feeds it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.keys('4×2.5=11÷2=2×');
  await expect(app.id('tape-row')).toHaveCount(2);
  await app.press('Select all', 'Use');
  expect(await app.formula()).toBe('2×15.5');
  await app.press(/^More for 11/, 'Correct');
  await page.keyboard.type('0\n');
  await expect(app.id('tape-row')).toHaveCount(2);
  await expect(app.id('tape-row').filter({ hasText: '11÷' })).toContainText(
    '11÷20 = 0.55',
  );
  await app.shows('31');
});
