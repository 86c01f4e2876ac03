import { localize, type NumberStyle } from '../amount/style';
import { isSign, isWord, openBrackets, partnerOf } from '../formula/structure';
import { tokenize, type Token } from '../formula/tokens';
import { plainText } from '../text';

type SpanKind =
  | 'plain'
  | 'reference'
  | 'partner'
  | 'selected'
  | 'error'
  | 'pending'
  | 'caret';

export interface Span {
  kind: SpanKind;
  text: string;
}

interface Marks {
  caret?: number;
  /** The stretch from here to the caret is selected. */
  selectedFrom?: number;
  errorAt?: number | null;
}

/** A zero-width space: the only place where a line may break. */
export const BREAK = '\u200b';

/** Whether a token stays on the line of the one before it: `19%`, `sin(`, `−3`. */
const clings = (tokens: readonly Token[], index: number) =>
  index === 0 ||
  tokens[index]?.kind === 'postfix' ||
  tokens[index]?.kind === 'separator' ||
  tokens[index - 1]?.kind === 'function' ||
  isSign(tokens, index - 1);

function bracketPair(tokens: readonly Token[], caret: number): number[] {
  const index = [
    tokens.findIndex(token => token.end === caret),
    tokens.findIndex(token => token.start === caret),
  ].find(at => partnerOf(tokens, at) >= 0);
  return index === undefined ? [] : [index, partnerOf(tokens, index)];
}

/** Where a caret inside a number falls once group marks are put in. */
function shownOffset(shown: string, offset: number, { group }: NumberStyle) {
  let at = 0;
  for (let passed = 0; passed < offset; at++) {
    passed += shown[at] === group ? 0 : 1;
  }
  return at;
}

/** A formula as styled stretches of localized text. */
export function formulaSpans(
  formula: string,
  style: NumberStyle,
  { caret, selectedFrom = Infinity, errorAt }: Marks = {},
): Span[] {
  const tokens = tokenize(formula);
  const pair = caret === undefined ? [] : bracketPair(tokens, caret);
  const faulty =
    typeof errorAt === 'number'
      ? tokens.find(token => token.end > errorAt) ?? tokens[tokens.length - 1]
      : undefined;
  const spans: Span[] = [];
  const add = (kind: SpanKind, text: string) => {
    const last = spans[spans.length - 1];
    if (last?.kind === 'plain' && kind === 'plain') {
      last.text += text;
    } else if (text || kind === 'caret') {
      spans.push({ kind, text });
    }
  };

  let waiting = caret;
  tokens.forEach((token, index) => {
    const shown =
      token.kind === 'number'
        ? localize(token.text, style)
        : plainText(token.text);
    let kind: SpanKind = token.kind === 'reference' ? 'reference' : 'plain';
    if (token === faulty) {
      kind = 'error';
    } else if (token.start >= selectedFrom && token.end <= (caret ?? 0)) {
      kind = 'selected';
    } else if (pair.includes(index)) {
      kind = 'partner';
    }
    if (waiting !== undefined && waiting <= token.start) {
      add('caret', '');
      waiting = undefined;
    }
    add('plain', clings(tokens, index) ? '' : BREAK);
    // `L1 2` must not read as `L12`.
    const previous = tokens[index - 1];
    const apart =
      [previous, token].every(
        each => isWord(each) || each?.kind === 'invalid',
      ) && previous?.end !== token.start;
    add('plain', apart ? ' ' : '');
    let split = 0;
    if (waiting !== undefined && waiting < token.end) {
      split = shownOffset(shown, waiting - token.start, style);
      add(kind, shown.slice(0, split));
      add('caret', '');
      waiting = undefined;
    }
    add(kind, shown.slice(split));
  });
  if (waiting !== undefined) {
    add('caret', '');
  }
  if (caret !== undefined) {
    add('pending', `${BREAK})`.repeat(openBrackets(tokens)));
  }
  return spans;
}

/** A localized formula as one text that wraps between tokens only. */
export const wrappable = (formula: string, style: NumberStyle): string =>
  formulaSpans(formula, style)
    .map(span => span.text)
    .join('');
