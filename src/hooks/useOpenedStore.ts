import { useEffect, useState } from 'react';
import { localBilling } from '../services/localBilling';
import { ecbRates } from '../services/ecbRates';
import { watchRates } from '../store/converter/rateSchedule';
import { openStore, type Store } from '../store/openStore';

/** The store once storage has been read, with the rates kept fresh. */
export function useOpenedStore() {
  const [state, setState] = useState<Store | 'opening' | 'failed'>('opening');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const stopping = openStore(localBilling).then(
      ({ store, close }) => {
        setState(store);
        return [close, watchRates(store, ecbRates)];
      },
      () => {
        setState('failed');
        return [];
      },
    );
    return () => {
      stopping.then(stops => stops.forEach(stop => stop()));
    };
  }, [attempt]);

  return { state, retry: () => setAttempt(attempt + 1) };
}
