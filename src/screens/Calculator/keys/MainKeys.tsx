import type { KeyCell } from '../../../components/keypad/KeyGrid';
import { useLayout } from '../layout';
import { CalculatorKeys } from './CalculatorKeys';

const OPERATORS = {
  divide: '÷',
  times: '×',
  minus: '−',
  plus: '+',
  percent: '%',
  sign: '±',
  equals: '=',
} as const;

/** The keys around the digits, by what they are in Basic. */
export type OuterKeys = Record<keyof typeof OPERATORS, KeyCell>;

/** The digits, backspace and AC have the same places in every mode. */
export function MainKeys({ outer = OPERATORS }: { outer?: OuterKeys }) {
  const { tallKeys, keyHeight } = useLayout();
  const { divide, times, minus, plus, percent, sign, equals } = outer;
  const rows: KeyCell[][] = tallKeys
    ? [
        ['clear', 'backspace', percent, divide],
        ['7', '8', '9', times],
        ['4', '5', '6', minus],
        ['1', '2', '3', plus],
        [sign, '0', '.', equals],
      ]
    : [
        ['7', '8', '9', divide, 'backspace'],
        ['4', '5', '6', times, 'clear'],
        ['1', '2', '3', minus, percent],
        [sign, '0', '.', plus, equals],
      ];
  return <CalculatorKeys rows={rows} rowHeight={keyHeight} />;
}
