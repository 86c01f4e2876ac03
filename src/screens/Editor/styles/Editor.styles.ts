import { indigo } from '../../../theme/palettes';
import { themed } from '../../../theme/theme';
import { space, touchTarget } from '../../../theme/tokens';

/** Scanners expect dark on light, whatever the theme. */
export const QR_CODE = {
  size: 256,
  quietZone: space.md,
  color: indigo.text,
  backgroundColor: indigo.surface,
};

/** What stays put grows no further, or it would leave the lines no room. */
export const DOCK_TEXT_SCALE = 1.25;

export const useStyles = themed(({ outline, landscape }) => ({
  list: { flex: 1, minHeight: touchTarget },
  stack: { gap: space.sm },
  centred: { textAlign: 'center' },
  qrCode: { alignItems: 'center' },
  link: { ...outline, padding: space.sm },
  answer: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  words: { flexShrink: 1 },
  footer: landscape
    ? { flexDirection: 'row', gap: space.md }
    : { gap: space.xs, marginTop: -space.xs },
  footerButtons: landscape ? { width: '55%', justifyContent: 'center' } : {},
}));
