import { View } from 'react-native';
import {
  SegmentedControl,
  type Segment,
} from '../../../components/buttons/SegmentedControl';
import { Panel } from '../../../components/layout/Panel';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Choice } from '../../../core/merge/choices';
import type { OpenChoice } from '../../../core/merge/review';

const CHOICES: Segment<Choice>[] = [
  { value: 'mine', label: 'Keep mine' },
  { value: 'theirs', label: 'Take theirs' },
  { value: 'both', label: 'Keep both' },
];

interface Props {
  question: OpenChoice;
  choice: Choice | undefined;
  onChoose(choice: Choice): void;
}

export function ChoiceCard({ question, choice, onChoose }: Props) {
  const { title, mine, theirs, canKeepBoth } = question;
  return (
    <Panel padded highlighted={!choice}>
      <View accessible>
        <ThemedText variant="strong">{title}</ThemedText>
        <ThemedText variant="small" fits={mine}>{`Mine: ${mine}`}</ThemedText>
        <ThemedText
          variant="small"
          fits={theirs}
        >{`Theirs: ${theirs}`}</ThemedText>
      </View>
      <SegmentedControl
        name={title}
        segments={CHOICES.filter(
          ({ value }) => canKeepBoth || value !== 'both',
        )}
        value={choice}
        onChange={onChoose}
      />
    </Panel>
  );
}
