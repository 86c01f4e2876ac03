import type { Plugin } from 'vite';

/** What a link never needs: it is one zlib stream, written whole at level 9. */
const CUTS: [what: string, pattern: RegExp, replacement: string][] = [
  [
    'the other levels and strategies',
    /s\.level === 0 \? deflate_stored.*;/,
    'deflate_slow(s, flush);',
  ],
  ['their table', /, deflate_(stored|fast)\)/g, ')'],
  [
    'writing a gzip header',
    /\tif \(s\.status === GZIP_STATE\) \{[^]*?(?=\tif \(strm\.avail_in !== 0 \|\| s\.lookahead)/,
    '',
  ],
  [
    'flushing in mid-stream',
    /\t\tif \(bstate === BS_BLOCK_DONE\) \{[^]*?\n\t\t\}/,
    '',
  ],
  ['recognising gzip', /state\.wrap & 2 && hold === 35615/, 'false'],
  ['reading a gzip header', /\t\tcase FLAGS:[^]*?(?=\t\tcase DICTID:)/, ''],
  ['its checksum', /state\.flags \? crc32\(.*?\) : /g, ''],
  ['keeping that checksum', /else if \(strm\.state\.wrap === 2\).*/, ''],
  ['its table', /var crcTable = makeTable\(\);/, 'var crcTable;'],
  ['the fast path for long streams', /have >= 6 && left >= 258/, 'false'],
  ['the reasons for a refusal', /strm\.msg = "[^"]+";/g, ''],
];

/** pako's own fields, which can be renamed: nothing else in the page is in snake case. */
export const PAKO_FIELDS =
  /^([a-z]+(_[a-z]+)+|strstart|lookahead|adler|w(size|next|have|bits)|(len|dist)(bits|code|dyn))$/;

/** Leaves out the parts of pako that its options switch on. Fails if pako has changed. */
export function trimPako(): Plugin {
  return {
    name: 'trim-pako',
    transform(code, id) {
      if (!id.endsWith('/pako/dist/pako.mjs')) {
        return null;
      }
      return CUTS.reduce(
        (rest, [what, pattern, replacement]) =>
          rest.search(pattern) < 0
            ? this.error(`pako has changed: ${what} cannot be cut.`)
            : rest.replace(pattern, replacement),
        code,
      );
    },
  };
}
