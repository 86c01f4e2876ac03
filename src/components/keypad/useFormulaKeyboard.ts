import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { entryOf, isResult } from '../../core/keypad/entry';
import { keyFromHardware } from '../../core/keypad/keys';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import type { FormulaFieldProps } from './FormulaField';

/** Feeds a formula from a hardware keyboard, and puts the system's away unless a text field needs it. */
export function useFormulaKeyboard(
  { entry, onInput, onRewrite }: FormulaFieldProps,
  needsText: boolean,
  onEscape = () => onInput('='),
): void {
  useEffect(() => {
    if (!needsText) {
      Keyboard.dismiss();
    }
  }, [needsText]);

  useHardwareKeys(typed => {
    const key = keyFromHardware(typed);
    if (typed === 'Escape') {
      onEscape();
    } else if (key) {
      onInput(key);
    } else if (/^[a-z]$/i.test(typed)) {
      const { formula, caret } = isResult(entry) ? entryOf('') : entry;
      const before = formula.slice(0, caret) + typed;
      onRewrite(entryOf(before, formula.slice(caret)), true);
    }
  });
}
