import { deflateSync } from 'node:zlib';
import { decodeLink, linkFor } from '../../src/core';
import { contentOfBill } from '../../src/core/bill/plainBill';
import { newShortId } from '../../src/core/ids';
import { linkTo, newReplay, receive } from '../../src/core/library/replay';
import { replayLink } from '../../src/core/link/address';
import { readLinks } from '../../src/core/link/decode';
import {
  bindContent,
  renameLines,
  renamePeople,
} from '../../src/core/merge/sides';
import { unbind } from '../../src/core/replay/binding';
import { tipTemplate } from '../../src/core/replay/templates';
import bills from '../cases/bills.json';
import vectors from '../cases/links-2.json';
import { add, set } from './support/replays';

const SITE = 'https://replay.example/';
const foreignLink = json =>
  `/r/#${deflateSync(JSON.stringify(json)).toString('base64url')}`;
const fragmentOf = content =>
  replayLink('', linkTo(newReplay(content))).slice('r/#'.length);
const picture = decodeLink(`/r/#${linkFor(bills[0].bill)}`).payload;

test.each(vectors)('$case', ({ text, payload, error }) => {
  expect(decodeLink(text)).toEqual(
    payload ? { ok: true, payload } : { ok: false, error },
  );
});

test('SEND’s bill and a dinner that was typed in keep to their budgets', () => {
  expect(
    fragmentOf(tipTemplate('987654321.99', 18, 17)).length,
  ).toBeLessThanOrEqual(110);
  const dinner = bindContent(contentOfBill(bills[1].bill));
  const freshIds = list => new Map(list.map(({ id }) => [id, newShortId()]));
  const typed = renamePeople(
    renameLines(dinner, freshIds(dinner.lines)),
    freshIds(dinner.people),
  );
  expect(
    fragmentOf({ ...typed, lines: unbind(typed.lines) }).length,
  ).toBeLessThanOrEqual(700);
});

const forFirst = cell => ({ f: [cell, ...picture.f.slice(1)] });

test.each([
  ['a part for a person who is not there', forFirst([5])],
  ['a person twice in a line', forFirst([1, [1, 2]])],
  ['parts of 0', forFirst([[1, 0]])],
  ['parts of 1E9', forFirst([[1, 1e9]])],
  ['half a part', forFirst([[1, 1.5]])],
  ['no parts at all', forFirst([])],
  ['21 people', { p: Array.from({ length: 21 }, (_, n) => `P${n}`) }],
  ['a name of 21 code points', { p: ['😀'.repeat(21), 'B', 'C', 'D'] }],
  ['an empty name', { p: ['\u202e', 'B', 'C', 'D'] }],
  ['a payer who is not there', { b: 5 }],
  ['an answer that is not there', { s: 10 }],
  ['absurd decimals', { c: ['EUR', 1e9] }],
  ['negative decimals', { c: ['EUR', -1] }],
  ['markup for a currency', { c: ['<b>', 2] }],
  ['a column that is too short', { t: 'an' }],
  ['an unknown type', { t: 'aaaaaaaaz' }],
  ['one id twice', { d: 'a a c d e f g h i' }],
  ['an id that every object has', { q: 'constructor b c d' }],
  ['a note of 81 code points', { m: ['a', 'b'.repeat(80)] }],
  [
    'former values that are damaged',
    { o: 'abc', w: { n: '', k: 'bill', l: [['', '1']], b: 1 } },
  ],
])('%s is damage', (_, change) => {
  expect(decodeLink(foreignLink({ ...picture, ...change }))).toEqual({
    ok: false,
    error: 'damaged',
  });
});

test('a key that this reader does not know needs a newer version', () => {
  expect(decodeLink(foreignLink({ ...picture, z: 1 })).error).toBe('newer');
});

describe('a reply', () => {
  const original = linkTo(newReplay(contentOfBill(bills[0].bill)));
  const replyTo = (link, edit, note) => {
    const replay = receive(link);
    return linkTo({ ...replay, ...edit(replay) }, undefined, note);
  };
  const first = replyTo(original, set('Steak', '26'), {
    name: 'Cleo',
    reason: 'Menu price',
  });
  const second = replyTo(first, add('Tea', '3'));
  const address = link => replayLink(SITE, link);

  test('carries its note, its ancestors and the former values, also when passed on', () => {
    expect(readLinks(address(first)).links).toEqual([first]);
    expect(readLinks(address(second)).links[0]).toMatchObject({
      original: { id: original.version.id, content: original.version.content },
      version: { ancestors: [first.version.id, original.version.id] },
    });
    expect(replyTo(first, content => content)).toBe(first);
  });

  test('goes without its former values rather than not at all', () => {
    const long = linkTo(
      newReplay(
        set('Steak', '1−'.repeat(4500) + '1')(original.version.content),
      ),
    );
    expect(
      readLinks(address(replyTo(long, add('Tea', '3')))).links[0].original,
    ).toEqual({ id: long.version.id, content: null });
  });

  test('is what a mail opens, wherever the quoted original stands', () => {
    for (const order of [
      [original, second, first],
      [second, original, second],
    ]) {
      expect(readLinks(order.map(address).join('.\n\nAna wrote:\n> '))).toEqual(
        { links: [second], problem: null },
      );
    }
  });

  test('beside an unrelated one is a choice, and beside a damaged one a warning', () => {
    const other = replyTo(original, set('Wine', '40'));
    expect(readLinks(`${address(first)}, ${address(other)}`).links).toEqual([
      first,
      other,
    ]);
    expect(
      readLinks(`${address(first).slice(0, -9)}. ${address(original)}`),
    ).toEqual({
      links: [original],
      problem: expect.stringMatching(/^Another link .* damaged/),
    });
  });
});
