import { themed } from '../../../theme/theme';
import {
  fontSize,
  radius,
  space,
  stroke,
  touchTarget,
} from '../../../theme/tokens';

const NUMBER_WIDTH = 28;
const NARROWEST_LABEL = 96;
const NUMBER_CAP = 1.25;

export const useStyles = themed(({ colors, type, textScale }) => {
  const divided = {
    borderTopWidth: stroke.thin,
    borderTopColor: colors.border,
  };
  return {
    line: { backgroundColor: colors.surface },
    divided,
    sum: { borderTopColor: colors.text },
    changed: { backgroundColor: colors.changedGround },
    edited: { backgroundColor: colors.tint },
    lifted: {
      zIndex: 1,
      backgroundColor: colors.tint,
      boxShadow: `0 0 0 ${stroke.thick}px ${colors.mark}`,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: touchTarget + stroke.bar,
      paddingLeft: space.sm,
      paddingRight: space.md,
      paddingVertical: space.xs,
      userSelect: 'none',
    },
    number: {
      ...type(fontSize.caption, 'semibold', NUMBER_CAP),
      width: NUMBER_WIDTH * Math.min(textScale, NUMBER_CAP),
      paddingVertical: space.xs,
      borderRadius: radius.sm,
      overflow: 'hidden',
      textAlign: 'center',
    },
    usable: { backgroundColor: colors.accent },
    used: { backgroundColor: colors.tint },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    words: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: NARROWEST_LABEL * textScale,
    },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    actions: {
      ...divided,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      backgroundColor: colors.surface,
    },
    action: { flexShrink: 1, paddingHorizontal: space.md },
  };
});
