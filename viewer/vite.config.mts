import { defineConfig } from 'vite';
import { singleFile } from './bundling/singleFile';
import { iconAddress, themeCss } from './bundling/theme';
import { trimDecimal } from './bundling/trimDecimal';
import { PAKO_FIELDS, trimPako } from './bundling/trimPako';

export default defineConfig({
  root: import.meta.dirname,
  publicDir: false,
  plugins: [
    trimDecimal(`${import.meta.dirname}/../src/core`),
    trimPako(),
    singleFile({ css: themeCss, icon: iconAddress, maxGzipBytes: 55_000 }),
  ],
  build: {
    outDir: '../dist/r',
    emptyOutDir: true,
    modulePreload: false,
    rolldownOptions: {
      // The page's size is counted in bytes: these spare a helper and some keywords.
      transform: { assumptions: { setPublicClassFields: true } },
      output: {
        topLevelVar: false,
        minify: { mangleProps: { include: PAKO_FIELDS } },
      },
    },
    // Recipients do not choose this page, so it reaches back to old phones.
    target: ['chrome91', 'firefox85', 'safari14.1', 'ios14.5'],
  },
});
