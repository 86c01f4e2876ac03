import { useMemo, useState } from 'react';
import type { Choice, Choices } from '../../core/merge/choices';
import { reviewLink, type MergeInput } from '../../core/merge/review';
import { useConfirm } from '../../hooks/useConfirm';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch } from '../../hooks/useStore';
import { numberStyle } from '../../services/device/region';
import { applyReply } from '../../store/replays/actions';
import { makeRoomFor } from '../../store/replays/opening';

/** What APPLY would make of a received link, following each choice. */
export function useReview(id: string, input: MergeInput) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { show } = useOpenReplay();
  const [choices, setChoices] = useState<Choices>({});
  const review = useMemo(
    () => reviewLink(input, choices, numberStyle),
    [input, choices],
  );

  async function apply() {
    if (await dispatch(makeRoomFor(input.mine, confirm))) {
      dispatch(applyReply(id, input.mine, review));
      show(input.mine.id);
    }
  }

  return {
    ...review,
    choices,
    open: review.questions.filter(({ key }) => !choices[key]),
    choose: (key: string, choice: Choice) =>
      setChoices({ ...choices, [key]: choice }),
    apply,
  };
}
