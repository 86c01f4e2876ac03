import {
  configureStore,
  createAction,
  type Middleware,
  type Reducer,
} from '@reduxjs/toolkit';
import { readAll, type Batch } from '../repositories/database';
import { ONLY } from '../repositories/repository';
import { countSetAside, setAside } from '../repositories/setAside';
import { settingsRepository } from '../repositories/settings';
import { createWriteQueue } from '../repositories/writeQueue';
import { joinOtherTabs } from '../services/otherTabs';
import { returningSettings } from './settings/slice';
import { slices, type State } from './state';
import {
  changedRecords,
  loadRecords,
  loadSharedRecords,
} from './storage/records';
import { setAsideChanged, toastShown, writesFailed } from './ui/slice';

const otherTabWrote = createAction<Batch>('storage/otherTabWrote');

const reducer: Reducer<State> = (state, action) =>
  state && otherTabWrote.match(action)
    ? loadSharedRecords(state, action.payload)
    : slices(state, action);

/** Rejects if storage cannot be read. Nothing is written before it has been. */
export async function openStore() {
  const stored = await readAll();
  const blank = slices(undefined, { type: 'storage/opened' });
  const returning = settingsRepository.keyOf(ONLY) in stored;
  const { state, unreadable } = loadRecords(
    returning ? { ...blank, settings: returningSettings } : blank,
    stored,
  );

  const tabs = joinOtherTabs(batch => store.dispatch(otherTabWrote(batch)));
  const queue = createWriteQueue({
    onWritten: batch => tabs?.tell(batch),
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
      queue.add(changedRecords(before, api.getState()));
    }
    return result;
  };

  const store = configureStore({
    reducer,
    preloadedState: state,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { flush: queue.flush } },
        // These walk every saved Replay at every key press.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persist),
  });

  const copies = setAside(unreadable, stored);
  const unreported = countSetAside(copies);
  queue.add(copies);
  store.dispatch(
    setAsideChanged({ total: countSetAside(stored) + unreported, unreported }),
  );

  return { store, close: queue.stop };
}

export type Store = Awaited<ReturnType<typeof openStore>>['store'];
