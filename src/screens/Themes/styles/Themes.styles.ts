import { PLAIN_PHONE, themed } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';

export const useStyles = themed(({ colors, outline }) => ({
  ground: {
    ...outline,
    backgroundColor: colors.ground,
    padding: space.sm,
    maxWidth: PLAIN_PHONE.width,
    gap: space.sm,
  },
  lcd: {
    backgroundColor: colors.lcd,
    borderRadius: radius.md,
    padding: space.sm,
  },
  keys: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    textAlign: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  digit: outline,
  operator: { backgroundColor: colors.tint },
  equals: { backgroundColor: colors.accent },
}));
