import { useEffect, useState } from 'react';

type Outcome<Value> = { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };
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
    load(signal).then(
      (value) => signal.aborted || setOutcome({ status: 'loaded', value }),
      () => signal.aborted || setOutcome({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [load, attemptCount]);

  function retryLoad(): void {
    setOutcome({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retryLoad };
}
