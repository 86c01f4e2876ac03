export const centreOf = async locator => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** A finger on a touch screen, which counts its taps. */
export async function fingerOn(page) {
  const devtools = await page.context().newCDPSession(page);
  // The events carry their own clock, so a busy machine cannot stretch a double tap.
  let clock = Date.now();
  const send = (type, afterMs, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (clock += afterMs) / 1000,
    });
  const tapAt = async (point, afterMs) => {
    await send('touchStart', afterMs, point);
    await send('touchEnd', 40);
    finger.taps++;
  };
  const pause = () => Math.max(600, Date.now() - clock);
  const finger = {
    taps: 0,
    tapAt,
    async tap(...locators) {
      for (const locator of locators) {
        await locator.scrollIntoViewIfNeeded();
        await tapAt(await centreOf(locator), pause());
      }
    },
    /** `between` waits for what the first tap brings. */
    async doubleTap(locator, between = async () => {}) {
      await locator.scrollIntoViewIfNeeded();
      const point = await centreOf(locator);
      await tapAt(point, pause());
      await between();
      await tapAt({ x: point.x + 3, y: point.y - 2 }, 120);
    },
    /** It may rest before it moves, and wait for something before it lets go. */
    async drag(from, by, { holdMs = 0, until = async () => {} } = {}) {
      await send('touchStart', pause(), from);
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= 10; step++) {
        const [x, y] = [(by.x * step) / 10, (by.y * step) / 10];
        await send('touchMove', 16, { x: from.x + x, y: from.y + y });
      }
      await until();
      await send('touchEnd', 16);
    },
    /** Two thumbs: the second is down before the first is up. */
    async roll(first, second) {
      const [one, two] = [
        { ...(await centreOf(first)), id: 1 },
        { ...(await centreOf(second)), id: 2 },
      ];
      await send('touchStart', pause(), one);
      await send('touchStart', 30, one, two);
      await send('touchEnd', 30, one);
      await send('touchEnd', 30);
    },
    async hold(point) {
      await send('touchStart', pause(), point);
      await page.waitForTimeout(700);
      await send('touchEnd', 700);
    },
  };
  return finger;
}
