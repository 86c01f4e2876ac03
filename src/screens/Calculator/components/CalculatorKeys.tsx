import { useCallback, type ComponentProps } from 'react';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { KeyGrid } from '../../../components/keypad/KeyGrid';
import { slotAfter } from '../../../core/keypad/keypad';
import type { Key } from '../../../core/keypad/keys';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { pressKey, pressMemoryKey } from '../../../store/calculatorActions';
import { settingsChanged } from '../../../store/settingsSlice';

export function CalculatorKeys(
  props: Omit<ComponentProps<typeof KeyGrid>, 'onKey'>,
) {
  const dispatch = useAppDispatch();
  const onKey = useCallback((key: Key) => dispatch(pressKey(key)), [dispatch]);
  return <KeyGrid {...props} onKey={onKey} />;
}

export function AngleKey() {
  const dispatch = useAppDispatch();
  const radians = useAppSelector(state => state.settings.radians);
  return (
    <KeyCap
      look="function"
      label={radians ? 'RAD' : 'DEG'}
      name={radians ? 'RAD, angles in radians' : 'DEG, angles in degrees'}
      onPress={() => dispatch(settingsChanged({ radians: !radians }))}
    />
  );
}

/** The first key chooses the slot. A long press on any of them clears it. */
export function MemoryKeys() {
  const dispatch = useAppDispatch();
  const slot = useAppSelector(state => state.keypad.memories.selected);
  const selected = slotAfter(slot);
  const keys: [label: string, name: string, run: () => void][] = [
    [
      `${slot} ›`,
      `Memory ${slot}, switch to ${selected}`,
      () => dispatch(pressMemoryKey('nextMemory')),
    ],
    ['M+', 'M+, add to memory', () => dispatch(pressMemoryKey('M+'))],
    ['M−', 'M−, subtract from memory', () => dispatch(pressMemoryKey('M−'))],
    ['MR', 'MR, recall memory', () => dispatch(pressMemoryKey('MR'))],
  ];
  const longPress = {
    label: `Clear ${slot}`,
    run: () => dispatch(pressMemoryKey('MC')),
  };
  return keys.map(([label, name, run], index) => (
    <KeyCap
      key={index}
      look="tool"
      label={label}
      name={name}
      onPress={run}
      longPress={longPress}
    />
  ));
}
