import { themed } from '../../../theme/theme';
import { space, touchTarget } from '../../../theme/tokens';

export const useStyles = themed(({ gap }) => ({
  twoRows: { gap },
  oneRow: { flexDirection: 'row', flexWrap: 'wrap', gap },
  pair: { flexGrow: 1, flexDirection: 'row' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  // As high as Retry, so that nothing moves when that appears.
  rateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
  },
  rate: { flex: 1, textAlign: 'center' },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  info: { paddingBottom: gap },
  centred: { textAlign: 'center' },
}));
