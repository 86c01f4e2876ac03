import { FormulaWindow } from '../../../components/formula/FormulaWindow';
import { Digits } from '../../../components/lcd/Digits';
import { localize } from '../../../core/amount/style';
import { speak } from '../../../core/display/speech';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { pressKey } from '../../../store/calculator/actions';
import { selectPreview } from '../../../store/calculator/selectors';
import { useLayout } from '../layout';
import { useFormulaStyles } from '../styles/Display.styles';
import { Readout } from './Readout';

interface Props {
  /** Takes the place of the formula's own result. */
  figure?: { text: string; words: string | null };
}

/** The only part of the screen that a digit renders again. */
export function FormulaReadout({ figure }: Props) {
  const styles = useFormulaStyles();
  const dispatch = useAppDispatch();
  const { tight } = useLayout();
  const entry = useAppSelector(state => state.keypad.entry);
  const { value, errorAt, cause } = useAppSelector(selectPreview);
  const failure = errorAt === null ? '' : 'Error';
  const words = [
    speak(entry.formula, numberStyle),
    value === null ? failure : `result ${speak(value, numberStyle)}`,
    cause,
    figure?.words,
  ];
  return (
    <Readout words={words.filter(Boolean).join(', ')}>
      <FormulaWindow
        testID="formula"
        entry={entry}
        errorAt={errorAt}
        textStyle={tight ? styles.smallText : styles.text}
        style={tight ? styles.smallWindow : styles.window}
        onCaret={caret => dispatch(pressKey({ caret }))}
      >
        <Digits
          text={
            value === null
              ? failure
              : figure?.text ?? localize(value, numberStyle)
          }
        />
      </FormulaWindow>
    </Readout>
  );
}
