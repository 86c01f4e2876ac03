import * as v from 'valibot';
import {
  draftSchema,
  snapshotSchema,
  undoStepSchema,
  type Library,
} from '../core/library/library';
import { replaySchema } from '../core/library/replay';
import { lastingSteps } from '../core/library/undo';
import { noteSchema } from '../core/link/link';
import { appliedReplies1, draft1, replay1, snapshot1 } from './replaysVersion1';
import { defineRepository, type Repository } from './repository';

export const replayRepository = defineRepository('replay', replaySchema, [
  v.parser(replay1),
]);
export const draftRepository = defineRepository('draft', draftSchema, [
  v.parser(draft1),
]);
export const snapshotRepository = defineRepository('snapshot', snapshotSchema, [
  v.parser(snapshot1),
]);
export const noteRepository = defineRepository('note', noteSchema);

/** Reads a Replay or a draft of version 1 for the replies inside it. */
export const readAppliedReplies = defineRepository('', appliedReplies1).decode;

const steps = defineRepository('undo', v.array(undoStepSchema));

/** Of a Replay's undo history, only the way back from an APPLY is stored. */
export const historyRepository: Repository<Library['history'][string]> = {
  name: steps.name,
  keyOf: steps.keyOf,
  encode({ undo: past }) {
    const lasting = lastingSteps(past);
    return lasting.length > 0 ? steps.encode(lasting) : '';
  },
  decode(text) {
    const past = steps.decode(text);
    return past && { undo: past, redo: [] };
  },
};
