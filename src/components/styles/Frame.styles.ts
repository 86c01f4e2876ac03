import { themed } from '../../theme/theme';
import { space, stroke, touchTarget } from '../../theme/tokens';

export const useStyles = themed(({ colors, gutter }) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  bar: {
    height: 'auto',
    minHeight: touchTarget + gutter,
    backgroundColor: colors.ground,
  },
  title: { flex: 1, paddingVertical: space.xs },
  inset: { paddingLeft: gutter - space.xs },
  page: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingBottom: space.md,
    gap: space.sm,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: stroke.thin,
  },
}));
