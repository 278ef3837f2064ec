import { MINUTES_PER_DAY, UTC_TIME_ZONE } from '@/constants/time';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { toUtcIso } from '@/domain/time/instant';
import { findDayStartMin, isKnownTimeZone } from '@/domain/time/zone';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';

/** Formats times for `timeZone` so that "+1" means tomorrow, on the local clock and in UTC. */
export function useLiveClock(timeZone: string): ClockDisplay {
  const knownZone = isKnownTimeZone(timeZone) ? timeZone : UTC_TIME_ZONE;
  const localDayStartMin = findDayStartMin(useTodayEpochDay(knownZone), knownZone);
  const utcDayStartMin = useTodayEpochDay(UTC_TIME_ZONE) * MINUTES_PER_DAY;
  // The later midnight is within today on both clocks.
  return useClockDisplay(timeZone, toUtcIso(Math.max(localDayStartMin, utcDayStartMin)));
}
