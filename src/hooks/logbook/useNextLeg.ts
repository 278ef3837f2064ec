import { useState } from 'react';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { useAdapters } from '@/hooks/appContext';
import type { FlightForm } from './useFlightForm';

export interface NextLeg {
  /** Records that the current leg is in History. */
  markSaved(): void;
  /** Starts the next leg, after confirmation if this one is unsaved. Resolves to whether it did. */
  requestNextLeg(): Promise<boolean>;
}

export function useNextLeg({ outcome, startNextLeg }: FlightForm): NextLeg {
  const { confirm } = useAdapters();
  const [savedInputsJson, setSavedInputsJson] = useState<string | null>(null);
  const inputsJson = outcome.status === 'ready' ? JSON.stringify(outcome.calculation.inputs) : null;
  return {
    markSaved: () => setSavedInputsJson(inputsJson),
    async requestNextLeg() {
      const isConfirmed =
        inputsJson === savedInputsJson || (await confirm(FLIGHT_STRINGS.discardLeg));
      if (isConfirmed) startNextLeg();
      return isConfirmed;
    },
  };
}
