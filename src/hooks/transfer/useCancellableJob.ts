import { useEffect, useRef, useState } from 'react';

export interface JobOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface CancellableJob {
  /** Null until the running job reports progress, which it does not while a picker is open. */
  fraction: number | null;
  /** Does nothing while another job runs. */
  runJob(job: (options: JobOptions) => Promise<void>): Promise<void>;
  /** Also runs when the screen closes. */
  cancel(): void;
}

export function useCancellableJob(): CancellableJob {
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runJob(job: (options: JobOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      await job({ signal: controllerRef.current.signal, onProgress: setFraction });
    } finally {
      controllerRef.current = null;
      setFraction(null);
    }
  }

  return { fraction, runJob, cancel: () => controllerRef.current?.abort() };
}
