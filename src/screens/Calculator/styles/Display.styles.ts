import type { TextStyle } from 'react-native';
import { themed } from '../../../theme/theme';
import {
  fontSize,
  radius,
  space,
  stroke,
  touchTarget,
} from '../../../theme/tokens';

const FORMULA_CAP = 1.5;
const LIGHTS_CAP = 1.25;

const flexible = { flexGrow: 1, flexShrink: 1 };

export const useFormulaStyles = themed(({ colors, type }) => {
  const textOf = (size: number): TextStyle => ({
    ...type(size, 'regular', FORMULA_CAP),
    color: colors.lcdInk,
  });
  const [text, smallText] = [textOf(fontSize.title), textOf(fontSize.body)];
  return {
    text,
    smallText,
    window: { flexGrow: 1, flexBasis: text.lineHeight },
    // Under a low header, it keeps clear of the corner's button.
    smallWindow: {
      flexGrow: 1,
      flexBasis: smallText.lineHeight,
      marginRight: touchTarget - space.sm,
    },
  };
});

export const useStyles = themed(({ colors, gap, type }) => {
  const padding = gap + space.xs;
  const rule = { borderTopWidth: stroke.thin, borderTopColor: colors.lcdMuted };
  return {
    display: {
      ...flexible,
      backgroundColor: colors.lcd,
      borderColor: colors.border,
      borderWidth: stroke.thin,
      borderRadius: radius.lg,
    },
    glass: { ...flexible, paddingHorizontal: padding, paddingVertical: gap },
    header: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: space.sm,
      paddingRight: touchTarget - padding,
    },
    tallHeader: { minHeight: touchTarget - gap },
    cause: { flex: 1 },
    readout: { ...flexible, justifyContent: 'flex-end' },
    sub: { ...rule, marginTop: gap / 2, paddingTop: gap / 2 },
    corner: { position: 'absolute', top: 0, right: 0 },
    terms: { alignItems: 'center' },
    termCount: type(fontSize.caption, 'semibold', 1),
    toast: { position: 'absolute', top: 0, left: 0, right: touchTarget },
    reading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'baseline',
      columnGap: space.xs,
    },
    wholeRow: { width: '100%', justifyContent: 'space-between' },
    bill: {
      flexShrink: 1,
      borderBottomWidth: stroke.thick,
      borderColor: 'transparent',
    },
    selectedBill: { borderColor: colors.accent },
    besideCorner: { marginRight: touchTarget - space.sm },
    lights: { flexDirection: 'row' },
    slot: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.xs,
      borderRadius: radius.round,
      borderWidth: stroke.thin,
      borderColor: 'transparent',
    },
    slotName: type(fontSize.caption, 'semibold', LIGHTS_CAP),
    light: {
      width: space.sm,
      height: space.sm,
      borderRadius: radius.round,
      borderWidth: stroke.thin,
      borderColor: colors.lcdMuted,
    },
    lit: { backgroundColor: colors.accent, borderColor: colors.accent },
    selected: { borderColor: colors.lcdMuted },
    keyboardActions: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      backgroundColor: colors.surface,
      borderRadius: radius.lg,
    },
    unseen: { opacity: 0, pointerEvents: 'none' },
  };
});
