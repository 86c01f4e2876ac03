import { addListener } from '@reduxjs/toolkit';
import { replaces } from '../../core/convert/rateSet';
import {
  inForeground,
  onConnection,
  onForegroundChange,
} from '../../services/device/connection';
import type { RateSource } from '../../services/rateSource';
import type { Store } from '../openStore';
import { selectHasConverter } from '../purchases/selectors';
import {
  connectionChanged,
  ratesArrived,
  ratesRequested,
  rateStatusChanged,
} from './ratesSlice';

const FRESH_MS = 4 * 60 * 60 * 1000;
const FIRST_RETRY_MS = 30 * 1000;
const LONGEST_RETRY_MS = 30 * 60 * 1000;

/** Keeps the rates fresh until the returned function is called. */
function keepFresh(store: Store, source: RateSource): () => void {
  const stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connectionKnown = false;
  let inFlight = false;
  let due = true;
  let failures = 0;
  let notBefore = 0;

  /** A set fetched "in the future" tells of a wrong clock, and is stale. */
  function timeToNext(): number {
    const { set } = store.getState().rates;
    const age = set ? Date.now() - Date.parse(set.fetchedAt) : Infinity;
    const untilStale = due || age < 0 ? 0 : FRESH_MS + 1 - age;
    return Math.max(
      untilStale,
      Math.min(notBefore - Date.now(), LONGEST_RETRY_MS),
    );
  }

  async function request() {
    inFlight = true;
    store.dispatch(rateStatusChanged('loading'));
    const fetched = await source.fetchRates(stop.signal).catch(() => null);
    if (stop.signal.aborted) {
      return;
    }
    if (fetched && replaces(fetched, store.getState().rates.set, Date.now())) {
      [due, failures, notBefore] = [false, 0, 0];
      store.dispatch(ratesArrived(fetched));
    } else {
      notBefore =
        Date.now() +
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      store.dispatch(rateStatusChanged('failed'));
    }
    inFlight = false;
    check();
  }

  function check() {
    clearTimeout(timer);
    const online = connectionKnown && store.getState().rates.online;
    if (inFlight || !online || !inForeground()) {
      return;
    }
    const wait = timeToNext();
    if (wait > 0) {
      timer = setTimeout(check, wait);
    } else {
      request();
    }
  }

  const subscriptions = [
    onForegroundChange(check),
    onConnection(online => {
      connectionKnown = true;
      if (online !== store.getState().rates.online) {
        notBefore = 0;
        store.dispatch(connectionChanged(online));
      }
      check();
    }),
    store.dispatch(
      addListener({
        actionCreator: ratesRequested,
        effect() {
          [due, notBefore] = [true, 0];
          check();
        },
      }),
    ),
  ];

  return () => {
    stop.abort();
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

/** The only caller of the source, and only while the converter is owned. */
export function watchRates(store: Store, source: RateSource): () => void {
  let watching = false;
  let stop: (() => void) | undefined;
  const follow = (owned: boolean) => {
    if (owned !== watching) {
      watching = owned;
      stop?.();
      stop = owned ? keepFresh(store, source) : undefined;
    }
  };
  const check = () => follow(selectHasConverter(store.getState()));
  const unsubscribe = store.subscribe(check);
  check();
  return () => {
    unsubscribe();
    follow(false);
  };
}
