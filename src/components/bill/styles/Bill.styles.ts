import { themed } from '../../../theme/theme';
import { space, stroke } from '../../../theme/tokens';

export const useStyles = themed(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  divided: { borderTopWidth: stroke.thin, borderTopColor: colors.border },
  open: { backgroundColor: colors.tint },
  caption: { flexShrink: 1 },
  reasons: {
    paddingLeft: space.lg,
    paddingRight: space.xl + space.xs,
    paddingBottom: space.sm,
    gap: stroke.thick,
  },
  alone: { flexShrink: 1, marginLeft: 'auto' },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    marginLeft: 'auto',
  },
  number: { fontVariant: ['tabular-nums'], marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  checkText: { flex: 1 },
}));
