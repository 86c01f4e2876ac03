import { useMemo } from 'react';
import { View } from 'react-native';
import { entryOf } from '../../core/keypad/entry';
import { IconButton } from '../buttons/IconButton';
import { FormulaField, type FormulaFieldProps } from './FormulaField';
import { FormulaKeys } from './FormulaKeys';
import { KeyCap } from './KeyCap';
import { PadFrame } from './PadFrame';
import { useStyles } from './styles/FormulaPad.styles';
import { TextToggle } from './TextToggle';
import { useFormulaKeyboard } from './useFormulaKeyboard';

/** A formula with its own keypad, between Cancel and Done. */
export function FormulaPad({
  onCancel,
  ...field
}: FormulaFieldProps & { onCancel(): void }) {
  const styles = useStyles();
  const { entry, asText, onInput, onRewrite } = field;
  const done = useMemo(
    () => (
      <KeyCap
        key="done"
        look="equals"
        icon="check"
        label="Done"
        name="Done"
        feel="="
        onPress={() => onInput('=')}
      />
    ),
    [onInput],
  );
  useFormulaKeyboard(field, asText, onCancel);
  return (
    <PadFrame>
      <View style={styles.head}>
        <IconButton icon="close" label="Cancel" onPress={onCancel} />
        <FormulaField {...field} />
        <TextToggle
          asText={asText}
          onPress={() => onRewrite(entryOf(entry.formula), !asText)}
        />
      </View>
      {!asText && <FormulaKeys mainKey={done} onInput={onInput} />}
    </PadFrame>
  );
}
