import { themed } from '../../../theme/theme';
import { fontSize, space, stroke, touchTarget } from '../../../theme/tokens';

/** The screen heights from which a third and a fourth row of options fit. */
const ROOM_FOR_MORE = [640, 800];

/** A part of a further row shows, which says that the options scroll. */
const optionRows = (height: number) =>
  2.4 + ROOM_FOR_MORE.filter(least => height >= least).length;

export const useStyles = themed(
  ({ colors, outline, compact, gap, type, viewport }) => {
    const field = { ...outline, borderColor: colors.muted };
    return {
      bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.sm,
      },
      done: { alignItems: 'center', paddingHorizontal: space.sm },
      side: {
        flexShrink: 1,
        paddingLeft: space.sm,
        borderTopWidth: stroke.thin,
        borderTopColor: colors.border,
      },
      fields: { flexDirection: 'row', gap: space.xs, paddingBottom: gap },
      menu: { flexDirection: 'row', alignItems: 'center' },
      label: {
        ...field,
        flex: 1,
        minWidth: 0,
        paddingHorizontal: space.sm,
        fontSize: type(compact ? fontSize.small : fontSize.body).fontSize,
      },
      formula: { ...field, flex: 1, flexDirection: 'row', overflow: 'hidden' },
      wide: { flex: 3 },
      active: {
        borderColor: colors.mark,
        boxShadow: `0 0 0 ${stroke.thin}px ${colors.mark}`,
      },
      resting: { flex: 1, alignItems: 'flex-end', paddingHorizontal: space.sm },
      options: {
        flexGrow: 0,
        minHeight: touchTarget,
        maxHeight: (touchTarget + space.xs) * optionRows(viewport.height),
        marginBottom: gap,
      },
      rows: { gap: space.xs },
      tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
      spacer: { flex: 1 },
      caption: { minWidth: touchTarget, alignItems: 'center' },
    };
  },
);
