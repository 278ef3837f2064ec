import { useEffect, useState } from 'react';

type Outcome<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: Value };
export type AsyncValue<Value> = Outcome<Value> & { retryLoad(): void };

/** Runs the memoised `load` whenever it changes. The last outcome stays until the next arrives. */
export function useAsyncValue<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function settleLoad(nextOutcome: Outcome<Value>): void {
      if (!signal.aborted) setOutcome(nextOutcome);
    }
    load(signal).then(
      (value) => settleLoad({ status: 'loaded', value }),
      () => settleLoad({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [load, attemptCount]);

  function retryLoad(): void {
    setOutcome({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retryLoad };
}
