import { themed } from '../../../theme/theme';
import {
  fontSize,
  radius,
  space,
  stroke,
  touchTarget,
} from '../../../theme/tokens';

const COLUMNS = 6;

export const useStyles = themed(
  ({ colors, landscape, tablet, compact, gap, type }) => ({
    pad: {
      ...(landscape &&
        !tablet && {
          width: '45%',
          minWidth: COLUMNS * (touchTarget + gap) + 2 * space.sm,
          justifyContent: 'flex-end',
        }),
      flexShrink: 1,
      paddingHorizontal: space.sm,
      paddingBottom: gap,
      backgroundColor: colors.ground,
      borderColor: colors.border,
      borderTopWidth: landscape && !tablet ? 0 : stroke.thin,
    },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: gap / 2,
    },
    formula: { flex: 1, borderRadius: radius.sm, paddingRight: space.xs },
    typed: { paddingRight: 0 },
    input: { paddingHorizontal: space.sm, borderRadius: radius.md },
    selected: { backgroundColor: colors.tint },
    text: {
      ...type(
        compact ? fontSize.body : fontSize.large,
        'regular',
        compact ? 1 : 1.4,
      ),
      color: colors.text,
    },
  }),
);
