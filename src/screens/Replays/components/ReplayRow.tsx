import { useMemo } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localDay, nameDay } from '../../../core/calendar';
import { formulasOf, titleOf, type Replay } from '../../../core/replay/model';
import { presentLines } from '../../../core/replay/present';
import { counted } from '../../../core/words';
import { useAppSelector } from '../../../hooks/useStore';
import {
  draftRepository,
  replayRepository,
} from '../../../repositories/replays';
import { numberStyle } from '../../../services/region';
import { selectReplay } from '../../../store/replaySelectors';
import type { State } from '../../../store/state';
import { useStyles } from '../styles/Replays.styles';

function statusOf({ replays, ui }: State, id: string): string | null {
  if (
    [replayRepository, draftRepository].some(({ keyOf }) =>
      ui.unwritten.includes(keyOf(id)),
    )
  ) {
    return 'Not stored yet';
  }
  if (!replays.saved[id]) {
    return 'Not saved';
  }
  return replays.drafts[id] ? 'Unsaved edits' : null;
}

/** The last line, unless the total says more, as when each person has a share. */
function headlineOf(replay: Replay) {
  const labels = replay.lines.map(line => line.label);
  const total = labels.lastIndexOf('Total');
  const index =
    total >= 0 && !labels.includes('Per person') ? total : labels.length - 1;
  const shown = presentLines(replay.kind, formulasOf(replay), numberStyle)[
    index
  ];
  return { label: labels[index], result: shown?.result };
}

export function ReplayRow({
  id,
  today,
  onOpen,
}: {
  id: string;
  today: string;
  onOpen(id: string): void;
}) {
  const styles = useStyles();
  const replay = useAppSelector(state => selectReplay(state, id));
  const status = useAppSelector(state => statusOf(state, id));
  const headline = useMemo(() => replay && headlineOf(replay), [replay]);
  if (!replay) {
    return null;
  }
  const facts = [
    nameDay(localDay(replay.createdAt), today),
    status,
    replay.received && 'Received',
    counted(replay.lines.length, 'line'),
  ];
  return (
    <Row
      title={titleOf(replay)}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => onOpen(id)}
      end={
        <View style={styles.headline}>
          <Txt variant="figure">{headline?.result}</Txt>
          <Txt variant="caption" tone="muted">
            {headline?.label}
          </Txt>
        </View>
      }
    />
  );
}
