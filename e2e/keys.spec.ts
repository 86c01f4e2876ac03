import { drive, expect, test } from './support/app';
import { layoutFaults } from './support/layoutFaults';

test.use({ reducedMotion: 'reduce' });

const STAYING = [...'0123456789', 'decimal mark', 'backspace', 'all clear'];
const OPERATORS = ['plus', 'minus', 'times', 'divided by', 'equals'];

/** Where each control is. It fails on one that a finger could not reach as things stand. */
const placesOf = (page, names, bars) =>
  page.evaluate(
    ([labels, { top = 0, right = 0, bottom = 0, left = 0 }]) =>
      labels.map(label => {
        const element = document.querySelector(
          label === 'result'
            ? '[data-testid=result]'
            : `button[aria-label="${label}"]`,
        );
        const box = element.getBoundingClientRect();
        const reachable =
          box.top >= top &&
          box.left >= left &&
          box.right <= innerWidth - right &&
          box.bottom <= innerHeight - bottom &&
          [box.top + 2, box.bottom - 2].every(y =>
            element.contains(
              document.elementFromPoint(box.left + box.width / 2, y),
            ),
          );
        if (!reachable) {
          throw new Error(`${label} is out of reach`);
        }
        return `${label} ${Math.round(box.left)} ${Math.round(box.top)}`;
      }),
    [names, bars],
  );

const UPRIGHT = { top: 24, bottom: 48 };
const SIDEWAYS = { top: 24, right: 48 };

for (const [width, height, systemBars] of [
  [320, 568, UPRIGHT],
  [360, 640, UPRIGHT],
  [360, 740, UPRIGHT],
  [390, 844, { top: 47, bottom: 34 }],
  [568, 320, SIDEWAYS],
  [640, 360, { top: 24, bottom: 24 }],
  [667, 375, SIDEWAYS],
  [844, 390, { left: 47, right: 47, bottom: 21 }],
  [600, 960, UPRIGHT],
  [1024, 768, { top: 24, bottom: 20 }],
]) {
  for (const [scale, bars] of [
    [1, {}],
    [2, systemBars],
  ]) {
    test(`at ${width}×${height}, ${
      scale > 1 ? 'with system bars and double text' : 'plain'
    }, the keys are in reach and stay put`, async ({ page }) => {
      const app = drive(page);
      await page.setViewportSize({ width, height });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: bars,
      });
      await page.route('**/rates.xml', route => route.abort(), { times: 1 });
      await page.goto(`/?textScale=${scale}`);
      await app.press('Try example');
      await expect(app.id('spotlight')).toBeVisible();
      const home = await placesOf(page, STAYING, bars);
      const check = async (name, others = OPERATORS) => {
        expect(await placesOf(page, STAYING, bars), name).toEqual(home);
        await placesOf(page, [...others, 'result'], bars);
        expect(await page.evaluate(layoutFaults), name).toEqual([]);
      };
      await check('the guide', ['SEND']);

      for (const mode of ['Basic', 'Scientific']) {
        await app.press(mode, 'all clear');
        await page.keyboard.type('1234.56+'.repeat(12));
        await check(mode);
        await page.keyboard.type('(-8)^.5\n');
        await app.shows('Error');
        await check(`${mode} with an error`);
        await page.keyboard.press('Control+c');
        await expect(app.toast).toHaveText('Nothing to copy');
        await check(`${mode} with a message`);
      }

      await app.press('all clear');
      await app.buy('Converter');
      await app.press('Convert');
      await expect(app.button('Retry')).toBeAttached();
      await check('Convert with Retry');
      const [swap] = await placesOf(page, ['Swap'], bars);
      await app.press('Retry');
      await expect(app.text('ECB · 5 Jan 2027')).toBeAttached();
      await check('Convert');
      if (scale === 1) {
        await app.button('Currency').scrollIntoViewIfNeeded();
        expect(await placesOf(page, ['Swap'], bars)).toEqual([swap]);
      }

      await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new Error('The disk is full');
        };
      });
      await app.press('Scientific', '1');
      await expect(page.getByText(/not stored yet/)).toBeVisible();
      await check('a storage notice');
    });
  }
}

test('on a small phone, every other key is behind one toggle', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await app.start();
  await app.press('9', 'square root', 'More keys', 'reciprocal', /^M\+/);
  await app.press('pi', 'undo', /^DEG/, 'times', /^MR/, 'More keys', 'squared');
  expect(await app.formula()).toBe('(1÷√(9))×(1÷√(9))²');
  await expect(app.button('sine in radians')).toBeVisible();
});

test('a message takes no key, and leaves with its screen', async ({ app }) => {
  await app.start();
  await app.press('8', /^M\+/, 'all clear');
  await app.button(/^MR/).click({ delay: 800 });
  await expect(app.toast).toHaveText('M1 cleared');
  await app.keys('0.5=');
  await app.shows('0.5');
  await app.tab('Tape');
  await app.press(/^More for 8/, 'Delete');
  await expect(app.toast).toContainText('Deleted 1 calculation');
  await app.tab('Calculator');
  expect(await app.toast.count()).toBe(0);
  await app.tab('Tape');
  expect(await app.toast.count()).toBe(0);
});
