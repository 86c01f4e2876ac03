import {
  Fragment,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { compareContents } from '../../../core/merge/changes';
import { MAX_LINES } from '../../../core/replay/model';
import { itemIndex } from '../../../core/replay/sums';
import { presentLine } from '../../../core/results/present';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { addLine, chooseLine } from '../../../store/editor/actions';
import {
  selectDockLine,
  selectShownReplay,
  selectWaitsForLine,
} from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { PasteSheet } from '../sheets/PasteSheet';
import { SumSheet } from '../sheets/SumSheet';
import { useStyles } from '../styles/Line.styles';
import { ActionRow } from './ActionRow';
import { LineRow, type LineRole } from './LineRow';
import { useCanWait } from './useCanWait';
import type { Reveal } from './useReveal';
import type { useRowDrag } from './useRowDrag';

/** More lines than any phone shows at once. */
const FIRST_SCREEN = 16;

const SHEETS = { paste: PasteSheet, sum: SumSheet };

interface Props {
  id: string;
  /** Is kept filled with each row's view, by its line's id. */
  rows: Map<string, View>;
  reveal: Reveal;
  drag: ReturnType<typeof useRowDrag>;
}

/** The lines, and the ways to add one. */
export function LineRows({ id, rows, reveal, drag }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const replay = useAppSelector(state => selectShownReplay(state, id));
  const editedIndex = useAppSelector(
    state => selectDockLine(state)?.index ?? -1,
  );
  const waits = useAppSelector(selectWaitsForLine);
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const canWait = useCanWait(replay, reveal);
  // What is out of sight is mounted after the first frame.
  const mounted = useDeferredValue(MAX_LINES, FIRST_SCREEN);
  const changes = useMemo(
    () =>
      replay?.received &&
      compareContents(replay.received.version.content, replay, numberStyle)
        .lines,
    [replay],
  );
  const onView = useCallback(
    (lineId: string, view: View | null) => {
      if (view) {
        rows.set(lineId, view);
      } else {
        rows.delete(lineId);
      }
    },
    [rows],
  );
  const onPress = useCallback(
    (index: number) => dispatch(chooseLine(id, index)),
    [dispatch, id],
  );
  if (!replay) {
    return null;
  }
  const { lines } = replay;
  const used =
    lines[editedIndex] && presentLine(replay, editedIndex, numberStyle).uses;

  function roleOf(index: number): LineRole {
    if (index === editedIndex) {
      return 'edited';
    }
    if (waits) {
      return 'usable';
    }
    return used?.includes(index + 1) ? 'used' : 'idle';
  }

  const show = (sheet: keyof typeof SHEETS) => () => {
    dispatch(editingEnded());
    setOpen(sheet);
  };
  const items = itemIndex(replay);
  const hasTotals = items < lines.length;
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
      {lines.slice(0, mounted).map((line, index) => (
        <Fragment key={line.id}>
          <LineRow
            content={replay}
            index={index}
            change={changes?.[index]}
            canWait={canWait(rows.get(line.id))}
            role={roleOf(index)}
            shift={drag.shiftOf(index)}
            lifted={index === drag.lifted}
            onView={onView}
            onPress={onPress}
            onLift={drag.lift}
            onLetGo={drag.letGo}
          />
          {index + 1 === items && addItems}
        </Fragment>
      ))}
      {lines.length > 1 && (
        <ActionRow
          actions={[
            hasTotals && {
              label: '+ Add below totals',
              name: 'Add below totals',
              onPress: () => dispatch(addLine(id, lines.length)),
            },
            { label: 'Sum lines above', onPress: show('sum') },
          ]}
        />
      )}
      {OpenSheet && <OpenSheet replay={replay} onClose={() => setOpen(null)} />}
    </View>
  );
}
