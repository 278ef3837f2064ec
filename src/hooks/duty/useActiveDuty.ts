import { useStore } from 'zustand';
import { ACTIVE_DUTY_STRINGS } from '@/constants/strings/home';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { useAdapters, useStores } from '@/hooks/appContext';
import { isInStack, useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { ActiveDuty, CalculationOf, LimitedCalculation } from '@/models/calculationRecord';
import { getDisplayTimeZone } from '@/models/calculationTimes';
import type { CrewDutyDraft } from '@/models/routes/calculatorRoutes';
import { getNowMin } from '@/services/clock';

export interface ActiveDutyActions {
  /** Pins a limit to Home, and goes there. */
  trackDuty(calculation: LimitedCalculation): Promise<void>;
  /** Opens Crew Duty filled in from the tracked duty. */
  openCrewDuty(calculation: LimitedCalculation): void;
  finishDuty(performedDuty: CalculationOf<'duty'>): Promise<void>;
  stopTracking(): Promise<void>;
}

export function useActiveDuty(): ActiveDuty | null {
  return useStore(useStores().activeDuty, (state) => state.value);
}

export function useActiveDutyActions(): ActiveDutyActions {
  const { clock } = useAdapters();
  const store = useStores().activeDuty;
  const navigation = useAppNavigation();
  const offerUndo = useOfferUndo();
  const { update } = store.getState();

  async function replaceDuty(nextDuty: ActiveDuty | null, undoMessage: string): Promise<void> {
    const previousDuty = store.getState().value;
    if (!(await update(() => nextDuty))) return;
    if (previousDuty && !previousDuty.performedDuty) {
      offerUndo(undoMessage, () => update(() => previousDuty));
    }
    returnHome();
  }

  function returnHome(): void {
    if (isInStack(navigation)) navigation.popTo('Tabs', { screen: 'Home' });
  }

  return {
    trackDuty: (calculation) =>
      replaceDuty({ calculation, performedDuty: null }, ACTIVE_DUTY_STRINGS.replaced),
    stopTracking: () => replaceDuty(null, ACTIVE_DUTY_STRINGS.removed),
    openCrewDuty(calculation) {
      const draft = createCrewDutyDraft(calculation, getNowMin(clock));
      const trackedRegulation = calculation.outputs.minimumRest?.regulation ?? 'law';
      navigation.navigate('CrewDuty', { draft, trackedRegulation });
    },
    async finishDuty(performedDuty) {
      if (await update((duty) => duty && { ...duty, performedDuty })) returnHome();
    },
  };
}

/** Suggests the current time as the cut-off only while the duty could still be running. */
function createCrewDutyDraft(calculation: LimitedCalculation, nowMin: number): CrewDutyDraft {
  const { kind, inputs, outputs } = calculation;
  const enteredCutoffUtc = kind === 'split' ? inputs.lastCutoffUtc : undefined;
  const lastPlausibleMin = toEpochMin(outputs.dutyEndUtc) + outputs.extension.extensionMin;
  const isRunning = nowMin > toEpochMin(inputs.reportUtc) && nowMin <= lastPlausibleMin;
  return {
    ...inputs,
    timeZone: getDisplayTimeZone(calculation),
    lastCutoffUtc: enteredCutoffUtc ?? (isRunning ? toUtcIso(nowMin) : undefined),
  };
}
