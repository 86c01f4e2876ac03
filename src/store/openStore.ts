import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Reducer,
} from '@reduxjs/toolkit';
import { returningSettings } from '../core/settings';
import { readAll } from '../repositories/database';
import { ONLY } from '../repositories/repository';
import { settingsRepository } from '../repositories/settings';
import { createWriteQueue } from '../repositories/writeQueue';
import type { Billing } from '../services/billing';
import { readOwned } from './purchases/actions';
import { slices, type State } from './state';
import { otherTabWrote, syncTabs } from './storage/otherTabs';
import { changedRecords, loadSharedRecords } from './storage/records';
import { loadStorage } from './storage/recovery';
import { upgradeRecords } from './storage/upgrade';
import { setAsideChanged, toastShown, writesFailed } from './ui/slice';

const reducer: Reducer<State> = (state, action) =>
  state && otherTabWrote.match(action)
    ? loadSharedRecords(state, action.payload)
    : slices(state, action);

/** Rejects if storage cannot be read. Nothing is written before it has been. */
export async function openStore(billing: Billing) {
  const read = await readAll();
  const upgraded = upgradeRecords(read);
  const stored = { ...read, ...upgraded };
  const blank = slices(undefined, { type: 'storage/opened' });
  const returning = settingsRepository.keyOf(ONLY) in stored;
  const { state, writes, setAside, keyToWrite } = loadStorage(
    returning ? { ...blank, settings: returningSettings } : blank,
    stored,
  );

  const tabs = syncTabs((thunk): void => store.dispatch(thunk));
  const queue = createWriteQueue(keyToWrite, {
    onWritten: () => tabs?.tell(),
    onUnwritten: (keys): void => {
      store.dispatch(writesFailed(keys));
      if (keys.length === 0) {
        store.dispatch(toastShown('Your changes are stored'));
      }
    },
  });

  const persist: Middleware<object, State> = api => next => action => {
    const before = api.getState();
    const result = next(action);
    if (!otherTabWrote.match(action)) {
      const batch = changedRecords(before, api.getState());
      tabs?.note(batch, before.replays, api.getState().replays);
      queue.add(batch);
    }
    return result;
  };

  const store = configureStore({
    reducer,
    preloadedState: state,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { flush: queue.flush, billing } },
        // These walk every saved Replay at every key press.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(persist),
  });

  const repairs = { ...upgraded, ...writes };
  tabs?.note(repairs, state.replays, state.replays);
  queue.add(repairs);
  store.dispatch(setAsideChanged(setAside));
  store.dispatch(readOwned());

  return { store, close: queue.stop };
}

export type Store = Awaited<ReturnType<typeof openStore>>['store'];
