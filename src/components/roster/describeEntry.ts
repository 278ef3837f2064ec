import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { TIME_STRINGS } from '@/constants/strings/time';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import {
  getDestination,
  getEndAirport,
  getEntryEndMin,
  getEntryStartMin,
  getOrigin,
  getStartAirport,
  isOpenDuty,
  listLegs,
} from '@/domain/roster/entries';
import type { DutyResult } from '@/domain/roster/results';
import { countWholeDays, getEntryDayKind } from '@/domain/rosterView/buildMonth';
import {
  type ClockSettings,
  createEntryClock,
  selectTimeZone,
} from '@/domain/rosterView/entryClock';
import { createZoneClock } from '@/domain/time/clockDisplay';
import { getSpanMin, toUtcIso } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import type { Airport } from '@/models/airport';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

export interface EntryDescription {
  title: string;
  subtitle: string;
  value: string;
  valueLabel: string;
}

export interface DescriptionSettings extends ClockSettings, AppSettings {
  formatCode(airport: Airport): string;
}

/** Without `duty`, a duty shows its elapsed time and no limit. */
export function describeEntry(
  entry: RosterEntry,
  duty: DutyResult | undefined,
  settings: DescriptionSettings,
): EntryDescription {
  return entry.kind === 'duty'
    ? describeDuty(entry, duty, settings)
    : describePeriod(entry, settings);
}

function describeDuty(
  entry: DutyEntry,
  duty: DutyResult | undefined,
  settings: DescriptionSettings,
): EntryDescription {
  const { formatTime } = createEntryClock(entry, settings);
  const { baseTimeZone } = settings;
  const endMin = getEntryEndMin(entry, settings);
  const reportTime = formatTime(entry.reportUtc, getStartAirport(entry, baseTimeZone).tz);
  const endTime = formatTime(toUtcIso(endMin), getEndAirport(entry, baseTimeZone).tz);
  const legs = listLegs(entry);
  const positioningCount = legs.filter((leg) => leg.isPositioning).length;
  const legCount = Math.max(legs.length - positioningCount, entry.summary?.legCount ?? 0);
  const subtitleParts = [
    isOpenDuty(entry)
      ? `${reportTime} · ${STRINGS.inProgress}`
      : TIME_STRINGS.formatPeriod(reportTime, endTime),
    legCount > 0 && STRINGS.formatLegCount(legCount),
    positioningCount > 0 && STRINGS.formatPositioningCount(positioningCount),
  ];
  const lengthMin = duty?.countedMin ?? endMin - getEntryStartMin(entry);
  return {
    title: formatDutyTitle(entry, settings),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    value: isOpenDuty(entry) ? '–' : formatDuration(lengthMin),
    valueLabel: duty?.maxDutyMin ? STRINGS.formatOfLimit(formatDuration(duty.maxDutyMin)) : '',
  };
}

/** "GRU · BSB · REC", or "Reserva · GRU" without legs. */
function formatDutyTitle(entry: DutyEntry, { formatCode }: DescriptionSettings): string {
  const codes = entry.activities
    .flatMap((activity) => [getOrigin(activity), getDestination(activity)])
    .filter((airport) => !isPlaceholderAirport(airport))
    .map(formatCode)
    .filter((code, codeIndex, allCodes) => code !== allCodes[codeIndex - 1]);
  const kind = getEntryDayKind(entry);
  const isRoute = kind === 'flight' && codes.length > 1;
  return (isRoute ? codes : [STRINGS.dayKinds[kind], ...codes]).join(' · ');
}

function describePeriod(entry: PeriodEntry, settings: DescriptionSettings): EntryDescription {
  const { kind, startUtc, endUtc } = entry;
  const clock = createZoneClock(selectTimeZone(settings), startUtc);
  const startTime = clock.formatDigits(startUtc);
  const subtitle =
    kind === 'standby'
      ? TIME_STRINGS.formatPeriod(startTime, clock.formatTime(endUtc))
      : STRINGS.formatUntil(
          startTime,
          `${clock.formatDate(endUtc)}, ${clock.formatDigits(endUtc)}`,
        );
  return { title: STRINGS.dayKinds[kind], subtitle, ...describePeriodLength(entry) };
}

/** Whole days for days off and leave, else hours. */
export function describePeriodLength(
  entry: PeriodEntry,
): Pick<EntryDescription, 'value' | 'valueLabel'> {
  const { kind } = entry;
  const dayCount = countWholeDays(entry);
  if (kind === 'standby' || dayCount === 0) {
    return { value: formatDuration(getSpanMin(entry)), valueLabel: '' };
  }
  const formatUnit = kind === 'dayOff' ? STRINGS.formatDayOffUnit : STRINGS.formatDayUnit;
  return { value: String(dayCount), valueLabel: formatUnit(dayCount) };
}
