import { useMemo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { wrappable } from '../../../core/display/spans';
import { speak } from '../../../core/display/speech';
import {
  runningTotal,
  withDecimalsOf,
  type Term,
} from '../../../core/display/terms';
import { numberStyle } from '../../../services/device/region';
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
    <Touchable
      testID="term"
      aria-label={`Term ${number}: ${words}, running total ${shownTotal}`}
      style={[styles.row, current && styles.current]}
      onPress={onPress}
    >
      <ThemedText variant="captionStrong" tone="accent">
        {number}
      </ThemedText>
      <View style={styles.figures}>
        <ThemedText variant="strong" fits={shown} style={styles.term}>
          {operator ? `${operator} ${shown}` : shown}
        </ThemedText>
        <ThemedText
          variant="small"
          tone={total.ok ? 'muted' : 'error'}
          fits={shownTotal}
          style={styles.total}
        >
          {shownTotal}
        </ThemedText>
      </View>
    </Touchable>
  );
}
