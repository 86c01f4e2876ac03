import fc from 'fast-check';
import { linkTo, newReplay, receive } from '../../src/core/library/replay';
import { readLinks } from '../../src/core/link/decode';
import { reviewLink } from '../../src/core/merge/review';
import { tipTemplate } from '../../src/core/replay/templates';
import { localBilling } from '../../src/services/localBilling';
import { pressFormulaKey, startEditing } from '../../src/store/editor/actions';
import { openStore } from '../../src/store/openStore';
import {
  applyReply,
  createLink,
  saveReplay,
} from '../../src/store/replays/actions';
import {
  makeRoomFor,
  openIncoming,
  openReplay,
} from '../../src/store/replays/opening';
import {
  selectMergeInput,
  selectReplay,
} from '../../src/store/replays/selectors';
import {
  redone,
  replayDeleted,
  replayRenamed,
  undone,
} from '../../src/store/replays/slice';
import { resetPhone, stored } from './support/phone';

/** What a person knows of a Replay: its name and its formulas. */
const textOf = replay => [
  replay.name,
  replay.lines.map(line => line.formula).join(),
];

/** A person at the real store, who keeps their own notes of what must be there. */
async function sitDown() {
  resetPhone();
  let { store, close } = await openStore(localBilling);
  const dispatch = action => store.dispatch(action);
  const working = id => selectReplay(store.getState(), id);
  const saved = new Map();
  /** Unsaved work that has been typed, shared or refused a SAVE. */
  const valued = new Map();
  /** For each undo step of each Replay: what it puts back into the saved record, if anything. */
  const steps = new Map();
  let [id, link] = [null, null];

  const stepsOf = () =>
    steps.get(id) ?? steps.set(id, { undo: [], redo: [] }).get(id);
  const did = (before, isApply) => {
    stepsOf().undo.push({ before, isApply });
    stepsOf().redo = [];
    valued.set(id, textOf(working(id)));
  };
  const back = (from, to, action) => {
    if (stepsOf()[from].length > 0) {
      const { before, isApply } = stepsOf()[from].pop();
      stepsOf()[to].push({ before: before && saved.get(id), isApply });
      if (before) {
        saved.set(id, before);
      }
      dispatch(action(id));
      valued.set(id, textOf(working(id)));
    }
  };
  const answering =
    agrees =>
    async ({ message }) => {
      for (const [other, [name]] of valued) {
        if (agrees && !saved.has(other) && message.includes(`“${name}”`)) {
          valued.delete(other);
        }
      }
      return agrees;
    };
  const open = async (replay, number) => {
    id =
      (await dispatch(
        openReplay({ replay, isProtected: false }, answering(number % 2 === 0)),
      )) ?? id;
  };

  const actions = {
    send: number =>
      open(
        newReplay({
          ...tipTemplate(String(number), 10, 2),
          name: `Bill ${number}`,
        }),
        number,
      ),
    async receive(number) {
      if (link) {
        const theirs = receive(link);
        const lines = theirs.lines.map((line, index) => ({
          ...line,
          formula: `${number}.${index}`,
        }));
        const reply = linkTo({ ...theirs, name: `Reply ${number}`, lines });
        id =
          (await dispatch(openIncoming(reply, answering(number % 2 === 0))))
            .id ?? id;
      }
    },
    switch(number) {
      const ids = [...new Set([...saved.keys(), ...valued.keys()])];
      id = ids[number % ids.length] ?? id;
    },
    edit(number) {
      const [line] = working(id).lines;
      dispatch(startEditing(id, line));
      ['clear', ...String(number), '+'].forEach(key =>
        dispatch(pressFormulaKey(key)),
      );
      expect(working(id).lines[0].formula).toBe(String(number));
      // Clearing is a step of its own, if there was anything to clear.
      if (line.formula) {
        did(undefined);
      }
      did(undefined);
    },
    rename(number) {
      const before = saved.get(id);
      dispatch(replayRenamed({ id, name: `Name ${number}` }));
      if (before) {
        saved.set(id, [`Name ${number}`, before[1]]);
      }
      did(before);
    },
    save() {
      const text = textOf(working(id));
      const hasRoom = saved.has(id) || saved.size < 3;
      expect(dispatch(saveReplay(id))).toBe(hasRoom);
      valued.set(id, text);
      if (hasRoom) {
        saved.set(id, text);
        stepsOf().undo.fill({});
        stepsOf().redo.fill({});
      }
    },
    undo: () => back('undo', 'redo', undone),
    redo: () => back('redo', 'undo', redone),
    async share() {
      link = readLinks(await dispatch(createLink(id))).links[0];
      valued.set(id, textOf(working(id)));
    },
    async apply() {
      const input = selectMergeInput(store.getState(), id);
      if (input && (await dispatch(makeRoomFor(input.mine, answering(true))))) {
        const review = reviewLink(
          input,
          new Proxy({}, { get: () => 'theirs' }),
          { decimal: '.', group: '' },
        );
        const { after } = review;
        dispatch(applyReply(id, input.mine, review));
        valued.delete(id);
        id = after.id;
        did(saved.get(id), true);
        if (saved.has(id)) {
          saved.set(id, textOf(after));
        }
      }
    },
    delete() {
      dispatch(replayDeleted(id));
      [saved, valued, steps].forEach(notes => notes.delete(id));
    },
    async restart() {
      close();
      await new Promise(setImmediate);
      ({ store, close } = await openStore(localBilling));
      // The last APPLY, and the step after it, can still be undone.
      for (const kept of steps.values()) {
        const at = kept.undo.findLastIndex(step => step.isApply);
        Object.assign(kept, {
          undo: at < 0 ? [] : kept.undo.slice(at, at + 2),
          redo: [],
        });
      }
    },
  };

  return async (name, number) => {
    const isReview = selectMergeInput(store.getState(), id);
    const onScreen = isReview
      ? ['apply', 'save', 'restart']
      : Object.keys(actions);
    if (
      (working(id) && onScreen.includes(name)) ||
      ['send', 'receive', 'switch'].includes(name)
    ) {
      await actions[name](number);
    }
    await new Promise(setImmediate);
    [...steps.keys()].forEach(other => working(other) || steps.delete(other));
    expect(
      new Map(stored('replay/').map(replay => [replay.id, textOf(replay)])),
    ).toEqual(saved);
    expect(
      [...valued.keys()].map(other => working(other) && textOf(working(other))),
    ).toEqual([...valued.values()]);
  };
}

const ACTIONS =
  'send send receive receive switch edit edit edit rename save save undo undo undo redo share apply apply delete restart'.split(
    ' ',
  );

test('a saved Replay changes only when told to, and no valued draft goes unasked', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.boolean()), {
        minLength: 20,
        maxLength: 80,
        size: 'max',
      }),
      async script => {
        const act = await sitDown();
        for (const [index, [name, odd]] of script.entries()) {
          await act(name, 100 + 2 * index + Number(odd));
        }
      },
    ),
    {
      seed: Number(process.env.SEED ?? 12),
      numRuns: Number(process.env.RUNS ?? 200),
    },
  ));
