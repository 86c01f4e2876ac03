import { asOperand } from '../amount/parse';
import { calculate } from '../formula/calculate';
import { MAX_FORMULA_LENGTH, withinLimits } from '../formula/limits';
import type { Input } from './keys';
import { asOneOperand, isOneOperand, isSum } from './structure';

/** Room left for the operand that follows a continued formula. */
const HEADROOM = 40;

function negate(formula: string): string {
  const unsigned = formula.replace(/^−/, '');
  return unsigned !== formula && isOneOperand(unsigned)
    ? unsigned
    : `−${asOneOperand(formula)}`;
}

function extend(formula: string, input: Input): string | null {
  switch (input) {
    case '+':
    case '−':
      return formula + input;
    case '×':
    case '÷':
      return (isSum(formula) ? `(${formula})` : formula) + input;
    case '^':
    case '²':
    case '%':
      return asOneOperand(formula) + input;
    case '±':
      return negate(formula);
    case '1/x':
      return `1÷${asOneOperand(formula)}`;
    case 'sin':
    case 'cos':
    case 'tan':
    case 'sinr':
    case 'cosr':
    case 'tanr':
    case 'ln':
    case 'log':
    case '√':
    case 'e^':
      return /^\(.*\)$/.test(formula) && isOneOperand(formula)
        ? input + formula
        : `${input}(${formula})`;
    default:
      return null;
  }
}

/**
 * What a key makes of a finished formula, or null if it does not continue it.
 * Near a limit it continues from the shown result instead.
 */
export function continueFrom(formula: string, input: Input): string | null {
  const longer = extend(formula, input);
  if (
    longer === null ||
    (longer.length <= MAX_FORMULA_LENGTH - HEADROOM && withinLimits(longer))
  ) {
    return longer;
  }
  const result = calculate(formula);
  return result.ok ? extend(asOperand(result.text), input) : longer;
}
