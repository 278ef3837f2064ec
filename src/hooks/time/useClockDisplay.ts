import { type ClockDisplay, createClockDisplay } from '@/domain/time/clockDisplay';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Calculation } from '@/models/calculationRecord';
import { getDisplayTimeZone, getStartUtc } from '@/models/calculationTimes';

/** Formats times for `timeZone` in the user's timeDisplay, with days counted from `referenceUtc`. */
export function useClockDisplay(timeZone: string, referenceUtc: string): ClockDisplay {
  return createClockDisplay(timeZone, referenceUtc, useSettings().timeDisplay);
}

export function useCalculationClock(calculation: Calculation): ClockDisplay {
  return useClockDisplay(getDisplayTimeZone(calculation), getStartUtc(calculation));
}
