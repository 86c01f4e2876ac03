import type { TextStyle } from 'react-native';
import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

const TOTAL_WIDTH = 80;
const column: TextStyle = { textAlign: 'right', fontVariant: ['tabular-nums'] };

export const useStyles = themed(({ colors, textScale }) => ({
  hint: { paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  current: { backgroundColor: colors.tint },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  term: { ...column, flexShrink: 1 },
  total: { ...column, minWidth: TOTAL_WIDTH * textScale },
}));
