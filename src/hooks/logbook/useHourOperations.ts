import { useCallback } from 'react';
import { HOUR_CALCULATOR_STRINGS } from '@/constants/strings/hours';
import { sumTerms } from '@/domain/hours/hourExpression';
import { excludeOperations, mergeOperations } from '@/domain/hours/hourOperations';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import {
  type HourOperation,
  type HourTerm,
  MAX_HOUR_OPERATION_COUNT,
} from '@/models/hourOperation';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type { ValueState } from '@/stores/valueStore';

export interface HourOperations {
  /** Newest first. */
  operations: HourOperation[];
  status: ValueState<unknown>['status'];
  /** Reads the operations again after a failure. */
  load(): Promise<void>;
  addOperation(sequence: HourTerm[]): Promise<boolean>;
  deleteOperation(operation: HourOperation): Promise<void>;
  /** Asks for confirmation first. */
  clearOperations(): Promise<void>;
}

export function useHourOperations(): HourOperations {
  const { clock, confirm } = useAdapters();
  const { value: operations, status, load, update } = useLoadedStore(useStores().hourOperations);
  const offerUndo = useOfferUndo();

  const deleteOperations = useCallback(
    async (deleted: readonly HourOperation[], message: string) => {
      if (!(await update((current) => excludeOperations(current, deleted)))) return;
      offerUndo(message, () => update((current) => mergeOperations(current, deleted)));
    },
    [update, offerUndo],
  );

  return {
    operations,
    status,
    load,
    addOperation(sequence) {
      const createdAt = createTimestamp(clock);
      const operation = { id: createId(clock), sequence, resultMin: sumTerms(sequence), createdAt };
      return update((current) => [operation, ...current].slice(0, MAX_HOUR_OPERATION_COUNT));
    },
    deleteOperation: useCallback(
      (operation) => deleteOperations([operation], HOUR_CALCULATOR_STRINGS.deleted),
      [deleteOperations],
    ),
    async clearOperations() {
      if (!(await confirm({ ...HOUR_CALCULATOR_STRINGS.confirmClear, isDestructive: true })))
        return;
      await deleteOperations(operations, HOUR_CALCULATOR_STRINGS.cleared);
    },
  };
}
