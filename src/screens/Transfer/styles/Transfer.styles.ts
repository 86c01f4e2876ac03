import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

export const useStyles = themed(({ colors }) => ({
  track: { height: space.xs, backgroundColor: colors.tint },
  done: { height: '100%', backgroundColor: colors.accent },
}));
