import {
  CHECK_FIGURE_STRINGS,
  CHECK_STRINGS,
  type CheckStrings,
  type CheckValues,
} from '@/constants/strings/rosterChecks';
import type { LimitPeriod } from '@/domain/rules/cumulativeLimits';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import { formatClockTime, formatDuration } from '@/domain/time/typedTime';
import type { AppSettings } from '@/models/settings';
import type { CheckDescription, RosterCheck } from './results';

const FORMATTERS: Record<RosterCheck['unit'], (value: number) => string> = {
  minutes: formatDuration,
  count: String,
  clockTime: formatClockTime,
};

export function describeCheck(
  check: RosterCheck,
  timeDisplay: AppSettings['timeDisplay'],
): CheckDescription {
  const { severity, unit, fixUtc, variant } = check;
  const strings: CheckStrings = CHECK_STRINGS[check.ruleCode];
  const format = FORMATTERS[unit];
  const values: CheckValues = {
    figure: format(check.figure),
    limit: format(check.limit),
    difference: (unit === 'count' ? String : formatDuration)(Math.abs(check.excess)),
    time: fixUtc
      ? createClockDisplay(check.timeZone, check.entryStartUtc, timeDisplay).formatZonedTime(fixUtc)
      : '',
    period: check.period ? describePeriod(check.period) : '',
    variant,
  };
  const variantNote = variant ? strings.variantNotes?.[variant] : undefined;
  return {
    title: strings.title,
    figureText: strings.formatFigure?.(values, severity === null) ?? formatFigures(check, values),
    fixText: severity && strings.formatFix(values),
    note: variantNote ?? (severity && strings.note) ?? null,
  };
}

/** Returns "em 28 dias" or "no mês". */
export function describePeriod(period: LimitPeriod): string {
  const { periods } = CHECK_FIGURE_STRINGS;
  return period.unit === 'days' ? periods.formatDays(period.dayCount) : periods[period.unit];
}

function formatFigures({ unit, bound, severity }: RosterCheck, values: CheckValues): string {
  const { limit, excess, formatEarliestTime } = CHECK_FIGURE_STRINGS;
  const parts = [
    `${values.figure} ${values.period}`.trim(),
    unit === 'clockTime' ? formatEarliestTime(values.limit) : limit[bound](values.limit),
  ];
  if (severity) parts.push(excess[bound](values.difference));
  return parts.join(' · ');
}
