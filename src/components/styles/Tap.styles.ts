import { StyleSheet } from 'react-native';
import { opacity, touchTarget } from '../../theme/tokens';

export const styles = StyleSheet.create({
  target: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
