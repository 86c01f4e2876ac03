import { themed } from '../../../theme/theme';
import { fontSize, radius, stroke, touchTarget } from '../../../theme/tokens';
import { wholeTarget } from '../../buttons/styles/Touchable.styles';

/** A key cannot grow with its label, which is large or short already. */
const LABEL_CAP = 1.3;
/** OTHER fits the narrowest key. */
const WORD_SIZE = 11.5;

export const useStyles = themed(({ colors, outline, compact, gap, type }) => ({
  grid: { gap },
  row: { flexDirection: 'row', gap },
  key: {
    flex: 1,
    minWidth: touchTarget,
    minHeight: touchTarget,
    ...wholeTarget,
    cursor: 'pointer',
    borderRadius: radius.lg,
  },
  cap: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
  digit: { ...outline, borderRadius: radius.lg },
  function: outline,
  operator: { backgroundColor: colors.tint },
  equals: { backgroundColor: colors.accent },
  tool: {},
  choice: { ...outline, borderRadius: radius.lg },
  chosen: {
    backgroundColor: colors.tint,
    borderColor: colors.mark,
    borderWidth: stroke.thick,
  },
  largeLabel: type(fontSize.title + 2, 'regular', LABEL_CAP),
  smallLabel: type(fontSize.small, 'semibold', LABEL_CAP),
  wordLabel: {
    ...type(compact ? WORD_SIZE : fontSize.small, 'semibold', 1),
    textAlign: 'center',
  },
}));
