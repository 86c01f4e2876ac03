import { encodeFragment } from '../../src/core';
import {
  addPerson,
  removePerson,
  toggledFor,
} from '../../src/core/bill/people';
import { settle } from '../../src/core/bill/settlement';
import { replayLink } from '../../src/core/link/address';
import { readLinks } from '../../src/core/link/decode';
import { compareContents } from '../../src/core/merge/changes';
import { insertLine } from '../../src/core/replay/lines';
import { newLine } from '../../src/core/replay/model';
import {
  add,
  change,
  contentFrom,
  ENGLISH,
  idOf,
  remove,
  resultsOf,
  rowsOf,
  set,
} from '../core/support/replays';
import { record } from './support/phone';
import { newUser } from './support/user';

const BILL = contentFrom([
  'Soup: 10',
  'Fish: 20',
  'Steak: 30',
  'Subtotal: L1+L2+L3',
  'Tip: L4×10%',
  'Total: L4+L5',
]);

let me, a, b;

async function shareWithTwo(content) {
  [a, b, me] = [await newUser(), await newUser(), await newUser()];
  const link = await (await me.create(content)).share();
  await Promise.all([a.open(link), b.open(link)]);
  return link;
}

beforeEach(() => shareWithTwo(BILL));

const total = user => resultsOf(user.bill()).pop();
const reply = (user, ...edits) => user.edit(...edits).share();
const titles = questions => questions.map(question => question.title);
const [mine, theirs] = [() => 'mine', () => 'theirs'];
const wineOnTop = add('Wine', '40', 5);

test('a line that I changed and they removed is kept, and counted', async () => {
  me.edit(set('Fish', '25'));
  expect(await me.take(await reply(a, remove('Fish')), mine)).toMatchObject([
    { title: 'Fish', mine: '25.00', theirs: 'no such line' },
  ]);
  expect(total(me)).toBe('71.50');
});

test('so is one that I removed and they changed', async () => {
  me.edit(remove('Fish'));
  await me.take(await reply(a, set('Fish', '25')), theirs);
  expect(total(me)).toBe('71.50');
});

test('an added line that moves from Total into Subtotal is counted once', async () => {
  await me.take(await reply(a, wineOnTop));
  expect(total(me)).toBe('106.00');
  expect(
    await me.take(
      await reply(a, set('Total', 'L4+L5'), set('Subtotal', 'L1+L2+L3+L6')),
    ),
  ).toEqual([]);
  expect(total(me)).toBe('110.00');
});

test('a change that is taken back, and an addition that is withdrawn, go again', async () => {
  await me.take(await reply(a, set('Fish', '25'), add('Wine', '40')));
  expect(
    await me.take(await reply(a, set('Fish', '20'), remove('Wine'))),
  ).toEqual([]);
  expect(rowsOf(me.bill())).toEqual(rowsOf(BILL));
});

test('an older reply after a newer one is already included', async () => {
  const older = await reply(a, add('Wine', '40'));
  await me.take(await reply(a, set('Wine', '45')));
  expect(await me.take(older)).toBeNull();
  expect(rowsOf(me.bill())).toContain('Wine: 45');
});

test('two corrections of an added line are a choice', async () => {
  await me.take(await reply(a, add('Wine', '40')));
  const second = await me.share();
  await Promise.all([a.take(second), b.take(second)]);
  await me.take(await reply(a, set('Wine', '41')));
  expect(await me.take(await reply(b, set('Wine', '42')), mine)).toMatchObject([
    { title: 'Wine', mine: '41.00', theirs: '42.00' },
  ]);
});

test('their line, renamed by me, comes back to them as one line', async () => {
  await me.take(await reply(a, add('Wine', '40')));
  expect(
    await a.take(await reply(me, change('Wine', { label: 'Rioja' }))),
  ).toEqual([]);
  expect(rowsOf(a.bill())).toEqual(rowsOf(me.bill()));
});

test('their change to a line that I replaced is a choice, and leaves the new line alone', async () => {
  a.edit(set('Fish', '25')).save();
  const link = await reply(me, remove('Fish'), add('Pasta', '14', 1));
  expect(titles(await a.take(link, theirs))).toEqual(['Fish']);
  expect(rowsOf(a.bill())).toEqual(rowsOf(me.bill()));
});

test.each([
  ['mine', '99.00'],
  ['theirs', '99.00'],
  ['both', '132.00'],
])('the same item added twice is a choice: %s', async (choice, sum) => {
  me.edit(add('Wine', '30'));
  expect(
    await me.take(await reply(a, add('wine', '30')), () => choice),
  ).toMatchObject([{ canKeepBoth: true }]);
  expect(total(me)).toBe(sum);
});

test('a new line that uses one that I deleted is a choice', async () => {
  me.edit(remove('Tip'));
  expect(
    titles(await me.take(await reply(a, add('Half tip', 'L5÷2', 6)), theirs)),
  ).toEqual(['Tip']);
  expect(resultsOf(me.bill()).slice(-2)).toEqual(['66.00', '3.00']);
});

test('two terms added to a difference both count', async () => {
  await shareWithTwo(
    contentFrom(['Rent: 100', 'Power: 20', 'Paid: 50', 'Due: L1+L2−L3']),
  );
  const replies = [
    await reply(a, add('Water', '4', 2)),
    await reply(b, add('Gas', '1', 1)),
  ];
  expect([
    await me.take(replies[0]),
    await me.take(replies[1]),
    total(me),
  ]).toEqual([[], [], '75.00']);
});

test('two ways of regrouping the same items are a choice, and never a double count', async () => {
  await shareWithTwo(
    contentFrom(['Soup: 10', 'Fish: 20', 'Wine: 5', 'Total: L1+L2+L3']),
  );
  const regroup = label => [
    content => insertLine(content, newLine({ label, type: 'amount' }), 3),
    change(label, { formula: label === 'Food' ? 'L1+L2' : 'L2+L1' }),
    set('Total', 'L3+L4'),
  ];
  me.edit(...regroup('Food'));
  expect(
    titles(await me.take(await reply(a, ...regroup('Dishes')), theirs)),
  ).toEqual(['How it adds up']);
  expect(total(me)).toBe('35.00');
});

test('a third person keeps both replies', async () => {
  const third = await newUser();
  await third.open(await reply(a, set('Soup', '12')));
  expect(await third.save().take(await reply(b, set('Steak', '33')))).toEqual(
    [],
  );
  expect(total(third)).toBe('71.50');
});

test('the chat link of a bill that I saved and edited opens my copy', async () => {
  const link = await shareWithTwo(BILL);
  const copy = a.edit(set('Fish', '25')).save().id;
  expect([await a.open(link), a.id, total(a)]).toEqual([null, copy, '71.50']);
});

test('a copy that was edited and passed on says what changed', async () => {
  const { original, version } = readLinks(
    await reply(a, set('Steak', '3'), remove('Soup'), add('Tea', '2')),
  ).links[0];
  expect(
    compareContents(original.content, version.content, ENGLISH).summary,
  ).toEqual(['Steak: 30.00 → 3.00', 'Added Tea 2.00', 'Removed Soup 10.00']);
});

test('former values in a link never outrank the version that I kept', async () => {
  const [link] = readLinks(await reply(a, set('Steak', '3'))).links;
  const forged = {
    ...link,
    original: { ...link.original, content: link.version.content },
  };
  const review = (await me.open(replayLink('/', forged)))();
  expect(compareContents(me.bill(), review.after, ENGLISH).summary).toEqual([
    'Steak: 30.00 → 3.00',
  ]);
});

test('a changed link under the id of one that I have is an edited copy', async () => {
  const [link] = readLinks(await me.share()).links;
  const forged = replayLink('/', {
    ...link,
    version: { ...link.version, content: set('Steak', '3')(BILL) },
  });
  const review = (await me.open(forged))();
  expect(compareContents(me.bill(), review.after, ENGLISH).summary).toEqual([
    'Steak: 30.00 → 3.00',
  ]);
  await a.open(forged);
  expect(a.bill().received.original.content).toEqual(BILL);
});

test('without the common ancestor, every difference is a choice', async () => {
  const first = await reply(a, set('Soup', '12'));
  await b.take(first);
  await me.take(await reply(a, set('Soup', '10')));
  expect(
    titles(await me.take(await reply(b, set('Fish', '25')), mine)),
  ).toEqual(['Soup', 'Fish']);
});

test('an APPLY is undone after a restart, and can then be applied again', async () => {
  const link = await reply(a, set('Fish', '25'));
  await me.take(link);
  me.edit(set('Soup', '11'), set('Steak', '31'));
  await me.restart();
  me.undo();
  expect(total(me)).toBe('71.50');
  me.undo();
  expect(rowsOf(me.state().replays.saved[me.id])).toEqual(rowsOf(BILL));
  await me.take(link);
  expect(total(me)).toBe('71.50');
});

test('a merge past 50 lines is refused whole', async () => {
  const fill = name =>
    Array.from({ length: 23 }, (_, n) => add(`${name} ${n}`, String(n)));
  me.edit(...fill('Mine'));
  expect((await me.open(await reply(a, ...fill('Theirs'))))().obstacle).toMatch(
    /would have 52 lines/,
  );
});

describe('people', () => {
  const toggle = (label, name) => content =>
    change(label, {
      for: toggledFor(
        content.lines.find(line => line.id === idOf(content, label)),
        content.people.find(person => person.name === name).id,
      ),
    })(content);
  const leave = name => content =>
    removePerson(
      content,
      content.people.find(person => person.name === name).id,
    );
  const join = name => content => addPerson(content, name);
  const shares = user =>
    settle(user.bill()).people.map(({ name, share }) => `${name} ${share}`);

  beforeEach(() =>
    shareWithTwo(
      toggle('Steak', 'Ana')(['Ana', 'Ben', 'Cleo'].reduce(addPerson, BILL)),
    ),
  );

  test('each person’s parts merge on their own', async () => {
    await me.take(await reply(a, toggle('Steak', 'Ben')));
    expect(await me.take(await reply(b, toggle('Steak', 'Cleo')))).toEqual([]);
    expect(shares(me)).toEqual(['Ana 22.00', 'Ben 22.00', 'Cleo 22.00']);
  });

  test('someone whom I removed and they now use is a choice', async () => {
    me.edit(leave('Cleo'));
    expect(
      await me.take(await reply(a, toggle('Fish', 'Cleo')), theirs),
    ).toMatchObject([{ title: 'Cleo', mine: 'removed' }]);
    expect(shares(me)).toEqual(['Ana 36.67', 'Ben 3.67', 'Cleo 25.66']);
  });

  test('someone whom we both added is one person', async () => {
    me.edit(join('Dev'), toggle('Soup', 'Dev'));
    expect(
      await me.take(await reply(a, join('Dev'), toggle('Fish', 'Dev'))),
    ).toEqual([]);
    expect(shares(me)).toEqual([
      'Ana 33.00',
      'Ben 0.00',
      'Cleo 0.00',
      'Dev 33.00',
    ]);
  });
});

describe('with version 1', () => {
  const l = [
    ['Soup', '10'],
    ['Fish', '20'],
    ['Total', 'L1+L2'],
  ];
  const oldLink = fields =>
    `/r/#${encodeFragment({
      v: 1,
      n: 'Old',
      k: 'bill',
      l,
      r: 1,
      i: 'k3J9xQ2mZa',
      ...fields,
    })}`;
  const sheet = {
    name: 'Old',
    kind: 'bill',
    lines: l.map(([label, formula], n) => ({
      id: `line0${n}`,
      label,
      formula,
    })),
  };
  const time = '2027-01-01T10:00:00.000Z';

  beforeEach(async () => {
    a = await newUser();
    await a.open(oldLink());
    me = await newUser({
      'replay/k3J9xQ2mZa': record({
        ...sheet,
        id: 'k3J9xQ2mZa',
        createdAt: time,
        updatedAt: time,
        origin: 'local',
        sourceId: null,
        received: null,
        applied: [],
        revision: 1,
      }),
      'snapshot/k3J9xQ2mZa.1': record({
        replayId: 'k3J9xQ2mZa',
        revision: 1,
        position: 1,
        sheet,
      }),
    });
    me.id = 'k3J9xQ2mZa';
    me.edit(add('Bread', '3', 0));
  });

  test('an old reply applies, once', async () => {
    const link = oldLink({
      l: [
        ['Soup', '12'],
        ['Tea', '2'],
        ['Total', 'L1+L2'],
      ],
      o: [1, 'abcdef', 3],
    });
    expect([await me.take(link), await me.take(link)]).toEqual([[], null]);
    expect(rowsOf(me.bill())).toEqual([
      'Bread: 3',
      'Soup: 12',
      'Tea: 2',
      'Total: L1+L2+L3',
    ]);
  });

  test('new replies to an old link apply, back and forth', async () => {
    expect(await me.take(await reply(a, set('Fish', '25')))).toEqual([]);
    a.edit(set('Soup', '11'));
    expect(
      await a.take(await reply(me, change('Fish', { label: 'Cod' }))),
    ).toEqual([]);
    expect(await me.take(await a.share())).toEqual([]);
    expect([rowsOf(a.bill()), total(me)]).toEqual([rowsOf(me.bill()), '39.00']);
  });

  test('a later old revision applies to an old copy', async () => {
    a.edit(set('Fish', '25')).save();
    expect(
      await a.take(
        oldLink({
          r: 2,
          l: [['Tea', '2'], ...l.slice(0, 2), ['Total', 'L1+L2+L3']],
        }),
      ),
    ).toEqual([]);
    expect(rowsOf(a.bill())).toEqual([
      'Tea: 2',
      'Soup: 10',
      'Fish: 25',
      'Total: L1+L2+L3',
    ]);
  });
});
