import type { Batch } from '../repositories/database';

/** Tabs share one storage, so each tells the others what it wrote. */
export function joinOtherTabs(onBatch: (batch: Batch) => void) {
  const channel = new BroadcastChannel('billcalc');
  channel.onmessage = (event: MessageEvent<Batch>) => onBatch(event.data);
  return {
    tell: (batch: Batch) => channel.postMessage(batch),
  };
}
