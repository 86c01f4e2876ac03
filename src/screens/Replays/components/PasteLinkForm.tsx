import { useState } from 'react';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Field } from '../../../components/fields/Field';
import { readPasted } from '../../../core/link/decode';
import { readClipboard } from '../../../services/device/clipboard';
import type { PasteLinkProps } from './PasteLink';

export function PasteLinkForm({ onOpen, onClose }: PasteLinkProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function open(message: string) {
    const link = readPasted(message);
    setText(message);
    if (link.ok) {
      onClose();
      onOpen(link.payload);
    } else {
      setError(link.problem);
    }
  }

  const paste = () =>
    readClipboard().then(open, () =>
      setError(
        'The clipboard could not be read. Paste into the field instead.',
      ),
    );

  return (
    <>
      <Field
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label="Link or message"
        hint="The whole message is fine."
        error={error}
        value={text}
        onChangeText={typed => {
          setText(typed);
          setError(null);
        }}
      />
      <ButtonRow>
        <TextButton look="outlined" label="From clipboard" onPress={paste} />
        <TextButton label="Open" onPress={() => open(text)} />
      </ButtonRow>
    </>
  );
}
