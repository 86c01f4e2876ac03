import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

export const useStyles = themed(({ colors, gutter }) => ({
  search: { paddingHorizontal: gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.tint },
  correcting: { backgroundColor: colors.changedGround },
  check: { alignItems: 'center', alignSelf: 'stretch' },
  body: { flex: 1, paddingVertical: space.sm },
  inset: { paddingHorizontal: space.sm },
  right: { textAlign: 'right' },
}));
