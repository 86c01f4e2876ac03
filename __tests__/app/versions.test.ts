import { deleteReplay } from '../../src/core/library/saving';
import { readLinks } from '../../src/core/link/decode';
import { contentFrom, resultsOf, set } from '../core/support/replays';
import { phone, stored } from './support/phone';
import { newUser } from './support/user';

const BILL = contentFrom(['Rent: 1200', 'Power: 80', 'Total: L1+L2']);
const versionOf = address => readLinks(address).links[0].version;

test('an unchanged Replay is the same link again, and each change descends from the last link', async () => {
  const me = await (await newUser()).create(BILL);
  const first = await me.share();
  expect(await me.share()).toBe(first);
  const second = await me.edit(set('Rent', '1350')).share();
  me.undo();
  expect(versionOf(await me.share()).ancestors).toEqual(
    [second, first].map(link => versionOf(link).id),
  );
});

test('a link that could not be stored is never taken for a later one', async () => {
  const friend = await newUser();
  const me = await (await newUser()).create(BILL);
  await me.restart();
  phone.fault = operation => {
    if (operation === 'setMany') {
      throw new Error('Storage refused');
    }
  };
  await friend.open(await me.share());
  await me.restart();
  phone.fault = () => {};
  await me.edit(set('Rent', '1350')).save().share();
  const questions = await me.take(
    await friend.edit(set('Power', '90')).share(),
    ({ title }) => (title === 'Rent' ? 'mine' : 'theirs'),
  );
  expect([questions.length, resultsOf(me.bill()).pop()]).toEqual([
    2,
    '1,440.00',
  ]);
});

test('the last 300 versions are kept, and go with their Replay', async () => {
  const me = await (await newUser()).create(BILL);
  for (let count = 0; count <= 300; count++) {
    await me.edit(set('Rent', String(count))).share();
  }
  expect(
    stored('snapshot/')
      .map(({ version }) => Number(version.content.lines[0].formula))
      .sort((a, b) => a - b)
      .slice(0, 1),
  ).toEqual([1]);
  expect(versionOf(await me.share()).ancestors).toHaveLength(32);
  expect(deleteReplay(me.state().replays, me.id).snapshots).toEqual({});
});

test('a Replay too big for a link is refused, and no version is kept', async () => {
  const me = await (await newUser()).create(contentFrom(['−'.repeat(11_000)]));
  expect([await me.share(), stored('snapshot/')]).toEqual([null, []]);
});
