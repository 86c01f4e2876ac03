import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { Shares } from '../../../components/bill/Shares';
import { Panel } from '../../../components/layout/Panel';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { ThemedText } from '../../../components/text/ThemedText';
import { answerOf } from '../../../core/bill/wording';
import type { Content } from '../../../core/replay/model';
import { numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Review.styles';

/** The answer and the shares that APPLY will save, beside what they are now. */
export function Outcome({
  before,
  after,
}: {
  before: Content;
  after: Content;
}) {
  const styles = useStyles();
  const { label, result } = answerOf(after, numberStyle);
  return (
    <Panel title="After APPLY">
      <View accessible style={styles.answer}>
        <SpaceBetween>
          <ThemedText variant="strong" style={styles.label}>
            {label}
          </ThemedText>
          <Amount
            testID="answer"
            variant="bigFigure"
            was={answerOf(before, numberStyle).result}
          >
            {result}
          </Amount>
        </SpaceBetween>
      </View>
      <Shares content={after} before={before} />
    </Panel>
  );
}
