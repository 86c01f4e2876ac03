import { View } from 'react-native';
import { localize } from '../../core/amount/style';
import { explainShare, settlingRows } from '../../core/bill/explanation';
import type { PersonShare } from '../../core/bill/settlement';
import type { Content } from '../../core/replay/model';
import { numberStyle } from '../../services/device/region';
import { SpaceBetween } from '../layout/SpaceBetween';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Bill.styles';

/** Why a person's share is what it is, and what is left of it to pay. */
export function ShareReasons({
  content,
  person,
}: {
  content: Content;
  person: PersonShare;
}) {
  const styles = useStyles();
  return (
    <View style={styles.reasons}>
      {[
        ...explainShare(content, person.id, numberStyle),
        ...settlingRows(person),
      ].map(({ label, amount }, index) => (
        <SpaceBetween key={index}>
          <ThemedText variant="small" style={styles.caption}>
            {label}
          </ThemedText>
          <ThemedText variant="small" fits={amount} style={styles.number}>
            {localize(amount, numberStyle)}
          </ThemedText>
        </SpaceBetween>
      ))}
    </View>
  );
}
