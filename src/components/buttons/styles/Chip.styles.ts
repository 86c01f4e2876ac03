import { themed } from '../../../theme/theme';
import { space, stroke } from '../../../theme/tokens';

export const useStyles = themed(({ colors, outline }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  chip: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: stroke.thick,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
  chosen: { backgroundColor: colors.tint, borderColor: colors.mark },
  label: { flexShrink: 1 },
  tick: { position: 'absolute', top: stroke.thin, right: stroke.thick },
}));
