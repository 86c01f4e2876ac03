import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { deflateRawSync, deflateSync, gzipSync, inflateSync } from 'node:zlib';
import { APP_LINK_BASE, linkAudience } from '../../src/core/link/address';
import { DICTIONARY } from '../../src/core/link/compression';
import {
  decodeLink,
  LINK_PROBLEMS,
  readLinks,
} from '../../src/core/link/decode';
import { encodeFragment } from '../../src/core/link/encode';
import { clip, plainText } from '../../src/core/text';
import cases from '../cases/links.json';

const SITE = 'https://replay.example/';
const DAMAGED = { ok: false, error: 'damaged' };
const bill = cases[0].payload;
const dictionary = readFileSync(`${__dirname}/../cases/link-dictionary.txt`);

const opened = payload => ({ ok: true, payload });
const linkOf = bytes => `${SITE}r/#${bytes.toString('base64url')}`;
/** Written by Node's zlib, so it can hold what the encoder refuses. */
const foreignLink = json => linkOf(deflateSync(JSON.stringify(json)));
const siteLink = payload => `${SITE}r/#${encodeFragment(payload)}`;
const ofSize = bytes => {
  const empty = { v: 1, n: '', k: 'bill', l: [['', '']] };
  const room = bytes - JSON.stringify(empty).length;
  return { ...empty, l: [['', '1'.repeat(room)]] };
};

describe('reading', () => {
  test.each(cases)('$case', ({ text, payload, error }) => {
    expect(decodeLink(text)).toEqual(
      payload ? opened(payload) : { ok: false, error },
    );
    expect(readLinks(text)).toMatchObject(
      payload ? { links: [{}] } : { links: [], problem: LINK_PROBLEMS[error] },
    );
  });

  test.each(['', 'Table #4', `${SITE}r/`, `${SITE}rates#top`, '/r?a b#c'])(
    '%j holds no link',
    text => {
      expect(readLinks(text).problem).toMatch(/no Replay link/);
      expect(decodeLink(text)).toEqual(DAMAGED);
    },
  );

  test.each([
    { v: 0 },
    { v: 1.5 },
    { v: '2' },
    { r: 0 },
    { r: 1.5 },
    { r: null },
    { i: 'short' },
    { i: '../../etc/' },
    { l: [['Bill']] },
    { l: [['Bill', '90', '90']] },
    { o: [0, 2, 3, 4, 5] },
    { o: [51, 2, 3, 4, 5] },
    { o: ['1', 2, 3, 4, 5] },
    { o: ['p7Qa2X', 'p7Qa2X', 3, 4, 5] },
    { n: '😀'.repeat(61) },
  ])('%j is damage', change => {
    expect(decodeLink(foreignLink({ ...bill, ...change }))).toEqual(DAMAGED);
  });

  test('only zlib around well-formed UTF-8 is read', () => {
    const json = JSON.stringify(bill);
    const latin1 = Buffer.from(json, 'latin1');
    expect(decodeLink(linkOf(deflateSync(json)))).toEqual(opened(bill));
    expect(decodeLink(linkOf(deflateSync(latin1)))).toEqual(DAMAGED);
    expect(decodeLink(linkOf(deflateRawSync(json)))).toEqual(DAMAGED);
    expect(decodeLink(linkOf(gzipSync(json)))).toEqual(DAMAGED);
  });

  test('a valid link wins over a newer one, and a newer over a damaged one', () => {
    const newer = foreignLink({ v: 3 });
    expect(decodeLink(`${newer} ${cases[0].text}`)).toEqual(opened(bill));
    expect(decodeLink(`${newer} ${SITE}r/#abc`).error).toBe('newer');
    expect(LINK_PROBLEMS.damaged).toBe('This Replay link is damaged.');
  });

  test('a link survives being quoted twice', () => {
    const quoted = cases[0].text.replace(/.{10}$/, '\r\n> > $&');
    expect(decodeLink(quoted)).toEqual(opened(bill));
  });
});

describe('limits', () => {
  test('32 KiB of JSON is the most that is written or read', () => {
    const full = ofSize(32768);
    expect(decodeLink(siteLink(full))).toEqual(opened(full));
    expect(() => encodeFragment(ofSize(32769))).toThrow('too large');
    expect(decodeLink(foreignLink(ofSize(32769)))).toEqual(DAMAGED);
    expect(decodeLink(foreignLink(ofSize(5e6)))).toEqual(DAMAGED);
  });

  test('only the first 100,000 characters are searched', () => {
    const { text } = cases[0];
    expect(decodeLink(text.padStart(100_000))).toEqual(opened(bill));
    expect(decodeLink(text.padStart(100_001))).toEqual(DAMAGED);
  });

  test.each(['/r#', '/r?', '/r#ePlEokTDI9kx', '%', '\n>', '#'])(
    'a link is found after a flood of %j',
    noise => {
      const flood = noise.repeat(99_000 / noise.length);
      expect(decodeLink(`${flood} ${cases[0].text}`)).toEqual(opened(bill));
    },
  );

  test('the search ends once a text has inflated to 1 MiB', () => {
    const after = count =>
      decodeLink(
        [
          ...Array.from({ length: count }, (_, n) =>
            foreignLink(ofSize(40e3 + 300 * n).l.concat(n)),
          ),
          cases[0].text,
        ].join(' '),
      );
    expect(after(30)).toEqual(opened(bill));
    expect(after(33)).toEqual(DAMAGED);
  });
});

describe('writing', () => {
  const text = maxLength =>
    fc.string({
      maxLength,
      size: 'max',
      unit: fc.oneof(
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        fc.constantFrom('😀', '\ud83d', '\udc00', '"', '\\', '\0', '%', '×'),
      ),
    });
  const payloads = fc
    .array(fc.tuple(text(40), text(30)), {
      minLength: 1,
      maxLength: 50,
      size: 'max',
    })
    .chain(lines =>
      fc.record(
        {
          v: fc.constant(1),
          n: text(60),
          k: fc.constantFrom('general', 'bill'),
          l: fc.constant(lines),
          r: fc.integer({ min: 1 }),
          i: fc.stringMatching(/^[A-Za-z0-9]{10}$/),
          o: fc.uniqueArray(
            fc.oneof(
              fc.integer({ min: 1, max: 50 }),
              fc.stringMatching(/^[A-Za-z0-9]{6}$/),
            ),
            { minLength: lines.length, maxLength: lines.length },
          ),
        },
        { requiredKeys: ['v', 'n', 'k', 'l'] },
      ),
    );

  test('any Replay survives the link, in a form that chats leave whole', () => {
    fc.assert(
      fc.property(payloads, payload => {
        const link = siteLink(payload);
        expect(link).toMatch(/\/r\/#([\w-]{200}\+)*[\w-]{0,199}[A-Za-z0-9]$/);
        expect(decodeLink(link)).toEqual(opened(payload));
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  test('a Replay at every limit survives', () => {
    const l = Array(50).fill(['😀'.repeat(40), '1×'.repeat(100)]);
    const payload = { v: 1, n: '😀'.repeat(60), k: 'general', l };
    expect(decodeLink(siteLink(payload))).toEqual(opened(payload));
  });

  test('the dictionary is the frozen one, and the keys keep their order', () => {
    const { v, n, k, l, r, i } = bill;
    const fragment = encodeFragment({ i, r, l, k, n, v });
    const stream = Buffer.from(fragment, 'base64url');
    expect(Buffer.from(DICTIONARY)).toEqual(dictionary);
    expect(stream.toString('hex', 2, 6)).toBe('44a244c3');
    expect(`${inflateSync(stream, { dictionary })}`).toBe(JSON.stringify(bill));
    expect(fragment.length).toBeLessThanOrEqual(80);
  });

  test.each([0, 1, 4])(
    'every cut and one-character change of case %i is refused or reads the same',
    index => {
      const { payload } = cases[index];
      const fragment = encodeFragment(payload);
      const characters =
        'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_+.';
      const readings = [...fragment]
        .flatMap((_character, at) => [
          fragment.slice(0, at),
          ...['', ...characters].map(
            other => fragment.slice(0, at) + other + fragment.slice(at + 1),
          ),
        ])
        .map(altered => JSON.stringify(decodeLink(`${SITE}r/#${altered}`)));
      expect(new Set(readings)).toEqual(
        new Set([DAMAGED, opened(payload)].map(each => JSON.stringify(each))),
      );
    },
  );
});

test.each([
  [SITE, null],
  ['https://localhost.example/', null],
  ['https://replay.example/a.localhost/', null],
  ['http://127.0.0.1:5180/', 'It opens only on this computer.'],
  ['http://localhost/bills/', 'It opens only on this computer.'],
  ['http://[::1]:5180/', 'It opens only on this computer.'],
  [APP_LINK_BASE, 'It opens only with the app.'],
])('the audience of a link on %s', (base, audience) => {
  expect(linkAudience(base)).toBe(audience);
});

describe('text from a link', () => {
  test('plainText drops controls and direction marks, and keeps emoji whole', () => {
    expect(plainText('Tip\u202e 05\u202c\0\n\u2066\u200f\u061c\x85')).toBe(
      'Tip 05',
    );
    expect(plainText('👩‍👧 עשרה')).toBe('👩‍👧 עשרה');
  });

  test('clip counts code points', () => {
    expect(clip('😀😀😀', 2)).toBe('😀😀');
    expect(clip('a😀😀', 2)).toBe('a😀');
    expect(clip('ab', 5)).toBe('ab');
  });
});
