import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { ThemedText } from '../../../components/text/ThemedText';
import { answerOf } from '../../../core/bill/wording';
import type { Content } from '../../../core/replay/model';
import { numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Editor.styles';

/** The answer, which stays in view while the lines scroll. */
export function AnswerBar({ content }: { content: Content }) {
  const styles = useStyles();
  const { label, result, failed } = answerOf(content, numberStyle);
  return (
    <View accessible style={styles.answer}>
      <ThemedText variant="small" tone="muted" style={styles.words}>
        {label}
      </ThemedText>
      <Amount
        testID="answer"
        variant={failed ? 'smallStrong' : 'figure'}
        tone={failed ? 'error' : 'text'}
      >
        {result}
      </Amount>
    </View>
  );
}
