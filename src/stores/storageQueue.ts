import { COMMON_STRINGS } from '@/constants/strings/common';
import type { StoreDependencies } from './storeDependencies';

export interface StorageQueue {
  /** Runs `task` after every earlier one has settled. */
  enqueueRead(task: () => Promise<void>): Promise<void>;
  /** The same for a write. A rejection shows a notice and resolves to false. */
  enqueueWrite(task: () => Promise<void>): Promise<boolean>;
}

export function createStorageQueue({ showNotice }: StoreDependencies): StorageQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const queuedTask = lastTask.then(task);
    lastTask = Promise.allSettled([queuedTask]);
    return queuedTask;
  }

  async function enqueueWrite(task: () => Promise<void>): Promise<boolean> {
    try {
      await enqueueTask(task);
      return true;
    } catch {
      showNotice({ message: COMMON_STRINGS.writeFailed });
      return false;
    }
  }

  return { enqueueRead: enqueueTask, enqueueWrite };
}
