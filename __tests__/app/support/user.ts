import { newReplay } from '../../../src/core/library/replay';
import { readLinks } from '../../../src/core/link/decode';
import { reviewLink } from '../../../src/core/merge/review';
import { contentOf } from '../../../src/core/replay/model';
import { localBilling } from '../../../src/services/localBilling';
import { editContent } from '../../../src/store/editor/actions';
import { openStore } from '../../../src/store/openStore';
import {
  applyReply,
  createLink,
  saveReplay,
} from '../../../src/store/replays/actions';
import { openIncoming, openReplay } from '../../../src/store/replays/opening';
import {
  selectMergeInput,
  selectReplay,
} from '../../../src/store/replays/selectors';
import { undone } from '../../../src/store/replays/slice';
import { ENGLISH } from '../../core/support/replays';
import { resetPhone } from './phone';

const agree = async () => true;

/** Someone with the app, at its real store, who has one bill open. */
export async function newUser(records) {
  resetPhone(records);
  let { store, close } = await openStore(localBilling);
  const dispatch = action => store.dispatch(action);
  const user = {
    id: null,
    dispatch,
    state: () => store.getState(),
    bill: () => selectReplay(store.getState(), user.id),
    async create(content) {
      user.id = await dispatch(
        openReplay({ replay: newReplay(content), isProtected: true }, agree),
      );
      return user.save();
    },
    save() {
      dispatch(saveReplay(user.id));
      return user;
    },
    edit(...edits) {
      edits.forEach(edit => dispatch(editContent(user.id, edit)));
      return user;
    },
    undo: () => dispatch(undone(user.id)),
    share: () => dispatch(createLink(user.id)),
    /** Opens a link. If it has to be reviewed, answers with a function of the choices. */
    async open(address) {
      const { id } = await dispatch(
        openIncoming(readLinks(address).links[0], agree),
      );
      const input = selectMergeInput(store.getState(), id);
      user.id = input?.mine.id ?? id;
      return (
        input &&
        ((choices = {}) => {
          const review = reviewLink(input, choices, ENGLISH);
          return {
            ...review,
            apply: () => dispatch(applyReply(id, input.mine, review)),
          };
        })
      );
    },
    /** Opens and applies a link, answering each question with `choose`. Gives the questions. */
    async take(address, choose = () => 'unexpected') {
      const reviewWith = await user.open(address);
      if (!reviewWith) {
        return null;
      }
      const choices = {};
      let review = reviewWith();
      for (
        let open;
        (open = review.questions.find(({ key }) => !choices[key]));

      ) {
        choices[open.key] = choose(open);
        review = reviewWith(choices);
      }
      review.apply();
      expect(
        contentOf(store.getState().replays.saved[user.id] ?? user.bill()),
      ).toEqual(contentOf(review.after));
      return review.questions;
    },
    /** Only for the user who was made last, for there is one disk. */
    async restart() {
      close();
      await new Promise(setImmediate);
      ({ store, close } = await openStore(localBilling));
    },
  };
  return user;
}
