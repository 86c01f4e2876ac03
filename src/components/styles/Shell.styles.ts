import type { ViewStyle } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { PLAIN_PHONE, themed } from '../../theme/theme';
import { space } from '../../theme/tokens';

/** Clears the tab bar and a footer's buttons. */
const TOAST_LIFT = 60;

export const columnOf = (
  colors: Palette,
  width: number,
): Record<'around' | 'column', ViewStyle> => ({
  around: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: width,
    backgroundColor: colors.ground,
    overflow: 'hidden',
  },
});

export const useStyles = themed(() => ({
  fill: { flex: 1 },
  toastLayer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: TOAST_LIFT,
    pointerEvents: 'box-none',
  },
  seeThrough: { pointerEvents: 'none' },
  toastPlace: {
    position: 'relative',
    alignSelf: 'center',
    maxWidth: PLAIN_PHONE.width,
  },
  toastContent: { marginVertical: space.xs, justifyContent: 'center' },
  toast: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  toastText: { flex: 1 },
}));
