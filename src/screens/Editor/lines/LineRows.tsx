import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { addLine } from '../../../store/editor/actions';
import { selectShownReplay } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { PasteSheet } from '../sheets/PasteSheet';
import { SumSheet } from '../sheets/SumSheet';
import { useStyles } from '../styles/Line.styles';
import { ActionRow } from './ActionRow';
import { LineRow } from './LineRow';
import type { useRowDrag } from './useRowDrag';

const SHEETS = { paste: PasteSheet, sum: SumSheet };

interface Props {
  id: string;
  lineIds: string[];
  /** How many of them are items, and how many to draw. */
  items: number;
  mounted: number;
  /** Is kept filled with each row's view, by its line's id. */
  views: Map<string, View>;
  drag: ReturnType<typeof useRowDrag>;
}

/** The lines, and the ways to add one. */
export function LineRows({ id, lineIds, items, mounted, views, drag }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const replay = useAppSelector(state => open && selectShownReplay(state, id));

  const show = (sheet: keyof typeof SHEETS) => () => {
    dispatch(editingEnded());
    setOpen(sheet);
  };
  const hasTotals = items < lineIds.length;
  const addItems = (
    <ActionRow
      shift={drag.gapShift(items)}
      actions={[
        {
          label: '+ Add line',
          name: 'Add line',
          onPress: () => dispatch(addLine(id)),
        },
        { label: 'Paste a list', onPress: show('paste') },
      ]}
    />
  );
  const OpenSheet = open && SHEETS[open];

  return (
    <View style={styles.stack}>
      {items === 0 && addItems}
      {lineIds.slice(0, mounted).map((lineId, index) => (
        <Fragment key={lineId}>
          <LineRow
            replayId={id}
            lineId={lineId}
            index={index}
            shift={drag.shiftOf(index)}
            lifted={index === drag.lifted}
            views={views}
            onLift={drag.lift}
            onLetGo={drag.letGo}
          />
          {index + 1 === items && addItems}
        </Fragment>
      ))}
      {lineIds.length > 1 && (
        <ActionRow
          actions={[
            hasTotals && {
              label: '+ Add below totals',
              name: 'Add below totals',
              onPress: () => dispatch(addLine(id, lineIds.length)),
            },
            { label: 'Sum lines above', onPress: show('sum') },
          ]}
        />
      )}
      {OpenSheet && replay && (
        <OpenSheet replay={replay} onClose={() => setOpen(null)} />
      )}
    </View>
  );
}
