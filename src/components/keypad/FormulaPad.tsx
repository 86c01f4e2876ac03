import { useEffect, useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { entryOf, isResult, type Entry } from '../../core/keypad/entry';
import { keyFromHardware, type Input } from '../../core/keypad/keys';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../buttons/IconButton';
import { FormulaWindow } from '../formula/FormulaWindow';
import { Tag } from '../messages/Tag';
import { FormulaInput } from './FormulaInput';
import { KeyCap } from './KeyCap';
import { KeyGrid, type KeyCell } from './KeyGrid';
import { useStyles } from './styles/FormulaPad.styles';

interface Props {
  /** What is being edited: "L2". */
  name: string;
  entry: Entry;
  /** Whether a text field stands in for the keys. */
  asText: boolean;
  /** Done arrives as `=`. It should keep its identity, or every key renders again. */
  onInput(input: Input): void;
  onRewrite(entry: Entry, asText: boolean): void;
  /** Its button takes the place of the name. */
  onCancel?(): void;
}

/** A formula with its own keypad, for editing a Replay's line or a tape entry. */
export function FormulaPad({
  name,
  entry,
  asText,
  onInput,
  onRewrite,
  onCancel,
}: Props) {
  const styles = useStyles();
  const { compact } = useTheme();
  const rows = useMemo(
    (): KeyCell[][] => [
      ['7', '8', '9', '÷', '(', 'backspace'],
      ['4', '5', '6', '×', ')', 'clear'],
      ['1', '2', '3', '−', 'left', 'right'],
      [
        '±',
        '0',
        '.',
        '+',
        '%',
        <KeyCap
          key="done"
          look="equals"
          icon="check"
          label="Done"
          name="Done"
          feel="="
          onPress={() => onInput('=')}
        />,
      ],
    ],
    [onInput],
  );

  useEffect(() => {
    if (!asText) {
      Keyboard.dismiss();
    }
  }, [asText]);

  useHardwareKeys(typed => {
    const key = typed === 'Escape' ? '=' : keyFromHardware(typed);
    if (typed === 'Escape' && onCancel) {
      onCancel();
    } else if (key) {
      onInput(key);
    } else if (/^[a-z]$/i.test(typed)) {
      const { formula, caret } = isResult(entry) ? entryOf('') : entry;
      const before = formula.slice(0, caret) + typed;
      onRewrite(entryOf(before, formula.slice(caret)), true);
    }
  });

  return (
    <View style={styles.pad}>
      <View style={styles.head}>
        {onCancel ? (
          <IconButton icon="close" label="Cancel" onPress={onCancel} />
        ) : (
          <Tag>{name}</Tag>
        )}
        <View
          style={[
            styles.formula,
            isResult(entry) && !asText && styles.selected,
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
        <IconButton
          icon={asText ? 'dialpad' : 'keyboard-outline'}
          tone="accent"
          label={asText ? 'Use the keypad' : 'Type as text'}
          onPress={() => onRewrite(entryOf(entry.formula), !asText)}
        />
      </View>
      {!asText && <KeyGrid rows={rows} onKey={onInput} />}
    </View>
  );
}
