import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const span = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Latin-1 and the signs of the app's own text. */
const COMMON = String.fromCodePoint(
  ...span(0x20, 0x7e),
  ...span(0xa0, 0xff),
).concat('\u202f−–—’“”…›→▲▼√πʸˣ⁻€');

/** Contextual alternates are left out: they are slow to shape, and draw "2x3" and "->" as other signs. */
const FEATURES = ['kern', 'tnum'];

/**
 * `font.ttf?common` imports a small cut of the font, with the range that it
 * covers. A browser fetches the whole font only for a character outside it.
 */
export const commonFont: Plugin = {
  name: 'common-font',
  enforce: 'pre',
  load: {
    filter: { id: /\.ttf\?common$/ },
    async handler(id) {
      const path = id.replace('?common', '');
      const options = {
        targetFormat: 'woff2',
        keepFeatures: FEATURES,
        noHinting: true,
      } as const;
      const file = this.emitFile({
        type: 'asset',
        name: `${basename(path, '.ttf')}.woff2`,
        source: await subsetFont(await readFile(path), COMMON, options),
      });
      const range = [...COMMON].map(
        character => `U+${character.charCodeAt(0).toString(16)}`,
      );
      return `export default { url: import.meta.ROLLUP_FILE_URL_${file}, range: '${range}' }`;
    },
  },
};
