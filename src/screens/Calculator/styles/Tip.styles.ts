import { themed } from '../../../theme/theme';
import { radius, space } from '../../../theme/tokens';

export const useStyles = themed(({ outline, gap }) => ({
  card: {
    ...outline,
    borderRadius: radius.lg,
    paddingVertical: gap,
    paddingRight: space.md,
  },
  peopleLabel: { paddingLeft: space.sm + space.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  share: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
}));
