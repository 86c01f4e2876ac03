import { themed } from '../../../theme/theme';
import {
  fontSize,
  radius,
  space,
  stroke,
  touchTarget,
} from '../../../theme/tokens';

const NARROWEST_LABEL = 120;

export const useStyles = themed(({ colors, type, textScale }) => {
  const label = type(fontSize.body, 'semibold');
  return {
    line: {
      paddingLeft: space.sm,
      paddingBottom: space.sm,
      borderLeftWidth: stroke.bar,
      borderLeftColor: 'transparent',
    },
    divided: { borderTopWidth: stroke.thin, borderTopColor: colors.border },
    changed: { backgroundColor: colors.changedGround },
    idle: {},
    usable: {},
    edited: {},
    used: { borderLeftColor: colors.mark, backgroundColor: colors.tint },
    head: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      paddingRight: space.md,
    },
    naming: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: NARROWEST_LABEL * textScale,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
    },
    labelBox: { flex: 1 },
    label: {
      ...label,
      minHeight: touchTarget,
      paddingVertical: Math.max(space.xs, (touchTarget - label.lineHeight) / 2),
    },
    labelInput: {
      position: 'absolute',
      inset: 0,
      textAlignVertical: 'top',
      overflow: 'hidden',
    },
    unseen: { opacity: 0 },
    results: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'flex-end',
      columnGap: space.xs,
      marginLeft: 'auto',
    },
    struck: { textDecorationLine: 'line-through' },
    formulaRow: { flexDirection: 'row' },
    formula: {
      flex: 1,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.md,
      borderWidth: stroke.thin,
      borderColor: colors.border,
    },
    editedFormula: { borderColor: colors.mark, borderWidth: stroke.thick },
    foot: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: space.sm,
      paddingTop: space.xs,
      paddingRight: space.md,
    },
    remarks: { flexGrow: 1, flexShrink: 1 },
  };
});
