import { writeBatch, type Batch } from './database';

const RETRY_MS = 3000;

interface Reports {
  onWritten(batch: Batch): void;
  /** The keys that could not be written; none once they have been. */
  onUnwritten(keys: string[]): void;
}

interface WriteQueue {
  /** Changes added in one turn of the event loop are written as one batch. */
  add(batch: Batch): void;
  /** Whether everything added so far is on the device. */
  flush(): Promise<boolean>;
  stop(): void;
}

export function createWriteQueue(
  keyToWrite: (key: string) => string,
  reports: Reports,
): WriteQueue {
  let pending: Batch = {};
  let latest = Promise.resolve(true);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function write(wasFine: boolean): Promise<boolean> {
    const batch = pending;
    if (Object.keys(batch).length === 0) {
      return wasFine;
    }
    pending = {};
    clearTimeout(retry);
    try {
      await writeBatch(
        Object.fromEntries(
          Object.entries(batch).map(([key, text]) => [keyToWrite(key), text]),
        ),
      );
    } catch {
      pending = { ...batch, ...pending };
      reports.onUnwritten(Object.keys(pending));
      retry = stopped ? undefined : setTimeout(flush, RETRY_MS);
      return false;
    }
    reports.onWritten(batch);
    if (!wasFine) {
      reports.onUnwritten([]);
    }
    return true;
  }

  const flush = () => (latest = latest.then(write));

  return {
    add(batch) {
      // Reporting a failure adds an empty batch, which must not retry at once.
      if (Object.keys(batch).length > 0) {
        Object.assign(pending, batch);
        flush();
      }
    },
    flush,
    stop() {
      stopped = true;
      clearTimeout(retry);
      flush();
    },
  };
}
