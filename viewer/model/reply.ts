import { receive } from '../../src/core/library/replay';
import { APP_LINK_BASE, replayLink } from '../../src/core/link/address';
import { payloadOf } from '../../src/core/link/packing';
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
  const unfinished = rows.find(row => row.formula === null);
  if (unfinished) {
    return {
      ok: false,
      problem: `Finish the number in L${unfinished.line.number} first.`,
    };
  }
  const replay = receive(received);
  const lines = replay.lines.map((line, index) => ({
    ...line,
    formula: rows[index]?.formula ?? line.formula,
  }));
  try {
    return {
      ok: true,
      link: replayLink(base, payloadOf({ ...replay, lines })),
    };
  } catch (tooLarge) {
    return { ok: false, problem: (tooLarge as Error).message };
  }
}
