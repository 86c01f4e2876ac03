import { themed } from '../../../theme/theme';
import { fontSize, space, touchTarget } from '../../../theme/tokens';

const NARROWEST_FIELD = 88;

export const useStyles = themed(({ colors, outline, type, textScale }) => {
  // A line height would push the text of an iOS input off its centre.
  const { fontFamily, fontSize: size } = type(fontSize.body);
  const input = {
    fontFamily,
    fontSize: size,
    color: colors.text,
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingVertical: space.xs,
    paddingHorizontal: 0,
  };
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.sm,
    },
    field: { gap: space.xs },
    cell: { flexGrow: 1, flexBasis: NARROWEST_FIELD * textScale },
    input,
    framed: {
      ...outline,
      borderColor: colors.muted,
      paddingHorizontal: space.sm,
      width: '100%',
    },
    wrong: { borderColor: colors.error },
    inset: { paddingHorizontal: space.md, paddingBottom: space.xs },
    search: outline,
    searchInput: { ...input, fontSize: type(fontSize.small).fontSize },
  };
});
