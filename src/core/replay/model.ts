import { newLineId, newRecordId } from '../ids';

export const FREE_REPLAYS = 3;

export interface Line {
  id: string;
  label: string;
  formula: string;
}

/** What a person sees and edits. Results are derived, never stored. */
export interface Sheet {
  name: string;
  kind: 'general' | 'bill';
  lines: Line[];
}

/** A link's content, with the line ids that the link implies. */
export interface Delivery {
  /** The owner's revision, or 0 if the link names none. */
  revision: number;
  isReply: boolean;
  sheet: Sheet;
}

export interface Replay extends Sheet {
  id: string;
  createdAt: string;
  updatedAt: string;
  origin: 'local' | 'received';
  sourceId: string | null;
  /** The link that a received Replay came from. */
  received: Delivery | null;
  /** The latest replies that were merged into it. */
  applied: Delivery[];
  /** The highest revision that its owner has shared, or 0. */
  revision: number;
}

/** A Replay as it stood when it was shared. */
export interface Snapshot {
  replayId: string;
  revision: number;
  /** Sharing order over all Replays. */
  position: number;
  sheet: Sheet;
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

export function newReplay(sheet: Sheet, id = newRecordId()): Replay {
  const now = new Date().toISOString();
  return {
    ...sheetOf(sheet),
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

export const sheetOf = ({ name, kind, lines }: Sheet): Sheet => ({
  name,
  kind,
  lines,
});

export const sameSheet = (a: Sheet, b: Sheet): boolean =>
  a.name === b.name &&
  a.kind === b.kind &&
  a.lines.length === b.lines.length &&
  a.lines.every(({ id, label, formula }, index) => {
    const other = b.lines[index];
    return (
      other?.id === id && other.label === label && other.formula === formula
    );
  });

export const sameDelivery = (a: Delivery, b: Delivery): boolean =>
  a.revision === b.revision && sameSheet(a.sheet, b.sheet);

export const formulasOf = ({ lines }: Sheet): string[] =>
  lines.map(line => line.formula);

export const titleOf = ({ name }: Sheet): string => name.trim() || 'Replay';

/** "L2 Tip", for messages. */
export const nameLine = ({ label }: { label: string }, index: number): string =>
  `L${index + 1} ${label}`.trim();
