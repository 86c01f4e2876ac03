import { FUNCTION_NAME, LETTER, tokenize, WORD_MARK } from './tokens';

const SYNONYMS = new Map([
  ['sqrt', '√'],
  ['pi', 'π'],
]);
const SYNONYM = new RegExp([...SYNONYMS.keys()].join('|'), 'gi');

/** A number goes first, so that its exponent is not taken for a word. */
const NUMBER_OR_WORD = new RegExp(
  `\\d\\.?e[-−+]?\\d+|(${WORD_MARK}?)(${LETTER}+)(\\d+\\s*\\()?`,
  'gi',
);

const NAME = `(?:${FUNCTION_NAME}|sqrt)`;
const FACTOR = `(?:e|${NAME}*(?:pi|l)|${NAME}+)`;

/** Known words run together only as in `2xsinpi`. So `sine` is not sin(e). */
const READABLE = new RegExp(`^(?:x|x?${FACTOR}(?:x${FACTOR})*x?)$`, 'i');
const KNOWN_WORD = new RegExp(`${FUNCTION_NAME}|[ex]`, 'gi');
const ENDS_IN_NAME = new RegExp(`${NAME}$`, 'i');

/** `log2(` names another function; it is not log(2) times a bracket. */
const isReadable = (letters: string, suffix: string) =>
  READABLE.test(letters) && !(suffix && ENDS_IN_NAME.test(letters));

/** Whether a stored formula reads these letters as tokens, given digits after them. */
const isSpelledOut = (letters: string) =>
  tokenize(`${letters}1`).every(token => token.kind !== 'invalid');

const replaceWords = (
  text: string,
  replace: (letters: string, suffix: string, isMarked: boolean) => string,
) =>
  text.replace(NUMBER_OR_WORD, (found, mark, letters?: string, suffix = '') =>
    letters ? replace(letters, suffix, mark !== '') : found,
  );

/** Spells known words as a formula does, and leaves the others to be refused. */
export const readWords = (text: string): string =>
  replaceWords(
    text.replace(/log(?:10|₁₀)\s*\(/gi, 'log('),
    (letters, suffix) => {
      if (isReadable(letters, suffix)) {
        return (
          letters.replace(SYNONYM, word => SYNONYMS.get(word.toLowerCase())!) +
          suffix
        );
      }
      return (isSpelledOut(letters) ? WORD_MARK : '') + letters + suffix;
    },
  );

/** Parts the tokens that `readWords` would take for one word: `log 10(5)`. */
export const writeWords = (formula: string): string =>
  replaceWords(formula, (letters, suffix, isMarked) =>
    isMarked || isReadable(letters, suffix) || !isSpelledOut(letters)
      ? letters + suffix
      : letters.replace(KNOWN_WORD, '$& ') + suffix,
  );
