import type { Batch } from '../repositories/database';

interface OtherTabs {
  tell(batch: Batch): void;
}

/** A phone runs one copy of the app, so there is nobody to hear or tell. */
export const joinOtherTabs: (
  onBatch: (batch: Batch) => void,
) => OtherTabs | null = () => null;
