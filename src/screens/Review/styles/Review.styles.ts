import { themed } from '../../../theme/theme';
import { space, stroke } from '../../../theme/tokens';

export const useStyles = themed(({ colors }) => ({
  stack: { gap: space.sm },
  answer: { paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { paddingHorizontal: space.md, paddingVertical: space.sm },
  divided: { borderTopWidth: stroke.thin, borderTopColor: colors.border },
  changed: { backgroundColor: colors.changedGround },
  label: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
}));
