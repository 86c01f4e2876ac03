import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { localize } from '../../../core/amount/style';
import type { TapeEntry } from '../../../core/tape/tape';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { startCorrection } from '../../../store/tape/actions';
import { useTapeActions } from '../useTapeActions';

interface Props {
  entry: TapeEntry;
  onNote(entry: TapeEntry): void;
  onClose(): void;
}

export function EntryMenu({ entry, onNote, onClose }: Props) {
  const { reuse, replay, remove } = useTapeActions();
  const dispatch = useAppDispatch();
  return (
    <MenuSheet
      title={localize(entry.result, numberStyle)}
      onClose={onClose}
      items={[
        {
          icon: 'note-edit-outline',
          title: entry.note ? 'Edit note' : 'Add note',
          onPress: () => onNote(entry),
        },
        {
          icon: 'pencil-outline',
          title: 'Correct',
          onPress: () => dispatch(startCorrection(entry)),
        },
        {
          icon: 'function-variant',
          title: 'Use formula',
          onPress: () => reuse({ useFormula: entry.expression }),
        },
        {
          icon: 'equal',
          title: 'Use result',
          onPress: () => reuse({ useResult: entry.result }),
        },
        {
          icon: 'link-variant',
          title: 'REPLAY',
          onPress: () => replay([entry]),
        },
        {
          icon: 'delete-outline',
          tone: 'error',
          title: 'Delete',
          onPress: () => remove([entry]),
        },
      ]}
    />
  );
}
