import { themed } from '../../../theme/theme';
import { radius, space, stroke } from '../../../theme/tokens';

export const useStyles = themed(({ colors, outline, gutter }) => ({
  overline: { paddingVertical: space.sm },
  card: { ...outline, borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.md, gap: space.sm },
  highlighted: { borderColor: colors.mark, borderWidth: stroke.thick },
  list: { paddingHorizontal: gutter },
  slice: { ...outline, borderRadius: 0, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: stroke.thin,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    marginBottom: space.sm,
  },
}));
