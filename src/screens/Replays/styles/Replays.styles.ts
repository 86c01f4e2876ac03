import { themed, type Theme } from '../../../theme/theme';
import { fontSize, radius, space, touchTarget } from '../../../theme/tokens';

/** Lets the last row scroll clear of the add button. */
const ADD_BUTTON_ROOM = 88;

export const useStyles = themed(({ colors, gutter, outline }) => ({
  count: { alignItems: 'center', paddingRight: gutter - space.xs },
  header: { gap: space.sm },
  belowList: { paddingBottom: ADD_BUTTON_ROOM },
  add: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  headline: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
  day: { gap: space.xs },
  dayButton: {
    ...outline,
    borderColor: colors.muted,
    paddingHorizontal: space.sm,
  },
}));

export const browserDayInput = ({ colors, outline, type }: Theme) => ({
  ...outline,
  ...type(fontSize.small),
  lineHeight: 'normal',
  color: colors.text,
  colorScheme: colors.dark ? 'dark' : 'light',
  borderColor: colors.muted,
  borderStyle: 'solid',
  minHeight: touchTarget,
  paddingInline: space.sm,
  boxSizing: 'border-box' as const,
});
