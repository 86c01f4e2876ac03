import { useState } from 'react';
import type { Progress, Refused } from '../../store/replays/transfer';

/** An export or import: how far it is, and then how it went. */
export function useTransfer<Outcome extends object>() {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [result, setResult] = useState<Outcome | Refused | null>(null);

  async function run(
    work: (onProgress: typeof setProgress) => Promise<Outcome | Refused>,
  ) {
    setResult(null);
    setProgress({ done: 0, total: 0 });
    try {
      setResult(await work(setProgress));
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    outcome: result && !('refusal' in result) ? result : null,
    refusal: result && 'refusal' in result ? result.refusal : null,
    run,
    refuse: (refusal: string) => setResult({ refusal }),
  };
}
