import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { numberStyle } from '../../services/device/region';
import { useTheme } from '../../theme/theme';
import { segmentsOf } from './segments';
import { GHOST_OPACITY, styles } from './styles/Digits.styles';

const Ghost = memo(Path);

/** Seven-segment digits over their unlit segments. */
export const Digits = memo(
  ({ text, testID = 'result' }: { text: string; testID?: string }) => {
    const { colors } = useTheme();
    const { lit, ghost, viewBox } = segmentsOf(text, numberStyle);
    return (
      <View
        testID={testID}
        role="img"
        aria-label={text || 'No result yet'}
        style={styles.digits}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={viewBox}
          preserveAspectRatio="none"
        >
          <Ghost d={ghost} fill={colors.lcdInk} fillOpacity={GHOST_OPACITY} />
          <Path d={lit} fill={colors.lcdInk} />
        </Svg>
      </View>
    );
  },
);
