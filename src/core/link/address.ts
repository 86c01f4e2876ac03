import { encodeFragment } from './encode';
import type { LinkPayload } from './payload';

/** The base of links that only the app opens. */
export const APP_LINK_BASE = 'billcalc://';

/** `base` ends in a slash: "https://site/" or APP_LINK_BASE. */
export function replayLink(base: string, payload: LinkPayload): string {
  return `${base}r/#${encodeFragment(payload)}`;
}
