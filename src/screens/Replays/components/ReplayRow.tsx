import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localDay, nameDay } from '../../../core/calendar';
import { titleOf, type Replay } from '../../../core/replay/model';
import { presentSheet } from '../../../core/replay/presentSheet';
import { counted } from '../../../core/words';
import { useFrontSelector } from '../../../hooks/useStore';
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

/** The share of an even split, else the total, else the last line. */
function headlineOf(replay: Replay) {
  const labels = replay.lines.map(line => line.label);
  const index =
    ['Per person', 'Total']
      .map(label => labels.lastIndexOf(label))
      .find(at => at >= 0) ?? labels.length - 1;
  const shown = presentSheet(replay, numberStyle)[index];
  return { label: labels[index], result: shown?.result };
}

export const ReplayRow = memo(
  ({ id, today }: { id: string; today: string }) => {
    const navigation = useNavigation();
    const styles = useStyles();
    const replay = useFrontSelector(state => selectReplay(state, id));
    const status = useFrontSelector(state => statusOf(state, id));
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
        onPress={() => navigation.navigate('Editor', { id })}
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
  },
);
