import { View } from 'react-native';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { Panel } from '../../../components/layout/Panel';
import { Notice } from '../../../components/messages/Notice';
import type { Replay } from '../../../core/replay/model';
import { counted } from '../../../core/text';
import { useAppSelector } from '../../../hooks/useStore';
import { useStyles } from '../styles/Editor.styles';
import { BothSides } from './BothSides';
import type { Reviewing } from './useReview';

const SIDES = [
  { value: 'mine', label: 'Keep mine' },
  { value: 'theirs', label: 'Take theirs' },
] as const;

function summaryOf(
  { review, original }: Reviewing,
  replay: Replay,
  isSaved: boolean,
): string {
  if (!review || !original) {
    return replay.received?.isReply && !isSaved
      ? 'This is a reply, but its original is not on this device. SAVE keeps it as a Replay of its own.'
      : 'Every line is calculated on this device. Change any number, then SEND BACK.';
  }
  if (review.alreadyApplied) {
    return 'You have applied this already. Applying it again changes nothing.';
  }
  if (!review.hasBase) {
    return 'The version it started from is no longer kept, so every difference is yours to choose.';
  }
  const { count, oldName } = review.changes;
  const since = original.received
    ? 'the version you received'
    : 'you shared it';
  const renamed = oldName === null ? '' : ` It was called “${oldName}”.`;
  return `${
    count > 0 ? counted(count, 'line') : 'No line'
  } changed since ${since}.${renamed}`;
}

/** The banner, and the choices that APPLY waits for. */
export function ReceivedNotice({
  replay,
  ...reviewing
}: Reviewing & { replay: Replay }) {
  const styles = useStyles();
  const { review, choices, choose } = reviewing;
  const isSaved = useAppSelector(state => replay.id in state.replays.saved);
  return replay.received ? (
    <>
      <Notice
        icon="inbox-arrow-down"
        title="Received"
        message={summaryOf(reviewing, replay, isSaved)}
      />
      {review && review.conflicts.length > 0 && (
        <Panel padded highlighted title="Your choice">
          {review.conflicts.map(({ key, ...contrast }) => (
            <View key={key} style={styles.stack}>
              <BothSides {...contrast} />
              <SegmentedControl
                name={contrast.title}
                segments={SIDES}
                value={choices[key]}
                onChange={side => choose(key, side)}
              />
            </View>
          ))}
        </Panel>
      )}
    </>
  ) : null;
}
