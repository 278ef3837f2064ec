import type { ResultStat } from '@/components/results/ResultCard';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import type { LogTotals } from '@/domain/logbook/logTotals';
import { formatDuration } from '@/domain/time/typedTime';
import type { CrewRole } from '@/models/settings';

/** Returns the figures under the block time of a summary card. */
export function createTotalStats(totals: LogTotals, crewRole: CrewRole): ResultStat[] {
  const airText = totals.airLegCount > 0 ? formatDuration(totals.airMin) : LEG_LOG_STRINGS.noFigure;
  const airStat = { label: LEG_LOG_STRINGS.air, value: airText };
  if (crewRole === 'cabin') return [airStat];
  return [
    airStat,
    { label: STRINGS.sunNight, value: formatDuration(totals.nightMin) },
    { label: STRINGS.ifr, value: formatDuration(totals.ifrMin) },
    { label: STRINGS.landings, value: String(totals.landingCount) },
  ];
}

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
