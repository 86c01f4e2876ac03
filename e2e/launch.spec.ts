import { expect, test } from './support/app';
import { dinner, viewerPath } from './support/viewer';

const LINK = viewerPath(dinner).replace('/r/', '/');

const LANDINGS = {
  async '/?action=new'(app, state) {
    await expect(app.button('Basic')).toHaveAttribute('aria-pressed', 'true');
    await app.shows('0');
    await app.press('undo');
    await app.shows(state === 'empty storage' ? '0' : '10');
  },
  async '/?action=split'(app, state) {
    await app.shows(state === 'an open draft' ? '90' : '0');
    await app.keys('8');
    await app.shows('8');
    await expect(app.button('Undo')).toBeHidden();
  },
  async '/?action=converter'(app, state) {
    if (state !== 'the converter owned') {
      await app.press('Unlock Converter', 'Buy Converter, No charge');
    }
    await expect(app.text('ECB · 5 Jan 2027')).toBeVisible();
  },
  async '/?action=tape'(app) {
    await expect(app.page.getByRole('heading', { name: 'Tape' })).toBeVisible();
  },
  async [LINK](app) {
    await expect(app.text('Received')).toBeVisible();
    await expect(app.results().last()).toHaveText('27');
    await app.press('Back');
  },
};

const STATES = {
  async 'empty storage'(app, warm) {
    if (warm) {
      await app.page.goto('/');
      await app.button('Skip').waitFor();
    }
  },
  async 'an open draft'(app) {
    await app.start();
    await app.keys('5+5');
    await app.sendBill();
    await app.setFormula(1, '50');
    await app.press('More');
  },
  async 'the converter owned'(app) {
    await app.start();
    await app.keys('5+5');
    await app.buy('Converter');
  },
};

const arrive = (page, address) =>
  page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);

for (const warm of [false, true]) {
  for (const [state, prepare] of Object.entries(STATES)) {
    for (const [address, landed] of Object.entries(LANDINGS)) {
      const name = address === LINK ? 'a link' : address;
      test(`${name}, ${warm ? 'warm' : 'cold'}, with ${state}`, async ({
        app,
        page,
        baseURL,
      }) => {
        await prepare(app, warm);
        await (warm
          ? arrive(page, address)
          : page.goto('about:blank').then(() => page.goto(address)));
        await landed(app, state);
        expect(page.url()).toBe(`${baseURL}/`);
        if (state === 'an open draft') {
          await app.tab('Replays');
          await expect(app.button(/^Bill split.*15/)).toBeVisible();
        }
      });
    }
  }
}

test('a damaged link says so, with a way back', async ({ app, page }) => {
  await page.goto(LINK.slice(0, -6));
  await expect(app.text('This Replay link is damaged.')).toBeVisible();
  await app.press('Back', 'Try example');
  await app.shows('90');
});
