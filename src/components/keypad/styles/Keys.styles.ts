import { themed } from '../../../theme/theme';
import { fontSize, radius, touchTarget } from '../../../theme/tokens';

/** A key cannot grow with its label, which is large or short already. */
const LABEL_CAP = 1.3;

export const useStyles = themed(({ colors, outline, gap, type }) => ({
  grid: { gap },
  grows: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap },
  key: {
    flex: 1,
    minWidth: touchTarget,
    minHeight: touchTarget,
    borderRadius: radius.lg,
  },
  cap: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  digit: { ...outline, borderRadius: radius.lg },
  function: outline,
  operator: { backgroundColor: colors.tint },
  equals: { backgroundColor: colors.accent },
  tool: {},
  largeLabel: type(fontSize.title + 2, 'regular', LABEL_CAP),
  smallLabel: type(fontSize.small, 'semibold', LABEL_CAP),
}));
