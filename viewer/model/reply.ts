import { APP_LINK_BASE, replayLink } from '../../src/core/link/address';
import type { LinkPayload } from '../../src/core/link/payload';
import type { Row } from './rows';

type Reply = { ok: true; link: string } | { ok: false; problem: string };

const VIEWER_ADDRESS = /^(https?:.*\/)r(?:\/|\/index\.html)?$/;

/** The site that serves this page. A file on disk has none, so the app stands in. */
export const linkBase =
  VIEWER_ADDRESS.exec(location.origin + location.pathname)?.[1] ??
  APP_LINK_BASE;

/** The link that answers `received` with the formulas of `rows`. */
export function writeReply(
  base: string,
  received: LinkPayload,
  rows: Row[],
): Reply {
  const l: LinkPayload['l'] = [];
  for (const [index, { line, formula }] of rows.entries()) {
    if (formula === null) {
      return {
        ok: false,
        problem: `Finish the number in L${line.number} first.`,
      };
    }
    l.push([received.l[index]?.[0] ?? '', formula]);
  }
  // A link that names no Replay and no revision leaves `o` nothing to point into.
  const answerable = received.i !== undefined || received.r !== undefined;
  const o =
    received.o ?? (answerable ? rows.map(row => row.line.number) : undefined);
  try {
    return { ok: true, link: replayLink(base, { ...received, l, o }) };
  } catch (tooLarge) {
    return { ok: false, problem: (tooLarge as Error).message };
  }
}
