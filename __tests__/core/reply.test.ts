import fc from 'fast-check';
import { decodeLink } from '../../src/core';
import { newReplay, receive } from '../../src/core/library/replay';
import { replayLink } from '../../src/core/link/address';
import { payloadOf } from '../../src/core/link/packing';
import {
  changeLine,
  insertLine,
  moveLine,
  removeLine,
} from '../../src/core/replay/lines';
import { newLine } from '../../src/core/replay/model';

const ENGLISH = { decimal: '.', group: ',' };

const shared = {
  ...newReplay({
    name: 'Dinner',
    kind: 'bill',
    lines: [
      newLine('Soup', '10'),
      newLine('Fish', '20'),
      newLine('Total', 'L1+L2'),
      newLine('Each', 'L3/2'),
    ],
  }),
  revision: 1,
};

const send = replay =>
  receive(decodeLink(replayLink('billcalc://', payloadOf(replay))).payload);
const edit = (replay, ...changes) => ({
  ...replay,
  lines: changes.reduce((lines, change) => change(lines), replay.lines),
});
const find = (lines, label) => lines.findIndex(line => line.label === label);
const set = (label, change) => lines =>
  changeLine(
    lines,
    lines[find(lines, label)].id,
    typeof change === 'string' ? { formula: change } : change,
  );
const remove = label => lines => removeLine(lines, find(lines, label));
const addItem = (label, formula) => lines => {
  const at = find(lines, 'Total');
  const longer = insertLine(lines, at, newLine(label, formula));
  return set('Total', `${longer[at + 1].formula}+L${at + 1}`)(longer);
};
const textOf = replay =>
  replay.lines.map(({ label, formula }) => `${label} ${formula}`).join('; ');

function review(
  original,
  sender,
  choices = {},
  snapshot = original.received ? null : shared,
) {
  const incoming = send(sender);
  return reviewReply(
    { link: incoming.received, incoming, original, snapshot },
    choices,
    ENGLISH,
  );
}
const reply = (...changes) => edit(send(shared), ...changes);
const applyAll = (original, ...replies) =>
  replies.reduce((mine, sender) => review(mine, sender).apply(), original);
const chooseAll = (conflicts, side) =>
  Object.fromEntries(conflicts.map(({ key }) => [key, side]));

test('the review shows each change, old to new, and renumbering is none', () => {
  const { changes } = review(
    shared,
    reply(
      lines => insertLine(lines, 0, newLine('Note', '1')),
      set('Fish', '25'),
      lines => moveLine(lines, 4, 1),
    ),
  );
  expect(changes.lines).toEqual([
    {
      tags: ['Added'],
      remark: 'No other line uses this one.',
      oldResult: null,
    },
    { tags: ['Moved'], remark: null, oldResult: '15' },
    { tags: [], remark: null, oldResult: null },
    { tags: ['Changed'], remark: 'Was 20', oldResult: '20' },
    { tags: [], remark: null, oldResult: '30' },
  ]);
  expect(review(shared, reply(remove('Each'))).changes.removed).toMatchObject([
    { label: 'Each', result: '15' },
  ]);
});

test('separate corrections and additions all survive', () => {
  const merged = applyAll(
    shared,
    reply(set('Soup', '12')),
    reply(addItem('Wine', '30')),
    reply(addItem('Cake', '8')),
  );
  expect(textOf(merged)).toBe(
    'Soup 12; Fish 20; Cake 8; Wine 30; Total L1+L2+L4+L3; Each L5/2',
  );
});

test('a corrected addition is not added twice, and a stale copy does not undo the correction', () => {
  const first = reply(addItem('Wine', '30'));
  const merged = applyAll(
    shared,
    first,
    edit(first, set('Wine', '32')),
    edit(first, set('Soup', '11')),
  );
  expect(textOf(merged)).toBe(
    'Soup 11; Fish 20; Wine 32; Total L1+L2+L3; Each L4/2',
  );
});

test('an addition that the owner removed stays removed', () => {
  const first = reply(addItem('Wine', '30'));
  const mine = edit(
    applyAll(shared, first),
    remove('Wine'),
    set('Total', 'L1+L2'),
  );
  expect(textOf(applyAll(mine, edit(first, set('Soup', '11'))))).toBe(
    'Soup 11; Fish 20; Total L1+L2; Each L3/2',
  );
});

test.each([
  ['the same field', set('Fish', '21'), set('Fish', '22'), ['21', '22']],
  [
    'the same term of a sum',
    set('Total', 'L1+L1'),
    set('Total', 'L1+L4'),
    ['Soup + Soup', 'Soup + Each'],
  ],
  [
    'a line that they removed',
    set('Each', 'L3/3'),
    remove('Each'),
    ['Total /3', 'no such line'],
  ],
  [
    'a line that I removed',
    remove('Each'),
    set('Each', 'L3/3'),
    ['no such line', 'Total /3'],
  ],
])('changing %s is a choice', (_, myChange, theirChange, [mine, theirs]) => {
  const [original, sender] = [edit(shared, myChange), reply(theirChange)];
  const { conflicts, obstacle } = review(original, sender);
  expect(conflicts).toMatchObject([{ mine, theirs }]);
  expect(obstacle).toMatch(/^Choose/);
  expect(
    textOf(review(original, sender, chooseAll(conflicts, 'mine')).apply()),
  ).toBe(textOf(original));
  expect(
    textOf(review(original, sender, chooseAll(conflicts, 'theirs')).apply()),
  ).toBe(textOf(sender));
});

test('a field that the reply left alone keeps its value, and the review says so', () => {
  const { kept, outcome, conflicts } = review(
    edit(shared, set('Soup', '15')),
    reply(set('Fish', '25')),
  );
  expect(conflicts).toEqual([]);
  expect(kept).toMatchObject([{ title: 'Soup', mine: '15', theirs: '10' }]);
  expect(outcome.map(line => line.result)).toEqual(['15', '40', '20']);
});

test('applying a reply again changes nothing, whatever came between', () => {
  const sender = reply(set('Fish', '25'));
  const later = edit(applyAll(shared, sender), set('Fish', '20'));
  expect(review(later, sender)).toMatchObject({
    alreadyApplied: true,
    conflicts: [],
  });
  expect(applyAll(later, sender)).toBe(later);
});

test('without the snapshot, lines match by label and every difference is a choice', () => {
  const sender = reply(addItem('Wine', '30'), set('Soup', '12'));
  const { conflicts, hasBase } = review(shared, sender, {}, null);
  expect([hasBase, conflicts.map(conflict => conflict.title)]).toEqual([
    false,
    ['Wine', 'Soup', 'Total'],
  ]);
  expect(
    textOf(
      review(shared, sender, chooseAll(conflicts, 'theirs'), null).apply(),
    ),
  ).toBe(textOf(sender));
});

test('a merge past 50 lines is refused whole', () => {
  const fill = lines => [
    ...lines,
    ...Array.from({ length: 24 }, () => newLine('', '1')),
  ];
  expect(review(edit(shared, fill), reply(fill)).obstacle).toMatch(
    /would have 52 lines/,
  );
});

test('a newer revision merges into a saved copy, whose next reply refers to it', () => {
  const friend = reply(addItem('Wine', '30'));
  const second = {
    ...applyAll(shared, friend, reply(addItem('Cake', '8'))),
    revision: 2,
  };
  const updated = applyAll(edit(friend, set('Soup', '11')), second);
  expect(textOf(updated)).toBe(
    'Soup 11; Fish 20; Cake 8; Wine 30; Total L1+L2+L4+L3; Each L5/2',
  );
  expect(payloadOf(updated)).toMatchObject({
    r: 2,
    i: shared.id,
    o: [1, 2, 3, 4, 5, 6],
  });
  expect(textOf(review(second, updated, {}, second).apply())).toBe(
    textOf(updated),
  );
});

describe('for any edits', () => {
  const change = fc
    .tuple(fc.nat(4), fc.nat(), fc.nat(20))
    .map(([kind, a, b]) => lines => {
      const at = a % lines.length;
      return [
        () =>
          changeLine(lines, lines[at].id, {
            formula:
              b % 2 ? String(b) : `L${(b % lines.length) + 1}+L${at + 1}`,
          }),
        () => changeLine(lines, lines[at].id, { label: `Item ${b}` }),
        () => insertLine(lines, at, newLine('New', String(b))),
        () => (lines.length > 1 ? removeLine(lines, at) : lines),
        () => moveLine(lines, at, b % lines.length),
      ][kind]();
    });
  const changes = fc.array(change, { maxLength: 6 });
  const check = property =>
    fc.assert(fc.property(changes, changes, property), {
      seed: 6,
      numRuns: 300,
    });

  test('a reply to an unchanged Replay makes it the reply', () =>
    check(theirs => {
      const sender = reply(...theirs);
      expect(review(shared, sender).conflicts).toEqual([]);
      expect(textOf(applyAll(shared, sender))).toBe(textOf(sender));
    }));

  test('a reply with no changes leaves mine as it is', () =>
    check(mine => {
      const original = edit(shared, ...mine);
      expect(textOf(applyAll(original, reply()))).toBe(textOf(original));
    }));

  test('no added line is lost or doubled', () =>
    check((mine, theirs) => {
      const [original, sender] = [edit(shared, ...mine), reply(...theirs)];
      const added = replay =>
        replay.lines
          .map(({ id }) => id)
          .filter(
            id =>
              !id.startsWith('#') && !shared.lines.some(line => line.id === id),
          );
      expect(added(applyAll(original, sender)).sort()).toEqual(
        [...added(original), ...added(sender)].sort(),
      );
    }));

  test('a newer revision makes an untouched copy the same', () =>
    check(mine => {
      const second = { ...edit(shared, ...mine), revision: 2 };
      expect(textOf(applyAll(send(shared), second))).toBe(textOf(second));
    }));
});
