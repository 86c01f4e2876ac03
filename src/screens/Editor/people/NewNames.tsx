import { useState } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Chip } from '../../../components/buttons/Chip';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Field } from '../../../components/fields/Field';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { firstStandIn, namesUsedBefore } from '../../../core/editing/names';
import type { Replay } from '../../../core/library/replay';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAllReplays } from '../../../store/editor/selectors';

interface Props {
  replay: Replay;
  onType(text: string): void;
  onAdd(text: string): { refused: string[]; problem: string | null };
  onDone(): void;
}

/** A field for names, and the people of earlier Replays. */
export function NewNames({ replay, onType, onAdd, onDone }: Props) {
  const others = useAppSelector(selectAllReplays);
  // Those who are chosen keep their chips, so that the others stay put.
  const [offered] = useState(() => namesUsedBefore(others, replay));
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const standIn = firstStandIn(replay);

  function type(typed: string) {
    setText(typed);
    setError(null);
    onType(typed);
  }

  function addTyped() {
    const { refused, problem } = onAdd(text);
    type(refused.join(', '));
    setError(problem);
  }

  return (
    <>
      <Field
        autoFocus={replay.people.length === 0 && offered.length === 0}
        autoCapitalize="words"
        autoCorrect={false}
        blurOnSubmit={false}
        returnKeyType="next"
        label="Names"
        placeholder="Ana, Ben, Cleo"
        hint={
          standIn
            ? `The next name takes the place of ${standIn.name}.`
            : 'One name, or several with commas between.'
        }
        error={error}
        value={text}
        onChangeText={type}
        onSubmitEditing={addTyped}
      />
      <ButtonRow>
        <TextButton look="outlined" label="Add" onPress={addTyped} />
        <TextButton label="Done" onPress={onDone} />
      </ButtonRow>
      {offered.length > 0 && (
        <View>
          <SectionTitle>Used before</SectionTitle>
          <ChipRow>
            {offered.map(name => {
              const isIn = replay.people.some(person => person.name === name);
              return (
                <Chip
                  key={name}
                  label={name}
                  name={`Add ${name}`}
                  selected={isIn}
                  onPress={() => isIn || setError(onAdd(name).problem)}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
    </>
  );
}
