import { TextButton } from '../../../components/buttons/TextButton';
import { Sheet } from '../../../components/overlays/Sheet';
import type { ReplaySheetProps } from '../props';
import { NoteFields } from './NoteFields';

export function NoteSheet({ replay, onClose }: ReplaySheetProps) {
  return (
    <Sheet title="A note with your reply" onClose={onClose}>
      <NoteFields id={replay.id} />
      <TextButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
