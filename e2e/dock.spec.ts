import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/touch';
import { billOf, billPath, linkIn } from './support/viewer';

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.start());

const PICTURE = billOf('the picture');
const items = count => ({
  name: 'Shopping',
  lines: Array.from({ length: count }, (_, index) => ({
    label: `Item ${index + 1}`,
    formula: `${index + 1}`,
  })),
});

async function startNew(app, template) {
  await app.tab('Replays');
  await app.press('New Replay', new RegExp(`^${template}`));
}

test('twelve plain lines fit above the answer', async ({ app }) => {
  await startNew(app, 'Trip');
  await app.press('Paste a list');
  await app.field('List').fill('Fuel 12.50\n'.repeat(30));
  await app.press('Add 30 lines');
  await expect(app.line(12)).toBeInViewport({ ratio: 1 });
  await expect(app.id('answer')).toHaveText('375.00');
  await expect(app.id('answer')).toBeInViewport();
  await app.press(/^Formula of L30:/);
  await expect(app.id('answer')).toBeInViewport();
  await expect(app.line(30)).toBeInViewport({ ratio: 0.9 });
});

test('a tap edits another line, unless the formula waits for an operand', async ({
  app,
}) => {
  await app.paste(billPath(items(3)));
  await app.press(/^Formula of L1:/);
  await app.keys('1300');
  await app.press(/^Formula of L3:/);
  await app.keys('90×');
  await expect(app.button(/^Use L/)).toHaveCount(2);
  await app.press(/^Use L2/);
  await expect(app.button(/^Use L/)).toHaveCount(0);
  await expect(app.results()).toHaveText(['1,300.00', '2.00', '180.00']);
});

for (const [way, leave] of Object.entries({
  Done: app => app.press('Done'),
  'another NEXT': app => app.press('NEXT'),
  'a digit taken back': app => app.press('7', 'backspace', 'Done'),
  async 'a restart'(app) {
    await app.page.reload();
    await app.tab('Replays');
    await app.press(/Not saved/);
  },
})) {
  test(`the blank line after NEXT goes with ${way}`, async ({ app }) => {
    await startNew(app, 'Trip');
    await app.press('Add line', '4', 'NEXT', '5', 'NEXT');
    await expect(app.id(/^line-\d/)).toHaveCount(4);
    await leave(app);
    await expect(app.results()).toHaveText(['4.00', '5.00', '9.00']);
  });
}

test('a line that uses its own subtotal moves below it, with its bracket still open', async ({
  app,
}) => {
  await app.paste(billPath(PICTURE));
  await app.press('Add line', 'open bracket', /^Use L8/);
  await app.keys('−25)×10%');
  await expect(app.line(8)).toContainText('(L7−25)×10%');
  await expect(app.line(8)).toContainText('in proportion');
  await expect(app.id('answer')).toHaveText('€150.00');
});

test('a sum that has lost its only item takes the next one', async ({
  app,
}) => {
  await startNew(app, 'Trip');
  await app.lineMenu(1, 'Delete line', 'Delete', 'Add line', '7', 'Done');
  await expect(app.results()).toHaveText(['7.00', '7.00']);
});

test('the function keys write a tiered price', async ({ app }) => {
  await startNew(app, 'Blank');
  await app.press('Add line', 'Functions', /^min(imum)?$/);
  await app.keys('257');
  await app.page.getByRole('button').filter({ hasText: /^;$/ }).click();
  await app.keys('200)×2');
  await expect(app.results()).toHaveText(['400']);
});

test('a held line is dragged to another place, and its references follow', async ({
  app,
  page,
}) => {
  await app.paste(billPath(PICTURE));
  const finger = await fingerOn(page);
  const [from, to] = [await centreOf(app.line(1)), await centreOf(app.line(3))];
  await finger.drag(from, { x: 0, y: to.y - from.y }, { holdMs: 700 });
  await expect(app.labels().nth(2)).toHaveText('Steak');
  await expect(app.line(7)).toContainText('L1 + … + L6');
  await expect(app.id('answer')).toHaveText('€140.00');
  await app.press('Undo');
  await expect(app.labels().first()).toHaveText('Steak');
});

test('a swipe scrolls, and a drag to the edge scrolls too', async ({
  app,
  page,
}) => {
  await app.paste(billPath(items(40)));
  const finger = await fingerOn(page);
  const from = await centreOf(app.line(1));
  await finger.drag(
    from,
    { x: 0, y: 740 - from.y },
    { holdMs: 700, until: () => expect(app.line(40)).toBeInViewport() },
  );
  const labels = await app.labels().allTextContents();
  expect(labels.indexOf('Item 1')).toBeGreaterThan(30);
  await finger.drag({ x: 200, y: 200 }, { x: 0, y: 500 });
  await expect(app.line(22)).toBeInViewport();
  await expect(app.labels()).toHaveText(labels);
});

test('with the dock open, a line is dragged past rows that were out of sight', async ({
  app,
  page,
}) => {
  await app.paste(billPath(items(40)));
  await app.press(/^Formula of L1:/);
  await expect(app.line(40)).toHaveText('');
  const finger = await fingerOn(page);
  const from = await centreOf(app.line(2));
  const edge = await centreOf(app.id('answer'));
  await finger.drag(
    from,
    { x: 0, y: edge.y - 40 - from.y },
    {
      holdMs: 700,
      until: () => expect(app.line(40).getByText('Item 40')).toBeInViewport(),
    },
  );
  await app.press('Done');
  await expect(app.labels()).toHaveCount(40);
  expect(
    (await app.labels().allTextContents()).indexOf('Item 2'),
  ).toBeGreaterThan(30);
});

test('a line that becomes a rate stays in view, below “Add line”', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.paste(billPath(items(8)));
  await app.press('Sum lines above', 'Add sum', /^Formula of L8:/, 'NEXT');
  await app.keys('−10%');
  await expect(app.id('answer')).toHaveText('32.40');
  await expect(app.line(9)).toBeInViewport({ ratio: 0.9 });
});

test('a sum stays in view while its marks make the rows above it grow', async ({
  app,
}) => {
  await app.paste(billPath(items(7)));
  await app.press('Add line', /^Use L7/, 'plus', /^Use L6/);
  await expect(app.line(5)).toContainText('Not counted');
  await expect(app.line(8)).toBeInViewport({ ratio: 0.9 });
});

test('a sum’s terms can be changed, and what it leaves out or adds twice is marked', async ({
  app,
  page,
}) => {
  await app.paste(billPath(items(3)));
  await app.press('Sum lines above');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await page.getByRole('checkbox', { name: /Item 2/ }).click();
  await app.press('Add sum');
  await expect(app.results().last()).toHaveText('4.00');
  await expect(app.line(2)).toContainText('Not counted');
  await app.press(/^Formula of L4:/, 'plus', /^Use L1/);
  await expect(app.line(1)).toContainText('Counted twice');
  await app.lineMenu(3, 'Make this the answer');
  await expect(app.id('answer')).toHaveText('3.00');
});

test('removing a person says what becomes of their lines', async ({
  app,
  page,
}) => {
  await app.paste(billPath(PICTURE));
  await app.press('4 people', 'Remove Cleo');
  await expect(
    page.getByText(/Sea bass, Tiramisu will stay on the bill, for nobody/),
  ).toBeVisible();
  await app.press('Remove', 'Close');
  await expect(page.getByText(/For nobody: Sea bass, Tiramisu/)).toBeVisible();
  await app.press(/^Formula of L3:/, 'For Dev', /^Formula of L6:/, 'For Ben');
  await expect(app.text('The shares add up to Total.')).toBeVisible();
});

test('Tip hands its tip and head count to Split by item, where earlier people are offered', async ({
  app,
}) => {
  await app.paste(billPath(PICTURE));
  await app.press('Back');
  await app.tab('Calculator');
  await app.press('Tip', '15%', 'More people', 'Split by item', '3 people');
  await app.press('Add Cleo');
  await app.field('Names').fill('Zoe');
  await app.press('Close', 'Add line', '2', '0', 'For Zoe', 'Done');
  await expect(app.results()).toHaveText(['20.00', '20.00', '3.00', '23.00']);
  await expect(app.id('person-Zoe')).toContainText('23.00');
  await expect(app.id(/^person-(Cleo|Person 3)$/)).toHaveCount(2);
});

test('the first SAVE saves at once and offers a name, also after a double tap', async ({
  app,
  page,
}) => {
  await app.sendBill();
  const finger = await fingerOn(page);
  await finger.doubleTap(app.button('SAVE'));
  await expect(app.toast).toHaveText('Saved');
  await finger.tap(app.button('Name it'));
  await app.field('Name').fill('Lunch');
  await app.press('Save');
  await expect(app.button('Name it')).toBeHidden();
  await app.press('Lunch, rename');
  await expect(app.field('Name')).toHaveValue('Lunch');
  await app.press('Cancel', 'Back');
  await app.tab('Replays');
  await expect(app.button(/^Lunch/)).toContainText('Today · 5 lines27.00');
});

test('the message has the answer, each amount and a reply’s note before the link', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.sent = text;
    };
  });
  await page.reload();
  await app.paste(billPath(PICTURE));
  await app.press(/^Formula of L6:/, 'For Ben', 'For Cleo', 'Add a note');
  await app.field('Your name').fill('Cleo');
  await app.field('Reason').fill('That one was Ben’s');
  await app.press('Done');
  await page.reload();
  await app.tab('Replays');
  await app.press(/^the picture/, 'SEND BACK', 'Share');
  const sent = await page.waitForFunction(() => window.sent);
  const lines = (await sent.jsonValue()).split('\n');
  expect(lines.slice(0, 7)).toEqual([
    'the picture',
    '“That one was Ben’s” · Cleo',
    'Total: €140.00',
    'Ben pays Ana: €42.19',
    'Cleo pays Ana: €38.82',
    'Dev pays Ana: €17.92',
    'Ana’s own share: €41.07',
  ]);
  expect(lines.at(-1)).toMatch(/^http\S+$/);
  expect(linkIn(lines.at(-1)).note.name).toBe('Cleo');
});

test('an edited copy names its first changes, and the rest on request', async ({
  app,
  device,
  page,
}) => {
  const guest = await (await device()).start();
  await guest.paste(billPath(items(5)));
  for (const number of [1, 2, 3, 4, 5]) {
    await guest.setFormula(number, '9');
  }
  await app.paste(await guest.share('SEND BACK'));
  await expect(page.getByText(/Item 2: .* And 3 more\./)).toBeVisible();
  await app.press('Show all changes');
  await expect(page.getByText(/Item 5: 5.00 → 9.00/)).toBeVisible();
});

test('a fee typed as a percentage reaches the shares, here and in the viewer', async ({
  app,
  page,
}) => {
  await app.tab('Replays');
  await app.press('New Replay', /^Trip/);
  await app.addPeople('Ana, Ben');
  await app.press('Add line');
  await app.keys('300');
  await app.press('For Ana', 'NEXT');
  await app.keys('100');
  await app.press('For Ben', 'NEXT');
  await app.keys('2%');
  await expect(app.line(3)).toContainText('Comes to 8.00');
  await expect(app.id('person-amount')).toHaveText(['306.00', '102.00']);
  await app.press('Who L3 is for: in proportion', 'Everyone', 'Close', 'Done');
  await page.goto(await app.share());
  await expect(page.locator('[data-person] output')).toHaveText([
    '304.00',
    '104.00',
  ]);
});
