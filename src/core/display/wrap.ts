import type { NumberStyle } from '../amount/style';
import { caretStops } from '../keypad/entry';
import { BREAK, formulaSpans, type Span } from './spans';

/** Widths in Inter with tabular figures, in font sizes. */
const WIDTHS: [glyphs: string, width: number][] = [
  ['0123456789+−×÷', 0.648],
  [".,'’ \u00a0\u202f", 0.269],
  ['il', 0.242],
  ['();frt', 0.391],
  ['^²', 0.471],
  ['√πeELsncoagdux', 0.6],
];
const WIDEST = 1;

const glyphWidths = new Map(
  WIDTHS.flatMap(([glyphs, width]) =>
    Array.from(glyphs, glyph => [glyph, width] as const),
  ),
);

function widthOf(spans: Span[]): number {
  let width = 0;
  for (const { text } of spans) {
    for (const glyph of text) {
      width += glyphWidths.get(glyph) ?? WIDEST;
    }
  }
  return width;
}

/** The stretches between the places where a line may break. */
function wordsOf(spans: Span[]): Span[][] {
  const words: Span[][] = [[]];
  for (const { kind, text } of spans) {
    text.split(BREAK).forEach((part, index) => {
      if (index > 0) {
        words.push([]);
      }
      if (part || kind === 'caret') {
        words[words.length - 1]?.push({ kind, text: part });
      }
    });
  }
  return words;
}

const glyphsOf = (word: Span[]): Span[][] =>
  word.flatMap(({ kind, text }) =>
    (text ? Array.from(text) : ['']).map(glyph => [{ kind, text: glyph }]),
  );

/**
 * Breaks a formula into lines of a width in font sizes. It does so here, and not
 * in the platform's text view, so that lines can be counted and a touch located.
 */
export function wrapSpans(spans: Span[], width: number): Span[][] {
  let line: Span[] = [];
  const lines = [line];
  let used = 0;
  const place = (word: Span[], needed = widthOf(word)) => {
    if (used > 0 && used + needed > width) {
      lines.push((line = []));
      used = 0;
    }
    used += needed;
    for (const span of word) {
      const last = line[line.length - 1];
      if (last?.kind === span.kind) {
        last.text += span.text;
      } else {
        line.push(span);
      }
    }
  };
  for (const word of wordsOf(spans)) {
    const needed = widthOf(word);
    if (needed > width) {
      glyphsOf(word).forEach(glyph => place(glyph));
    } else {
      place(word, needed);
    }
  }
  return lines;
}

/** A place in right-aligned lines. The distance is in font sizes. */
interface Place {
  line: number;
  fromRight: number;
}

/** Where the caret is shown; at the very end if it is not. */
export function caretPlace(lines: Span[][]): Place {
  for (const [line, spans] of lines.entries()) {
    const index = spans.findIndex(span => span.kind === 'caret');
    if (index >= 0) {
      return { line, fromRight: widthOf(spans.slice(index)) };
    }
  }
  return { line: lines.length - 1, fromRight: 0 };
}

/** The caret position that is nearest to a touch. */
export function caretAt(
  formula: string,
  style: NumberStyle,
  width: number,
  touch: Place,
): number {
  const stops = [0, ...caretStops(formula)];
  /** How far a stop is past the touch, in reading order. */
  const past = (index: number) => {
    const spans = formulaSpans(formula, style, { caret: stops[index] });
    const { line, fromRight } = caretPlace(wrapSpans(spans, width));
    return (line - touch.line) * 2 * width + touch.fromRight - fromRight;
  };
  let [low, high] = [0, stops.length - 1];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = past(middle) < 0 ? [middle, high] : [low, middle];
  }
  return stops[Math.abs(past(low)) < Math.abs(past(high)) ? low : high] ?? 0;
}
