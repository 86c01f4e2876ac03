import { useState } from 'react';
import { MAX_FORMULA_LENGTH } from '../../core/formula/limits';
import { readFormula, toTyped } from '../../core/formula/typed';
import { FORMULA_FULL } from '../../core/keypad/preview';
import { useAppDispatch } from '../../hooks/useStore';
import { numberStyle } from '../../services/device/region';
import { toastShown } from '../../store/ui/slice';
import { PlainInput } from '../fields/PlainInput';
import { useStyles } from './styles/FormulaPad.styles';

interface Props {
  name: string;
  formula: string;
  onChange(formula: string): void;
  onDone(): void;
}

/** A formula as text, for what the keys lack: function names, and pasting. */
export function FormulaInput({ name, formula, onChange, onDone }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState({
    text: toTyped(formula, numberStyle),
    formula,
  });
  const change = (text: string) => {
    if (text.length > MAX_FORMULA_LENGTH && text.length > formula.length) {
      dispatch(toastShown(FORMULA_FULL));
      return;
    }
    const read = readFormula(text, numberStyle.decimal);
    setTyped({ text, formula: read });
    onChange(read);
  };
  return (
    <PlainInput
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      aria-label={`Formula of ${name} as text`}
      value={
        typed.formula === formula ? typed.text : toTyped(formula, numberStyle)
      }
      style={styles.input}
      onChangeText={change}
      onSubmitEditing={onDone}
    />
  );
}
