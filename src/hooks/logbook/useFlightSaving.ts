import { useState } from 'react';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { createZoneClock } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { useAdapters } from '@/hooks/appContext';
import type { SavePlan } from '@/hooks/history/useSaveCalculation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import type { CalculationRecord } from '@/models/calculationRecord';
import type { FlightInput } from '@/models/flight';
import { getNowMin } from '@/services/clock';
import type { FlightForm } from './useFlightForm';

/** A leg saved at the gate may end a little after the phone's clock. */
const FUTURE_TOLERANCE_MIN = 15;

type FlightRecord = Extract<CalculationRecord, { kind: 'flight' }>;

/** The question of whether a save replaces the leg that was saved before it. */
export interface ReplacementOffer {
  savedInputs: FlightInput;
  /** Null cancels the save. */
  answer(choice: 'replace' | 'keepBoth' | null): void;
}

export interface FlightSaving {
  replacementOffer: ReplacementOffer | null;
  /** Asks about a future leg and about a corrected one. Resolves to null if the user cancels. */
  planSave(): Promise<SavePlan | null>;
  markSaved(record: CalculationRecord): void;
  /** Starts the next leg, after confirmation if this one is unsaved. Resolves to whether it did. */
  requestNextLeg(): Promise<boolean>;
}

/** Also asks before the screen is left with an unsaved leg. */
export function useFlightSaving(form: FlightForm): FlightSaving {
  const { clock, confirm } = useAdapters();
  const { outcome, times } = form;
  const inputs = outcome.status === 'ready' ? outcome.calculation.inputs : null;
  const inputsJson = JSON.stringify(inputs);
  // A duplicate that is still unedited is in History already.
  const [savedJson, setSavedJson] = useState(inputsJson);
  const [savedRecord, setSavedRecord] = useState<FlightRecord | null>(null);
  const [replacementOffer, setReplacementOffer] = useState<ReplacementOffer | null>(null);
  const hasTypedTimes = times.start.text !== '' || times.end.text !== '';
  const isUnsaved = inputs ? inputsJson !== savedJson : hasTypedTimes;
  useConfirmLeave(isUnsaved);

  async function confirmFutureLeg({ timeZone, endUtc }: FlightInput): Promise<boolean> {
    if (toEpochMin(endUtc) <= getNowMin(clock) + FUTURE_TOLERANCE_MIN) return true;
    const endText = createZoneClock(timeZone, endUtc).formatDateTime(endUtc);
    return confirm(FLIGHT_STRINGS.formatFutureLeg(endText));
  }

  function offerReplacement(replacedRecord: FlightRecord): Promise<SavePlan | null> {
    return new Promise((resolve) => {
      setReplacementOffer({
        savedInputs: replacedRecord.inputs,
        answer(choice) {
          setReplacementOffer(null);
          resolve(choice && (choice === 'replace' ? { replacedRecord } : {}));
        },
      });
    });
  }

  return {
    replacementOffer,
    async planSave() {
      if (!inputs || !(await confirmFutureLeg(inputs))) return null;
      const isCorrection = savedRecord && mayBeSameLeg(savedRecord.inputs, inputs);
      return isCorrection ? offerReplacement(savedRecord) : {};
    },
    markSaved(record) {
      setSavedJson(inputsJson);
      if (record.kind === 'flight') setSavedRecord(record);
    },
    async requestNextLeg() {
      if (isUnsaved && !(await confirm(FLIGHT_STRINGS.discardLeg))) return false;
      form.startNextLeg();
      setSavedRecord(null);
      return true;
    },
  };
}

/** A correction keeps the route, or else some of the time. */
function mayBeSameLeg(a: FlightInput, b: FlightInput): boolean {
  const hasSameRoute = a.origin?.id === b.origin?.id && a.destination?.id === b.destination?.id;
  const hasSharedTime =
    toEpochMin(a.startUtc) < toEpochMin(b.endUtc) && toEpochMin(b.startUtc) < toEpochMin(a.endUtc);
  return hasSameRoute || hasSharedTime;
}
