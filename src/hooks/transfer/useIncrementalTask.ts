import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { runInSlices } from '@/services/runInSlices';

type CreateTask<Value> = () => IncrementalTask<Value>;

export interface TaskState<Value> {
  /** The latest result. It is an earlier task's while `isCurrent` is false. */
  value: Value | undefined;
  isCurrent: boolean;
  fraction: number;
}

/** Runs the task in slices whenever `createTask` changes, and not at all while it is null. */
export function useIncrementalTask<Value>(createTask: CreateTask<Value> | null): TaskState<Value> {
  const [result, setResult] = useState<{ createTask: CreateTask<Value>; value: Value }>();
  const [fraction, setFraction] = useState(0);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!createTask) return;
    const controller = new AbortController();
    runInSlices(createTask(), { signal: controller.signal, onProgress: setFraction }).then(
      (value) => {
        if (value !== null && !controller.signal.aborted) setResult({ createTask, value });
      },
      showBoundary,
    );
    return () => controller.abort();
  }, [createTask, showBoundary]);

  return { value: result?.value, isCurrent: result?.createTask === createTask, fraction };
}
