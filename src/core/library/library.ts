import * as v from 'valibot';
import { versionSchema } from '../link/link';
import { sameContent } from '../replay/model';
import { count } from '../schema';
import { replaySchema, type Replay } from './replay';

export const draftSchema = v.object({
  replay: replaySchema,
  /** Whether it is replaced only after asking: it was edited, shared or refused a SAVE. */
  isProtected: v.boolean(),
});

/** A version that this device sent, received or applied. */
export const snapshotSchema = v.object({
  replayId: v.string(),
  version: versionSchema,
  /** Its place in the order of keeping, over all Replays. */
  position: count,
  /** Null if someone else wrote it. */
  sentAs: v.nullable(v.picklist(['original', 'reply'])),
});

/** A state to go back to. */
export const undoStepSchema = v.object({
  working: replaySchema,
  /** Rename and APPLY change the saved record as well. */
  saved: v.optional(v.object({ before: replaySchema, after: replaySchema })),
  /** Marks an APPLY, with the ancestors that it left. */
  applied: v.optional(v.array(v.string())),
  /** Edits in a row under one name, such as typing a label, are one step. */
  run: v.optional(v.string()),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type UndoStep = v.InferOutput<typeof undoStepSchema>;

/** Every Replay on this device, by id. */
export interface Library {
  saved: Record<string, Replay>;
  drafts: Record<string, Draft>;
  snapshots: Record<string, Snapshot>;
  history: Record<string, { undo: UndoStep[]; redo: UndoStep[] }>;
}

export const emptyLibrary: Library = {
  saved: {},
  drafts: {},
  snapshots: {},
  history: {},
};

export const workingCopy = (library: Library, id: string): Replay | undefined =>
  library.drafts[id]?.replay ?? library.saved[id];

/** A library with one record put in, or with `undefined` taken out. */
export function withRecord<Part extends keyof Library>(
  library: Library,
  part: Part,
  id: string,
  record: Library[Part][string] | undefined,
): Library {
  const records = { ...library[part], [id]: record };
  if (record === undefined) {
    delete records[id];
  }
  return { ...library, [part]: records };
}

/** A Replay has a draft for as long as it differs from what is saved. */
export function withWorkingCopy(library: Library, replay: Replay): Library {
  const saved = library.saved[replay.id];
  const isSaved = saved && sameContent(saved, replay);
  return withRecord(
    library,
    'drafts',
    replay.id,
    isSaved ? undefined : { replay, isProtected: true },
  );
}
