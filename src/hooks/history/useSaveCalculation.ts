import { useRef, useState } from 'react';
import { RULE_EDITION } from '@/constants/citations';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Calculation, CalculationRecord } from '@/models/calculationRecord';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type { SavedRecord } from '@/stores/history/historyActions';
import { getDefaultTitle } from './summarizeCalculation';

export interface SavePlan {
  /** Deleted once the new record is stored. */
  replacedRecord?: CalculationRecord;
}

export interface SaveState {
  /** Whether the inputs and outputs equal those last saved from this screen. */
  isSaved: boolean;
  /** Resolves to null unless the record is stored. A call during a save is ignored. */
  saveCalculation(replacedRecord?: CalculationRecord): Promise<SavedRecord | null>;
}

export function useSaveCalculation(calculation: Calculation | null, title?: string): SaveState {
  const { clock } = useAdapters();
  const { historyActions } = useStores();
  const showNotice = useShowNotice();
  const isSavingRef = useRef(false);
  const [lastSave, setLastSave] = useState<SavedRecord | null>(null);

  async function saveCalculation(replacedRecord?: CalculationRecord): Promise<SavedRecord | null> {
    if (!calculation || isSavingRef.current) return null;
    isSavingRef.current = true;
    const record = {
      ...calculation,
      id: createId(clock),
      title: title ?? getDefaultTitle(calculation),
      ruleEdition: RULE_EDITION,
      createdAt: createTimestamp(clock),
    };
    const saved = await historyActions.saveRecord(record, replacedRecord);
    if (saved) {
      setLastSave(saved);
      showNotice({ message: RESULT_STRINGS.savedNotice });
    }
    isSavingRef.current = false;
    return saved;
  }

  const isSaved =
    calculation !== null && lastSave !== null && hasSameFigures(calculation, lastSave.record);
  return { isSaved, saveCalculation };
}

function hasSameFigures(a: Calculation, b: Calculation): boolean {
  return JSON.stringify([a.inputs, a.outputs]) === JSON.stringify([b.inputs, b.outputs]);
}
