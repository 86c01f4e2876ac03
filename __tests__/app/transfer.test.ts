import { addPerson } from '../../src/core/bill/people';
import { newReplay } from '../../src/core/library/replay';
import { keepVersion } from '../../src/core/library/versions';
import { exportText } from '../../src/core/transfer/file';
import { libraryChanged, replayDeleted } from '../../src/store/replays/slice';
import { exportReplays, importReplays } from '../../src/store/replays/transfer';
import { contentFrom, rowsOf, set } from '../core/support/replays';
import released from '../fixtures/released-1/storage.json';
import { phone, record } from './support/phone';
import { newUser } from './support/user';

const PRO = { 'entitlements/current': record(['replay_pro']) };
const bill = (name = 'Dinner') =>
  contentFrom(['Pizza: 20', 'Wine: 10', 'Total: L1+L2'], { name });
const later = () => new Promise(resume => setTimeout(resume, 3));

async function userWith(names, records = PRO) {
  const user = await newUser(records);
  for (const name of names) {
    await user.create(bill(name));
    await later();
  }
  return user;
}

async function exported(user) {
  const { fileName } = await user.dispatch(exportReplays(() => {}));
  return phone.files[`/cache/${fileName}`];
}

const bringIn = (user, text) => user.dispatch(importReplays(text, () => {}));
const recordsOf = user => ({ ...user.state().replays, history: null });
const savedNames = user =>
  Object.values(user.state().replays.saved)
    .map(({ name }) => name)
    .sort();

test('own, received and edited Replays, drafts and versions arrive as they were, and last', async () => {
  const friend = await userWith(['Their taxi']);
  const old = await userWith(['Café | 🍕 link=x', '']);
  old.edit(content => addPerson(content, 'Ana'));
  await old.share();
  old.edit(set('Wine', '12'));
  await old.open(await friend.share());
  old.save();
  await friend.create(bill('Their lunch'));
  await old.open(await friend.share());
  old.edit(set('Pizza', '21')).save();
  await old.share();
  await friend.create(bill('Only opened'));
  await old.open(await friend.share());

  const before = old.state().replays;
  const text = await exported(old);
  expect(old.state().replays).toBe(before);
  expect(phone.shared).toMatchObject([
    { url: expect.stringMatching(/\.txt$/), type: 'text/plain' },
  ]);

  const fresh = await newUser(PRO);
  expect(await bringIn(fresh, text)).toMatchObject({
    added: 4,
    drafts: 2,
    faults: [],
  });
  await fresh.restart();
  expect(recordsOf(fresh)).toEqual(recordsOf(old));

  phone.writes = [];
  expect(await bringIn(fresh, text)).toMatchObject({
    added: 0,
    drafts: 0,
    kept: 4,
  });
  expect(phone.writes).toEqual([]);
});

test('what the first release stored arrives as it was', async () => {
  const old = await newUser(released);
  const text = await exported(old);
  const fresh = await newUser(PRO);
  expect(await bringIn(fresh, text)).toMatchObject({ faults: [] });
  const { saved, drafts, snapshots } = old.state().replays;
  expect(fresh.state().replays).toMatchObject({ saved, drafts });
  expect(Object.keys(fresh.state().replays.snapshots).sort()).toEqual(
    Object.keys(snapshots).sort(),
  );
});

test('a reply to a link from the old phone applies on the new one, without a question', async () => {
  const [old, friend] = [await userWith(['Dinner']), await newUser()];
  await friend.open(await old.share());
  friend.edit(set('Wine', '14'));
  await friend.share();
  const reply = await friend.edit(set('Wine', '15')).share();
  old.edit(set('Pizza', '22')).save();
  const text = await exported(old);

  const fresh = await newUser();
  await bringIn(fresh, text);
  expect(await fresh.take(reply)).toEqual([]);
  expect(fresh.bill().origin).toBe('local');
  expect(rowsOf(fresh.bill())).toEqual([
    'Pizza: 22',
    'Wine: 15',
    'Total: L1+L2',
  ]);
});

test('nothing newer or unsaved is overwritten, and an update can be undone after a restart', async () => {
  const old = await userWith(['Dinner']);
  const first = await exported(old);
  old.edit(set('Wine', '11')).save();
  const second = await exported(old);
  expect(await bringIn(old, first)).toMatchObject({ kept: 1, updated: 0 });
  expect(rowsOf(old.bill())).toContain('Wine: 11');

  const fresh = await newUser();
  fresh.id = old.id;
  await bringIn(fresh, first);
  fresh.edit(set('Pizza', '5'));
  expect(await bringIn(fresh, second)).toMatchObject({ kept: 1, updated: 0 });
  fresh.undo();
  expect(await bringIn(fresh, second)).toMatchObject({ updated: 1 });
  expect(rowsOf(fresh.bill())).toContain('Wine: 11');
  await fresh.restart();
  fresh.undo();
  expect(rowsOf(fresh.bill())).toContain('Wine: 10');
});

test('the free limit takes the latest, and leaves the others with their unsaved edits', async () => {
  const old = await userWith(['A']);
  old.edit(set('Wine', '1'));
  await old.create(bill('B'));
  await later();
  await old.create(bill('C'));
  const text = await exported(old);

  const fresh = await userWith(['Mine'], {});
  expect(await bringIn(fresh, text)).toMatchObject({
    added: 2,
    drafts: 0,
    left: [{ name: 'A' }],
  });
  expect(savedNames(fresh)).toEqual(['B', 'C', 'Mine']);
  fresh.dispatch(replayDeleted(fresh.id));
  expect(await bringIn(fresh, text)).toMatchObject({
    added: 1,
    drafts: 1,
    left: [],
  });
});

test('imported versions never push out those of this phone', async () => {
  const withVersions = async (replayId, count) => {
    const user = await userWith(['Dinner']);
    const library = Array.from({ length: count }).reduce(
      (sum, _, index) =>
        keepVersion(
          sum,
          replayId,
          { id: `v${index}`, ancestors: [], content: bill() },
          'original',
        ),
      user.state().replays,
    );
    user.dispatch(libraryChanged(library));
    return user;
  };
  const text = await exported(await withVersions('oldoldold1', 10));
  const fresh = await withVersions('newnewnew1', 298);
  await bringIn(fresh, text);
  const keys = Object.keys(fresh.state().replays.snapshots);
  expect(keys).toHaveLength(300);
  expect(keys.filter(key => key.startsWith('old'))).toEqual([
    'oldoldold1.v8',
    'oldoldold1.v9',
  ]);
});

test('a Replay that is too big for a link is named, and the rest go out', async () => {
  const old = await userWith(['Small']);
  await old.create(
    contentFrom(Array(50).fill(`${'1+'.repeat(400)}1`), { name: 'Huge' }),
  );
  expect(await old.dispatch(exportReplays(() => {}))).toMatchObject({
    tooBig: ['Huge'],
  });
  expect(await bringIn(old, await exported(old))).toMatchObject({
    kept: 1,
    faults: [],
  });
});

describe('a file of three', () => {
  let text;
  beforeAll(async () => {
    text = await exported(await userWith(['A', 'B', 'C']));
  });

  test.each([
    [
      'Windows line ends and a byte-order mark',
      all => `\ufeff${all.replaceAll('\n', '\r\n')}`,
    ],
    ['old Mac line ends', all => all.replaceAll('\n', '\r')],
    ['indents and blank lines', all => all.replaceAll('\n', ' \n\n\t')],
    ['a message around it', all => `Hi,\n\n${all}\nSent from my phone`],
    ['no heading', all => all.slice(all.indexOf('saved '))],
    ['itself twice', all => all + all],
  ])('reads with %s', async (_, change) => {
    const fresh = await newUser();
    expect(await bringIn(fresh, change(text))).toMatchObject({
      added: 3,
      left: [],
      faults: [],
    });
  });

  test.each([
    ['link', line => line.replace(/(#.{20})./, '$1')],
    ['date', line => line.replace(/updated=\d{4}-\d\d/, 'updated=2027-19')],
    ['first word', line => line.slice(1)],
  ])(
    'with a damaged %s names the line, and the rest come in',
    async (_, damage) => {
      const fresh = await newUser();
      const { faults } = await bringIn(
        fresh,
        text.replace(/^.*\| B$/m, damage),
      );
      expect(faults).toEqual(['Line 4 (“B”) is damaged.']);
      expect(savedNames(fresh)).toEqual(['A', 'C']);
    },
  );

  test('that was cut short says so', async () => {
    const cut = text.split('\n').slice(0, 4).join('\n');
    expect(await bringIn(await newUser(), cut)).toMatchObject({
      added: 2,
      faults: ['The text is incomplete: it lacks 1 line.'],
    });
  });

  test('that storage refuses is not reported as safe', async () => {
    const fresh = await newUser();
    phone.fault = () => {
      throw new Error('Full');
    };
    expect((await bringIn(fresh, text)).faults[0]).toMatch(/^Not stored yet/);
    phone.fault = () => {};
    await fresh.restart();
  });

  test.each([
    [() => 'billcalc://r/#abc', /no exported Replays/],
    [() => text.replace('export 1', 'export 2'), /newer version/],
    [() => exportText(Array(20_001).fill(text.split('\n')[2])), /up to 20,000/],
  ])('is refused before any link is read: %#', async (source, words) => {
    const onProgress = jest.fn();
    const { refusal } = await (
      await newUser()
    ).dispatch(importReplays(source(), onProgress));
    expect(refusal).toMatch(words);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

test('1,000 Replays go out and come in with progress, in one write', async () => {
  const old = await newUser(PRO);
  const replays = Array.from({ length: 1000 }, () => newReplay(bill()));
  const saved = Object.fromEntries(replays.map(replay => [replay.id, replay]));
  old.dispatch(libraryChanged({ ...old.state().replays, saved }));
  const text = await exported(old);

  const fresh = await newUser(PRO);
  await later();
  phone.writes = [];
  const onProgress = jest.fn();
  await fresh.dispatch(importReplays(text, onProgress));
  expect(onProgress).toHaveBeenLastCalledWith({ done: 950, total: 1000 });
  expect(phone.writes.map(keys => keys.length)).toEqual([1000]);
  expect(fresh.state().replays.saved).toEqual(saved);
});
