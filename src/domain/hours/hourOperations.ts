import { type HourOperation, MAX_HOUR_OPERATION_COUNT } from '@/models/hourOperation';

export function excludeOperations(
  operations: readonly HourOperation[],
  excluded: readonly HourOperation[],
): HourOperation[] {
  return operations.filter(({ id }) => !excluded.some((operation) => operation.id === id));
}

/** Returns `kept` and as many other `added` operations as fit beside them, newest first. */
export function mergeOperations(
  kept: readonly HourOperation[],
  added: readonly HourOperation[],
): HourOperation[] {
  return [...kept, ...excludeOperations(added, kept)]
    .slice(0, MAX_HOUR_OPERATION_COUNT)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
