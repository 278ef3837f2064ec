import { formatDayName } from '@/domain/time/calendarDay';
import { toEpochMin } from '@/domain/time/instant';
import { toLocalTime } from '@/domain/time/zone';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';

/** Returns the date of `utc` in `timeZone`, which the device must know: "Amanhã" or "14 mar". */
export function useRelativeDay(utc: string, timeZone: string): string {
  const { epochDay } = toLocalTime(toEpochMin(utc), timeZone);
  return formatDayName(epochDay, useTodayEpochDay(timeZone));
}
