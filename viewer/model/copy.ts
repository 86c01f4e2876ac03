import * as v from 'valibot';
import type { NumberStyle } from '../../src/core/amount/style';
import { forParts, toggledFor } from '../../src/core/bill/people';
import { newShortId } from '../../src/core/ids';
import {
  MAX_NOTE_LENGTH,
  type Link,
  type Version,
} from '../../src/core/link/link';
import {
  contentSchema,
  MAX_LABEL,
  MAX_LINES,
  partsOf,
  type Line,
} from '../../src/core/replay/model';
import { clip, oneLine } from '../../src/core/text';

const byKey = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.record(v.string(), schema);

export const editsSchema = v.object({
  /** The text of each field that was typed in, by `fieldId`. */
  typed: byKey(v.string()),
  /** Who a line is now for, by its id. */
  audiences: byKey(contentSchema.entries.lines.item.entries.for),
  added: v.array(v.object({ id: v.string(), label: v.string() })),
  note: v.object({ name: v.string(), reason: v.string() }),
});

export type Edits = v.InferOutput<typeof editsSchema>;

export const NO_EDITS: Edits = {
  typed: {},
  audiences: {},
  added: [],
  note: { name: '', reason: '' },
};

/** A recipient's copy of a bill. Every function here returns a new one. */
export interface Copy {
  link: Link;
  style: NumberStyle;
  edits: Edits;
  /** The version that was last handed out, from which the next one descends. */
  sent?: Version;
}

export const openCopy = (link: Link, style: NumberStyle): Copy => ({
  link,
  style,
  edits: NO_EDITS,
});

export const withEdits = (copy: Copy, edits: Partial<Edits>): Copy => ({
  ...copy,
  edits: { ...copy.edits, ...edits },
});

/** Names the numbers of a line by their order, which no added line disturbs. */
export const fieldId = (lineId: string, index = 0): string =>
  `${lineId}:${index}`;

export const lineIdOf = (field: string): string => field.replace(/:\d+$/, '');

export const typeNumber = (copy: Copy, field: string, text: string): Copy =>
  withEdits(copy, { typed: { ...copy.edits.typed, [field]: text } });

export const setAudience = (
  copy: Copy,
  lineId: string,
  audience: Line['for'],
): Copy =>
  withEdits(copy, {
    audiences: { ...copy.edits.audiences, [lineId]: audience },
  });

/** Someone who is taken off a line and put back has the parts that they had. */
export function togglePerson(copy: Copy, line: Line, personId: string): Copy {
  const parts = partsOf({ for: toggledFor(line, personId) });
  const received = copy.link.version.content.lines.find(
    ({ id }) => id === line.id,
  );
  const own = parts[personId] && received && partsOf(received)[personId];
  return setAudience(
    copy,
    line.id,
    forParts({ ...parts, [personId]: own || parts[personId] }),
  );
}

export const hasRoom = ({ link, edits }: Copy): boolean =>
  link.version.content.lines.length + edits.added.length < MAX_LINES;

/** An added item that has neither a label nor an amount. */
export const blankItem = ({ edits }: Copy): string | undefined =>
  edits.added.find(
    ({ id, label }) => !label.trim() && !edits.typed[fieldId(id)]?.trim(),
  )?.id;

/** Adds a blank item above the totals. Its amount is the field `fieldId(id)`. */
export const addItem = (copy: Copy, id = newShortId()): Copy =>
  hasRoom(copy)
    ? withEdits(copy, { added: [...copy.edits.added, { id, label: '' }] })
    : copy;

export const labelItem = (copy: Copy, id: string, typed: string): Copy =>
  withEdits(copy, {
    added: copy.edits.added.map(item =>
      item.id === id ? { id, label: clip(oneLine(typed), MAX_LABEL) } : item,
    ),
  });

export const removeItem = (copy: Copy, id: string): Copy =>
  withEdits(copy, { added: copy.edits.added.filter(item => item.id !== id) });

export const noteRoom = ({ name, reason }: Edits['note']): number =>
  MAX_NOTE_LENGTH - Array.from(name + reason).length;

/** One part of the note takes only the room that the other leaves. */
export function writeNote(
  copy: Copy,
  part: keyof Edits['note'],
  typed: string,
): Copy {
  const rest = { ...copy.edits.note, [part]: '' };
  const text = clip(oneLine(typed), noteRoom(rest));
  return withEdits(copy, { note: { ...rest, [part]: text } });
}
