import { linkFor } from '../src/core';
import { expect, test } from './support/app';
import {
  billPath,
  copyLink,
  expectResults,
  field,
  formulasOf,
} from './support/viewer';

/** Each line is one more than the line above it. */
const chain = {
  name: 'Chain',
  lines: Array.from({ length: 50 }, (_, index) => ({
    label: `Step ${index + 1}`,
    formula: index === 0 ? '1' : `L${index}+1`,
  })),
};
const countingFrom = first =>
  chain.lines.map((_, index) => `${first + index}.00`);

async function typeInChain({ app, page }, keys = '70') {
  await page.goto(`/#${linkFor(chain)}`);
  await expect(app.results()).toHaveText(countingFrom(1));
  await app.press(/^Formula of L1:/);
  await app.keys(keys);
}

const resultOf = (app, number) => app.line(number).getByTestId('line-result');

test('while a line is typed, no row holds a former result', async ({
  app,
  page,
}) => {
  await typeInChain({ app, page });
  await expect(app.id('answer')).toHaveText('119.00');
  const drawn = await app.results().allTextContents();
  expect(drawn.length).toBeGreaterThan(3);
  expect(drawn.length).toBeLessThan(12);
  expect(drawn).toEqual(countingFrom(70).slice(0, drawn.length));

  await app.line(50).scrollIntoViewIfNeeded();
  await expect(resultOf(app, 50)).toHaveText('119.00');
  await app.press('Done');
  await expect(app.results()).toHaveText(countingFrom(70));
});

test('a line out of sight can be opened, and used in a formula', async ({
  app,
  page,
}) => {
  await typeInChain({ app, page });
  await app.press('Formula of L40: line 39 plus 1');
  await app.keys('+');
  await app.line(2).scrollIntoViewIfNeeded();
  await app.press('Use L2 Step 2, 71.00');
  await expect(app.id('answer')).toHaveText('190.00');
});

test('rows that have grown out of sight do not pull the list back', async ({
  app,
  page,
}) => {
  await typeInChain({ app, page }, '7÷0');
  await app.line(2).hover();
  for (let turn = 0; turn < 25; turn++) {
    await page.mouse.wheel(0, 200);
    await page.waitForTimeout(60);
  }
  await expect(app.line(50).getByText('L49 has no result')).toBeInViewport();
});

test('in the viewer the answer follows at once, and then every line', async ({
  page,
}) => {
  await page.goto(billPath(chain));
  await field(page, 1).fill('70');
  expect(await page.locator('.total .amount').textContent()).toBe('119.00');
  await expectResults(page, countingFrom(70));
});

/** Twenty people share 49 dishes of 20.00. The last is made 220.00, with time standing still. */
async function typeInBanquet(page) {
  const dishes = Array.from({ length: 49 }, (_, index) => ({
    label: `Dish ${index + 1}`,
    formula: '20',
    for: 'everyone',
  }));
  const formula = dishes.map((_, index) => `L${index + 1}`).join('+');
  await page.clock.install();
  await page.goto(
    billPath({
      name: 'Banquet',
      people: Array.from({ length: 20 }, (_, index) => `Guest ${index + 1}`),
      lines: [...dishes, { label: 'Total', formula }],
    }),
  );
  await field(page, 49).click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await field(page, 49).fill('220');
}

for (const [when, act] of Object.entries({
  'the typing pauses': page => page.clock.runFor(400),
  'the page moves': page => page.mouse.wheel(0, -50),
})) {
  test(`the viewer’s shares out of sight follow when ${when}`, async ({
    page,
  }) => {
    await typeInBanquet(page);
    await act(page);
    await expect(page.locator('[data-person] output')).toHaveText(
      Array(20).fill('59.00'),
    );
  });
}

test('a long bill’s link holds the key that was just typed', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install();
  await page.goto(billPath(chain));
  await page.clock.pauseAt(Date.now() + 60_000);
  await field(page, 1).fill('70');
  expect(formulasOf(await copyLink(page))[0]).toBe('70');
});
