import { counted } from '../../core/text';
import type { Imported } from '../../store/replays/transfer';

const LISTED = 10;

/** The first few, so that a report stays readable. */
export const shortList = (items: string[], separator: string): string =>
  [
    ...items.slice(0, LISTED),
    ...(items.length > LISTED ? [`and ${items.length - LISTED} more`] : []),
  ].join(separator);

export const nameList = (names: string[]): string =>
  shortList(
    names.map(name => `“${name}”`),
    ', ',
  );

export function importSummary({ added, updated, kept, drafts }: Imported) {
  const imported = [
    added + updated > 0 && counted(added + updated, 'Replay'),
    drafts > 0 && counted(drafts, 'draft'),
  ].filter(Boolean);
  const message = [
    added + drafts > 0 && 'Find them under Replays.',
    updated > 0 &&
      `Replaced an older copy of ${counted(
        updated,
        'Replay',
      )}. Undo in its editor brings that back.`,
    kept > 0 && `${counted(kept, 'Replay')} already here stayed unchanged.`,
  ].filter(Boolean);
  return {
    title:
      imported.length > 0
        ? `Imported ${imported.join(' and ')}`
        : 'Nothing was added',
    message: message.join(' ') || 'Your Replays are as they were.',
  };
}
