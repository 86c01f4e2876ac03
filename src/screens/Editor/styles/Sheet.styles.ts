import { themed } from '../../../theme/theme';
import { space, stroke, touchTarget } from '../../../theme/tokens';

const PASTE_FIELD_HEIGHT = 96;

export const useStyles = themed(({ colors, outline, textScale }) => ({
  words: { flexShrink: 1 },
  fill: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  parts: { width: touchTarget * textScale, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  divided: { borderBottomWidth: stroke.thin, borderBottomColor: colors.border },
  pasted: {
    ...outline,
    borderColor: colors.muted,
    height: PASTE_FIELD_HEIGHT,
    paddingHorizontal: space.sm,
    textAlignVertical: 'top',
  },
  preview: { gap: space.xs },
}));
