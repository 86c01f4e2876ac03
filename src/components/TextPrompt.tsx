import { useRef, useState } from 'react';
import { clip } from '../core/link/text';
import { oneLine } from '../core/words';
import { ButtonRow, TextButton } from './Buttons';
import { Field } from './Field';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

interface Props {
  title: string;
  /** What the text is about. */
  subject?: string;
  label: string;
  initial: string;
  /** In code points. */
  limit: number;
  onSave(text: string): void;
  onClose(): void;
}

function Form({
  label,
  initial,
  limit,
  onType,
  onDone,
  onClose,
}: Props & { onType(text: string): void; onDone(): void }) {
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

/** Asks for one line of text. Only Cancel discards it: any other way out saves. */
export function TextPrompt(props: Props) {
  const text = useRef(props.initial);
  const done = () => {
    if (text.current !== props.initial) {
      props.onSave(text.current);
    }
    props.onClose();
  };
  return (
    <Overlay form="dialog" title={props.title} onClose={done}>
      {props.subject && (
        <Txt variant="small" tone="muted" fits={props.subject}>
          {props.subject}
        </Txt>
      )}
      <Form {...props} onType={typed => (text.current = typed)} onDone={done} />
    </Overlay>
  );
}
