import { createAction } from '@reduxjs/toolkit';
import { newRecordId } from '../../core/ids';
import type { Library } from '../../core/library/library';
import {
  takeEdits,
  withEdits,
  type TabEdits,
} from '../../core/library/otherTab';
import type { Batch } from '../../repositories/database';
import { joinOtherTabs } from '../../services/otherTabs';
import { libraryChanged } from '../replays/slice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { isShared } from './records';

interface News {
  tab: string;
  batch: Batch;
  edits: TabEdits;
}

export const otherTabWrote = createAction<Batch>('storage/otherTabWrote');

/** Keeps the browser build's tabs in step. Null on a phone. */
export function syncTabs(dispatch: (thunk: Thunk) => void) {
  const tab = newRecordId();
  let untold: News = { tab, batch: {}, edits: {} };
  let isHearing = false;

  const hear =
    (news: News): Thunk =>
    (send, getState) => {
      const own = getState().replays;
      send(otherTabWrote(news.batch));
      const { library, copies } = takeEdits(
        own,
        getState().replays,
        news.edits,
        tab < news.tab,
      );
      // The other tab comes to the same result, so this is written but not told.
      isHearing = true;
      send(libraryChanged(library));
      isHearing = false;
      copies.forEach(({ name }) =>
        send(
          toastShown(
            `Two tabs changed the same thing. One version is kept as the draft “${name}”.`,
          ),
        ),
      );
    };

  const channel = joinOtherTabs<News>(news => dispatch(hear(news)));
  return (
    channel && {
      note(batch: Batch, old: Library, now: Library) {
        if (!isHearing && Object.keys(batch).some(isShared)) {
          Object.assign(untold.batch, batch);
          untold.edits = withEdits(untold.edits, old, now);
        }
      },
      /** Call once the changes are written. */
      tell() {
        if (Object.keys(untold.batch).length > 0) {
          channel.tell(untold);
          untold = { tab, batch: {}, edits: {} };
        }
      },
    }
  );
}
