import { describeCheck } from '@/domain/roster/describeCheck';
import type { CheckDescription, RosterCheck } from '@/domain/roster/results';
import { selectTimeZone } from '@/domain/rosterView/entryClock';
import { useClockSettings } from './useRosterChoices';

/** Returns `describeCheck` with its times on the roster's clock. */
export function useDescribeCheck(): (check: RosterCheck) => CheckDescription {
  const clockSettings = useClockSettings();
  return (check) =>
    describeCheck({ ...check, timeZone: selectTimeZone(clockSettings, check.timeZone) }, 'local');
}
