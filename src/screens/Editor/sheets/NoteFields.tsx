import { useState } from 'react';
import { Field } from '../../../components/fields/Field';
import { MAX_NOTE_LENGTH } from '../../../core/link/link';
import { clip, oneLine } from '../../../core/text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectNote } from '../../../store/editor/selectors';
import { noteChanged } from '../../../store/editor/slice';

const lengthOf = (text: string) => Array.from(text).length;

/** The name and the reason that go with SEND BACK. They share one limit. */
export function NoteFields({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const kept = useAppSelector(state => selectNote(state, id));
  const [note, setNote] = useState(kept ?? { name: '', reason: '' });
  const used = lengthOf(note.name + note.reason);
  const write = (field: keyof typeof note) => (text: string) => {
    const room = MAX_NOTE_LENGTH - used + lengthOf(note[field]);
    const next = { ...note, [field]: clip(oneLine(text), room) };
    const [name, reason] = [next.name.trim(), next.reason.trim()];
    setNote(next);
    dispatch(
      noteChanged({ id, note: name || reason ? { name, reason } : null }),
    );
  };
  return (
    <>
      <Field
        autoCapitalize="words"
        label="Your name"
        value={note.name}
        onChangeText={write('name')}
      />
      <Field
        label="Reason"
        hint={`Both are optional. ${used}/${MAX_NOTE_LENGTH}`}
        value={note.reason}
        onChangeText={write('reason')}
      />
    </>
  );
}
