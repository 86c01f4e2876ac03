import { canSave } from '../../core/library/saving';
import { replayLink } from '../../core/link/address';
import { payloadOf } from '../../core/link/exchange';
import { toCsv } from '../../core/replay/csv';
import type { Replay } from '../../core/replay/model';
import { fold } from '../../core/text';
import { linkBase } from '../../services/sharing/linkBase';
import { shareFiles } from '../../services/sharing/share';
import { selectIsPro } from '../purchases/selectors';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { selectReplay } from './selectors';
import {
  draftDiscarded,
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
  (replyId: string, before: Replay, after: Replay): Thunk =>
  (dispatch, _, storage) => {
    dispatch(replyApplied({ before, after }));
    dispatch(draftDiscarded(replyId));
    const undo = undone(after.id);
    storage
      .flush()
      .then(stored =>
        dispatch(toastShown(stored ? 'Applied' : NOT_STORED, undo)),
      );
  };

function linkTo(replay: Replay | undefined): string | null {
  try {
    return replay ? replayLink(linkBase, payloadOf(replay)) : null;
  } catch {
    return null;
  }
}

/** The link to a Replay as it stands, with its snapshot stored. Null if there can be none. */
export const createLink =
  (id: string): Thunk<Promise<string | null>> =>
  async (dispatch, getState, storage) => {
    const linkNow = () => linkTo(selectReplay(getState(), id));
    if (linkNow() === null) {
      dispatch(
        toastShown(
          'Too big for a link, which holds 32 KiB. Shorten the formulas.',
        ),
      );
      return null;
    }
    dispatch(replayShared(id));
    const link = linkNow();
    // After a restart, a revision that was never stored would be given out again.
    if (!(await storage.flush()) && !selectReplay(getState(), id)?.received) {
      dispatch(toastShown('Not shared: this device refused to store it.'));
      return null;
    }
    return link;
  };

/** Safe in a file name, and in the file: address that the share sheet is given. */
const fileName = (replay: Replay) =>
  fold(replay.name)
    .match(/[a-z0-9]+/g)
    ?.join('-') ?? 'replay';

export const exportCsv =
  (replay: Replay): Thunk<Promise<void>> =>
  async dispatch => {
    const name = `${fileName(replay)}.csv`;
    await shareFiles([
      { name, type: 'text/csv', content: toCsv(replay), encoding: 'utf8' },
    ]).catch(() => dispatch(toastShown('The file could not be shared')));
  };
