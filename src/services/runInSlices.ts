import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 25;

export interface SliceOptions {
  signal: AbortSignal;
  /** Receives the last progress that the task yielded, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Runs `task` without holding the interface. Resolves to null once `signal` is aborted. */
export async function runInSlices<Value>(
  task: IncrementalTask<Value>,
  { signal, onProgress }: SliceOptions,
): Promise<Value | null> {
  let fraction = 0;
  while (!signal.aborted) {
    const deadline = performance.now() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      fraction = step.value ?? fraction;
    } while (performance.now() < deadline);
    onProgress?.(fraction);
    await yieldToEventLoop();
  }
  return null;
}
