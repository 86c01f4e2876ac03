import * as v from 'valibot';
import type { Edits } from './line';

const editsSchema = v.record(v.string(), v.string());

/** Edits last as long as the tab: through a reload, but not for the next user. */
export function loadEdits(fragment: string): Edits {
  try {
    const stored = sessionStorage.getItem(fragment) ?? '{}';
    return v.parse(editsSchema, JSON.parse(stored));
  } catch {
    return {};
  }
}

/** False when the browser refuses to store them. */
export function saveEdits(fragment: string, edits: Edits): boolean {
  try {
    sessionStorage.setItem(fragment, JSON.stringify(edits));
    return true;
  } catch {
    return false;
  }
}
