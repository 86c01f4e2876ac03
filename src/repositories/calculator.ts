import * as v from 'valibot';
import { UNITS } from '../core/convert/units';
import { isBill } from '../core/keypad/bill';
import { PHASES } from '../core/keypad/entry';
import type { Keypad } from '../core/keypad/keypad';
import { MAX_PEOPLE } from '../core/money/split';
import type { TapeEntry } from '../core/tape/tape';
import {
  count,
  decimal,
  defineRepository,
  moment,
  type Repository,
} from './repository';

/** The keypad is written at every key, so only its latest undo steps are. */
const STORED_UNDO_STEPS = 10;

const entry = v.object({
  formula: v.string(),
  caret: count,
  phase: v.picklist(PHASES),
});

const keypads = defineRepository<Keypad>(
  'keypad',
  v.object({ entry, past: v.array(entry) }),
);

export const keypadRepository: Repository<Keypad> = {
  ...keypads,
  encode: keypad =>
    keypads.encode({ ...keypad, past: keypad.past.slice(-STORED_UNDO_STEPS) }),
};

export const tapeRepository = defineRepository<TapeEntry>(
  'tape',
  v.object({
    id: v.string(),
    position: count,
    createdAt: moment,
    expression: v.string(),
    result: decimal,
    note: v.nullable(v.string()),
  }),
);

export const MEMORY_SLOTS = ['M1', 'M2', 'M3'] as const;

const memories = v.object({
  selected: v.picklist(MEMORY_SLOTS),
  values: v.record(v.picklist(MEMORY_SLOTS), decimal),
});

export type Memories = v.InferOutput<typeof memories>;
export const memoryRepository = defineRepository('memories', memories);

const tip = v.object({
  bill: v.pipe(v.string(), v.check(isBill)),
  tipPercent: v.pipe(count, v.maxValue(100)),
  people: v.pipe(count, v.minValue(1), v.maxValue(MAX_PEOPLE)),
});

export type TipForm = v.InferOutput<typeof tip>;
export const tipRepository = defineRepository('tip', tip);

const compareItem = v.object({
  price: v.string(),
  quantity: v.string(),
  unit: v.picklist(['each', ...UNITS.map(unit => unit.id)] as const),
});
const compare = v.object({ A: compareItem, B: compareItem });

export type CompareForm = v.InferOutput<typeof compare>;
export const compareRepository = defineRepository('compare', compare);
