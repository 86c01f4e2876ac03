import { isEqual } from '../equal';
import { sameContent } from '../replay/model';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Library,
  type UndoStep,
} from './library';

const UNDO_DEPTH = 100;

export function remember(library: Library, step: UndoStep): Library {
  const { id } = step.working;
  const { undo: past = [], redo: future = [] } = library.history[id] ?? {};
  const continues =
    step.run && future.length === 0 && past[past.length - 1]?.run === step.run;
  return continues
    ? library
    : withRecord(library, 'history', id, {
        undo: [...past.slice(1 - UNDO_DEPTH), step],
        redo: [],
      });
}

/** After a SAVE, undo and redo change the draft alone. */
export function keepSavedRecord(library: Library, id: string): Library {
  const history = library.history[id];
  const draftOnly = (steps: UndoStep[]) =>
    steps.map(({ working }) => ({ working }));
  return history
    ? withRecord(library, 'history', id, {
        undo: draftOnly(history.undo),
        redo: draftOnly(history.redo),
      })
    : library;
}

const stepBack =
  (from: 'undo' | 'redo', to: 'undo' | 'redo') =>
  (library: Library, id: string): Library => {
    const working = workingCopy(library, id);
    const history = library.history[id];
    const step = history?.[from][history[from].length - 1];
    if (!working || !history || !step) {
      return library;
    }
    const now = library.saved[id];
    // Another tab of the browser may have saved it since.
    const saved =
      now && step.saved && sameContent(now, step.saved.after)
        ? step.saved.before
        : undefined;
    // A reply is forgotten with its APPLY, unless a link that includes it has gone out.
    const forgets =
      isEqual(step.applied, working.ancestors) && (!now || !!saved);
    const { ancestors, received } = forgets ? step.working : working;
    const restored = saved && { ...saved, ancestors, received };
    const back: UndoStep = {
      working,
      saved: now && restored && { before: now, after: restored },
      applied: forgets ? ancestors : undefined,
    };
    const moved = withRecord(library, 'history', id, {
      ...history,
      [from]: history[from].slice(0, -1),
      [to]: [...history[to], back],
    });
    return withWorkingCopy(
      restored ? withRecord(moved, 'saved', id, restored) : moved,
      { ...step.working, ancestors, received },
    );
  };

/** What outlasts a restart: the last APPLY, and all edits since it as one step. */
export function lastingSteps(steps: UndoStep[]): UndoStep[] {
  const at = steps.map(step => !!step.applied).lastIndexOf(true);
  return at < 0 ? [] : steps.slice(at, at + 2);
}

export const undo = stepBack('undo', 'redo');
export const redo = stepBack('redo', 'undo');
