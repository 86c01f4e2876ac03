import { asOperand } from '../amount/parse';
import { localize, type NumberStyle } from '../amount/style';
import { endsOperand, startsOperand } from '../formula/structure';
import { referenceOf, type Token } from '../formula/tokens';
import { sumTerms } from '../replay/shapes';

/** A token with the spaces, or the implied ×, that it needs before it. */
function spaced(text: string, token: Token, previous?: Token): string {
  if (previous && endsOperand(previous)) {
    if (startsOperand(token)) {
      return ` × ${text}`;
    }
    return token.kind === 'operator' && text !== '^' ? ` ${text} ` : text;
  }
  if (previous?.kind === 'separator') {
    return ` ${text}`;
  }
  const afterName = previous?.kind === 'function' && previous.text !== '√';
  return afterName && !text.startsWith('(') ? ` ${text}` : text;
}

/**
 * A formula with each reference replaced by the label and number of its line:
 * `L1×20%` becomes "Bill 90 × 20%". Null if one of those lines has no number.
 */
export function workingOf(
  tokens: readonly Token[],
  lineAt: (index: number) => { label: string; number: string },
  style: NumberStyle,
): string | null {
  let working = '';
  let previous: Token | undefined;
  for (const token of tokens) {
    let text =
      token.kind === 'number' ? localize(token.text, style) : token.text;
    if (token.kind === 'reference') {
      const { label, number } = lineAt(referenceOf(token) - 1);
      if (number === '') {
        return null;
      }
      text = `${label} ${asOperand(localize(number, style))}`.trim();
    }
    working += spaced(text, token, previous);
    previous = token;
  }
  return working;
}

/** More terms in a row than this are written as a run. */
export const LONGEST_ROW = 3;

/** A plain sum with its runs shortened: `L1 + … + L40 − L41`. */
export function sumText(
  terms: NonNullable<ReturnType<typeof sumTerms>>,
): string {
  const runs: (typeof terms)[] = [];
  terms.forEach((term, index) => {
    const last = terms[index - 1];
    if (last?.line === term.line - 1 && last.sign === term.sign) {
      runs[runs.length - 1]?.push(term);
    } else {
      runs.push([term]);
    }
  });
  return runs
    .flatMap(run => {
      const sign = run[0]?.sign === 1 ? '+' : '−';
      const names = run.map(({ line }) => `L${line}`);
      return (
        run.length > LONGEST_ROW ? [names[0], '…', names.pop()] : names
      ).map(name => `${sign} ${name}`);
    })
    .join(' ')
    .replace(/^\+ /, '');
}
