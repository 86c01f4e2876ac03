import { useMemo, useState } from 'react';
import { compareContents } from '../../../core/merge/changes';
import type { Choices, Side } from '../../../core/merge/merge';
import { reviewReply } from '../../../core/merge/review';
import type { Replay } from '../../../core/replay/model';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { applyReply } from '../../../store/replays/actions';
import { makeRoomFor } from '../../../store/replays/opening';
import { selectMergeInput } from '../../../store/replays/selectors';
import { draftDiscarded } from '../../../store/replays/slice';
import { toastShown } from '../../../store/ui/slice';

/** What a received Replay changes, and APPLY if its original is on this device. */
export function useReview(replay: Replay) {
  const dispatch = useAppDispatch();
  const { show } = useOpenReplay();
  const confirm = useConfirm();
  const input = useAppSelector(state => selectMergeInput(state, replay.id));
  const [choices, setChoices] = useState<Choices>({});
  const review = useMemo(
    () => input && reviewReply(input, choices, numberStyle),
    [input, choices],
  );
  const changes = useMemo(
    () =>
      review?.changes ??
      (replay.received &&
        compareContents(replay.received.sheet, replay, numberStyle)),
    [review, replay],
  );

  async function apply() {
    if (!input || !review) {
      return;
    }
    const { original } = input;
    if (review.obstacle) {
      dispatch(toastShown(review.obstacle));
    } else if (review.alreadyApplied) {
      show(original.id);
      dispatch(draftDiscarded(replay.id));
      dispatch(toastShown('Already applied. Nothing changed.'));
    } else if (await dispatch(makeRoomFor(original, confirm))) {
      dispatch(applyReply(replay.id, original, review.apply()));
      show(original.id);
    }
  }

  return {
    original: input?.original,
    review,
    changes,
    choices,
    choose: (key: string, side: Side) =>
      setChoices({ ...choices, [key]: side }),
    apply: review && apply,
  };
}

export type Reviewing = ReturnType<typeof useReview>;
