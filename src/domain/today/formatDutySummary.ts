import { DUTY_SUMMARY_STRINGS as STRINGS } from '@/constants/strings/dutySummary';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { DutyResult } from '@/domain/roster/results';
import { createClockDisplay, type ZoneClock } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import type { Airport } from '@/models/airport';
import type { Activity, DutyEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { getEndMin, getStartMin, isLeg } from './spans';

export interface SummaryOptions {
  timeDisplay: AppSettings['timeDisplay'];
  formatAirportCode(airport: Airport): string;
}

/** Returns a duty's times, legs and totals as plain text, all on the clock of its first airport. */
export function formatDutySummary(
  duty: DutyEntry,
  result: DutyResult,
  options: SummaryOptions,
): string {
  const { reportUtc, interruption, summary } = duty;
  const clock = createClockDisplay(result.startTimeZone, reportUtc, options.timeDisplay);
  const regulation = SETTINGS_STRINGS.regulations[result.regulation];
  const lines = [
    STRINGS.formatTitle(clock.formatDate(reportUtc), regulation),
    STRINGS.formatZone(clock.zoneLabel),
    STRINGS.formatReport(clock.formatTime(reportUtc)),
    ...duty.activities.map((activity) => formatActivity(activity, clock, options)),
    interruption &&
      STRINGS.formatInterruption(formatSpan(interruption.fromUtc, interruption.toUtc, clock)),
    summary?.cutoffUtc && STRINGS.formatCutoff(clock.formatTime(summary.cutoffUtc)),
    result.lastLegFits &&
      result.latestCutoffUtc &&
      STRINGS.formatLatestCutoff(clock.formatTime(result.latestCutoffUtc)),
    ...(result.isEndAssumed ? [] : listTotals(result, clock)),
  ];
  return lines.filter(Boolean).join('\n');
}

/** "7:45 de 9:30", or the figure alone where nothing limits it. */
function formatUsage(figureMin: number, limitMin: number | null): string {
  const figure = formatDuration(figureMin);
  return limitMin === null ? figure : STRINGS.formatUsage(figure, formatDuration(limitMin));
}

function listTotals(result: DutyResult, clock: ZoneClock): string[] {
  const { flightMin, maxFlightMin, restMin, earliestNextReportUtc } = result;
  return [
    STRINGS.formatEnd(clock.formatTime(result.endUtc)),
    STRINGS.formatDuty(formatUsage(result.countedMin, result.maxDutyMin)),
    ...(flightMin > 0 ? [STRINGS.formatFlight(formatUsage(flightMin, maxFlightMin))] : []),
    STRINGS.formatRest(formatDuration(restMin), clock.formatDateTime(earliestNextReportUtc)),
  ];
}

function formatActivity(activity: Activity, clock: ZoneClock, options: SummaryOptions): string {
  const { formatAirportCode } = options;
  const times = formatSpan(activity.startUtc, activity.endUtc, clock);
  if (!isLeg(activity)) {
    return `${STRINGS.activityKinds[activity.kind]} ${formatAirportCode(activity.airport)}: ${times}`;
  }
  const { origin, destination, planned, progress } = activity;
  const isReplanned =
    planned && (planned.startUtc !== activity.startUtc || planned.endUtc !== activity.endUtc);
  const notes = [
    formatDuration(getEndMin(activity) - getStartMin(activity)),
    activity.isPositioning && STRINGS.positioning,
    progress && STRINGS.progress[progress],
    isReplanned && STRINGS.formatPlanned(formatSpan(planned.startUtc, planned.endUtc, clock)),
  ];
  const route = `${formatAirportCode(origin)}-${formatAirportCode(destination)}`;
  const name = [activity.log?.flightNumber, route].filter(Boolean).join(' ');
  return `${name}: ${times} (${notes.filter(Boolean).join('; ')})`;
}

function formatSpan(fromUtc: string, toUtc: string, clock: ZoneClock): string {
  return TIME_STRINGS.formatPeriod(clock.formatTime(fromUtc), clock.formatTime(toUtc));
}
