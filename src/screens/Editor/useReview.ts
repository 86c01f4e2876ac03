import { useMemo, useState } from 'react';
import type { Replay } from '../../core/replay/model';
import { compareSheets } from '../../core/reply/changes';
import type { Choices, Side } from '../../core/reply/merge';
import { reviewReply } from '../../core/reply/review';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { numberStyle } from '../../services/region';
import { applyReply } from '../../store/replayActions';
import { selectPairing } from '../../store/replaySelectors';
import { draftDiscarded } from '../../store/replaysSlice';
import { toasted } from '../../store/uiSlice';

/** What a received Replay changes, and APPLY if its original is on this device. */
export function useReview(replay: Replay) {
  const dispatch = useAppDispatch();
  const { show, makeRoomFor } = useOpenReplay();
  const pairing = useAppSelector(state => selectPairing(state, replay.id));
  const [choices, setChoices] = useState<Choices>({});
  const review = useMemo(
    () => pairing && reviewReply(pairing, choices, numberStyle),
    [pairing, choices],
  );
  const changes = useMemo(
    () =>
      review?.changes ??
      (replay.received &&
        compareSheets(replay.received.sheet, replay, numberStyle)),
    [review, replay],
  );

  async function apply() {
    if (!pairing || !review) {
      return;
    }
    const { original } = pairing;
    if (review.obstacle) {
      dispatch(toasted(review.obstacle));
    } else if (review.alreadyApplied) {
      show(original.id);
      dispatch(draftDiscarded(replay.id));
      dispatch(toasted('Already applied. Nothing changed.'));
    } else if (await makeRoomFor(original)) {
      dispatch(applyReply(replay.id, original, review.apply()));
      show(original.id);
    }
  }

  return {
    original: pairing?.original,
    review,
    changes,
    choices,
    choose: (key: string, side: Side) =>
      setChoices({ ...choices, [key]: side }),
    apply: review && apply,
  };
}

export type Reviewing = ReturnType<typeof useReview>;
