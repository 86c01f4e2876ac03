import { expect, test as base } from '@playwright/test';

export const KEY_NAMES = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '=': 'equals',
  '%': 'percent',
  '(': 'open bracket',
  ')': 'close bracket',
  '.': 'decimal mark',
  '±': 'change sign',
  '²': 'squared',
  '^': 'to the power of',
  '⌫': 'backspace',
  '◀': 'move left',
  '▶': 'move right',
  C: 'all clear',
};

/** The app as a person uses it: by the names of its controls. */
export function drive(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  // A sheet or dialog that is on its way out no longer counts.
  const staying = page.locator(':not([data-testid=leaving] *)');
  const seen = locator => locator.and(staying).filter({ visible: true });
  const app = {
    page,
    button: name => role('button', name),
    field: name => seen(page.getByLabel(name, { exact: true })),
    text: words => seen(page.getByText(words, { exact: true })),
    id: testId => seen(page.getByTestId(testId)),
    result: page.getByTestId('result'),
    toast: page.getByTestId('toast'),
    line: number => app.id(`line-${number}`),
    results: () => app.id('line-result'),
    labels: () => app.id('line-label'),
    tab: name => role('tab', name).click(),
    async press(...names) {
      for (const name of names) {
        await app.button(name).click();
      }
    },
    keys: keys => app.press(...Array.from(keys, key => KEY_NAMES[key] ?? key)),
    shows: text => expect(app.result).toHaveAttribute('aria-label', text),
    /** The formula as the display shows it. */
    formula: async () => app.id('formula').textContent(),
    /** A first launch, with the guide skipped. */
    async start(mode = 'Basic', address = '/') {
      await page.goto(address);
      await app.press('Skip', mode);
      return app;
    },
    async buy(...titles) {
      await app.tab('Settings');
      await app.press(/^Store/);
      for (const title of titles) {
        await app.press(`Buy ${title}, No charge`);
        await expect(app.button(`Buy ${title}, No charge`)).toBeHidden();
      }
      await app.press('Back');
      await app.tab('Calculator');
    },
    /** From the calculator to the editor of a bill with 20% tip for four. */
    async sendBill(bill = '90') {
      await app.press('Tip', '20%');
      await page.keyboard.press('Escape');
      await app.keys(bill);
      while (Number(await app.id('People').textContent()) < 4) {
        await app.press('More people');
      }
      await app.press('SEND');
    },
    async setFormula(number, keys) {
      await app.press(new RegExp(`^Formula of L${number}:`));
      await app.keys(`C${keys}`);
      await app.press('Done');
    },
    async setLabel(number, label) {
      await app.press(new RegExp(`^Formula of L${number}:`));
      await app.field(`Label of L${number}`).fill(label);
      await app.press('Done');
    },
    /** Adds an item, above the totals. `formula` is typed as text. */
    async addLine(label, formula) {
      await app.press('Add line');
      await app.field(/^Label of L/).fill(label);
      await app.typeFormula(formula);
    },
    /** Chooses from a line's menu, which is in the dock. */
    lineMenu: (number, ...names) =>
      app.press(
        new RegExp(`^Formula of L${number}:`),
        `More for L${number}`,
        ...names,
      ),
    /** `names` has commas between them. */
    async addPeople(names) {
      await app.press(/^(Add people|\d+ (people|person))$/);
      await app.field('Names').fill(names);
      await app.press('Done');
    },
    async typeFormula(formula) {
      await app.press('Type as text');
      await page.getByLabel(/as text$/).fill(formula);
      await page.keyboard.press('Enter');
    },
    async share(name = 'SHARE REPLAY') {
      await app.press(name);
      const link = await app.id('link').textContent();
      await app.press('Done');
      return link;
    },
    async paste(message) {
      await app.tab('Replays');
      await app.press('Paste a link');
      await app.field('Link or message').fill(message);
      await app.press('Open');
    },
    copyToClipboard: text =>
      page.evaluate(value => navigator.clipboard.writeText(value), text),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
  return app;
}

const permissions = ['clipboard-read', 'clipboard-write'];

/** `app` is this device; `device()` makes another. An uncaught error fails the test. */
export const test = base.extend({
  permissions,
  async device({ browser, baseURL, viewport, locale }, provide) {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL,
        viewport,
        locale,
        permissions,
        ...options,
      });
      contexts.push(context);
      return drive(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  async app({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
