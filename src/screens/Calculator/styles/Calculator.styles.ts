import { themed } from '../../../theme/theme';

export const useStyles = themed(({ gutter, gap }) => ({
  modes: { paddingHorizontal: gutter, paddingTop: gap, paddingBottom: gap },
  pinned: { paddingHorizontal: gutter, paddingBottom: gap },
  column: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingBottom: gap * 1.5,
    gap,
  },
  sides: { flex: 1, flexDirection: 'row' },
  side: { flex: 1 },
  wideSide: { flex: 1.25 },
  rightColumn: { paddingLeft: 0 },
  keyBlocks: { flexGrow: 1, flexDirection: 'row', gap },
  twoColumns: { flex: 2 },
  threeColumns: { flex: 3 },
  fourColumns: { flex: 4 },
}));
