import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

export const useStyles = themed(({ outline }) => ({
  field: {
    ...outline,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
  },
}));
