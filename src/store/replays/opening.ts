import { draftsInTheWay } from '../../core/library/drafts';
import { checkedLink, copyIncluding } from '../../core/library/incoming';
import type { Draft } from '../../core/library/library';
import { newReplay, receive, type Replay } from '../../core/library/replay';
import type { Link } from '../../core/link/link';
import { titleOf } from '../../core/replay/model';
import { copyOf } from '../../core/replay/templates';
import type { Thunk } from '../state';
import type { Ask } from '../ui/question';
import { saveReplay } from './actions';
import { draftDiscarded, draftOpened } from './slice';

/** Whether there is now room for this Replay's draft. Nothing typed goes unasked. */
export const makeRoomFor =
  (replay: Replay, ask: Ask): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const drafts = draftsInTheWay(getState().replays, replay);
    const names = drafts
      .flatMap(draft => (draft.isProtected ? `“${titleOf(draft.replay)}”` : []))
      .join(' and ');
    const agreed =
      !names ||
      (await ask({
        title: 'Replace your draft?',
        message: `You have not saved ${names}. To keep it, save the draft under Replays first.`,
        yes: 'Replace',
        no: 'Keep draft',
        destructive: true,
      }));
    if (agreed) {
      drafts.forEach(draft => dispatch(draftDiscarded(draft.replay.id)));
    }
    return agreed;
  };

/** Answers with the id to show in the editor, or null if the user kept their draft. */
export const openReplay =
  (draft: Draft, ask: Ask): Thunk<Promise<string | null>> =>
  async dispatch => {
    if (!(await dispatch(makeRoomFor(draft.replay, ask)))) {
      return null;
    }
    dispatch(draftOpened(draft));
    return draft.replay.id;
  };

/** A link that a Replay here includes already opens that one. It is outdated unless that Replay came from it. */
export const openIncoming =
  (
    claimed: Link,
    ask: Ask,
  ): Thunk<Promise<{ id: string | null; isOutdated: boolean }>> =>
  async (dispatch, getState) => {
    const link = checkedLink(getState().replays, claimed);
    const known = copyIncluding(getState().replays, link);
    return known
      ? {
          id: known.id,
          isOutdated: known.received?.version.id !== link.version.id,
        }
      : {
          id: await dispatch(
            openReplay({ replay: receive(link), isProtected: false }, ask),
          ),
          isOutdated: false,
        };
  };

/** As `openReplay`. The copy never takes the place of its original. */
export const duplicateReplay =
  (replay: Replay, ask: Ask): Thunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const copy = newReplay(copyOf(replay));
    const mustSave = draftsInTheWay(getState().replays, copy).some(
      draft => draft.replay.id === replay.id,
    );
    const question = {
      title: `Save “${titleOf(replay)}” first?`,
      message: 'Its copy then opens as your draft, and you keep both.',
      yes: 'Save and duplicate',
    };
    return mustSave &&
      !((await ask(question)) && dispatch(saveReplay(replay.id)))
      ? null
      : dispatch(openReplay({ replay: copy, isProtected: true }, ask));
  };
