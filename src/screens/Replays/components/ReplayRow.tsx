import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/layout/ListRow';
import { ThemedText } from '../../../components/text/ThemedText';
import { answerOf } from '../../../core/bill/wording';
import { localDay, nameDay } from '../../../core/calendar';
import { titleOf } from '../../../core/replay/model';
import { counted } from '../../../core/text';
import { useFocusedSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import {
  selectReplay,
  selectSaveStatus,
} from '../../../store/replays/selectors';
import { useStyles } from '../styles/Replays.styles';

const STATUS = {
  notStored: 'Not stored yet',
  unsaved: 'Not saved',
  edited: 'Unsaved edits',
  saved: null,
};

export const ReplayRow = memo(
  ({ id, today }: { id: string; today: string }) => {
    const navigation = useNavigation();
    const styles = useStyles();
    const replay = useFocusedSelector(state => selectReplay(state, id));
    const status = useFocusedSelector(state => selectSaveStatus(state, id));
    const headline = useMemo(
      () => replay && answerOf(replay, numberStyle),
      [replay],
    );
    if (!replay) {
      return null;
    }
    const facts = [
      nameDay(localDay(replay.createdAt), today),
      STATUS[status],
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
