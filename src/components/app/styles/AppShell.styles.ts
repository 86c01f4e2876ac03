import { themed } from '../../../theme/theme';

export const useStyles = themed(({ colors }) => ({
  fill: { flex: 1, backgroundColor: colors.ground },
}));
