import { getEarlyMorningWindow } from '@/domain/duty/dutyWindows';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import type { EpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import type { Regulation } from '@/models/settings';
import type { DayRange } from './baseCalendar';
import { EARLY_MORNING_LIMITS } from './cumulativeLimits';
import type { PerformedDuty, PerformedFlight } from './performedWork';

type Work = PerformedDuty | PerformedFlight;

/** The work within one day's madrugada, from its first minute to its last. */
interface EarlyMorning extends Interval {
  epochDay: number;
  /** The flights and duties that touch it, from first start to last end. */
  work: Interval;
}

export interface CountUsage {
  /** As of nowMin. */
  latest: number;
  /** The highest count reached in the month. */
  peak: number;
  limit: number;
}

export interface EarlyMorningUsage {
  /** The days of the month with work in the madrugada. */
  epochDays: number[];
  consecutiveCount: CountUsage;
  /** In 168 consecutive hours. */
  earlyMorningDutyCount: CountUsage;
}

export interface EarlyMorningQuery {
  flights: readonly PerformedFlight[];
  duties: readonly PerformedDuty[];
  regulation: Regulation;
  baseTimeZone: string;
  monthDays: DayRange;
  nowMin: EpochMin;
}

export function calculateEarlyMorningUsage(query: EarlyMorningQuery): EarlyMorningUsage {
  const { monthDays, nowMin } = query;
  const mornings = findEarlyMornings(query);
  const monthMornings = mornings.filter(
    ({ epochDay }) => epochDay >= monthDays.fromDay && epochDay <= monthDays.toDay,
  );

  const countInPeriod = (endMin: EpochMin): number =>
    mornings.filter(
      ({ fromMin, toMin }) => fromMin < endMin && toMin > endMin - EARLY_MORNING_LIMITS.periodMin,
    ).length;

  /** Returns the length of the run that a madrugada on `epochDay`, from `startMin`, would extend. */
  function countRunBefore(epochDay: number, startMin: EpochMin): number {
    const previous = mornings.filter((morning) => morning.epochDay < epochDay).at(-1);
    if (!previous || !isConsecutive(previous, epochDay, startMin, query)) return 0;
    return countRunThrough(previous);
  }
  function countRunThrough(morning: EarlyMorning): number {
    return 1 + countRunBefore(morning.epochDay, morning.work.fromMin);
  }

  return {
    epochDays: monthMornings.map(({ epochDay }) => epochDay),
    consecutiveCount: {
      latest: countRunBefore(getNextEarlyMorningDay(mornings, query), nowMin),
      peak: Math.max(0, ...monthMornings.map(countRunThrough)),
      limit: EARLY_MORNING_LIMITS.maxConsecutiveCount,
    },
    earlyMorningDutyCount: {
      latest: countInPeriod(nowMin),
      peak: Math.max(0, ...monthMornings.map(({ fromMin }) => countInPeriod(fromMin + 1))),
      limit: EARLY_MORNING_LIMITS.maxCountInPeriod,
    },
  };
}

/** Returns one entry per day, earliest first. A flight counts even if its duty was not saved. */
function findEarlyMornings(query: EarlyMorningQuery): EarlyMorning[] {
  const morningsByDay = new Map<number, EarlyMorning>();
  for (const work of [...query.duties, ...query.flights]) {
    for (const morning of findTouchedMornings(work, query)) {
      const known = morningsByDay.get(morning.epochDay) ?? morning;
      morningsByDay.set(morning.epochDay, {
        ...spanIntervals(known, morning),
        epochDay: morning.epochDay,
        work: spanIntervals(known.work, work),
      });
    }
  }
  return [...morningsByDay.values()].sort((a, b) => a.epochDay - b.epochDay);
}

/** Uses the first zone in which `work` touches a madrugada, so that two zones never count twice. */
function findTouchedMornings(work: Work, query: EarlyMorningQuery): EarlyMorning[] {
  const dailyWindow = getEarlyMorningWindow(query.regulation);
  const morningsByZone = selectTimeZones(work, query).map((timeZone) =>
    resolveDailyWindow(dailyWindow, timeZone, work).map((interval) => ({
      ...interval,
      epochDay: toLocalTime(interval.fromMin, timeZone).epochDay,
      work,
    })),
  );
  return morningsByZone.find((mornings) => mornings.length > 0) ?? [];
}

/** RBAC 117, 117.3(o)-I. Appendix B's zone of acclimatisation is not saved, so any zone counts. */
function selectTimeZones({ record }: Work, query: EarlyMorningQuery): string[] {
  const { regulation, baseTimeZone } = query;
  if (regulation === 'law' || regulation === 'A') return [baseTimeZone];
  if (regulation === 'D' || regulation === 'E') {
    const usesLocalZone = record.kind === 'duty' && record.inputs.usesLocalWocl;
    return [usesLocalZone ? record.inputs.timeZone : baseTimeZone];
  }
  const localZones = getLocalTimeZones(record);
  const isLocalOnly = regulation === 'C' && localZones.length > 0;
  return [...new Set(isLocalOnly ? localZones : [baseTimeZone, ...localZones])];
}

function getLocalTimeZones(record: Work['record']): string[] {
  const timeZones =
    record.kind === 'flight'
      ? [record.inputs.origin?.tz, record.inputs.destination?.tz]
      : [record.inputs.timeZone, record.kind === 'duty' ? record.inputs.cutoffTimeZone : undefined];
  return timeZones.filter((timeZone) => timeZone !== undefined).filter(isKnownTimeZone);
}

/**
 * Art. 42 limits consecutive days. Appendices B to E limit consecutive duties, so a run there
 * also survives a free madrugada, until another duty or 48 h without work.
 */
function isConsecutive(
  previous: EarlyMorning,
  epochDay: number,
  startMin: EpochMin,
  { regulation, duties }: EarlyMorningQuery,
): boolean {
  if (epochDay - previous.epochDay === 1) return true;
  if (regulation === 'law' || regulation === 'A') return false;
  const endMin = previous.work.toMin;
  const hasDutyBetween = duties.some((duty) => duty.fromMin >= endMin && duty.toMin <= startMin);
  return startMin - endMin < EARLY_MORNING_LIMITS.resetMin && !hasDutyBetween;
}

/** Returns the first day whose madrugada has neither ended nor been counted. */
function getNextEarlyMorningDay(mornings: EarlyMorning[], query: EarlyMorningQuery): number {
  const now = toLocalTime(query.nowMin, query.baseTimeZone);
  const hasEnded = now.minuteOfDay >= getEarlyMorningWindow(query.regulation).endMin;
  const lastCountedDay = mornings.at(-1)?.epochDay ?? -Infinity;
  return Math.max(hasEnded ? now.epochDay + 1 : now.epochDay, lastCountedDay + 1);
}

function spanIntervals(a: Interval, b: Interval): Interval {
  return { fromMin: Math.min(a.fromMin, b.fromMin), toMin: Math.max(a.toMin, b.toMin) };
}
