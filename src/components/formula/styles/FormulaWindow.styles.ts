import { StyleSheet } from 'react-native';
import { stroke, touchTarget } from '../../../theme/tokens';

/** Room for the count of hidden lines, and for bold glyphs to be wider. */
export const LEFT_MARGIN = 30;

export const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget,
    justifyContent: 'center',
    gap: stroke.thick,
  },
  window: { justifyContent: 'flex-end', overflow: 'hidden' },
});
