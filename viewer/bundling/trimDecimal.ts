import { readdirSync, readFileSync } from 'node:fs';
import type { Plugin } from 'vite';

const COMMENT = /\/\*[^]*?\*\/|^\s*\/\/.*$/gm;
const STATIC = /^ {2}Decimal\.(\w+) = \1;/gm;
/** `P.cosine = P.cos = function () {…};` or `function cosine() {…}`. */
const DEFINITION =
  /^(?:((?:P\.\w+ = )+)function |function (\w+))\([^]*?^\};?$/gm;
/** The language calls these by itself. */
const IMPLICIT = '.toString( .valueOf(';

const sourcesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.ts'))
    .map(file => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('\n');

/** Drops each name that no other code uses, until all that is left is used. */
function withoutUnused(library: string, callers: string): string {
  const trimmed = library.replace(
    DEFINITION,
    (definition, methods: string | undefined, name: string | undefined) => {
      const rest = library.replace(definition, '');
      if (!methods) {
        return new RegExp(`(?<![.\\w])${name}\\b`).test(rest) ? definition : '';
      }
      const body = definition.slice(methods.length);
      const used = methods.replace(/P\.(\w+) = /g, (assignment, method) =>
        new RegExp(`(?<!Math)[.']${method}[(']`).test(rest + body + callers)
          ? assignment
          : '',
      );
      return used && used + body;
    },
  );
  return trimmed === library ? library : withoutUnused(trimmed, callers);
}

/**
 * decimal.js hangs every method on one prototype, where no bundler can shake it.
 * This leaves out those that nothing in `callersFolder` can reach.
 */
export function trimDecimal(callersFolder: string): Plugin {
  return {
    name: 'trim-decimal',
    transform(code, id) {
      if (!id.endsWith('/decimal.js/decimal.mjs')) {
        return null;
      }
      const callers = sourcesIn(callersFolder) + IMPLICIT;
      const library = code.replace(COMMENT, '');
      // A static and its method share a name, so only a call on a constructor counts.
      const isCalled = (name: string) =>
        new RegExp(`(Ctor|Decimal|Inexact|\\}\\))\\s*\\.${name}\\(`).test(
          library + callers,
        );
      return withoutUnused(
        library.replace(STATIC, (line, name) => (isCalled(name) ? line : '')),
        callers,
      );
    },
  };
}
