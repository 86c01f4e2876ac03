import { useMemo, type ReactElement } from 'react';
import type { Input } from '../../core/keypad/keys';
import { KeyGrid, type KeyCell } from './KeyGrid';

interface Props {
  /** The key in the corner. It and `onInput` should keep their identity, or every key renders again. */
  mainKey: ReactElement;
  onInput(input: Input): void;
}

export function FormulaKeys({ mainKey, onInput }: Props) {
  const rows = useMemo(
    (): KeyCell[][] => [
      ['7', '8', '9', '÷', '(', 'backspace'],
      ['4', '5', '6', '×', ')', 'clear'],
      ['1', '2', '3', '−', 'left', 'right'],
      ['±', '0', '.', '+', '%', mainKey],
    ],
    [mainKey],
  );
  return <KeyGrid rows={rows} onKey={onInput} />;
}
