import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import {
  FormulaField,
  type FormulaFieldProps,
} from '../../../components/keypad/FormulaField';
import { useFormulaKeyboard } from '../../../components/keypad/useFormulaKeyboard';
import { ThemedText } from '../../../components/text/ThemedText';
import { localizeFormula } from '../../../core/amount/style';
import { entryOf } from '../../../core/keypad/entry';
import { presentLine } from '../../../core/results/present';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { pressFormulaKey, writeFormula } from '../../../store/editor/actions';
import {
  selectDockLine,
  selectEditedLine,
} from '../../../store/editor/selectors';
import { inputChosen } from '../../../store/editor/slice';
import { useStyles } from '../styles/Dock.styles';

/** A longer formula takes most of the label's room. */
const SHORT_FORMULA = 7;

/** The formula of the line in the dock. It rests while the label takes the typing. */
export function DockFormula({ name }: { name: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {
    entry = entryOf(''),
    input,
    lineId,
  } = useAppSelector(selectEditedLine) ?? {};
  const inDock = useAppSelector(selectDockLine);
  const shown = inDock && presentLine(inDock.replay, inDock.index, numberStyle);
  const field: FormulaFieldProps = {
    name,
    entry,
    asText: input === 'text',
    onInput: key => dispatch(pressFormulaKey(key)),
    onRewrite: (typed, asText) => dispatch(writeFormula(typed, asText)),
  };
  useFormulaKeyboard(field, input !== 'keypad');
  useAnnouncement(
    shown?.result ? `${name} is ${shown.result}. ${shown.cause ?? ''}` : null,
  );

  const naming = input === 'label';
  const isLong = entry.formula.length > SHORT_FORMULA;
  return (
    <View
      style={[
        styles.formula,
        (field.asText || (isLong && !naming)) && styles.wide,
        !naming && styles.active,
      ]}
    >
      {naming ? (
        <Touchable
          aria-label={`Enter the formula of ${name}`}
          style={styles.resting}
          onPress={() => dispatch(inputChosen('keypad'))}
        >
          <ThemedText variant="small" tone="muted">
            {isLong || !entry.formula
              ? 'Formula'
              : localizeFormula(entry.formula, numberStyle)}
          </ThemedText>
        </Touchable>
      ) : (
        <FormulaField key={lineId} {...field} />
      )}
    </View>
  );
}
