import { useState } from 'react';
import { clip, oneLine } from '../../core/text';
import { ButtonRow } from '../buttons/ButtonRow';
import { TextButton } from '../buttons/TextButton';
import { Field } from '../fields/Field';
import type { TextPromptProps } from './TextPrompt';

export function TextPromptForm({
  label,
  initial,
  limit,
  onType,
  onDone,
  onClose,
}: TextPromptProps & { onType(text: string): void; onDone(): void }) {
  const [text, setText] = useState(initial);
  return (
    <>
      <Field
        autoFocus
        label={label}
        value={text}
        hint={`${Array.from(text).length}/${limit}`}
        returnKeyType="done"
        onSubmitEditing={onDone}
        onChangeText={typed => {
          const kept = clip(oneLine(typed), limit);
          setText(kept);
          onType(kept);
        }}
      />
      <ButtonRow>
        <TextButton look="outlined" label="Cancel" onPress={onClose} />
        <TextButton label="Save" onPress={onDone} />
      </ButtonRow>
    </>
  );
}
