import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

/** Fixed widths, so that the buttons stay put while the sum grows. */
const WIDTH = { total: 130, buttons: 290 };

export const useStyles = themed(({ textScale }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  total: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: WIDTH.total * textScale,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: WIDTH.buttons * textScale,
    justifyContent: 'flex-end',
  },
}));
