import {
  Fragment,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { Panel } from '../../../components/layout/Panel';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Replay } from '../../../core/library/replay';
import { compareContents, nameOf } from '../../../core/merge/changes';
import { moveLine } from '../../../core/replay/lines';
import { MAX_LINES } from '../../../core/replay/model';
import { presentLines } from '../../../core/replay/present';
import { itemIndex } from '../../../core/replay/sums';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import {
  addLine,
  chooseLine,
  editContent,
} from '../../../store/editor/actions';
import {
  selectEditedLine,
  selectWaitsForLine,
} from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { BillChips } from '../components/BillChips';
import { ReceivedNotice } from '../components/ReceivedNotice';
import { WhoOwesWhat } from '../people/WhoOwesWhat';
import { PasteSheet } from '../sheets/PasteSheet';
import { SumSheet } from '../sheets/SumSheet';
import { useStyles } from '../styles/Editor.styles';
import { ActionRow } from './ActionRow';
import { LineRow, type LineRole } from './LineRow';
import { usePause } from './usePause';
import { useReveal } from './useReveal';
import { useRowDrag } from './useRowDrag';

/** More lines than any phone shows at once. */
const FIRST_SCREEN = 16;

const SHEETS = { paste: PasteSheet, sum: SumSheet };

/** The editor's scrolling body: the Replay's own fields, its lines, and who owes what. */
export function LineList({ replay }: { replay: Replay }) {
  const { id, lines, received } = replay;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const editedId = useAppSelector(state => selectEditedLine(state)?.lineId);
  const waits = useAppSelector(selectWaitsForLine);
  const editedIndex = lines.findIndex(line => line.id === editedId);
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const [rows] = useState(() => new Map<string, View>());
  const [changing, catchUp] = usePause(replay);
  const reveal = useReveal(rows, editedId, editedIndex, catchUp);
  const sharesView = useRef<View>(null);
  const drag = useRowDrag(
    () => lines.map(line => rows.get(line.id)),
    reveal,
    (from, to) => dispatch(editContent(id, all => moveLine(all, from, to))),
  );

  // What is out of sight is mounted after the first frame. While a line is
  // typed, it follows once the typing pauses or the list moves.
  const mounted = useDeferredValue(MAX_LINES, FIRST_SCREEN);
  const canWait = (view: View | null | undefined) =>
    changing && editedId !== undefined && reveal.isOutOfSight(view);
  const shown = presentLines(replay, numberStyle);
  const changes = useMemo(
    () =>
      received &&
      compareContents(received.version.content, replay, numberStyle).lines,
    [replay, received],
  );

  function roleOf(index: number): LineRole {
    if (index === editedIndex) {
      return 'edited';
    }
    if (waits) {
      return 'usable';
    }
    return shown[editedIndex]?.uses.includes(index + 1) ? 'used' : 'idle';
  }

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
  // A recipient wants their amount first, and an owner the lines.
  const shares = replay.people.length > 0 && (
    <View ref={sharesView} collapsable={false}>
      <WhoOwesWhat content={replay} canWait={canWait(sharesView.current)} />
    </View>
  );
  const OpenSheet = open && SHEETS[open];

  return (
    <ScrollPage
      {...reveal.scrollProps}
      scrollEnabled={drag.lifted === undefined}
      style={styles.list}
    >
      <View
        ref={reveal.content}
        collapsable={false}
        style={styles.stack}
        {...drag.responder}
      >
        {received && <ReceivedNotice link={received} />}
        {received && shares}
        <BillChips replay={replay} />
        <Panel>
          {items === 0 && addItems}
          {lines.slice(0, mounted).map((line, index) => (
            <Fragment key={line.id}>
              <LineRow
                line={line}
                index={index}
                shown={shown[index]!}
                change={changes?.[index]}
                payer={nameOf(replay, line.paidBy)}
                isAnswer={line.id === replay.answer && index < lines.length - 1}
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
        </Panel>
        {!received && shares}
        <ThemedText variant="caption" tone="muted" style={styles.centred}>
          Tap a line to edit it. Hold it to move it.
        </ThemedText>
      </View>
      {OpenSheet && <OpenSheet replay={replay} onClose={() => setOpen(null)} />}
    </ScrollPage>
  );
}
