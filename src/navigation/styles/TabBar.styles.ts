import { themed } from '../../theme/theme';
import { fontSize, space, stroke } from '../../theme/tokens';

/** Four labels share the width of a small phone. */
const LABEL_CAP = 1.15;

export const useStyles = themed(({ colors, landscape, gap, type }) => ({
  bar: {
    flexDirection: landscape ? 'column' : 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: landscape ? 0 : stroke.thin,
    borderRightWidth: landscape ? stroke.thin : 0,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: gap,
    paddingHorizontal: landscape ? space.xs : 0,
  },
  label: type(fontSize.caption, 'regular', LABEL_CAP),
  chosenLabel: type(fontSize.caption, 'semibold', LABEL_CAP),
}));
