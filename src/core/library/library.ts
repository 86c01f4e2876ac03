import * as v from 'valibot';
import {
  contentSchema,
  replaySchema,
  sameContent,
  type Replay,
} from '../replay/model';
import { count } from '../schema';

export const draftSchema = v.object({
  replay: replaySchema,
  /** Whether it is replaced only after asking: it was edited, shared or refused a SAVE. */
  changed: v.boolean(),
});

/** A Replay as it stood when it was shared. */
export const snapshotSchema = v.object({
  replayId: v.string(),
  revision: count,
  /** Sharing order over all Replays. */
  position: count,
  sheet: contentSchema,
});

export type Draft = v.InferOutput<typeof draftSchema>;

/** A state to go back to. */
export interface UndoStep {
  working: Replay;
  /** Rename and APPLY change the saved record as well. */
  saved?: { before: Replay; after: Replay };
  /** Edits in a row under one name, such as typing a label, are one step. */
  run?: string;
}

/** Every Replay on this device, by id. */
export interface Library {
  saved: Record<string, Replay>;
  drafts: Record<string, Draft>;
  snapshots: Record<string, v.InferOutput<typeof snapshotSchema>>;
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
    isSaved ? undefined : { replay, changed: true },
  );
}
