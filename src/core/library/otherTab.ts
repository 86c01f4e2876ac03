import * as v from 'valibot';
import { hashId } from '../ids';
import { mergeContents } from '../merge/merge';
import {
  contentOf,
  contentSchema,
  sameContent,
  type Content,
} from '../replay/model';
import { copyOf } from '../replay/templates';
import { openDraft } from './drafts';
import { withWorkingCopy, workingCopy, type Library } from './library';
import { newReplay, type Replay } from './replay';
import { remember } from './undo';

/** What a tab did to the working copies that it had, by id. Without `after`, one was deleted. */
export type TabEdits = Record<string, { before: Replay; after?: Replay }>;

/** Adds a change to the edits so far. */
export function withEdits(
  edits: TabEdits,
  old: Library,
  now: Library,
): TabEdits {
  const ids = (['saved', 'drafts'] as const).flatMap(part =>
    old[part] === now[part] ? [] : Object.keys({ ...old[part], ...now[part] }),
  );
  const all = { ...edits };
  for (const id of ids) {
    const [before, after] = [workingCopy(old, id), workingCopy(now, id)];
    if (before && before !== after) {
      all[id] = { before: edits[id]?.before ?? before, after };
    }
  }
  return all;
}

/** The merge, or where that needs a choice, the first as it is and the second aside. */
function join(base: Content, first: Content, second: Content) {
  const { content, conflicts } = mergeContents(
    { base, mine: first, theirs: second },
    {},
  );
  return conflicts.length === 0 && v.is(contentSchema, content)
    ? { content, aside: null }
    : { content: contentOf(first), aside: copyOf(second) };
}

/**
 * Puts back what this tab had in `own` and lost by loading another tab's records.
 * Edits that crossed are settled in both tabs, alike: `leads` is true in one of them.
 */
export function takeEdits(
  own: Library,
  loaded: Library,
  edits: TabEdits,
  leads: boolean,
): { library: Library; copies: Content[] } {
  let library = loaded;
  const copies: Content[] = [];
  for (const [id, { before, after }] of Object.entries(edits)) {
    const mine = workingCopy(own, id);
    if (!mine || (after && sameContent(mine, after))) {
      continue;
    }
    const crossed = !sameContent(mine, before);
    if (!after) {
      library = crossed ? withWorkingCopy(library, mine) : library;
      continue;
    }
    // Or Undo here would skip that edit, and take it back unseen.
    library = remember(library, { working: mine, run: 'another tab' });
    if (crossed) {
      const { content, aside } = leads
        ? join(before, mine, after)
        : join(before, after, mine);
      library = withWorkingCopy(library, { ...after, ...content });
      if (aside) {
        const replay = newReplay(aside, hashId(id + JSON.stringify(aside)));
        library = openDraft(library, { replay, isProtected: true });
        copies.push(aside);
      }
    }
  }
  return { library, copies };
}
