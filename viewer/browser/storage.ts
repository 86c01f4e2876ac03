import * as v from 'valibot';
import { versionSchema } from '../../src/core/link/link';
import { editsSchema, type Copy } from '../model/copy';

const storedSchema = v.object({
  edits: editsSchema,
  sent: v.optional(versionSchema),
});

/** Edits last as long as the tab: through a reload, but not for the next user. */
export function restore(fragment: string, copy: Copy): Copy {
  try {
    const stored = JSON.parse(sessionStorage.getItem(fragment) ?? '');
    return { ...copy, ...v.parse(storedSchema, stored) };
  } catch {
    return copy;
  }
}

/** False when the browser refuses to store them. */
export function store(fragment: string, { edits, sent }: Copy): boolean {
  try {
    sessionStorage.setItem(fragment, JSON.stringify({ edits, sent }));
    return true;
  } catch {
    return false;
  }
}
