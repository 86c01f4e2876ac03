import { indigo } from '../../../theme/palettes';
import { themed } from '../../../theme/theme';
import { fontSize, radius, space, stroke } from '../../../theme/tokens';

const DOCK_TEXT_CAP = 1.4;

/** Scanners expect dark on light, whatever the theme. */
export const QR_CODE = {
  size: 256,
  quietZone: space.md,
  color: indigo.text,
  backgroundColor: indigo.surface,
};

export const useStyles = themed(({ colors, outline, landscape, type }) => ({
  body: { flex: 1, flexDirection: landscape ? 'row' : 'column' },
  list: { flex: 1 },
  stack: { gap: space.sm },
  centred: { textAlign: 'center' },
  dock: {
    ...(landscape ? { flex: 1 } : { flexGrow: 0, maxHeight: '70%' }),
    backgroundColor: colors.ground,
    borderColor: colors.border,
    borderTopWidth: landscape ? 0 : stroke.thin,
  },
  dockContent: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  dockHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  dockFormula: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.tint },
  dockText: type(fontSize.large, 'regular', DOCK_TEXT_CAP),
  qrCode: { alignItems: 'center' },
  link: { ...outline, padding: space.sm },
}));
