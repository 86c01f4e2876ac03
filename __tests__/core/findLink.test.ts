import fc from 'fast-check';
import { decodeLink } from '../../src/core';
import { findFragments } from '../../src/core/link/find';
import cases from '../cases/links.json';

const { text: link } = cases.find(
  each => each.case === '50 lines, with + breaks',
);
const { text: short } = cases[0];
const opened = decodeLink(link);

const cut = (text, width, joiner) =>
  text.match(new RegExp(`.{1,${width}}`, 'g')).join(joiner);

/** RFC 2045, with a soft break after every 20 characters of the original. */
const quotedPrintable = text =>
  text
    .split('\n')
    .map(line =>
      cut(line, 20, '\0').replace(/[^\0 -<>-~]/gu, character =>
        Buffer.from(character)
          .toString('hex')
          .toUpperCase()
          .replace(/../g, '=$&'),
      ),
    )
    .join('\r\n')
    .replaceAll('\0', '=\r\n');

const FORMS = {
  'an indented quote': `  > ${cut(link, 70, '\r\n  > ')}`,
  'a quote in a quote': cut(link, 70, ' \n\t> > '),
  'quoted-printable': quotedPrintable(`Grüße\n${link}\nAna`),
  'quoted-printable with a query': quotedPrintable(
    link.replace('#', '?id=23#'),
  ),
  'quoted-printable of a quote': quotedPrintable(cut(link, 70, '\n> ')),
  'quoted-printable of zero-width spaces': quotedPrintable(
    cut(link, 7, '\u200b'),
  ),
  'a query that looks quoted-printable': link.replace('#', '?id=23&a=20#'),
  'zero-width spaces': cut(link, 3, '\u200b'),
  'soft hyphens': cut(link, 3, '\u00ad'),
  'encoded soft hyphens': encodeURIComponent(cut(link, 9, '\u00ad')),
  Markdown: link.replace(/[_+#.-]/g, '\\$&'),
  'encoding twice': `https://out.example/?u=${encodeURIComponent(
    encodeURIComponent(link),
  )}&x=1`,
  'a break inside an escape': cut(encodeURIComponent(link), 2, '\n'),
  'a break before #': link.replace('#', '\r\n> #'),
  'a break after every character': cut(link, 1, '\n'),
};

test.each(Object.entries(FORMS))('a link is found once under %s', (_, text) => {
  expect(opened.ok).toBe(true);
  expect(decodeLink(text)).toEqual(opened);
  expect(findFragments(text)).toHaveLength(1);
});

test('each link of a mail gives one fragment, in order', () => {
  const mail = [
    short,
    'Table #4',
    short.slice(0, -9),
    FORMS['an indented quote'],
  ].join('\n');
  expect(
    findFragments(mail).map(fragment => decodeLink(`/r/#${fragment}`)),
  ).toEqual([decodeLink(short), { ok: false, error: 'damaged' }, opened]);
  expect(findFragments('see /r/ #4, or /other/#top')).toEqual([]);
});

test('an altered link opens as itself or not at all', () => {
  const original = decodeLink(short);
  fc.assert(
    fc.property(
      fc.nat(short.length),
      fc.nat(2),
      fc.constantFrom(
        '=41',
        '%41',
        '%2541',
        '=\n',
        '\\',
        '\u00ad',
        '\n> ',
        'A',
        '',
      ),
      (at, lost, put) => {
        const read = decodeLink(
          short.slice(0, at) + put + short.slice(at + lost),
        );
        expect(read).toEqual(
          read.ok ? original : { ok: false, error: 'damaged' },
        );
      },
    ),
    { seed: 20270106, numRuns: 2000 },
  );
});
