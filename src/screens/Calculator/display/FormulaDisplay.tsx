import type { ReactNode } from 'react';
import { FormulaWindow } from '../../../components/FormulaWindow';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { speak } from '../../../core/keypad/speech';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { selectPreview } from '../../../store/selectors';
import { useFormulaStyle, useStyles } from '../styles/Display.styles';
import { Digits } from '../../../components/lcd/Digits';
import { Display, Readout } from './Display';

interface Props {
  lines: number;
  caption?: string;
  sub?: ReactNode;
}

/** The only part of the screen that a key press renders again. */
function FormulaReadout({ lines }: Props) {
  const styles = useStyles();
  const textStyle = useFormulaStyle();
  const entry = useAppSelector(state => state.keypad.entry);
  const { value, errorAt, cause: message } = useAppSelector(selectPreview);
  const failure = errorAt === null ? '' : 'Error';
  const words = [
    speak(entry.formula, numberStyle),
    value === null ? failure : `result ${speak(value, numberStyle)}`,
    message,
  ];
  return (
    <Readout words={words.filter(Boolean).join(', ')}>
      <FormulaWindow
        testID="formula"
        entry={entry}
        errorAt={errorAt}
        lines={lines}
        textStyle={textStyle}
      />
      <Digits text={value === null ? failure : localize(value, numberStyle)} />
      {message && (
        <Txt variant="captionStrong" tone="error" style={styles.cause}>
          {message}
        </Txt>
      )}
    </Readout>
  );
}

export function FormulaDisplay({ lines, ...frame }: Props) {
  return (
    <Display {...frame}>
      <FormulaReadout lines={lines} />
    </Display>
  );
}
