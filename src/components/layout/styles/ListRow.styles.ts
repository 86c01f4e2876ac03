import { themed } from '../../../theme/theme';
import { space, touchTarget } from '../../../theme/tokens';

export const useStyles = themed(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.tint },
  untouchable: { pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1 },
  spread: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
