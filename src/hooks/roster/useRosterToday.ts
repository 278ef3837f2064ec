import { selectTimeZone } from '@/domain/rosterView/entryClock';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';
import { useClockSettings } from './useRosterChoices';

/** Returns today's epochDay on the roster's clock: at base, or in UTC. */
export function useRosterToday(): number {
  return useTodayEpochDay(selectTimeZone(useClockSettings()));
}
