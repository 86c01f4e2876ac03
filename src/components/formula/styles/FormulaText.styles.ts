import { themed } from '../../../theme/theme';
import { font, radius, stroke } from '../../../theme/tokens';

const COUNT_SIZE = 10;

export const useStyles = themed(({ colors }) => ({
  line: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: stroke.thin,
  },
  figures: { fontVariant: ['tabular-nums'] },
  plain: {},
  selected: { color: colors.onAccent, backgroundColor: colors.accent },
  reference: {
    fontFamily: font.semibold,
    color: colors.accent,
    backgroundColor: colors.tint,
    borderRadius: radius.sm,
  },
  partner: { fontFamily: font.bold, color: colors.accent },
  // Underlined, ÷ and + would read as ±.
  error: {
    color: colors.ground,
    backgroundColor: colors.error,
    borderRadius: radius.sm,
  },
  pending: {
    color: colors.lcdMuted,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  caret: {
    width: stroke.thick,
    marginHorizontal: -stroke.thin,
    marginVertical: stroke.thick,
    backgroundColor: colors.accent,
  },
  margin: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  count: {
    fontFamily: font.bold,
    fontSize: COUNT_SIZE,
    lineHeight: COUNT_SIZE + stroke.thin,
    color: colors.accent,
  },
}));
