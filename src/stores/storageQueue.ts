import { ZodError } from 'zod';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { STORAGE_STRINGS } from '@/constants/strings/storage';
import type { StoreDependencies } from './storeDependencies';
import { UnreadEntriesError } from './unreadEntriesError';

/** Runs `task` after every earlier one has settled, and settles as it does. */
export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const queuedTask = lastTask.then(task);
    lastTask = Promise.allSettled([queuedTask]);
    return queuedTask;
  };
}

/** Resolves to whether `write` succeeded. A rejection shows a notice. */
export async function reportWrite(
  write: Promise<unknown>,
  { showNotice }: StoreDependencies,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof ZodError) console.error('A value failed its schema; not stored', error);
    showNotice({ message: describeWriteError(error) });
    return false;
  }
}

function describeWriteError(error: unknown): string {
  if (error instanceof ZodError) return STORAGE_STRINGS.invalidData;
  if (error instanceof UnreadEntriesError) return STORAGE_STRINGS.writeNeedsUnreadData;
  return COMMON_STRINGS.writeFailed;
}
