import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Txt } from '../../../components/Txt';
import { plainText } from '../../../core/link/text';
import type { Replay } from '../../../core/replay/model';
import type { DescribedLine } from '../../../core/reply/changes';
import type { Contrast } from '../../../core/reply/review';
import { counted } from '../../../core/words';
import { useAppSelector } from '../../../hooks/useStore';
import { useStyles } from '../styles/Editor.styles';
import type { Reviewing } from '../useReview';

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

function Sides({ title, mine, theirs }: Omit<Contrast, 'key'>) {
  return (
    <View accessible>
      <Txt variant="strong">{title}</Txt>
      <Txt variant="small">{plainText(`Mine: ${mine}`)}</Txt>
      <Txt variant="small">{plainText(`Theirs: ${theirs}`)}</Txt>
    </View>
  );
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
              <Sides {...contrast} />
              <Segments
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

function Lines({ title, lines }: { title: string; lines: DescribedLine[] }) {
  return lines.length > 0 ? (
    <Panel title={title}>
      {lines.map(({ id, label, name, wording, result }) => (
        <Row
          key={id}
          title={label || name}
          detail={plainText(wording)}
          end={<Txt variant="figure">{result}</Txt>}
        />
      ))}
    </Panel>
  ) : null;
}

/** What the lines themselves cannot show. */
export function ReviewDetails({ review, changes }: Reviewing) {
  return (
    <>
      <Lines title="Removed" lines={changes?.removed ?? []} />
      {review && review.kept.length > 0 && (
        <Panel padded title="Changed here since, and kept">
          {review.kept.map(({ key, ...contrast }) => (
            <Sides key={key} {...contrast} />
          ))}
        </Panel>
      )}
      <Lines title="Different after APPLY" lines={review?.outcome ?? []} />
    </>
  );
}
