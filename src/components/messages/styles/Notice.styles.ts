import { themed } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';

export const useStyles = themed(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1, paddingVertical: space.sm },
  tag: {
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  accent: { backgroundColor: colors.tint },
  changed: { backgroundColor: colors.changedGround },
}));
