import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** Whether `value` has just changed, and a way to stop waiting for the pause after it. */
export function usePause<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [value !== settled, () => setSettled(value)] as const;
}
