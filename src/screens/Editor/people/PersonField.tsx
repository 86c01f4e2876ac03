import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { PlainInput } from '../../../components/fields/PlainInput';
import { ThemedText } from '../../../components/text/ThemedText';
import { nameProblem, renamePerson } from '../../../core/bill/people';
import type { Replay } from '../../../core/library/replay';
import { MAX_PERSON_NAME, type Person } from '../../../core/replay/model';
import { clip } from '../../../core/text';
import { useAppDispatch } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import { useStyles } from '../styles/Sheet.styles';

interface Props {
  replay: Replay;
  person: Person;
  index: number;
  onRemove(): void;
}

/** A person's name, which changes as it is typed for as long as it is a valid one. */
export function PersonField({ replay, person, index, onRemove }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<string | null>(null);
  const problem = typed !== null && nameProblem(replay, typed, person.id);
  function rename(text: string) {
    setTyped(clip(text, MAX_PERSON_NAME));
    if (!nameProblem(replay, text, person.id)) {
      dispatch(
        editContent(
          replay.id,
          all => renamePerson(all, person.id, text),
          `name ${person.id}`,
        ),
      );
    }
  }
  return (
    <View style={styles.divided}>
      <View style={styles.row}>
        <PlainInput
          autoCapitalize="words"
          autoCorrect={false}
          aria-label={`Name of person ${index + 1}`}
          value={typed ?? person.name}
          style={styles.fill}
          onChangeText={rename}
          onBlur={() => setTyped(null)}
        />
        <IconButton
          icon="account-remove-outline"
          tone="muted"
          label={`Remove ${person.name}`}
          onPress={onRemove}
        />
      </View>
      {problem && (
        <ThemedText role="alert" variant="caption" tone="error">
          {problem}
        </ThemedText>
      )}
    </View>
  );
}
