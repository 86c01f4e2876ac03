import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  FIRST_SCREEN,
  useMountedRows,
} from '../../../components/layout/listWindow';
import { Panel } from '../../../components/layout/Panel';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import {
  useVirtualRows,
  VirtualRows,
} from '../../../components/layout/useVirtualRows';
import { ThemedText } from '../../../components/text/ThemedText';
import { moveLine } from '../../../core/replay/lines';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import {
  selectItemIndex,
  selectShownReplay,
} from '../../../store/editor/selectors';
import { selectReplay } from '../../../store/replays/selectors';
import { BillChips } from '../components/BillChips';
import { ReceivedNotice } from '../components/ReceivedNotice';
import { WhoOwesWhat } from '../people/WhoOwesWhat';
import { useStyles } from '../styles/Editor.styles';
import { LineRows } from './LineRows';
import { useReveal } from './useReveal';
import { useRowDrag } from './useRowDrag';

/** The editor's scrolling body: the Replay's own fields, its lines, and who owes what. */
export function LineList({ id }: { id: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const received = useAppSelector(state => selectReplay(state, id)?.received);
  const people = useAppSelector(
    state => selectReplay(state, id)?.people.length ?? 0,
  );
  const lineIds = useAppSelector(
    state => selectShownReplay(state, id)?.lines.map(line => line.id) ?? [],
    shallowEqual,
  );
  const editedId = useAppSelector(state => state.editor.edited?.lineId);
  const items = useAppSelector(state => selectItemIndex(state, id));
  const edited = lineIds.indexOf(editedId ?? '');
  const [views] = useState(() => new Map<string, View>());
  const reveal = useReveal(
    views,
    editedId,
    // "Add line" stands above it once it is no item, as when it becomes a rate.
    edited < items ? edited : edited + 1,
    (): void => update(),
  );
  const { listeners, update } = useVirtualRows(
    !!editedId && lineIds.length + people > FIRST_SCREEN,
    reveal.inSight,
  );
  useLayoutEffect(() => update(), [update, lineIds]);
  const drag = useRowDrag(
    () => lineIds.map(lineId => views.get(lineId)),
    reveal,
    (from, to) => dispatch(editContent(id, all => moveLine(all, from, to))),
  );
  const mounted = useMountedRows(received ? people : 0);
  // A recipient wants their amount first, and an owner the lines.
  const shares = people > 0 && (
    <Panel title="Who owes what">
      <WhoOwesWhat id={id} />
    </Panel>
  );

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
        <VirtualRows value={listeners}>
          {received && shares}
          <BillChips id={id} />
          <Panel>
            <LineRows
              id={id}
              lineIds={lineIds}
              items={items}
              mounted={mounted}
              views={views}
              drag={drag}
            />
          </Panel>
          {!received && mounted > lineIds.length && shares}
        </VirtualRows>
        <ThemedText variant="caption" tone="muted" style={styles.centred}>
          Tap a line to edit it. Hold it to move it.
        </ThemedText>
      </View>
    </ScrollPage>
  );
}
