import { useMemo } from 'react';
import { HISTORY_STRINGS } from '@/constants/strings/history';
import { useStores } from '@/hooks/appContext';
import { type AppNavigation, useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { CalculationRecord } from '@/models/calculationRecord';
import { getDefaultTitle } from './summarizeCalculation';

export interface RecordActions {
  openRecord(record: CalculationRecord): void;
  duplicateRecord(record: CalculationRecord): void;
  renameRecord(record: CalculationRecord, title: string): Promise<boolean>;
  deleteRecord(record: CalculationRecord): Promise<boolean>;
}

export function useRecordActions(): RecordActions {
  const { history, historyActions } = useStores();
  const navigation = useAppNavigation();
  const offerUndo = useOfferUndo();
  return useMemo(
    () => ({
      openRecord: (record) => navigation.navigate('Record', { recordId: record.id }),
      duplicateRecord: (record) => openCalculator(navigation, record),
      renameRecord: (record, title) => history.getState().save({ ...record, title }),
      async deleteRecord(record) {
        const deletion = await historyActions.deleteRecord(record);
        if (!deletion) return false;
        const { undo, hasRemovedWork } = deletion;
        offerUndo(hasRemovedWork ? HISTORY_STRINGS.deletedWithWork : HISTORY_STRINGS.deleted, undo);
        return true;
      },
    }),
    [navigation, offerUndo, history, historyActions],
  );
}

function openCalculator(navigation: AppNavigation, record: CalculationRecord): void {
  const { kind, inputs } = record;
  // A default title follows the new inputs.
  const title = record.title === getDefaultTitle(record) ? undefined : record.title;
  switch (kind) {
    case 'rbac117':
      return navigation.replace('Rbac117', { draft: inputs, title });
    case 'appE':
      return navigation.replace('AppendixE', { draft: inputs, title });
    case 'taxi':
      return navigation.replace('AirTaxi', { draft: inputs, title });
    case 'split':
      return navigation.replace('SplitDuty', { draft: inputs, title });
    case 'duty':
      return navigation.replace('CrewDuty', { draft: inputs, title });
    case 'rest':
      return navigation.replace('CrewRest', { draft: inputs, title });
    case 'flight':
      return navigation.replace('FlightTime', { draft: inputs });
  }
}
