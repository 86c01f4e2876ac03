import { themed } from '../../../theme/theme';
import { radius, space, touchTarget } from '../../../theme/tokens';

const WIDEST = 480;
const topCorners = {
  borderTopLeftRadius: radius.lg,
  borderTopRightRadius: radius.lg,
};

export const useStyles = themed(({ colors }) => ({
  cover: { position: 'absolute', inset: 0 },
  fill: { flex: 1, minWidth: 0 },
  middle: { alignItems: 'center', padding: space.md },
  bottom: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: 0,
    paddingTop: touchTarget,
  },
  surface: {
    backgroundColor: colors.surface,
    width: '100%',
    maxWidth: WIDEST,
    maxHeight: '100%',
  },
  dialog: { borderRadius: radius.lg },
  sheet: topCorners,
  tallSheet: { ...topCorners, flex: 1 },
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
