import { MINUTES_PER_DAY } from '@/constants/time';
import { LOCAL_NIGHT } from '@/domain/rules/figures';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import type { EpochMin } from '@/domain/time/instant';
import { getLengthMin, type Interval } from '@/domain/time/interval';

/** Any free period of this length holds as many local nights as a rule asks for. */
const AMPLE_FREE_TIME_MIN = 4 * MINUTES_PER_DAY;

/** The time between two work entries. It is unbounded before the first and after the last. */
export interface FreePeriod extends Interval {
  /** Of the airport where the last duty ended. */
  timeZone: string;
  isAtBase: boolean;
  /** From the start of its first day off or leave to the end of its last. */
  dayOffBlock: Interval | null;
}

export interface FreeTimeRequirement {
  lengthMin: number;
  localNightCount: number;
}

type ZonedPeriod = Pick<FreePeriod, 'fromMin' | 'toMin' | 'timeZone'>;

export function containsFreeTime(period: ZonedPeriod, requirement: FreeTimeRequirement): boolean {
  const lengthMin = getLengthMin(period);
  if (lengthMin < requirement.lengthMin) return false;
  if (lengthMin >= AMPLE_FREE_TIME_MIN) return true;
  const localNights = listNightParts(period).filter(isLocalNight);
  return localNights.length >= requirement.localNightCount;
}

/** Whether `period` holds the whole of 22:00 to 08:00, however long daylight saving makes it. */
export function containsWholeNight(period: ZonedPeriod): boolean {
  if (getLengthMin(period) >= AMPLE_FREE_TIME_MIN) return true;
  const widened = { ...period, fromMin: period.fromMin - 1, toMin: period.toMin + 1 };
  return listNightParts(widened).some(
    (night) => night.fromMin >= period.fromMin && night.toMin <= period.toMin,
  );
}

/** Returns the first instant at which a rest from `fromMin` has held a local night. */
export function findLocalNightEndMin(fromMin: EpochMin, timeZone: string): EpochMin {
  const period = { fromMin, toMin: fromMin + AMPLE_FREE_TIME_MIN, timeZone };
  const localNight = listNightParts(period).find(isLocalNight);
  if (!localNight) throw new RangeError(`No local night follows fromMin ${fromMin} in ${timeZone}`);
  return localNight.fromMin + LOCAL_NIGHT.minMin;
}

function listNightParts(period: ZonedPeriod): Interval[] {
  return resolveDailyWindow(LOCAL_NIGHT.window, period.timeZone, period);
}

function isLocalNight(nightPart: Interval): boolean {
  return getLengthMin(nightPart) >= LOCAL_NIGHT.minMin;
}
