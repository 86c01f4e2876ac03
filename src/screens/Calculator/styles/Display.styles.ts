import type { TextStyle } from 'react-native';
import { themed } from '../../../theme/theme';
import { fontSize, radius, space, stroke } from '../../../theme/tokens';

const FORMULA_CAP = 1.5;

const useFormulaSheet = themed(({ colors, type, compact }) => ({
  formula: {
    ...type(compact ? fontSize.body : fontSize.title, 'regular', FORMULA_CAP),
    color: colors.lcdInk,
    textAlign: 'right',
  },
}));

export const useFormulaStyle = (): TextStyle => useFormulaSheet().formula;

export const useStyles = themed(({ colors, gap }) => ({
  display: {
    gap: space.xs,
    paddingHorizontal: gap + space.xs,
    paddingVertical: gap,
    backgroundColor: colors.lcd,
    borderColor: colors.border,
    borderWidth: stroke.thin,
    borderRadius: radius.lg,
  },
  main: { gap },
  cause: { textAlign: 'right' },
  sub: {
    paddingTop: gap,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.lcdMuted,
  },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  lights: { flexDirection: 'row', gap: space.sm },
  slot: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  light: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    borderWidth: stroke.thin,
    borderColor: colors.lcdMuted,
  },
  lit: { backgroundColor: colors.accent, borderColor: colors.accent },
  selected: { color: colors.accent, textDecorationLine: 'underline' },
  keyboardActions: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
  },
  unseen: { opacity: 0, pointerEvents: 'none' },
}));
