import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize, localizeFormula } from '../../../core/amount/style';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectSplit } from '../../../store/calculator/selectors';
import { useStyles } from '../styles/Tip.styles';

export function PerPerson() {
  const styles = useStyles();
  const split = useAppSelector(selectSplit);
  const share = localize(split.perPerson, numberStyle);
  const note = split.note && localizeFormula(split.note, numberStyle);
  useAnnouncement(
    `Total ${localize(split.total, numberStyle)}, ${share} per person. ${
      note ?? ''
    }`,
  );
  return (
    <View accessible style={styles.share}>
      <ThemedText variant="overline" tone="muted">
        Per person
      </ThemedText>
      <ThemedText testID="Per person" variant="bigFigure">
        {share}
      </ThemedText>
      <ThemedText variant="caption" tone="muted">
        {note ?? 'Even shares'}
      </ThemedText>
    </View>
  );
}
