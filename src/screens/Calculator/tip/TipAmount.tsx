import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectSplit } from '../../../store/calculator/selectors';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';

export function TipAmount({
  label,
  of,
}: {
  label: string;
  of: 'tip' | 'total';
}) {
  const amount = useAppSelector(state => selectSplit(state)[of]);
  const styles = useStyles();
  const { tallKeys: roomy } = useLayout();
  return (
    <View accessible style={[styles.reading, roomy && styles.wholeRow]}>
      <ThemedText variant="overline" tone="lcdMuted">
        {label}
      </ThemedText>
      <ThemedText
        testID={label}
        variant={roomy ? 'bigFigure' : 'figure'}
        tone="lcdInk"
      >
        {localize(amount, numberStyle)}
      </ThemedText>
    </View>
  );
}
