import { themed } from '../../../theme/theme';
import { space } from '../../../theme/tokens';

export const useStyles = themed(({ gap }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
  converted: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -gap,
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
