import { newReplay, type Content, type Replay } from '../replay/model';
import { plainText } from '../text';
import type { LinkPayload } from './payload';

/** A received line that the owner shared is known by its place in that link. */
const idOfPosition = (position: number) => `#${position}`;

export const positionOfId = (id: string): number | null =>
  id.startsWith('#') ? Number(id.slice(1)) : null;

export function receive(payload: LinkPayload): Replay {
  const sheet: Content = {
    name: plainText(payload.n),
    kind: payload.k,
    lines: payload.l.map(([label, formula], index) => {
      const origin = payload.o?.[index] ?? index + 1;
      const id = typeof origin === 'number' ? idOfPosition(origin) : origin;
      return { id, label: plainText(label), formula };
    }),
  };
  return {
    ...newReplay(sheet),
    origin: 'received',
    sourceId: payload.i ?? null,
    received: { revision: payload.r ?? 0, isReply: !!payload.o, sheet },
  };
}

/** The owner shares a revision; anyone else shares a reply. */
export function payloadOf(replay: Replay): LinkPayload {
  const { name, kind, lines, received } = replay;
  const content: LinkPayload = {
    v: 1,
    n: name,
    k: kind,
    l: lines.map(({ label, formula }) => [label, formula]),
  };
  if (!received) {
    return { ...content, r: replay.revision, i: replay.id };
  }
  return {
    ...content,
    ...(received.revision > 0 && { r: received.revision }),
    ...(replay.sourceId !== null && { i: replay.sourceId }),
    // A link that names no Replay and no revision leaves `o` nothing to point into.
    ...((received.revision > 0 ||
      received.isReply ||
      replay.sourceId !== null) && {
      o: lines.map(({ id }) => positionOfId(id) ?? id),
    }),
  };
}
