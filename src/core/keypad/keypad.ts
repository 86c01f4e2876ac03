import { edit } from './edit';
import { entryOf, type Entry } from './entry';
import type { Input } from './keys';

const UNDO_DEPTH = 100;

export interface Keypad {
  entry: Entry;
  past: Entry[];
}

export const emptyKeypad: Keypad = { entry: entryOf(''), past: [] };

export function press(keypad: Keypad, input: Input): Keypad {
  const { entry, past } = keypad;
  if (input === 'undo') {
    const earlier = past[past.length - 1];
    return earlier ? { entry: earlier, past: past.slice(0, -1) } : keypad;
  }
  const next = edit(entry, input);
  return next.formula === entry.formula
    ? { entry: next, past }
    : { entry: next, past: [...past.slice(1 - UNDO_DEPTH), entry] };
}
