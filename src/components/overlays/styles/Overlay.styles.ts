import { themed } from '../../../theme/theme';
import { radius, space, touchTarget } from '../../../theme/tokens';

/** As long as Paper takes to fade a modal's backdrop. */
export const OVERLAY_MS = 220;

const WIDEST = 480;

export const useStyles = themed(({ colors, viewport }) => ({
  cover: { position: 'absolute', inset: 0, overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  fill: { flex: 1, minWidth: 0 },
  dialog: {
    alignSelf: 'center',
    width: Math.min(WIDEST, viewport.width - 2 * space.md),
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  menu: {
    maxWidth: viewport.width - 2 * space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  bottom: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: 0,
    paddingTop: touchTarget,
  },
  sheetRoom: {
    width: '100%',
    maxWidth: WIDEST,
    maxHeight: '100%',
    boxShadow: 'none',
    shadowColor: 'transparent',
  },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  scope: { flexGrow: 1, flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget + space.sm,
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  body: { padding: space.md, paddingTop: space.xs, gap: space.md },
  flush: { paddingBottom: space.sm },
}));
