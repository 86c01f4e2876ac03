import { themed } from '../../../theme/theme';
import { radius, space, stroke } from '../../../theme/tokens';

/** The controls give up all the room they can before the display gives any. */
const SHRINKS_FIRST = 1000;

export const useStyles = themed(({ colors, gutter, gap }) => ({
  fill: { flex: 1, minWidth: 0 },
  panes: { flex: 1, flexDirection: 'row' },
  tapePane: {
    flex: 1,
    minWidth: 0,
    borderLeftWidth: stroke.thin,
    borderLeftColor: colors.border,
  },
  modes: { paddingHorizontal: gutter, paddingVertical: gap },
  cornerModes: { position: 'absolute', top: gap, left: gutter, zIndex: 1 },
  notice: { paddingHorizontal: gutter, paddingBottom: gap },
  column: { flex: 1, paddingHorizontal: gutter, paddingBottom: gap, gap },
  sides: {
    flex: 1,
    flexDirection: 'row',
    gap: gutter,
    paddingHorizontal: gutter,
    paddingVertical: gap,
  },
  left: { paddingTop: gap, justifyContent: 'flex-end' },
  right: { flex: 1, minWidth: 0, gap },
  controls: { flexGrow: 0, flexShrink: SHRINKS_FIRST },
  stack: { flexGrow: 1, gap },
  subDisplay: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: gap,
    backgroundColor: colors.lcd,
    borderRadius: radius.lg,
  },
}));
