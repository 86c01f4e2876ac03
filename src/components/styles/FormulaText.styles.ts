import { themed } from '../../theme/theme';
import { font, fontSize, radius } from '../../theme/tokens';

export const useStyles = themed(({ colors, type }) => ({
  formula: { ...type(fontSize.body), color: colors.text },
  reference: {
    fontFamily: font.semibold,
    color: colors.accent,
    backgroundColor: colors.tint,
    borderRadius: radius.sm,
  },
  partner: { fontFamily: font.bold, color: colors.accent },
  // Underlined, ÷ and + would read as ±.
  error: {
    color: colors.ground,
    backgroundColor: colors.error,
    borderRadius: radius.sm,
  },
  pending: {
    color: colors.lcdMuted,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  caret: { color: colors.accent },
}));
