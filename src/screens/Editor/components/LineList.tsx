import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '../../../components/layout/Panel';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { endsOperand } from '../../../core/formula/structure';
import { aroundCaret } from '../../../core/keypad/entry';
import type { Replay } from '../../../core/library/replay';
import type { Changes } from '../../../core/merge/changes';
import { MAX_LINES } from '../../../core/replay/model';
import { presentLines } from '../../../core/replay/present';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectEditedLine } from '../../../store/editor/selectors';
import { useStyles } from '../styles/Editor.styles';
import { useReveal } from '../useReveal';
import { AddButtons } from './AddButtons';
import { LineMenu } from './LineMenu';
import { LineRow, type LineRole } from './LineRow';

/** More lines than any phone shows at once. */
const FIRST_SCREEN = 10;

interface Props {
  replay: Replay;
  changes: Changes | null;
  above: ReactNode;
}

export function LineList({ replay, changes, above }: Props) {
  const styles = useStyles();
  const shown = presentLines(replay, numberStyle);
  const edited = useAppSelector(selectEditedLine);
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
  const editedIndex = replay.lines.findIndex(
    line => line.id === edited?.lineId,
  );
  const wantsOperand =
    !!edited && !endsOperand(aroundCaret(edited.entry).previous);

  function roleOf(index: number): LineRole {
    if (!edited) {
      return 'idle';
    }
    if (index === editedIndex) {
      return 'edited';
    }
    return shown[editedIndex]?.uses.includes(index + 1) ? 'used' : 'usable';
  }

  return (
    <ScrollPage {...scrollProps} style={styles.list}>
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
              rowRef={index === editedIndex ? rowRef : undefined}
              onMenu={setInMenu}
            />
          ))}
        </Panel>
        <AddButtons id={replay.id} />
      </View>
      {inMenu !== null && (
        <LineMenu
          replay={replay}
          index={inMenu}
          onClose={() => setInMenu(null)}
        />
      )}
    </ScrollPage>
  );
}
