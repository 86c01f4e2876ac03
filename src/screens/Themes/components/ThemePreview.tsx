import { useMemo } from 'react';
import { View } from 'react-native';
import { Digits } from '../../../components/lcd/Digits';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import type { ThemeId } from '../../../core/products';
import { numberStyle } from '../../../services/region';
import {
  createTheme,
  palettes,
  PLAIN_PHONE,
  ThemeContext,
} from '../../../theme/theme';
import { useStyles } from '../styles/Themes.styles';

function Sample() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ground}>
      <View style={styles.lcd}>
        <Digits testID="sample" text={localize('1234.56', numberStyle)} />
      </View>
      <View style={styles.keys}>
        <Txt variant="figure" style={[styles.key, styles.digit]}>
          7
        </Txt>
        <Txt variant="figure" style={[styles.key, styles.digit]}>
          8
        </Txt>
        <Txt
          variant="figure"
          tone="accent"
          style={[styles.key, styles.operator]}
        >
          ×
        </Txt>
        <Txt
          variant="figure"
          tone="onAccent"
          style={[styles.key, styles.equals]}
        >
          =
        </Txt>
      </View>
    </View>
  );
}

export function ThemePreview({ themeId }: { themeId: ThemeId }) {
  const theme = useMemo(
    () => createTheme(palettes[themeId], PLAIN_PHONE),
    [themeId],
  );
  return (
    <ThemeContext value={theme}>
      <Sample />
    </ThemeContext>
  );
}
