import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import type { LogTotals } from '@/domain/logbook/logTotals';
import { formatDuration } from '@/domain/time/typedTime';
import type { CrewRole } from '@/models/settings';

/** "5:20 no ar", with the legs that it covers unless that is all of them. "" without any. */
export function describeAirTime({ airMin, airLegCount, legCount }: LogTotals): string {
  if (airLegCount === 0) return '';
  return airLegCount === legCount
    ? STRINGS.formatAir(formatDuration(airMin))
    : STRINGS.formatPartialAir(formatDuration(airMin), airLegCount, legCount);
}

/** Returns "1:30 noturno" and "0:40 IFR", each unless it is zero. */
export function describeConditions(
  { nightMin, ifrMin }: Pick<LogTotals, 'nightMin' | 'ifrMin'>,
  crewRole: CrewRole,
): string[] {
  if (crewRole === 'cabin') return [];
  return [
    nightMin > 0 ? STRINGS.formatNight(formatDuration(nightMin)) : '',
    ifrMin > 0 ? STRINGS.formatIfr(formatDuration(ifrMin)) : '',
  ].filter(Boolean);
}
