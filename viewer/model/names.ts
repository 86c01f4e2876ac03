import { referenceOf, tokenize } from '../../src/core/formula/tokens';
import type { Content, Line } from '../../src/core/replay/model';

export const billTitle = ({ name }: Content): string =>
  name.trim() || 'Shared bill';

export const lineTitle = (line: Line | undefined, index: number): string =>
  line?.label.trim() || `Line ${index + 1}`;

/** Gives every line a label to be shown by: the one it has in `current`, if it has none. */
export function labelled(content: Content, current = content): Content {
  if (content.lines.every(line => line.label.trim())) {
    return content;
  }
  const lines = content.lines.map((line, index) => {
    const now = current.lines.findIndex(({ id }) => id === line.id);
    return { ...line, label: lineTitle(line, now < 0 ? index : now) };
  });
  return { ...content, lines };
}

/** The page shows no line numbers, so the core's `L7` becomes "Subtotal". */
export const nameReferences = (text: string, { lines }: Content): string =>
  tokenize(text)
    .filter(token => token.kind === 'reference')
    .reduceRight((named, token) => {
      const index = referenceOf(token) - 1;
      const title = lineTitle(lines[index], index);
      return named.slice(0, token.start) + title + named.slice(token.end);
    }, text);
