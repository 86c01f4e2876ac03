import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { fingerOn } from './support/touch';
import {
  billOf,
  button,
  copyLink,
  field,
  item,
  person,
  viewerPath,
} from './support/viewer';

test.use({ hasTouch: true });

async function correctInViewer(device, link, line, amount) {
  const { page } = await device();
  await page.goto(link);
  await field(page, line).fill(amount);
  return copyLink(page);
}

async function review(app, link) {
  await app.press('Back');
  await app.paste(link);
}

async function apply(app, link, ...choices) {
  await review(app, link);
  await app.press(...choices, 'APPLY');
  await expect(app.button('APPLY')).toBeHidden();
}

/** Enters a bill of the shared cases as the owner's own, and shares it. */
async function shareBill(app, name) {
  const { lines, people } = billOf(name);
  await app.start();
  await app.sendBill();
  for (const number of [5, 4]) {
    await app.lineMenu(number, 'Delete line');
  }
  await app.setLabel(1, lines[0].label);
  await app.setFormula(1, lines[0].formula);
  await app.addPeople(people.join(', '));
  await app.press('SAVE');
  return app.share();
}

const owes = (app, name) =>
  expect(app.id(`person-${name}`).getByTestId('person-amount'));

test('a guest gives a dish to someone else, and the sender applies it in two taps', async ({
  app,
  device,
}) => {
  const link = await shareBill(app, 'the picture');
  const { page: guest } = await device({ hasTouch: true });
  await guest.goto(link);
  await item(guest, 1).tap();
  await button(guest, 'Ben').first().tap();
  await expect(person(guest, 'Ben').locator('output')).toHaveText('28.80');
  const reply = await copyLink(guest);

  const finger = await fingerOn(app.page);
  // The first tap is on the link, in a chat.
  await app.page.evaluate(hash => (location.hash = hash), new URL(reply).hash);
  await expect(app.page.getByText('Steak: everyone → Ben')).toBeVisible();
  await owes(app, 'Ben').toHaveText('28.80');
  await finger.doubleTap(app.button('APPLY'), () =>
    app.button('SHARE REPLAY').waitFor(),
  );
  await expect(app.toast).toContainText('Applied');
  await expect(app.id('link')).toBeHidden();
  await owes(app, 'Ben').toHaveText('28.80');
});

test('the review shows what APPLY saves, follows each choice, and scrolls to an open one', async ({
  app,
  device,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const link = await shareBill(app, 'dinner');
  await app.setFormula(1, '30');
  await review(app, await correctInViewer(device, link, 1, '60'));
  await expect(app.id('answer')).toHaveText('36.00');
  await expect(app.button('Take theirs')).not.toBeInViewport();
  await app.press('APPLY');
  await expect(app.button('Take theirs')).toBeInViewport();
  await app.press('Take theirs');
  await expect(app.id('answer')).toHaveText('72.00');
  const reviewed = await app.results().allTextContents();
  await app.press('APPLY');
  await expect(app.button('APPLY')).toBeHidden();
  await expect(app.results()).toHaveText(reviewed);

  await page.reload();
  await app.tab('Replays');
  await app.press(/^Bill split/, 'Undo');
  await expect(app.results().last()).toHaveText('36.00');
});

test('a reply can be declined, applied later, and is then already included', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  await app.press('SAVE');
  const reply = await correctInViewer(device, await app.share(), 1, '100');
  await review(app, reply);
  await app.press('Decline');
  await expect(app.toast).toContainText('Declined');
  await expect(app.button(/^Bill split/)).toContainText('27.00');
  await app.paste(reply);
  await app.press('APPLY');
  await review(app, reply);
  await expect(app.toast).toHaveText('Already included. Nothing changed.');
  await expect(app.results().last()).toHaveText('30.00');
});

test('a recipient with the app adds a line, and takes the owner’s next version', async ({
  app,
  device,
}) => {
  const link = await shareBill(app, 'the picture');
  const friend = await (await device()).start();
  await friend.paste(link);
  await friend.addLine('Wine', '30');
  await apply(app, await friend.share('SEND BACK'));
  await app.setFormula(1, '25');
  await apply(friend, await app.share());
  await expect(friend.results()).toHaveText(
    await app.results().allTextContents(),
  );
  await expect(friend.results().last()).toHaveText('60.00');
});

test('a mail opens its newest link, and unrelated ones are a choice', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  const link = await app.share();
  const [first, second] = [
    await correctInViewer(device, link, 1, '100'),
    await correctInViewer(device, link, 4, '3'),
  ];
  await review(app, `Ana wrote:\n > ${link}\n\nIt was 100: ${first}`);
  await expect(app.id('answer')).toHaveText('30.00');
  await review(app, `${first} and ${second}`);
  await app.press(/Edited copy.*36\.00/);
  await expect(app.id('answer')).toHaveText('36.00');

  await app.press('Back', 'Paste a link');
  await app.copyToClipboard('word '.repeat(200_000));
  await app.press('From clipboard');
  await expect(app.page.getByText(/too long to search/)).toBeVisible();
  await expect(app.field('Link or message')).toHaveValue('');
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
  await expect(app.results().last()).toHaveText('30.00');
  await app.toast.getByRole('button').click();
  await expect(app.results().last()).toHaveText('27.00');
});

test('a reply whose original is not here opens as an edited copy', async ({
  app,
  device,
}) => {
  await app.start();
  await app.sendBill();
  const reply = await correctInViewer(device, await app.share(), 1, '100');
  await app.press('More', 'Delete', 'Delete');
  await app.paste(reply);
  await expect(app.page.getByText(/Edited copy/)).toBeVisible();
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
        await expect(viewer.locator('[data-line] output')).toHaveCount(
          formulas.length,
        );
        await expect(app.results()).toHaveText(
          await viewer.locator('[data-line] output').allTextContents(),
        );
      }
    }
  });
}
