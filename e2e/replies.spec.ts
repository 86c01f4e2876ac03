import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { copyLink, field, viewerPath } from './support/viewer';

const ORDERS = {
  Ana: '18',
  Ben: '22.50',
  Cleo: '14+4',
  Dev: '31',
  Eli: '12',
  Fay: '26.40',
  Gus: '19.90',
};

async function correctInViewer(device, link, line, amount) {
  const { page } = await device();
  await page.goto(link);
  await field(page, line).fill(amount);
  return copyLink(page);
}

async function apply(app, link, ...choices) {
  await app.press('Back');
  await app.paste(link);
  await app.press(...choices, 'APPLY');
  await expect(app.button('APPLY')).toBeHidden();
}

const labelsOf = app =>
  app.page
    .getByLabel(/^Label of L/)
    .evaluateAll(inputs => inputs.map(input => input.value));

test('a dinner for seven takes every correction, once', async ({
  app,
  device,
}) => {
  test.slow();
  await app.start();
  await app.tab('Replays');
  await app.press('Split unevenly', ...Array(5).fill('Add person'));
  for (const [index, [name, order]] of Object.entries(ORDERS).entries()) {
    await app.field(`Name of person ${index + 1}`).fill(name);
    await app.field(`Ordered by person ${index + 1}`).fill(order);
  }
  await app.field('Tip').fill('10');
  await app.press('Create Replay', 'SAVE');
  const total = someone => someone.results().nth(10);
  await expect(total(app)).toHaveText('162.58');
  const first = await app.share();

  async function addToTotal(label, amount) {
    const friend = await (await device()).start();
    await friend.paste(first);
    await friend.addLine(label, amount);
    await friend.press(/^Formula of L11:/, /^Use L20/, 'Done');
    return friend;
  }
  const corrected = await correctInViewer(device, first, 2, '24.50');
  const [wine, cake] = [
    await addToTotal('Wine', '30'),
    await addToTotal('Cake', '8'),
  ];
  await wine.press('SAVE');
  for (const link of [
    corrected,
    await wine.share('SEND BACK'),
    await cake.share('SEND BACK'),
  ]) {
    await apply(app, link);
  }
  await expect(total(app)).toHaveText('202.78');

  await cake.setFormula(20, '9');
  await apply(app, await cake.share('SEND BACK'));
  await expect(total(app)).toHaveText('203.78');
  expect((await labelsOf(app)).slice(19)).toEqual(['Cake', 'Wine']);
  const shares = (await app.results().allTextContents()).slice(12, 19);
  expect(
    shares.reduce((cents, share) => cents + Math.round(share * 100), 0),
  ).toBe(20378);

  await apply(wine, await app.share());
  await expect(wine.results()).toHaveText(
    await app.results().allTextContents(),
  );

  await app.press('Back');
  await app.paste(await correctInViewer(device, first, 2, '20'));
  await app.press('APPLY');
  await expect(app.toast).toContainText('Choose “Keep mine” or “Take theirs”');
  await app.press('Take theirs', 'APPLY');
  await expect(total(app)).toHaveText('198.83');

  await apply(app, corrected);
  await expect(app.toast).toHaveText('Already applied. Nothing changed.');
  await expect(total(app)).toHaveText('198.83');
});

test('a bill that was shared but never saved takes its reply, and APPLY can be undone', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  const link = await app.share();
  await app.press('Back');
  await app.sendBill('12');
  await app.press('Replace');
  await apply(app, await correctInViewer(device, link, 1, '100'));
  await expect(app.results().last()).toHaveText('30');
  await app.toast.getByRole('button').click();
  await expect(app.results().last()).toHaveText('27');
});

test('a reply whose original is not here says so and offers SAVE', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  const reply = await correctInViewer(device, await app.share(), 1, '100');
  await app.press('More', 'Delete', 'Delete');
  await app.paste(reply);
  await expect(
    app.page.getByText(/its original is not on this device/),
  ).toBeVisible();
  await app.press('SAVE');
  await expect(app.toast).toHaveText('Saved');
});

for (const locale of ['en-US', 'de-DE']) {
  test(`the app and the viewer agree on every line, in ${locale}`, async ({
    device,
  }) => {
    const [app, { page: viewer }] = [
      await (await device({ locale })).start(),
      await device({ locale }),
    ];
    const cases = name =>
      JSON.parse(readFileSync(`__tests__/cases/${name}.json`, 'utf8'));
    const sampled = cases('formulas').flatMap(({ formula }, index) =>
      index % 11 === 0 ? formula : [],
    );
    for (const formulas of [
      ...cases('replays').map(replay => replay.formulas),
      sampled,
    ]) {
      for (const k of ['bill', 'general']) {
        const link = viewerPath({
          v: 1,
          n: '',
          k,
          l: formulas.map(formula => ['', formula]),
        });
        await viewer.goto('about:blank');
        await viewer.goto(link);
        await app.page.goto(link.replace('/r/', '/'));
        await expect(viewer.locator('output')).toHaveCount(formulas.length);
        await expect(app.results()).toHaveText(
          await viewer.locator('output').allTextContents(),
        );
      }
    }
  });
}
