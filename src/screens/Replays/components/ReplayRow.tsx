import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/layout/ListRow';
import { ThemedText } from '../../../components/text/ThemedText';
import { localDay, nameDay } from '../../../core/calendar';
import { titleOf, type Replay } from '../../../core/replay/model';
import { presentContent } from '../../../core/replay/presentContent';
import { counted } from '../../../core/text';
import { useFocusedSelector } from '../../../hooks/useStore';
import {
  draftRepository,
  replayRepository,
} from '../../../repositories/replays';
import { numberStyle } from '../../../services/device/region';
import { selectReplay } from '../../../store/replays/selectors';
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
  const shown = presentContent(replay, numberStyle)[index];
  return { label: labels[index], result: shown?.result };
}

export const ReplayRow = memo(
  ({ id, today }: { id: string; today: string }) => {
    const navigation = useNavigation();
    const styles = useStyles();
    const replay = useFocusedSelector(state => selectReplay(state, id));
    const status = useFocusedSelector(state => statusOf(state, id));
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
      <ListRow
        title={titleOf(replay)}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Editor', { id })}
        end={
          <View style={styles.headline}>
            <ThemedText variant="figure">{headline?.result}</ThemedText>
            <ThemedText variant="caption" tone="muted">
              {headline?.label}
            </ThemedText>
          </View>
        }
      />
    );
  },
);
