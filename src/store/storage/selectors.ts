import { createSelector } from '@reduxjs/toolkit';
import { counted } from '../../core/text';
import type { State } from '../state';

/** What storage has to report: in full, and briefly for the calculator's display. */
export const selectStorageProblem = createSelector(
  [
    (state: State) => state.ui.unwritten.length > 0,
    (state: State) => state.ui.setAside.unreported,
  ],
  (failing, unreadable) => {
    if (failing) {
      return {
        message:
          'Your latest changes are not stored yet. Keep the app open: it is retrying.',
        brief: 'Changes not stored yet: retrying',
        dismissable: false,
      };
    }
    const records = `${counted(unreadable, 'stored record')} could not be read`;
    return unreadable > 0
      ? {
          message: `${records}. Nothing was deleted: see Settings.`,
          brief: `${records}: see Settings`,
          dismissable: true,
        }
      : null;
  },
);
