import { parseAmount } from '../amount/parse';
import { bracketsOf, type Bracket } from './calls';
import { argumentsOf } from './functions';
import { awaitsOperand } from './structure';
import { FUNCTION_NAME, tokenize, type Token } from './tokens';

type CommaUse = 'separator' | 'number' | 'unclear';

/** Whether a comma stands where a number could hold it. */
function isInNumber(tokens: readonly Token[], index: number): boolean {
  const [before, comma, after] = tokens.slice(index - 1, index + 2);
  const followsDigit = before?.kind === 'number' && before.end === comma?.start;
  return (
    /^\d/.test(after?.text ?? '') &&
    after?.start === comma?.end &&
    (followsDigit || awaitsOperand(before))
  );
}

/** `1,200` and `12,34,567`, where the decimal mark is a dot. */
const couldGroup = (tokens: readonly Token[], index: number) =>
  /^[1-9]\d{0,2}$|^0\d\d?$/.test(tokens[index - 1]?.text ?? '') &&
  /^\d{3}(?!\d)/.test(tokens[index + 1]?.text ?? '');

/** What each comma of a call to min, max or round is, by its place in the text. */
function commasOf(
  { name, commas, separators }: Bracket,
  tokens: readonly Token[],
  decimalMark: string,
): [number, CommaUse][] {
  const least = argumentsOf(name?.text)?.least;
  const hasPlainSeparator = commas.some(at => !isInNumber(tokens, at));
  const meaningOf = (at: number): CommaUse => {
    if (!isInNumber(tokens, at)) {
      return 'separator';
    }
    if (separators.length > 0) {
      return 'number';
    }
    if (decimalMark === ',') {
      return least === 1 && !hasPlainSeparator ? 'number' : 'unclear';
    }
    // Nobody rounds a whole number, so `round(2,5)` may well mean 2.5.
    const endsWholeArgument =
      tokens[at - 3] === name && /^\d+$/.test(tokens[at - 1]?.text ?? '');
    return couldGroup(tokens, at) || (least === 1 && endsWholeArgument)
      ? 'unclear'
      : 'separator';
  };
  return least ? commas.map(at => [tokens[at]!.start, meaningOf(at)]) : [];
}

/** Names and references go first, so that no part of one is taken for a number. */
const NAME_OR_NUMBER = new RegExp(
  `${FUNCTION_NAME}|l\\d[\\d.,]*|[a-z]\\.|([\\d.,]+(?:[ ']\\d{3}(?!\\d)[\\d.,]*)*)`,
  'gi',
);

/** Gives numbers a dot and no grouping, and arguments their `;`. */
export function readNumbers(text: string, decimalMark: string): string {
  const tokens = tokenize(text);
  const commas = new Map(
    bracketsOf(tokens).all.flatMap(call => commasOf(call, tokens, decimalMark)),
  );
  const isUnclear = (run: string, start: number) =>
    run.split('').some((_, at) => commas.get(start + at) === 'unclear');
  return text
    .replace(/,/g, (_, at) => (commas.get(at) === 'separator' ? ';' : ','))
    .replace(NAME_OR_NUMBER, (run, number: string | undefined, start) => {
      if (!number || isUnclear(run, start)) {
        return run;
      }
      return /^\d*$/.test(run.replace(decimalMark, ''))
        ? run.replace(decimalMark, '.')
        : parseAmount(run, decimalMark) ?? run;
    });
}
