import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { ButtonRow, TextButton } from '../../../components/Buttons';
import { Page } from '../../../components/Frame';
import { Panel } from '../../../components/Panel';
import { Txt } from '../../../components/Txt';
import { aroundCaret } from '../../../core/keypad/entry';
import { endsOperand } from '../../../core/keypad/structure';
import { MAX_LINES } from '../../../core/link/payload';
import type { Replay } from '../../../core/replay/model';
import type { Changes } from '../../../core/reply/changes';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  addLine,
  addSumLine,
  selectInHand,
} from '../../../store/editorActions';
import { selectShownLines } from '../../../store/shownLines';
import { useStyles } from '../styles/Editor.styles';
import { useReveal } from '../useReveal';
import { LineMenu } from './LineMenu';
import { LineRow, type LineRole } from './LineRow';

/** More lines than any phone shows at once. */
const FIRST_SCREEN = 10;

interface Props {
  replay: Replay;
  changes: Changes | null;
  above: ReactNode;
  below: ReactNode;
}

const AddButtons = memo(({ id }: { id: string }) => {
  const dispatch = useAppDispatch();
  return (
    <>
      <ButtonRow>
        <TextButton
          look="quiet"
          label="+ Add line"
          name="Add line"
          onPress={() => dispatch(addLine(id))}
        />
        <TextButton
          look="quiet"
          label="Sum lines above"
          onPress={() => dispatch(addSumLine(id))}
        />
      </ButtonRow>
      <Txt variant="caption" tone="muted" style={useStyles().centred}>
        While editing a formula, tap a line to use its result.
      </Txt>
    </>
  );
});

export function LineList({ replay, changes, above, below }: Props) {
  const styles = useStyles();
  const shown = useAppSelector(state => selectShownLines(state, replay.id));
  const inHand = useAppSelector(selectInHand);
  const [inMenu, setInMenu] = useState<number | null>(null);
  const { scrollProps, content, rowRef, isNear } = useReveal();
  // Rows out of sight are mounted, and follow a key press, once its frame is painted.
  const mounted = useDeferredValue(MAX_LINES, FIRST_SCREEN);
  const now = useMemo(
    () => ({ replay, shown, changes }),
    [replay, shown, changes],
  );
  const later = useDeferredValue(now);
  const figuresOf = (index: number) =>
    isNear(index / replay.lines.length) ||
    later.replay.lines[index]?.id !== replay.lines[index]?.id
      ? now
      : later;
  const handIndex = replay.lines.findIndex(line => line.id === inHand?.lineId);
  const wantsOperand =
    !!inHand && !endsOperand(aroundCaret(inHand.entry).previous);

  function roleOf(index: number): LineRole {
    if (!inHand) {
      return 'idle';
    }
    if (index === handIndex) {
      return 'inHand';
    }
    return shown[handIndex]?.uses.includes(index + 1) ? 'used' : 'usable';
  }

  return (
    <Page {...scrollProps} style={styles.list}>
      <View ref={content} collapsable={false} style={styles.stack}>
        {above}
        <Panel>
          {replay.lines.slice(0, mounted).map((line, index) => (
            <LineRow
              key={line.id}
              replayId={replay.id}
              line={line}
              index={index}
              shown={figuresOf(index).shown[index]}
              change={figuresOf(index).changes?.lines[index]}
              role={roleOf(index)}
              wantsOperand={wantsOperand}
              rowRef={index === handIndex ? rowRef : undefined}
              onMenu={setInMenu}
            />
          ))}
        </Panel>
        {below}
        <AddButtons id={replay.id} />
      </View>
      {inMenu !== null && (
        <LineMenu
          replay={replay}
          index={inMenu}
          onClose={() => setInMenu(null)}
        />
      )}
    </Page>
  );
}
