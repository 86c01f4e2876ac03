import { useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { TotalBar } from '../../components/layout/TotalBar';
import { Notice } from '../../components/messages/Notice';
import { AppBarMenu } from '../../components/overlays/AppBarMenu';
import { answerOf } from '../../core/bill/wording';
import { noteText } from '../../core/link/link';
import { compareContents } from '../../core/merge/changes';
import type { MergeInput } from '../../core/merge/review';
import { titleOf } from '../../core/replay/model';
import { counted } from '../../core/text';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { numberStyle } from '../../services/device/region';
import { declineReply } from '../../store/replays/actions';
import { toastEnded, toastShown } from '../../store/ui/slice';
import { ChoiceCard } from './components/ChoiceCard';
import { Outcome } from './components/Outcome';
import { ReviewLines } from './components/ReviewLines';
import { useStyles } from './styles/Review.styles';
import { useReview } from './useReview';

const MOST_EDITS_LISTED = 4;

function listed(edits: string[]): string {
  const more = edits.length - MOST_EDITS_LISTED;
  return (
    more > 1
      ? [...edits.slice(0, MOST_EDITS_LISTED), `and ${more} more, marked below`]
      : edits
  ).join('\n');
}

interface Props {
  id: string;
  input: MergeInput;
  onBack(): void;
}

/** A reply, or a newer version, as it will be once it is applied. Everything here is what APPLY saves. */
export function ReviewPane({ id, input, onBack }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const save = useSave(id);
  const { after, hasBase, questions, obstacle, choices, open, choose, apply } =
    useReview(id, input);
  const [inMenu, setInMenu] = useState(false);
  const page = useRef<ScrollView>(null);
  const tops = useRef<Record<string, number>>({});
  const reminder = useRef('');
  const hasLines = after.lines.length > 0;
  const changes = useMemo(
    () => (hasLines ? compareContents(input.mine, after, numberStyle) : null),
    [hasLines, input, after],
  );
  const message = [
    noteText(input.link.note),
    listed(changes?.summary ?? []) ||
      (questions.length === 0 && 'Nothing in it differs from what you have.'),
    !hasBase &&
      'The version that it started from is not on this device, so every difference is yours to choose.',
    open.length > 0 && `${counted(open.length, 'choice')} to make, below.`,
    obstacle,
  ];

  function tryToApply() {
    if (open[0]) {
      page.current?.scrollTo({ y: tops.current[open[0].key] });
      reminder.current = dispatch(
        toastShown(`Choose for “${open[0].title}” first.`),
      ).payload.id;
    } else if (obstacle) {
      dispatch(toastShown(`Nothing was applied. ${obstacle}`));
    } else {
      apply();
    }
  }

  function decline() {
    onBack();
    dispatch(declineReply(id));
  }

  // The choices stand below the answer, which has to follow them in view.
  const answer = hasLines && answerOf(after, numberStyle);
  const buttons = (
    <>
      <TextButton look="outlined" label="Decline" onPress={decline} />
      <TextButton label="APPLY" onPress={tryToApply} />
    </>
  );

  return (
    <ScreenFrame
      title={titleOf(input.mine)}
      onBack={onBack}
      actions={
        <IconButton
          icon="dots-vertical"
          label="More"
          onPress={() => setInMenu(true)}
        />
      }
      footer={
        answer && questions.length > 0 ? (
          <TotalBar
            label={answer.label}
            total={answer.result}
            testID="footer-answer"
          >
            {buttons}
          </TotalBar>
        ) : (
          <ButtonRow>{buttons}</ButtonRow>
        )
      }
    >
      <ScrollPage ref={page}>
        <Notice
          icon="inbox-arrow-down"
          tone="changed"
          title="Received"
          message={message.filter(Boolean).join('\n')}
        />
        {hasLines && <Outcome before={input.mine} after={after} />}
        {questions.length > 0 && <SectionTitle>Your choice</SectionTitle>}
        {questions.map(question => (
          <View
            key={question.key}
            style={styles.stack}
            onLayout={({ nativeEvent }) =>
              (tops.current[question.key] = nativeEvent.layout.y)
            }
          >
            <ChoiceCard
              question={question}
              choice={choices[question.key]}
              onChoose={choice => {
                dispatch(toastEnded(reminder.current));
                choose(question.key, choice);
              }}
            />
          </View>
        ))}
        {changes && (
          <Panel title="The lines">
            <ReviewLines after={after} changes={changes.lines} />
          </Panel>
        )}
      </ScrollPage>
      {inMenu && (
        <AppBarMenu
          title={titleOf(input.mine)}
          onClose={() => setInMenu(false)}
          items={[
            {
              icon: 'content-save-outline',
              title: 'SAVE',
              detail: 'Their version, as a Replay of its own',
              onPress: save,
            },
          ]}
        />
      )}
    </ScreenFrame>
  );
}
