import type { Replay } from '../../core/library/replay';
import { canSave } from '../../core/library/saving';
import { nextLink } from '../../core/library/versions';
import { replayLink } from '../../core/link/address';
import type { Link } from '../../core/link/link';
import type { Review } from '../../core/merge/review';
import { csvFileName, toCsv } from '../../core/replay/csv';
import { sameContent } from '../../core/replay/model';
import { linkBase } from '../../services/sharing/linkBase';
import { shareFiles } from '../../services/sharing/share';
import { selectIsPro } from '../purchases/selectors';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { selectReplay } from './selectors';
import {
  draftDiscarded,
  draftOpened,
  draftSaved,
  replayShared,
  replyApplied,
  saveRefused,
  undone,
} from './slice';

const NOT_STORED = 'Not stored yet: this device refused the write.';

/** False if the free limit stands in the way. */
export const saveReplay =
  (id: string): Thunk<boolean> =>
  (dispatch, getState, storage) => {
    if (!canSave(getState().replays, id, selectIsPro(getState()))) {
      dispatch(saveRefused(id));
      return false;
    }
    dispatch(draftSaved(id));
    storage
      .flush()
      .then(stored => dispatch(toastShown(stored ? 'Saved' : NOT_STORED)));
    return true;
  };

export const applyReply =
  (replyId: string, before: Replay, { after, versions }: Review): Thunk =>
  (dispatch, _, storage) => {
    dispatch(replyApplied({ before, after, versions }));
    dispatch(draftDiscarded(replyId));
    const report = sameContent(before, after)
      ? toastShown('Applied. Nothing changed.')
      : toastShown('Applied', undone(after.id));
    storage
      .flush()
      .then(stored => dispatch(stored ? report : toastShown(NOT_STORED)));
  };

/** Nothing of one's own changes, and the reply can be opened again from its link. */
export const declineReply =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const draft = getState().replays.drafts[id];
    dispatch(draftDiscarded(id));
    dispatch(
      toastShown(
        'Declined. Your Replay is as it was.',
        draft && draftOpened(draft),
      ),
    );
  };

/** The link to a Replay as it stands, with its version kept. Null if it is too big. */
export const createLink =
  (id: string, note: Link['note'] = null): Thunk<Promise<string | null>> =>
  async (dispatch, getState, storage) => {
    const replay = selectReplay(getState(), id);
    if (!replay) {
      return null;
    }
    const link = nextLink(getState().replays, replay, note);
    let address: string;
    try {
      address = replayLink(linkBase, link);
    } catch {
      dispatch(
        toastShown(
          'Too big for a link, which holds 32 KiB. Shorten the formulas.',
        ),
      );
      return null;
    }
    dispatch(replayShared({ id, link }));
    // A version's id is random, so even one that could not be stored is never taken for another.
    await storage.flush();
    return address;
  };

export const exportCsv =
  (replay: Replay): Thunk<Promise<void>> =>
  async dispatch => {
    await shareFiles([
      {
        name: csvFileName(replay),
        type: 'text/csv',
        content: toCsv(replay),
        encoding: 'utf8',
      },
    ]).catch(() => dispatch(toastShown('The file could not be shared')));
  };
