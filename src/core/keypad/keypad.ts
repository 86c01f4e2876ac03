import * as v from 'valibot';
import { finishedFormula } from './correction';
import { edit } from './edit';
import { entryOf, entrySchema } from './entry';
import type { Input } from './keys';
import {
  addToMemory,
  asValue,
  MEMORY_SLOTS,
  memorySlotSchema,
  type Memories,
} from './memory';

const UNDO_DEPTH = 100;

/** A state that undo goes back to. */
const stepSchema = v.object({
  entry: entrySchema,
  /** The memory that the next key changed. Without a value it was empty. */
  memory: v.optional(
    v.object({ slot: memorySlotSchema, value: v.optional(v.string()) }),
  ),
});

export const keypadSchema = v.object({
  entry: entrySchema,
  past: v.array(stepSchema),
});

type Step = v.InferOutput<typeof stepSchema>;

export type Keypad = v.InferOutput<typeof keypadSchema> & {
  memories: Memories;
};

export type MemoryKey = 'M+' | 'M−' | 'MR' | 'MC' | 'nextMemory';

export const emptyKeypad: Keypad = {
  entry: entryOf(''),
  past: [],
  memories: { selected: 'M1', values: {} },
};

export const selectedMemory = ({ memories }: Keypad): string | undefined =>
  memories.values[memories.selected];

export const slotAfter = (slot: Memories['selected']): Memories['selected'] =>
  MEMORY_SLOTS[MEMORY_SLOTS.indexOf(slot) + 1] ?? MEMORY_SLOTS[0];

const withStep = (past: Step[], step: Step) => [
  ...past.slice(1 - UNDO_DEPTH),
  step,
];

function withMemory(memories: Memories, change: Step['memory']): Memories {
  if (!change) {
    return memories;
  }
  const values = { ...memories.values, [change.slot]: change.value };
  if (change.value === undefined) {
    delete values[change.slot];
  }
  return { ...memories, values };
}

function storeMemory(keypad: Keypad, value: string | undefined): Keypad {
  const { entry, past, memories } = keypad;
  const slot = memories.selected;
  const memory = { slot, value: selectedMemory(keypad) };
  return {
    entry,
    past: withStep(past, { entry, memory }),
    memories: withMemory(memories, { slot, value }),
  };
}

function finishIntoMemory(keypad: Keypad, operator: '+' | '−'): Keypad {
  const entry = edit(keypad.entry, '=');
  const formula = finishedFormula(entry) || '0';
  const sum = addToMemory(selectedMemory(keypad), operator, formula);
  return sum === null
    ? press(keypad, '=')
    : { ...storeMemory(keypad, sum), entry };
}

function undo(keypad: Keypad): Keypad {
  const { past, memories } = keypad;
  const step = past[past.length - 1];
  return step
    ? {
        entry: step.entry,
        past: past.slice(0, -1),
        memories: withMemory(memories, step.memory),
      }
    : keypad;
}

export function press(keypad: Keypad, input: Input | MemoryKey): Keypad {
  const { entry, past, memories } = keypad;
  const memory = selectedMemory(keypad);
  switch (input) {
    case 'undo':
      return undo(keypad);
    case 'M+':
    case 'M−':
      return finishIntoMemory(keypad, input === 'M+' ? '+' : '−');
    case 'MR':
      return memory ? press(keypad, { recall: asValue(memory) }) : keypad;
    case 'MC':
      return memory ? storeMemory(keypad, undefined) : keypad;
    case 'nextMemory':
      return {
        ...keypad,
        memories: { ...memories, selected: slotAfter(memories.selected) },
      };
  }
  const next = edit(entry, input);
  return {
    entry: next,
    past: next.formula === entry.formula ? past : withStep(past, { entry }),
    memories,
  };
}
