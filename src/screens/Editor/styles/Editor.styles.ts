import { indigo } from '../../../theme/palettes';
import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

/** Scanners expect dark on light, whatever the theme. */
export const QR_CODE = {
  size: 256,
  quietZone: space.md,
  color: indigo.text,
  backgroundColor: indigo.surface,
};

export const useStyles = themed(({ outline }) => ({
  list: { flex: 1 },
  stack: { gap: space.sm },
  centred: { textAlign: 'center' },
  qrCode: { alignItems: 'center' },
  link: { ...outline, padding: space.sm },
}));
