import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

/** The note on the rates at its tallest, with Retry. */
const INFO_HEIGHT = 100;

export const useStyles = themed(({ gap, textScale }) => ({
  twoRows: { gap },
  oneRow: { flexDirection: 'row', flexWrap: 'wrap', gap },
  infoRoom: { minHeight: INFO_HEIGHT * textScale },
  pair: { flexGrow: 1, flexDirection: 'row' },
  converted: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingBottom: space.xs,
  },
  centred: { textAlign: 'center' },
}));
