import { themed } from '../../../theme/theme';
import { space, stroke } from '../../../theme/tokens';

export const useStyles = themed(({ colors, outline }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  segment: {
    ...outline,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
  },
  chosen: {
    backgroundColor: colors.tint,
    borderColor: colors.mark,
    borderWidth: stroke.thick,
    paddingHorizontal: space.xs - stroke.thin,
  },
  label: { textAlign: 'center' },
  lock: { position: 'absolute', top: stroke.thin, right: stroke.thick },
}));
