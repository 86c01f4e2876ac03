import type { NumberStyle } from '../amount/style';
import { formulasOf, type Line, type Content } from './model';
import { presentLines, type ShownLine } from './present';

const presented = new WeakMap<
  Line[],
  { kind: Content['kind']; style: NumberStyle; shown: ShownLine[] }
>();

/** The editor, the review and the list all show the same lines; they are calculated once. */
export function presentContent(
  sheet: Content,
  style: NumberStyle,
): ShownLine[] {
  const { kind, lines } = sheet;
  const known = presented.get(lines);
  const shown =
    known?.kind === kind && known.style === style
      ? known.shown
      : presentLines(kind, formulasOf(sheet), style);
  presented.set(lines, { kind, style, shown });
  return shown;
}
