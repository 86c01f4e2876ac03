import { themed } from '../../../theme/theme';
import { fontSize, space } from '../../../theme/tokens';

export const useStyles = themed(({ colors, outline, type }) => ({
  field: {
    ...outline,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
  },
  inset: { paddingHorizontal: space.md },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingBottom: space.sm,
  },
  chip: { backgroundColor: colors.tint },
  chipText: {
    ...type(fontSize.small, 'semibold'),
    color: colors.accent,
    marginVertical: space.md - 3,
    minWidth: space.md,
    textAlign: 'center',
  },
}));
