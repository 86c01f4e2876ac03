import cases from '../__tests__/cases/bills.json';
import { expect, KEY_NAMES, test } from './support/app';
import { fingerOn } from './support/touch';

test.use({ hasTouch: true, reducedMotion: 'reduce' });

const caseOf = name => cases.find(each => each.case === name);
const plain = text => text.replace('−', '-').replace(/[^\d.%-]/g, '');

/**
 * Someone with one finger, from the first launch on. Every touch is a tap,
 * except one that types a character. A field is typed into only once it has the focus.
 */
async function personAt(app) {
  const { page } = app;
  await page.goto('/');
  const finger = await fingerOn(page);
  let characters = 0;
  const touch = async locator => {
    await locator.click({ trial: true });
    await finger.tap(locator);
  };
  const person = {
    taps: () => finger.taps - characters,
    touch,
    async tap(...names) {
      for (const name of names) {
        await touch(app.button(name));
      }
    },
    async type(field, text) {
      await field.waitFor();
      if (!(await field.evaluate(input => input.matches(':focus')))) {
        await touch(field);
      }
      await expect(field).toBeFocused();
      await page.keyboard.insertText(text);
    },
    /** A reference is a tap on its line. */
    async formula(formula) {
      for (const [key] of formula.matchAll(/L\d+|./g)) {
        const isReference = key.length > 1;
        await person.tap(
          isReference ? new RegExp(`^Use ${key} `) : KEY_NAMES[key] ?? key,
        );
        characters += Number(!isReference);
      }
    },
    /** Fills the line in the dock. Going from the label to the keypad is a tap, as on a phone. */
    async fill(number, { label, formula }) {
      await person.type(app.field(`Label of L${number}`), label);
      await person.tap(`Enter the formula of L${number}`);
      await person.formula(formula);
    },
    async assign(number, line) {
      const parts = Object.entries(line.for === 'everyone' ? {} : line.for);
      await person.tap(...parts.map(([name]) => `For ${name}`));
      const more = parts.flatMap(([name, count]) =>
        Array(count - 1).fill(`More parts for ${name}`),
      );
      if (more.length > 0) {
        await person.tap(
          new RegExp(`^Who L${number} is for`),
          ...more,
          'Close',
        );
      }
      if (line.paidBy) {
        await person.tap(`Paid by ${line.paidBy}`);
      }
    },
    async start(template, { currency, people, paidBy }) {
      await person.tap('Skip');
      await touch(page.getByRole('tab', { name: 'Replays' }));
      await person.tap('New Replay', template, 'Currency: none', currency);
      if (people) {
        await person.tap('Add people');
        await person.type(app.field('Names'), people.join(', '));
        await person.tap('Done');
      }
      if (paidBy) {
        await person.tap('Who paid?', paidBy);
      }
    },
    /** From the first line on, with NEXT between them. */
    async eachItem(items, enter) {
      for (const [index, item] of items.entries()) {
        await person.tap(index === 0 ? /^Formula of L1:/ : 'NEXT');
        await enter(index + 1, item);
      }
    },
  };
  return person;
}

/** Shares the bill, and opens it as a stranger would. */
async function expectShared(app, person, { results, shares, balances }, most) {
  await person.tap('Done', 'SHARE REPLAY');
  const link = await app.id('link').textContent();
  test
    .info()
    .annotations.push({ type: 'taps', description: `${person.taps()}` });
  expect(person.taps()).toBeLessThanOrEqual(most);

  const viewer = await app.page.context().newPage();
  await viewer.goto(link);
  const outputs = viewer.locator('[data-line] output');
  await expect(outputs).toHaveCount(results.length);
  expect((await outputs.allTextContents()).map(plain)).toEqual(results);
  for (const [name, share] of Object.entries(shares ?? {})) {
    const owes = balances[name].startsWith('-') && balances[name].slice(1);
    const output = viewer.locator(`[data-person="${name}"] output`);
    expect(plain(await output.textContent()), name).toBe(owes || share);
  }
}

for (const [how, most] of [
  ['typed', 90],
  ['pasted', 65],
]) {
  test(`a dinner with its items ${how} takes at most ${most} taps`, async ({
    app,
  }) => {
    test.slow();
    const dinner = caseOf('dinner');
    const { lines } = dinner.bill;
    const items = lines.slice(0, 16);
    const person = await personAt(app);
    await person.start(/^Split by item/, dinner.bill);
    if (how === 'pasted') {
      await app.copyToClipboard(
        items.map(({ label, formula }) => `${label} ${formula}`).join('\n'),
      );
      await person.tap('Paste a list', 'From clipboard', 'Add 16 lines');
    }
    await person.eachItem(items, async (number, item) => {
      if (how === 'typed') {
        await person.fill(number, item);
      }
      await person.assign(number, item);
    });
    await person.tap(/^Formula of L17:/, 'More for L17', 'Insert line below');
    await person.fill(18, lines[17]);
    await person.tap('NEXT');
    await person.fill(19, lines[18]);
    await person.tap(/^Formula of L20:/);
    await person.formula('18%');
    await expectShared(app, person, dinner, most);
  });
}

test('a trip with four payers takes at most 60 taps', async ({ app }) => {
  test.slow();
  const trip = caseOf('trip');
  const person = await personAt(app);
  await person.start(/^Trip/, trip.bill);
  await person.eachItem(trip.bill.lines.slice(0, 9), async (number, item) => {
    await person.fill(number, item);
    await person.assign(number, item);
  });
  await expectShared(app, person, trip, 60);
});

test('a quote takes at most 40 taps', async ({ app }) => {
  const quote = caseOf('quote');
  const person = await personAt(app);
  await person.start(/^Quote/, quote.bill);
  await person.eachItem(quote.bill.lines.slice(0, 4), person.fill);
  await person.tap(/^Formula of L6:/);
  await person.formula('5%');
  await person.tap(/^Formula of L8:/);
  await person.formula('19%');
  await expectShared(app, person, quote, 40);
});
