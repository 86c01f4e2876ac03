import { newLineId, newRecordId } from '../ids';

export const FREE_REPLAYS = 3;

export interface Line {
  id: string;
  label: string;
  formula: string;
}

/** What a person sees and edits. Results are derived, never stored. */
export interface Content {
  name: string;
  kind: 'general' | 'bill';
  lines: Line[];
}

/** A link's content, with the line ids that the link implies. */
export interface ReceivedLink {
  /** The owner's revision, or 0 if the link names none. */
  revision: number;
  isReply: boolean;
  sheet: Content;
}

export interface Replay extends Content {
  id: string;
  createdAt: string;
  updatedAt: string;
  origin: 'local' | 'received';
  sourceId: string | null;
  /** The link that a received Replay came from. */
  received: ReceivedLink | null;
  /** The latest replies that were merged into it. */
  applied: ReceivedLink[];
  /** The highest revision that its owner has shared, or 0. */
  revision: number;
}

/** A Replay as it stood when it was shared. */
export interface Snapshot {
  replayId: string;
  revision: number;
  /** Sharing order over all Replays. */
  position: number;
  sheet: Content;
}

export interface Draft {
  replay: Replay;
  /** Whether replacing it would lose something typed. */
  changed: boolean;
}

export const newLine = (label = '', formula = ''): Line => ({
  id: newLineId(),
  label,
  formula,
});

export function newReplay(sheet: Content, id = newRecordId()): Replay {
  const now = new Date().toISOString();
  return {
    ...contentOf(sheet),
    id,
    createdAt: now,
    updatedAt: now,
    origin: 'local',
    sourceId: null,
    received: null,
    applied: [],
    revision: 0,
  };
}

export const contentOf = ({ name, kind, lines }: Content): Content => ({
  name,
  kind,
  lines,
});

export const sameContent = (a: Content, b: Content): boolean =>
  a.name === b.name &&
  a.kind === b.kind &&
  a.lines.length === b.lines.length &&
  a.lines.every(({ id, label, formula }, index) => {
    const other = b.lines[index];
    return (
      other?.id === id && other.label === label && other.formula === formula
    );
  });

export const sameLink = (a: ReceivedLink, b: ReceivedLink): boolean =>
  a.revision === b.revision && sameContent(a.sheet, b.sheet);

export const formulasOf = ({ lines }: Content): string[] =>
  lines.map(line => line.formula);

export const titleOf = ({ name }: Content): string => name.trim() || 'Replay';

/** "L2 Tip", for messages. */
export const nameLine = ({ label }: { label: string }, index: number): string =>
  `L${index + 1} ${label}`.trim();
