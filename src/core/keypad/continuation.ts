import { asOperand } from '../amount/parse';
import { calculate } from '../formula/calculate';
import { MAX_FORMULA_LENGTH, withinLimits } from '../formula/limits';
import {
  applyFunction,
  asOneOperand,
  isOneOperand,
  isSum,
} from '../formula/structure';
import type { FunctionKey, Operator } from './keys';

/** Room left for the operand that follows a continued formula. */
const HEADROOM = 40;

function negate(formula: string): string {
  const unsigned = formula.replace(/^−/, '');
  return unsigned !== formula && isOneOperand(unsigned)
    ? unsigned
    : `−${asOneOperand(formula)}`;
}

type ContinuingKey = Operator | FunctionKey | '²' | '%' | '±' | '1/x';

function extend(formula: string, key: ContinuingKey): string {
  switch (key) {
    case '+':
    case '−':
      return formula + key;
    case '×':
    case '÷':
      return (isSum(formula) ? `(${formula})` : formula) + key;
    case '^':
    case '²':
    case '%':
      return asOneOperand(formula) + key;
    case '±':
      return negate(formula);
    case '1/x':
      return `1÷${asOneOperand(formula)}`;
    default:
      return applyFunction(key, formula);
  }
}

/**
 * What a key makes of a finished formula. Near a limit it continues from the
 * shown result instead.
 */
export function continueFrom(formula: string, key: ContinuingKey): string {
  const longer = extend(formula, key);
  if (longer.length <= MAX_FORMULA_LENGTH - HEADROOM && withinLimits(longer)) {
    return longer;
  }
  const result = calculate(formula);
  return result.ok ? extend(asOperand(result.text), key) : longer;
}
