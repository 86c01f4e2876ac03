import * as v from 'valibot';
import { asOperand } from '../core/amount/parse';
import { keypadSchema } from '../core/keypad/keypad';
import { memoriesSchema, type Memories } from '../core/keypad/memory';
import { decimal } from '../core/schema';
import { defineRepository, type Repository } from './repository';

/** The keypad is written at every key, so only its latest undo steps are. */
const STORED_UNDO_STEPS = 10;

/** Version 1 kept an entry's problem in its phase. */
const entry1 = v.pipe(
  v.looseObject({ phase: v.string() }),
  v.transform(entry =>
    entry.phase === 'failed' || entry.phase === 'full'
      ? { ...entry, phase: 'editing', problem: entry.phase }
      : entry,
  ),
);

const step1 = v.pipe(
  entry1,
  v.transform(entry => ({ entry })),
);

const keypads = defineRepository('keypad', keypadSchema, [
  v.parser(v.object({ entry: entry1, past: v.array(step1) })),
]);

export const keypadRepository: typeof keypads = {
  ...keypads,
  encode: ({ entry, past }) =>
    keypads.encode({ entry, past: past.slice(-STORED_UNDO_STEPS) }),
};

/** Version 1 kept a memory's twelve digits, not a formula. */
const memories1 = v.looseObject({
  values: v.record(v.string(), v.pipe(decimal, v.transform(asOperand))),
});

export const memoryRepository: Repository<Memories> = {
  ...defineRepository('memories', memoriesSchema, [v.parser(memories1)]),
  recover: (recovered, since) => ({
    ...since,
    values: { ...recovered.values, ...since.values },
  }),
};
