import { themed } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';

export const useStyles = themed(({ gutter }) => ({
  place: { paddingHorizontal: gutter, paddingVertical: space.xs },
  seeThrough: { pointerEvents: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  surface: { margin: 0, minHeight: 0, borderRadius: radius.md },
  content: { marginVertical: 0, marginHorizontal: space.sm + space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, paddingVertical: space.sm },
}));
