import { newReplay } from '../src/core/library/replay';
import { tipTemplate } from '../src/core/replay/templates';
import { replayRepository } from '../src/repositories/replays';
import { expect, test } from './support/app';
import { typeEntries } from './support/habits';
import { startWith } from './support/records';

test('a list that is out of sight draws no more rows, and keeps its place', async ({
  app,
  page,
}) => {
  const records = Array.from({ length: 300 }, (_, index) => {
    const replay = newReplay({
      ...tipTemplate('90', 20, 4),
      name: `Dinner ${index}`,
    });
    return [replayRepository.keyOf(replay.id), replayRepository.encode(replay)];
  });
  await startWith(page, Object.fromEntries(records));
  await app.press('Skip');
  await app.tab('Replays');
  const rows = page.getByText(/^Dinner \d+$/);
  const inMiddle = () =>
    page.evaluate(
      () => document.elementFromPoint(100, 400).closest('button')?.textContent,
    );
  const first = await inMiddle();
  await rows.first().hover();
  await page.mouse.wheel(0, 3000);
  await page.waitForTimeout(1000);
  const place = await inMiddle();
  expect([place === first, place]).toEqual([
    false,
    expect.stringContaining('Dinner'),
  ]);

  for (const [leave, comeBack] of [
    [() => page.mouse.click(100, 400), () => app.press('Back')],
    [() => app.tab('Calculator'), () => app.tab('Replays')],
  ]) {
    await leave();
    await page.waitForTimeout(1000);
    expect(await rows.count()).toBeLessThan(30);
    await comeBack();
    await expect.poll(inMiddle).toBe(place);
  }
});

test('the tape’s rows take taps again after it was out of sight', async ({
  app,
}) => {
  await app.start();
  await app.keys('6×7=');
  for (const tab of ['Tape', 'Calculator', 'Tape']) {
    await app.tab(tab);
  }
  await app.id('tape-row').click();
  await expect(app.id('subtotal')).toHaveText('42');
  await app.id('tape-row').dblclick();
  await expect(app.field('Note')).toBeVisible();
});

test('a list shows what was added and removed while it was out of sight', async ({
  app,
}) => {
  await app.start();
  await app.tab('Replays');
  for (const template of [/^Blank/, /^Trip/, /^Quote/]) {
    await app.press('New Replay', template, 'SAVE', 'Back');
  }
  for (const [left, name] of [
    [2, /^Trip/],
    [1, /^Replay /],
    [0, /^Quote/],
  ]) {
    await app.press(name, 'More', 'Delete', 'Delete');
    await expect(app.button(/Today · /)).toHaveCount(left);
  }
  await expect(app.text('No saved Replays yet.')).toBeVisible();
});

for (const size of [
  { width: 390, height: 844 },
  { width: 667, height: 375 },
]) {
  test(`a tape that was left scrolled opens at its new entry, ${size.width} wide`, async ({
    app,
    page,
  }) => {
    await app.start();
    await typeEntries(page, 34);
    await app.tab('Tape');
    await app.id('tape-row').first().hover();
    await page.mouse.wheel(0, 4000);
    await expect(app.button(/^More for 1 plus/)).toBeInViewport();
    await app.tab('Calculator');
    await page.keyboard.type(`${'5+5='.repeat(18)}77+1=`);
    await page.setViewportSize(size);
    await app.tab('Tape');
    await expect(app.button(/^More for 77 plus/)).toBeInViewport();
  });
}
