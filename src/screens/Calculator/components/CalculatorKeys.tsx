import { useCallback, type ComponentProps } from 'react';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { KeyGrid } from '../../../components/keypad/KeyGrid';
import type { Key } from '../../../core/keypad/keys';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { MEMORY_SLOTS } from '../../../repositories/calculator';
import {
  addToMemory,
  clearMemory,
  pressKey,
  recallMemory,
} from '../../../store/calculatorActions';
import { memoriesChanged } from '../../../store/formsSlice';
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
  const slot = useAppSelector(state => state.forms.memories.selected);
  const selected =
    MEMORY_SLOTS[MEMORY_SLOTS.indexOf(slot) + 1] ?? MEMORY_SLOTS[0];
  const keys: [label: string, name: string, run: () => void][] = [
    [
      `${slot} ›`,
      `Memory ${slot}, switch to ${selected}`,
      () => dispatch(memoriesChanged({ selected })),
    ],
    ['M+', 'M+, add to memory', () => dispatch(addToMemory('+'))],
    ['M−', 'M−, subtract from memory', () => dispatch(addToMemory('−'))],
    ['MR', 'MR, recall memory', () => dispatch(recallMemory())],
  ];
  const longPress = {
    label: `Clear ${slot}`,
    run: () => dispatch(clearMemory()),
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
