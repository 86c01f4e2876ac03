import { Text, View } from 'react-native';
import { counted } from '../../core/text';
import { useStyles } from './styles/FormulaText.styles';

/** In the margin of a formula: how many of its lines are out of view, each way. */
export function HiddenLines({
  above,
  below,
}: {
  above: number;
  below: number;
}) {
  const styles = useStyles();
  const words = [
    above > 0 && `${counted(above, 'more line')} above`,
    below > 0 && `${counted(below, 'more line')} below`,
  ];
  return (
    <View
      testID="hidden-lines"
      role="img"
      aria-label={words.filter(Boolean).join(', ')}
      style={styles.margin}
    >
      <Text allowFontScaling={false} style={styles.count}>
        {above > 0 ? `▲${above}` : ''}
      </Text>
      <Text allowFontScaling={false} style={styles.count}>
        {below > 0 ? `▼${below}` : ''}
      </Text>
    </View>
  );
}
