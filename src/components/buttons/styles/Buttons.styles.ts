import { themed } from '../../../theme/theme';
import { radius, space, stroke } from '../../../theme/tokens';

const SHORTEST_BUTTON = 88;

export const useStyles = themed(({ colors, outline }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    alignSelf: 'stretch',
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SHORTEST_BUTTON,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: stroke.thin, borderColor: colors.mark },
  danger: { borderWidth: stroke.thin, borderColor: colors.error },
  quiet: outline,
  bare: {},
  selected: { backgroundColor: colors.tint, borderWidth: stroke.thick },
  label: { textAlign: 'center' },
  icon: { alignItems: 'center' },
  spotlight: {
    position: 'absolute',
    inset: -space.xs,
    borderWidth: stroke.bar,
    borderColor: colors.mark,
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
}));
