import { useRef } from 'react';
import { ThemedText } from '../text/ThemedText';
import { DialogBox } from './DialogBox';
import { TextPromptForm } from './TextPromptForm';

export interface TextPromptProps {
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

/** Asks for one line of text. Only Cancel discards it: any other way out saves. */
export function TextPrompt(props: TextPromptProps) {
  const text = useRef(props.initial);
  const done = () => {
    if (text.current !== props.initial) {
      props.onSave(text.current);
    }
    props.onClose();
  };
  return (
    <DialogBox title={props.title} onClose={done}>
      {props.subject && (
        <ThemedText variant="small" tone="muted" fits={props.subject}>
          {props.subject}
        </ThemedText>
      )}
      <TextPromptForm
        {...props}
        onType={typed => (text.current = typed)}
        onDone={done}
      />
    </DialogBox>
  );
}
