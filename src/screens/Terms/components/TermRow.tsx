import { useMemo } from 'react';
import { View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { wrappable } from '../../../core/keypad/spans';
import { speak } from '../../../core/keypad/speech';
import {
  runningTotal,
  withDecimalsOf,
  type Term,
} from '../../../core/keypad/terms';
import { numberStyle } from '../../../services/region';
import { useStyles } from '../styles/Terms.styles';

interface Props {
  formula: string;
  term: Term;
  number: number;
  /** The caret is in this term. */
  current: boolean;
  onPress(): void;
}

export function TermRow({ formula, term, number, current, onPress }: Props) {
  const styles = useStyles();
  const total = useMemo(() => runningTotal(formula, term), [formula, term]);
  const shownTotal = total.ok
    ? localize(withDecimalsOf(formula, total.text), numberStyle)
    : total.error;
  const words = speak(term.text, numberStyle);
  const operator =
    number > 1 && /^[+−×÷]/.test(term.text) ? term.text.charAt(0) : '';
  const shown = wrappable(term.text.slice(operator.length), numberStyle);
  return (
    <Tap
      testID="term"
      aria-label={`Term ${number}: ${words}, running total ${shownTotal}`}
      style={[styles.row, current && styles.current]}
      onPress={onPress}
    >
      <Txt variant="captionStrong" tone="accent">
        {number}
      </Txt>
      <View style={styles.figures}>
        <Txt variant="strong" fits={shown} style={styles.term}>
          {operator ? `${operator} ${shown}` : shown}
        </Txt>
        <Txt
          variant="small"
          tone={total.ok ? 'muted' : 'error'}
          fits={shownTotal}
          style={styles.total}
        >
          {shownTotal}
        </Txt>
      </View>
    </Tap>
  );
}
