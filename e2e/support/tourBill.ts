import { linkFor } from '../../src/core';

export const LABEL = 'Grilled sea bass and two sides to share';

const NAMES = Array.from(
  { length: 20 },
  (_, index) => `Alexandra Whitmore ${String.fromCharCode(65 + index)}`,
);
const [FIRST, SECOND] = NAMES;

/** The editor's part of the tour, from the list of Replays: a bill for 20 people with long names. */
export async function tourBill(app, stop) {
  await app.press('New Replay');
  await stop('templates');
  await app.press(/^Split by item/, 'Currency: none');
  await stop('bill currencies');
  await app.press('EUR', 'Add people');
  await app.field('Names').fill([...NAMES, 'One too many'].join(', '));
  await app.press('Add');
  await stop('people');
  await app.field('Names').fill('');
  await app.press('Done', 'Paste a list');
  await app
    .field('List')
    .fill(`ROSA'S\n${LABEL} 123456789.12\nWine 38.00\nTOTAL 99.00`);
  await stop('pasted list');
  await app.press('Add 2 lines', /^Formula of L1:/, `For ${FIRST}`);
  await stop('dock with people');
  await app.press(/^Who L1 is for/);
  await app.field(`Parts for ${SECOND}`).fill('99');
  await stop('parts');
  await app.press(`Paid by ${SECOND}`);
  await app.press('Close', /^Type of L1/);
  await stop('type');
  await app.press('Close', 'Functions', 'times');
  await stop('functions, and lines to use');
  await app.press('Hide functions');
  await app.field('Label of L1').focus();
  await stop('label');
  await app.press('Done', 'Paid line by line');
  await stop('payer');
  await app.press(FIRST, 'Sum lines above');
  await stop('sum');
  await app.press('Close', '20 people', `Remove ${FIRST}`);
  await stop('removing a person');
  await app.press('Cancel', 'Close', 'Add below totals', '5', 'Done');
  await app.id(`person-${SECOND}`).getByRole('button').click();
  await stop('who owes what');
  await app.press('SAVE');
  await app.button('Name it').waitFor();
  await stop('first SAVE');

  await app.press('Back');
  await app.paste(
    `/r/#${linkFor({
      name: LABEL,
      people: ['Ana'],
      lines: [{ label: LABEL, formula: '12', for: 'everyone' }],
    })}`,
  );
  await app.press('1 person');
  await stop('people used before');
  await app.press('Close', 'Add a note');
  await app.field('Reason').fill(`${LABEL}, ${LABEL}`);
  await stop('note');
  await app.press('Close');
  await app.setFormula(1, '15');
  await stop('received');
}
