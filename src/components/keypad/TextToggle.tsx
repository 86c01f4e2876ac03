import { entryOf } from '../../core/keypad/entry';
import { IconButton } from '../buttons/IconButton';
import type { FormulaFieldProps } from './FormulaField';

/** Changes between the keypad and a text field. */
export function TextToggle({
  entry,
  asText,
  onRewrite,
}: Pick<FormulaFieldProps, 'entry' | 'asText' | 'onRewrite'>) {
  return (
    <IconButton
      icon={asText ? 'dialpad' : 'keyboard-outline'}
      tone="accent"
      label={asText ? 'Use the keypad' : 'Type as text'}
      onPress={() => onRewrite(entryOf(entry.formula), !asText)}
    />
  );
}
