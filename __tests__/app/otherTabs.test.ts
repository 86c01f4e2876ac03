import { replayDeleted } from '../../src/store/replays/slice';
import { add, contentFrom, rowsOf, set } from '../core/support/replays';
import { phone, stored } from './support/phone';
import { newUser } from './support/user';

/** Each tab's messages wait until `deliver`, as those to a frozen tab do. */
const mockTabs = [];
jest.mock('../../src/services/otherTabs', () => ({
  joinOtherTabs(hear) {
    const tab = { hear, inbox: [] };
    mockTabs.push(tab);
    return {
      tell: news =>
        mockTabs.forEach(other => other !== tab && other.inbox.push(news)),
    };
  },
}));

const written = () => new Promise(setImmediate);

async function deliver() {
  await written();
  mockTabs.forEach(({ hear, inbox }) => inbox.splice(0).forEach(hear));
  await written();
  expect(mockTabs.flatMap(({ inbox }) => inbox)).toEqual([]);
}

let one;
let two;
beforeEach(async () => {
  mockTabs.length = 0;
  [one, two] = [await newUser(), await newUser()];
  await one.create(contentFrom(['Pizza: 20', 'Wine: 10'], { name: 'Dinner' }));
  two.id = one.id;
  await deliver();
});

const storedDrafts = () =>
  stored('draft/')
    .map(({ replay }) => rowsOf(replay).join())
    .sort();

test('edits that cross are merged, alike in both tabs and on disk', async () => {
  one.edit(set('Pizza', '2'));
  await written();
  one.edit(set('Pizza', '25'), add('Cake', '4'));
  two.edit(set('Wine', '11'), add('Tea', '3'));
  await deliver();
  expect(rowsOf(one.bill()).sort()).toEqual([
    'Cake: 4',
    'Pizza: 25',
    'Tea: 3',
    'Wine: 11',
  ]);
  expect(rowsOf(two.bill())).toEqual(rowsOf(one.bill()));
  expect(storedDrafts()).toEqual([rowsOf(one.bill()).join()]);
});

test('where they contradict each other, both are kept and both tabs say so', async () => {
  one.edit(set('Pizza', '25'));
  two.edit(set('Pizza', '30'));
  await deliver();
  expect(rowsOf(two.bill())).toEqual(rowsOf(one.bill()));
  expect(storedDrafts()).toEqual(['Pizza: 25,Wine: 10', 'Pizza: 30,Wine: 10']);
  [one, two].forEach(tab =>
    expect(tab.state().ui.toast.text).toMatch(/kept as the draft “Dinner/),
  );
});

test('a SAVE that crosses an edit keeps the edit', async () => {
  one.edit(set('Pizza', '25'));
  two.edit(set('Wine', '11')).save();
  await deliver();
  [one, two].forEach(tab =>
    expect(rowsOf(tab.bill())).toEqual(['Pizza: 25', 'Wine: 11']),
  );
  expect(storedDrafts()).toEqual(['Pizza: 25,Wine: 11']);
});

test('a deletion that crosses an edit leaves the edit as a draft', async () => {
  one.edit(set('Pizza', '25'));
  two.dispatch(replayDeleted(two.id));
  await deliver();
  expect(storedDrafts()).toEqual(['Pizza: 25,Wine: 10']);
});

test('an edit whose write failed survives what the other tab wrote meanwhile', async () => {
  phone.fault = () => {
    throw new Error('Full');
  };
  one.edit(set('Pizza', '25'));
  await written();
  phone.fault = () => {};
  two.edit(set('Wine', '11'));
  await written();
  mockTabs[0].inbox.splice(0).forEach(mockTabs[0].hear);
  await deliver();
  [one, two].forEach(tab =>
    expect(rowsOf(tab.bill())).toEqual(['Pizza: 25', 'Wine: 11']),
  );
  expect(storedDrafts()).toEqual(['Pizza: 25,Wine: 11']);
});

test('Undo goes back one edit at a time, whichever tab made it', async () => {
  one.edit(set('Pizza', '25'));
  await deliver();
  two.edit(set('Wine', '11'));
  await deliver();
  one.undo();
  expect(rowsOf(one.bill())).toEqual(['Pizza: 25', 'Wine: 10']);
});
