import { useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { PlainInput } from '../../../components/fields/PlainInput';
import {
  FormulaField,
  type FormulaFieldProps,
} from '../../../components/keypad/FormulaField';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { localizeFormula } from '../../../core/amount/style';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { writeLabel } from '../../../store/editor/actions';
import { inputChosen } from '../../../store/editor/slice';
import type { LineProps } from '../props';
import { ConvertLineSheet } from '../sheets/ConvertLineSheet';
import { LineMenu } from '../sheets/LineMenu';
import { useStyles } from '../styles/Dock.styles';

/** A longer formula takes most of the label's room. */
const SHORT_FORMULA = 7;

interface Props extends LineProps {
  field: FormulaFieldProps;
  /** Whether the label takes the typing. */
  naming: boolean;
}

/** A line's menu, label and formula. */
export function LineFields({ field, naming, ...target }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'menu' | 'convert' | null>(null);
  const close = () => setOpen(null);
  const { name, entry, asText } = field;
  const toKeypad = () => dispatch(inputChosen('keypad'));
  const isLong = entry.formula.length > SHORT_FORMULA;
  return (
    <View style={styles.fields}>
      <Touchable
        aria-label={`More for ${name}`}
        style={styles.menu}
        onPress={() => setOpen('menu')}
      >
        <Icon name="dots-vertical" tone="accent" size="sm" />
        <ThemedText variant="captionStrong" tone="accent">
          {name}
        </ThemedText>
      </Touchable>
      <PlainInput
        autoFocus={naming}
        returnKeyType="next"
        aria-label={`Label of ${name}`}
        placeholder="Label"
        value={target.line.label}
        style={[styles.label, naming && styles.active]}
        onFocus={() => dispatch(inputChosen('label'))}
        onChangeText={text => dispatch(writeLabel(text))}
        onSubmitEditing={toKeypad}
      />
      <View
        style={[
          styles.formula,
          (asText || (isLong && !naming)) && styles.wide,
          !naming && styles.active,
        ]}
      >
        {naming ? (
          <Touchable
            aria-label={`Enter the formula of ${name}`}
            style={styles.resting}
            onPress={toKeypad}
          >
            <ThemedText variant="small" tone="muted">
              {isLong || !entry.formula
                ? 'Formula'
                : localizeFormula(entry.formula, numberStyle)}
            </ThemedText>
          </Touchable>
        ) : (
          <FormulaField {...field} />
        )}
      </View>
      {open === 'menu' && (
        <LineMenu
          {...target}
          onConvert={() => setOpen('convert')}
          onClose={close}
        />
      )}
      {open === 'convert' && <ConvertLineSheet {...target} onClose={close} />}
    </View>
  );
}
