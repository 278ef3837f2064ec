import { useRef, useState } from 'react';
import { RULE_EDITION } from '@/constants/citations';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Calculation } from '@/models/calculationRecord';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import { getDefaultTitle } from './summarizeCalculation';

export interface SaveState {
  /** Whether the inputs and outputs equal those last saved from this screen. */
  isSaved: boolean;
  /** Resolves to true once the record is stored. A call during a save is ignored. */
  saveCalculation(): Promise<boolean>;
}

export function useSaveCalculation(calculation: Calculation | null): SaveState {
  const { clock } = useAdapters();
  const { history } = useStores();
  const showNotice = useShowNotice();
  const isSavingRef = useRef(false);
  const [savedJson, setSavedJson] = useState<string>();
  const calculationJson = JSON.stringify([calculation?.inputs, calculation?.outputs]);

  async function saveCalculation(): Promise<boolean> {
    if (!calculation || isSavingRef.current) return false;
    isSavingRef.current = true;
    const isStored = await history.getState().save({
      ...calculation,
      id: createId(clock),
      title: getDefaultTitle(calculation),
      ruleEdition: RULE_EDITION,
      createdAt: createTimestamp(clock),
    });
    if (isStored) {
      setSavedJson(calculationJson);
      showNotice({ message: RESULT_STRINGS.savedNotice });
    }
    isSavingRef.current = false;
    return isStored;
  }

  return { isSaved: calculationJson === savedJson, saveCalculation };
}
