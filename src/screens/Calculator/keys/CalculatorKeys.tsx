import { useCallback, type ComponentProps } from 'react';
import { KeyGrid } from '../../../components/keypad/KeyGrid';
import type { Key } from '../../../core/keypad/keys';
import { useAppDispatch } from '../../../hooks/useStore';
import { pressKey } from '../../../store/calculator/actions';

export function CalculatorKeys(
  props: Omit<ComponentProps<typeof KeyGrid>, 'onKey'>,
) {
  const dispatch = useAppDispatch();
  const onKey = useCallback((key: Key) => dispatch(pressKey(key)), [dispatch]);
  return <KeyGrid {...props} onKey={onKey} />;
}
