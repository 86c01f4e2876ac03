import { KeyCap } from '../../../components/keypad/KeyCap';
import { slotAfter } from '../../../core/keypad/keypad';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { pressMemoryKey } from '../../../store/calculator/actions';

const MEANINGS = {
  'M+': 'add to memory',
  'M−': 'subtract from memory',
  MR: 'recall memory',
};

/** A long press on any memory key clears the selected memory. */
export function MemoryKey({
  memoryKey,
}: {
  memoryKey: keyof typeof MEANINGS | 'nextMemory';
}) {
  const dispatch = useAppDispatch();
  const slot = useAppSelector(state => state.keypad.memories.selected);
  const words =
    memoryKey === 'nextMemory'
      ? {
          label: `${slot} ›`,
          name: `Memory ${slot}, switch to ${slotAfter(slot)}`,
        }
      : { label: memoryKey, name: `${memoryKey}, ${MEANINGS[memoryKey]}` };
  return (
    <KeyCap
      look="tool"
      {...words}
      onPress={() => dispatch(pressMemoryKey(memoryKey))}
      longPress={{
        label: `Clear ${slot}`,
        run: () => dispatch(pressMemoryKey('MC')),
      }}
    />
  );
}
