import { BackupError } from '@/services/backup/backupError';

export interface ProgressOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** Counts work that has been done. Throws once the task has been cancelled. */
export type AddProgress = (workCount: number) => void;

/** Reports only whole percentages, so that a long task renders 100 times at most. */
export function createProgressCounter(totalCount: number, options: ProgressOptions): AddProgress {
  let doneCount = 0;
  let reportedPercentage = 0;
  return (workCount) => {
    if (options.signal.aborted) throw new BackupError('cancelled');
    doneCount += workCount;
    const percentage = Math.min(100, Math.floor((100 * doneCount) / totalCount));
    if (percentage > reportedPercentage) options.onProgress(percentage / 100);
    reportedPercentage = percentage;
  };
}
