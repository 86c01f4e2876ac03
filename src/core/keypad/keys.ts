import type { FunctionName } from '../formula/functions';

const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
const OPERATORS = ['+', '−', '×', '÷', '^'] as const;

type Digit = (typeof DIGITS)[number];
export type Operator = (typeof OPERATORS)[number];

/** Keys that write their own text and an opening bracket. */
export type FunctionKey = FunctionName | 'e^';

export type WritingKey =
  | Digit
  | Operator
  | FunctionKey
  | '.'
  | '%'
  | '²'
  | '('
  | ')'
  | ';'
  | 'π'
  | '1/x'
  | '±';

export type Key =
  | WritingKey
  | '='
  | 'clear'
  | 'backspace'
  | 'delete'
  | 'left'
  | 'right'
  | 'undo';

/** A key, or what arrives whole. */
export type Input =
  | Key
  /** An amount that goes over the number at the caret. */
  | { paste: string }
  /** The same, for a memory's formula. */
  | { recall: string }
  /** From the tape: fills a missing operand, or else replaces the formula. */
  | { useResult: string }
  | { useFormula: string }
  /** A reference to a line of a Replay. */
  | { line: number }
  /** Puts the caret at an index, and may select the operand that ends there. */
  | { caret: number; select?: boolean };

export const isNumberKey = (input: Input): input is Digit | '.' =>
  input === '.' || DIGITS.some(digit => digit === input);

export const isOperator = (input: Input): input is Operator =>
  OPERATORS.some(operator => operator === input);

const TYPED_AS_SHOWN: Key[] = [
  ...DIGITS,
  ...OPERATORS,
  '.',
  '%',
  '²',
  '(',
  ')',
  ';',
];

const HARDWARE = new Map<string, Key>([
  ...TYPED_AS_SHOWN.map((key): [string, Key] => [key, key]),
  [',', '.'],
  ['-', '−'],
  ['*', '×'],
  ['x', '×'],
  ['X', '×'],
  ['/', '÷'],
  [':', '÷'],
  ['=', '='],
  ['Enter', '='],
  ['Backspace', 'backspace'],
  ['Delete', 'delete'],
  ['Escape', 'clear'],
  ['ArrowLeft', 'left'],
  ['ArrowRight', 'right'],
  ['Undo', 'undo'],
]);

/** The key for a hardware key, named as the DOM's KeyboardEvent.key. */
export const keyFromHardware = (name: string): Key | undefined =>
  HARDWARE.get(name);
