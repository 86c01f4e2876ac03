import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { opacity, touchTarget } from '../../../theme/tokens';

/** On a phone, makes a touch report the control, not its label: the double-tap guard needs that. */
export const wholeTarget: ViewStyle =
  Platform.OS === 'web' ? {} : { pointerEvents: 'box-only' };

export const styles = StyleSheet.create({
  target: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    justifyContent: 'center',
    ...wholeTarget,
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
