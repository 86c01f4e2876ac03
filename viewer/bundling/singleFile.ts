import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';
import { licenceComment } from './licences';

interface Options {
  /** Goes before the bundled styles. */
  css: string;
  /** A `data:` address. */
  icon: string;
  maxGzipBytes: number;
}

const EXTERNAL_TAGS =
  /\s*(<script [^>]*><\/script>|<link rel="stylesheet"[^>]*>)/g;

function hashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

const withoutUnusedVariables = (style: string) =>
  style.replace(/(--[\w-]+):[^;{}]+;/g, (declaration, name) =>
    style.includes(`var(${name}`) ? declaration : '',
  );

/** Lets this script and this style run, and nothing be requested. */
function securityPolicy(script: string, style: string): string {
  return [
    "default-src 'none'",
    `script-src ${hashSource(script)}`,
    `style-src ${hashSource(style)}`,
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Folds the script and styles into index.html, the build's only file. */
export function singleFile({ css, icon, maxGzipBytes }: Options): Plugin {
  return {
    name: 'single-file',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const page = bundle['index.html'];
      if (page?.type !== 'asset') {
        return this.error('The build has no index.html.');
      }
      let script = '';
      let style = css;
      const modules: string[] = [];
      for (const [name, file] of Object.entries(bundle)) {
        if (file.type === 'chunk') {
          modules.push(...file.moduleIds);
          script += file.code.replace(/<(?=\/script|!--)/gi, '\\x3c');
        } else if (name.endsWith('.css')) {
          style += file.source;
        } else if (file !== page) {
          this.error(`${name} cannot be folded into the page.`);
        }
        if (file !== page) {
          delete bundle[name];
        }
      }
      style = withoutUnusedVariables(style);
      const policy = securityPolicy(script, style);
      const head = [
        `<meta http-equiv="Content-Security-Policy" content="${policy}" />`,
        `<link rel="icon" href="${icon}" />`,
        `<style>${style}</style>`,
        `<script type="module">${script}</script>`,
        '</head>',
      ].join('\n');
      page.source = String(page.source)
        .replace(EXTERNAL_TAGS, '')
        .replace('</head>', () => head)
        .concat(licenceComment(modules));

      const size = gzipSync(page.source).length;
      if (size > maxGzipBytes) {
        this.error(`The page is ${size} bytes gzipped, over ${maxGzipBytes}.`);
      }
    },
  };
}
