import { themed } from '../../theme/theme';
import { fontSize, iconSize, touchTarget } from '../../theme/tokens';

/** Four labels share the width of a small phone. */
const LABEL_CAP = 1.15;

export const useStyles = themed(({ type }) => ({
  label: { ...type(fontSize.caption, 'semibold', LABEL_CAP), marginTop: 0 },
  icon: { height: iconSize.md, width: iconSize.md },
  railItem: {
    flex: 1,
    marginVertical: 0,
    marginBottom: 0,
    minWidth: touchTarget,
  },
}));

/** Above and below a tab's icon and label, with the bar's border. */
export const TAB_PADDING = 11;
