import { encodeFragment } from './encode';
import type { LinkPayload } from './payload';

/** The base of links that only the app opens. */
export const APP_LINK_BASE = 'billcalc://';

/** `base` ends in a slash: "https://site/" or APP_LINK_BASE. */
export function replayLink(base: string, payload: LinkPayload): string {
  return `${base}r/#${encodeFragment(payload)}`;
}

const LOOPBACK =
  /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|\[::1\])(:\d+)?\//;

/** Who can open a link on `base`, as a sentence. Null when anyone can. */
export function linkAudience(base: string): string | null {
  if (base === APP_LINK_BASE) {
    return 'It opens only with the app.';
  }
  return LOOPBACK.test(base) ? 'It opens only on this computer.' : null;
}
