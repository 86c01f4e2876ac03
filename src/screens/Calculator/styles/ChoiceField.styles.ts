import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

export const useStyles = themed(({ outline }) => ({
  field: {
    ...outline,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
