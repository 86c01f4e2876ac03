import { FUNCTIONS } from './functions';

export type TokenKind =
  | 'number'
  | 'constant'
  | 'reference'
  | 'function'
  | 'operator'
  | 'postfix'
  | 'open'
  | 'close'
  | 'separator'
  | 'invalid';

export interface Token {
  kind: TokenKind;
  /** The canonical spelling; numbers and what is invalid are as written. */
  text: string;
  start: number;
  end: number;
}

/** For each one-character token: its kind, then its spellings, canonical first. */
const SYMBOL_SPELLINGS: [TokenKind, ...string[]][] = [
  ['operator', '+', '−-', '×*xX', '÷/', '^'],
  ['postfix', '%', '²'],
  ['constant', 'πΠ', 'e'],
  ['open', '('],
  ['close', ')'],
  ['separator', ';'],
];

const SYMBOLS = new Map<string, Pick<Token, 'kind' | 'text'>>();
for (const [kind, ...symbols] of SYMBOL_SPELLINGS) {
  for (const spellings of symbols) {
    for (const spelling of spellings) {
      SYMBOLS.set(spelling, { kind, text: spellings.charAt(0) });
    }
  }
}

const NUMBER = /(?:\d+\.?\d*|\.\d+)(?:[Ee][-−+]?\d+)?/y;
const REFERENCE = /L0*(\d+)/iy;
/** Longest first, so that `sinr` is not `sin` and an `r`. */
export const FUNCTION_NAME = [...FUNCTIONS.keys()]
  .sort((a, b) => b.length - a.length)
  .join('|');
const FUNCTION = new RegExp(FUNCTION_NAME, 'iy');

/** The letters of the living scripts, but not π. Hermes lacks `\p{L}`. */
export const LETTER =
  '[A-Za-zÀ-ÖØ-öø-\u039f\u03a1-\u03bf\u03c1-\u03ce\u0400-\u1fff\u3040-\ud7ff]';

/**
 * A word joiner, which has no width. Before a word it has that word refused
 * whole, where a stored formula would read it as tokens: `log2(8)`, `sine`.
 */
export const WORD_MARK = '\u2060';

const UNKNOWN_WORD = new RegExp(`${WORD_MARK}?${LETTER}+\\d*`, 'y');
const KNOWN_LETTERS = /^[a-z]+$/i;
const CODE_POINT = /[\ud800-\udbff][\udc00-\udfff]|\S/y;

function match(
  kind: TokenKind,
  pattern: RegExp,
  formula: string,
  start: number,
): Token | null {
  pattern.lastIndex = start;
  if (!pattern.test(formula)) {
    return null;
  }
  const end = pattern.lastIndex;
  return { kind, text: formula.slice(start, end), start, end };
}

function wordAt(formula: string, start: number): Token | null {
  REFERENCE.lastIndex = start;
  const line = REFERENCE.exec(formula)?.[1];
  if (line) {
    return {
      kind: 'reference',
      text: `L${line}`,
      start,
      end: REFERENCE.lastIndex,
    };
  }
  const name = match('function', FUNCTION, formula, start);
  if (name) {
    name.text = name.text.toLowerCase();
  }
  return name;
}

/** The token that starts at an index, or null at a space. */
function tokenAt(formula: string, start: number): Token | null {
  const first = formula.charAt(start);
  if (first >= '0' && first <= '9') {
    return match('number', NUMBER, formula, start);
  }
  // Words go before symbols, for `e` and `x` are both. None starts below A.
  const word = first >= 'A' && wordAt(formula, start);
  if (word) {
    return word;
  }
  const symbol = SYMBOLS.get(first);
  if (symbol) {
    return { kind: symbol.kind, text: symbol.text, start, end: start + 1 };
  }
  return (
    match('number', NUMBER, formula, start) ??
    match('invalid', UNKNOWN_WORD, formula, start) ??
    match('invalid', CODE_POINT, formula, start)
  );
}

/** Takes back the tokens that an unknown word began with: `exp` is not e × p. */
function takeWholeWord(formula: string, tokens: Token[], rest: Token): void {
  if (!match('invalid', UNKNOWN_WORD, formula, rest.start)) {
    return;
  }
  let last = tokens[tokens.length - 1];
  while (
    last?.end === rest.start &&
    KNOWN_LETTERS.test(formula.slice(last.start, last.end))
  ) {
    rest.start = last.start;
    tokens.pop();
    last = tokens[tokens.length - 1];
  }
  rest.text = formula.slice(rest.start, rest.end);
}

function readTokens(formula: string): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < formula.length; ) {
    const token = tokenAt(formula, index);
    if (token?.kind === 'invalid') {
      takeWholeWord(formula, tokens, token);
    }
    if (token) {
      tokens.push(token);
    }
    index = token ? token.end : index + 1;
  }
  return tokens;
}

/** A key asks for its formula's tokens a dozen times, between shorter texts. */
const WORTH_KEEPING = 100;
let last = { formula: '', tokens: readTokens('') };

/** Splits any text into tokens, dropping spaces. It never throws. */
export function tokenize(formula: string): readonly Token[] {
  if (formula.length < WORTH_KEEPING) {
    return readTokens(formula);
  }
  if (formula !== last.formula) {
    last = { formula, tokens: readTokens(formula) };
  }
  return last.tokens;
}

/** The line that a reference names: 12 for `L12`. */
export const referenceOf = (token: Token): number =>
  Number(token.text.slice(1));
