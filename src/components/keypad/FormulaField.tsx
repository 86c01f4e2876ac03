import { View } from 'react-native';
import { entryOf, isResult, type Entry } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { useTheme } from '../../theme/theme';
import { FormulaWindow } from '../formula/FormulaWindow';
import { FormulaInput } from './FormulaInput';
import { useStyles } from './styles/FormulaPad.styles';

export interface FormulaFieldProps {
  /** What is being edited: "L2". */
  name: string;
  entry: Entry;
  /** Whether a text field stands in for the keys. */
  asText: boolean;
  /** Done arrives as `=`. It should keep its identity, or every key renders again. */
  onInput(input: Input): void;
  onRewrite(entry: Entry, asText: boolean): void;
}

/** The formula being edited, with its caret or as text. */
export function FormulaField({
  name,
  entry,
  asText,
  onInput,
  onRewrite,
}: FormulaFieldProps) {
  const styles = useStyles();
  const { compact } = useTheme();
  return (
    <View
      style={[
        styles.formula,
        asText ? styles.typed : isResult(entry) && styles.selected,
      ]}
    >
      {asText ? (
        <FormulaInput
          name={name}
          formula={entry.formula}
          onChange={formula => onRewrite(entryOf(formula), true)}
          onDone={() => onInput('=')}
        />
      ) : (
        <FormulaWindow
          testID="dock-formula"
          entry={entry}
          maxLines={compact ? 2 : 3}
          textStyle={styles.text}
          onCaret={caret => onInput({ caret })}
        />
      )}
    </View>
  );
}
