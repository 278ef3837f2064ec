import { MINUTES_PER_HOUR, UTC_TIME_ZONE } from '@/constants/time';
import { listLegs, sortEntries } from '@/domain/roster/entries';
import { getEntryInterval } from '@/domain/savedWork/workIntervals';
import { createDailyWindow, resolveDailyWindow } from '@/domain/time/dailyWindow';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import {
  clipIntervals,
  type Interval,
  partitionInterval,
  sumIntervalMinutes,
  toSpanInterval,
} from '@/domain/time/interval';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import { hasArrived } from './flownLegs';

/** Lei 13.475, art. 59 §1: night flight for pay, in UTC. It is neither the sun's nor art. 39's. */
export const PAY_NIGHT_WINDOW = createDailyWindow('21:00', '09:00');
/** Art. 59 §2. */
const PAY_NIGHT_HOUR_MIN = 52.5;
/** Art. 43 §2: standby is paid at a third of the flight hour. */
const STANDBY_DIVISOR = 3;

export interface PayableFlight {
  dayMin: number;
  /** On the clock. */
  nightRawMin: number;
  /** At PAY_NIGHT_HOUR_MIN to the hour. */
  nightConvertedMin: number;
}

export interface PayableHours {
  flight: PayableFlight;
  positioning: PayableFlight;
  reserveMin: number;
  standbyRawMin: number;
  standbyPaidMin: number;
  /** Everything above, in flight hours. */
  totalMin: number;
  /** Art. 57 leaves its rate to the contract, so it is not in `totalMin`. */
  groundMin: number;
  /** Duties entered by report and cut-off, whose flight time may be missing. */
  summaryDutyCount: number;
}

/** Counts the minutes of `month` up to `nowMin`. A leg counts once it has arrived. */
export function calculatePayableHours(
  entries: readonly RosterEntry[],
  month: Interval,
  nowMin: EpochMin,
): PayableHours {
  const range = { fromMin: month.fromMin, toMin: Math.min(month.toMin, nowMin) };
  const countMinutes = (intervals: Interval[]): number =>
    sumIntervalMinutes(clipIntervals(intervals, range));
  const duties = entries.filter((entry) => entry.kind === 'duty');
  const legs = duties.flatMap(listLegs).filter((leg) => hasArrived(leg, nowMin));

  const flight = splitByPayNight(
    legs.filter((leg) => !leg.isPositioning),
    range,
  );
  const positioning = splitByPayNight(
    legs.filter((leg) => leg.isPositioning),
    range,
  );
  const reserveMin = countMinutes(duties.flatMap(listReserves));
  const standbyRawMin = countMinutes(listStandbys(entries));
  const standbyPaidMin = Math.round(standbyRawMin / STANDBY_DIVISOR);
  const flightMin = flight.dayMin + flight.nightConvertedMin;
  const positioningMin = positioning.dayMin + positioning.nightConvertedMin;
  return {
    flight,
    positioning,
    reserveMin,
    standbyRawMin,
    standbyPaidMin,
    totalMin: flightMin + positioningMin + reserveMin + standbyPaidMin,
    groundMin: countMinutes(duties.flatMap(listGroundTimes)),
    summaryDutyCount: duties.filter((duty) => isMissingLegs(duty, range)).length,
  };
}

function splitByPayNight(legs: readonly Leg[], range: Interval): PayableFlight {
  const intervals = clipIntervals(legs.map(toSpanInterval), range);
  const nightRawMin = sumIntervalMinutes(
    intervals.flatMap((interval) => resolveDailyWindow(PAY_NIGHT_WINDOW, UTC_TIME_ZONE, interval)),
  );
  return {
    dayMin: sumIntervalMinutes(intervals) - nightRawMin,
    nightRawMin,
    nightConvertedMin: Math.round((nightRawMin * MINUTES_PER_HOUR) / PAY_NIGHT_HOUR_MIN),
  };
}

/** Art. 44 §6: a called reserve is paid until the flight starts. */
function listReserves({ activities }: DutyEntry): Interval[] {
  return activities.flatMap((activity, index) => {
    if (activity.kind !== 'reserve') return [];
    const next = activities[index + 1];
    const endUtc = next?.kind === 'leg' ? next.startUtc : activity.endUtc;
    return [toSpanInterval({ ...activity, endUtc })];
  });
}

/** Art. 43 §3 ends a called standby when the member sets out, which is by the next report. */
function listStandbys(entries: readonly RosterEntry[]): Interval[] {
  const sortedEntries = sortEntries(entries);
  return sortedEntries.flatMap((entry, index) => {
    if (entry.kind !== 'standby') return [];
    const { fromMin, toMin } = getEntryInterval(entry);
    const next = sortedEntries[index + 1];
    const reportMin = next?.kind === 'duty' ? toEpochMin(next.reportUtc) : toMin;
    return [{ fromMin, toMin: Math.min(toMin, reportMin) }];
  });
}

/** Art. 57: from each on-block to the next off-block of the duty, less a reserve between them. */
function listGroundTimes(duty: DutyEntry): Interval[] {
  const legs = listLegs(duty).map(toSpanInterval);
  const reserves = listReserves(duty);
  return legs.flatMap(({ toMin: fromMin }, index) => {
    const nextLeg = legs[index + 1];
    if (!nextLeg) return [];
    return partitionInterval({ fromMin, toMin: nextLeg.fromMin }, reserves).filter(
      ({ isInside }) => !isInside,
    );
  });
}

function isMissingLegs(duty: DutyEntry, range: Interval): boolean {
  const reportMin = toEpochMin(duty.reportUtc);
  const isInRange = reportMin >= range.fromMin && reportMin < range.toMin;
  return isInRange && duty.summary !== undefined && listLegs(duty).length === 0;
}
