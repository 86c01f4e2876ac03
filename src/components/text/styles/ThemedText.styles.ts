import type { TextStyle } from 'react-native';
import { themed } from '../../../theme/theme';
import { fontSize, tracking } from '../../../theme/tokens';

const figures: TextStyle = { fontVariant: ['tabular-nums'] };
const capitals: TextStyle = {
  textTransform: 'uppercase',
  letterSpacing: tracking,
};
const HEADING_CAP = 1.4;
const LONG_HEADING_CAP = 1.15;
const AMOUNT_CAP = 1.5;

export const useStyles = themed(({ type }) => ({
  title: type(fontSize.title, 'bold', HEADING_CAP),
  longTitle: type(fontSize.body, 'bold', LONG_HEADING_CAP),
  body: type(fontSize.body),
  strong: type(fontSize.body, 'semibold'),
  small: type(fontSize.small),
  smallStrong: type(fontSize.small, 'semibold'),
  caption: type(fontSize.caption),
  captionStrong: type(fontSize.caption, 'semibold'),
  overline: { ...type(fontSize.caption, 'semibold'), ...capitals },
  action: { ...type(fontSize.small, 'semibold'), ...capitals },
  amount: { ...type(fontSize.body, 'semibold', AMOUNT_CAP), ...figures },
  figure: { ...type(fontSize.large, 'bold', HEADING_CAP), ...figures },
  bigFigure: { ...type(fontSize.title, 'bold', HEADING_CAP), ...figures },
}));

export const useTones = themed(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  inverse: { color: colors.ground },
  error: { color: colors.error },
  success: { color: colors.success },
  changed: { color: colors.changed },
  lcdInk: { color: colors.lcdInk },
  lcdMuted: { color: colors.lcdMuted },
}));
