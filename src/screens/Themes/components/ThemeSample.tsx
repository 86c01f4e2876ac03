import { View } from 'react-native';
import { Digits } from '../../../components/lcd/Digits';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Themes.styles';

export function ThemeSample() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ground}>
      <View style={styles.lcd}>
        <Digits testID="sample" text={localize('1234.56', numberStyle)} />
      </View>
      <View style={styles.keys}>
        <ThemedText variant="figure" style={[styles.key, styles.digit]}>
          7
        </ThemedText>
        <ThemedText variant="figure" style={[styles.key, styles.digit]}>
          8
        </ThemedText>
        <ThemedText
          variant="figure"
          tone="accent"
          style={[styles.key, styles.operator]}
        >
          ×
        </ThemedText>
        <ThemedText
          variant="figure"
          tone="onAccent"
          style={[styles.key, styles.equals]}
        >
          =
        </ThemedText>
      </View>
    </View>
  );
}
