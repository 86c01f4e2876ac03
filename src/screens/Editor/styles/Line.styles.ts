import { Platform } from 'react-native';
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

/** Stacks alike, but a browser then lays out only the children that changed, and not all 50. */
const stack: object = Platform.OS === 'web' ? { display: 'block' } : {};

export const useStyles = themed(({ colors, type, textScale }) => {
  const divided = {
    borderTopWidth: stroke.thin,
    borderTopColor: colors.border,
  };
  return {
    stack,
    line: { ...stack, backgroundColor: colors.surface },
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
      width: '100%',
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
