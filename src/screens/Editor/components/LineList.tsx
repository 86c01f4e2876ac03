import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow, TextButton } from '../../../components/Buttons';
import { Page } from '../../../components/Frame';
import { Panel } from '../../../components/Panel';
import { Txt } from '../../../components/Txt';
import { aroundCaret } from '../../../core/keypad/entry';
import { endsOperand } from '../../../core/keypad/structure';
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

interface Props {
  replay: Replay;
  changes: Changes | null;
  above: ReactNode;
  below: ReactNode;
}

export function LineList({ replay, changes, above, below }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const shown = useAppSelector(state => selectShownLines(state, replay.id));
  const inHand = useAppSelector(selectInHand);
  const [inMenu, setInMenu] = useState<number | null>(null);
  const { scrollProps, content, rowRef } = useReveal();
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
          {replay.lines.map((line, index) => (
            <LineRow
              key={line.id}
              replayId={replay.id}
              line={line}
              index={index}
              shown={shown[index]}
              change={changes?.lines[index]}
              role={roleOf(index)}
              wantsOperand={wantsOperand}
              rowRef={index === handIndex ? rowRef : undefined}
              onMenu={setInMenu}
            />
          ))}
        </Panel>
        {below}
        <ButtonRow>
          <TextButton
            look="quiet"
            label="+ Add line"
            name="Add line"
            onPress={() => dispatch(addLine(replay.id))}
          />
          <TextButton
            look="quiet"
            label="Sum lines above"
            onPress={() => dispatch(addSumLine(replay.id))}
          />
        </ButtonRow>
        <Txt variant="caption" tone="muted" style={styles.centred}>
          While editing a formula, tap a line to use its result.
        </Txt>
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
