import { decodeLink } from '../../src/core';
import { newReplay } from '../../src/core/library/replay';
import { tipTemplate } from '../../src/core/replay/templates';
import { localBilling } from '../../src/services/localBilling';
import { openStore } from '../../src/store/openStore';
import { createLink } from '../../src/store/replays/actions';
import {
  contentEdited,
  draftDiscarded,
  draftOpened,
  draftSaved,
  replayDeleted,
  undone,
} from '../../src/store/replays/slice';
import { phone, resetPhone, stored } from './support/phone';

let dispatch;

beforeEach(async () => {
  resetPhone();
  ({ dispatch } = (await openStore(localBilling)).store);
});

function openBill() {
  const replay = newReplay(tipTemplate('90', 20, 4));
  dispatch(draftOpened({ replay, changed: false }));
  return replay.id;
}

const share = async id => decodeLink(await dispatch(createLink(id)))?.payload.r;
const rename = (id, name) => dispatch(contentEdited({ id, change: { name } }));

test('the revision rises with each changed share, and never falls after undo or a discard', async () => {
  const id = openBill();
  dispatch(draftSaved(id));
  expect([await share(id), await share(id)]).toEqual([1, 1]);
  rename(id, 'Second');
  expect(await share(id)).toBe(2);
  dispatch(undone(id));
  expect(await share(id)).toBe(3);
  rename(id, 'Fourth');
  expect(await share(id)).toBe(4);
  dispatch(draftDiscarded(id));
  expect(await share(id)).toBe(5);
});

test('the last 50 shared revisions are kept, and go with their Replay', async () => {
  const [first, second] = [openBill(), openBill()];
  await share(first);
  for (let count = 1; count <= 50; count++) {
    rename(second, `Name ${count}`);
    await share(second);
  }
  expect(stored('snapshot/').map(snapshot => snapshot.replayId)).toEqual(
    Array(50).fill(second),
  );
  dispatch(replayDeleted(second));
  await share(first);
  expect(stored('snapshot/')).toMatchObject([{ replayId: first, revision: 2 }]);
});

test('a Replay too big for a link is refused, and pushes out no snapshot', async () => {
  const id = openBill();
  const lines = [{ id: 'aaaaaa', label: '', formula: '−'.repeat(11_000) }];
  dispatch(contentEdited({ id, change: { lines } }));
  expect(await dispatch(createLink(id))).toBeNull();
  expect(stored('snapshot/')).toEqual([]);
});

test('a revision that could not be stored is not handed out', async () => {
  jest.useFakeTimers();
  const id = openBill();
  phone.fault = () => {
    throw new Error('Storage refused');
  };
  expect(await dispatch(createLink(id))).toBeNull();
  phone.fault = () => {};
  expect(await share(id)).toBe(1);
});
