import { themed } from '../../../theme/theme';
import { fontSize, space } from '../../../theme/tokens';

const NARROWEST = 96;

export const useStyles = themed(({ colors, outline, type, textScale }) => ({
  field: {
    ...outline,
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: NARROWEST * textScale,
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
