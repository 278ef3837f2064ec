import { UTC_TIME_ZONE } from '@/constants/time';
import { type ClockDisplay, createClockDisplay } from '@/domain/time/clockDisplay';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Calculation } from '@/models/calculationRecord';
import { getDisplayTimeZone, getDutyEndTimeZone, getStartUtc } from '@/models/calculationTimes';
import { useTodayEpochDay } from './useNowMin';

/** Formats times for `timeZone` in the user's timeDisplay, with days counted from `referenceUtc`. */
export function useClockDisplay(timeZone: string, referenceUtc: string): ClockDisplay {
  const { timeDisplay, baseTimeZone } = useSettings();
  const todayEpochDay = useTodayEpochDay(
    isKnownTimeZone(baseTimeZone) ? baseTimeZone : UTC_TIME_ZONE,
  );
  return createClockDisplay(timeZone, referenceUtc, timeDisplay, todayEpochDay);
}

export function useCalculationClock(calculation: Calculation): ClockDisplay {
  return useClockDisplay(getDisplayTimeZone(calculation), getStartUtc(calculation));
}

/** The clock of the zone in which the duty ends. */
export function useCutoffClock(calculation: Calculation): ClockDisplay {
  return useClockDisplay(getDutyEndTimeZone(calculation), getStartUtc(calculation));
}
