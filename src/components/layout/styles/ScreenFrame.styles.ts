import { themed } from '../../../theme/theme';
import { space, stroke, touchTarget } from '../../../theme/tokens';

/** Wider rows would put a label and its amount too far apart. */
const WIDEST_ON_TABLET = 760;

export const useStyles = themed(({ colors, gutter, landscape, tablet }) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: tablet
    ? { width: '100%', maxWidth: WIDEST_ON_TABLET, alignSelf: 'center' }
    : {},
  docked: { flex: 1, flexDirection: landscape && !tablet ? 'row' : 'column' },
  body: { flex: 1, minWidth: 0, minHeight: touchTarget + space.sm },
  notice: { paddingHorizontal: gutter, paddingBottom: space.xs },
  bar: {
    height: 'auto',
    minHeight: touchTarget + gutter,
    backgroundColor: colors.ground,
  },
  title: { paddingVertical: space.xs },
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
