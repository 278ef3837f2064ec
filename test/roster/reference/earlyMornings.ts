import { getDay, getMinuteOfDay, HOUR_MIN, listMinutes } from './clock';
import { findBodyClockMinute, findEarlyMorningMinute } from './dutyLength';
import { countOperatedLegs } from './tables';
import {
  type Context,
  type Duty,
  type FreePeriod,
  getBodyTimeZone,
  hasFreeTime,
  isAtBase,
  isOneOf,
} from './work';

interface EarlyMorning {
  duty: Duty;
  day: number;
  run: Duty[];
}

function containsWholeNight(free: FreePeriod): boolean {
  const minutes = listMinutes(free.fromMin, free.toMin + 1);
  const hours = minutes.map((minute) => getMinuteOfDay(minute, free.airport.tz) / HOUR_MIN);
  return hours.includes(22) && hours.includes(8, hours.indexOf(22));
}

function checkReportAfterRun(context: Context, duty: Duty, earlier: EarlyMorning[]): void {
  const timeZone = getBodyTimeZone(context, duty, duty.startMin);
  const hour = getMinuteOfDay(duty.startMin, timeZone) / HOUR_MIN;
  const followsRun = earlier.some(
    ({ day, run }) => run.length >= 2 && day === getDay(duty.startMin, timeZone) - 1,
  );
  if (followsRun && hour >= 6 && hour <= 8 && countOperatedLegs(duty) > 0)
    context.violations.add(`${duty.id} reportAfterEarlyMornings`);
}

export function checkEarlyMornings(context: Context): void {
  const { regulation, works, duties, violations } = context;
  const isAppendixRule = !isOneOf(regulation, 'law', 'A');
  const earlyMornings: EarlyMorning[] = [];
  let countedDuties: Duty[] = [];

  for (const [workIndex, duty] of works.entries()) {
    if (hasFreeTime(duty.freeBefore, 48, isAppendixRule ? 2 : 0)) countedDuties = [];
    if (duty.kind !== 'duty') continue;
    if (isOneOf(regulation, 'B', 'C')) checkReportAfterRun(context, duty, earlyMornings);
    const firstMinute = findEarlyMorningMinute(context, duty);
    if (firstMinute === undefined) continue;

    const day = getDay(firstMinute, getBodyTimeZone(context, duty, firstMinute));
    const last = earlyMornings.at(-1);
    const isSuccessive =
      isAppendixRule &&
      last &&
      last.duty === duties[duties.indexOf(duty) - 1] &&
      duty.startMin - last.duty.endMin < 48 * HOUR_MIN;
    const run = last && (day - last.day <= 1 || isSuccessive) ? [...last.run, duty] : [duty];
    earlyMornings.push({ duty, day, run });

    const isPositioningHome =
      duty.entry.activities.every(
        (activity) => activity.kind === 'leg' && activity.isPositioning,
      ) && isAtBase(context, duty.lastAirport);
    if (run.length > (isPositioningHome ? 3 : 2))
      violations.add(`${duty.id} consecutiveEarlyMornings`);
    const fourthBefore = countedDuties.at(-4);
    if (fourthBefore && firstMinute - fourthBefore.reportMin < 168 * HOUR_MIN)
      violations.add(`${duty.id} earlyMorningsIn168Hours`);
    countedDuties.push(duty);

    if (isOneOf(regulation, 'D', 'E') && last && run.length === 2) {
      const next = works[workIndex + 1];
      if (!containsWholeNight(last.duty.freeBefore))
        violations.add(`${duty.id} nightOffAroundEarlyMornings`);
      if (next && !containsWholeNight(next.freeBefore))
        violations.add(`${next.id} nightOffAroundEarlyMornings`);
    }
  }
}

export function checkEarlyStarts(context: Context): void {
  let successiveCount = 0;
  let previousEndMin = -Infinity;
  for (const duty of context.duties) {
    const minutes = listMinutes(duty.startMin, duty.endMin);
    if (duty.startMin - previousEndMin >= 48 * HOUR_MIN) successiveCount = 0;
    successiveCount = findBodyClockMinute(context, duty, minutes, 361, 479)
      ? successiveCount + 1
      : 0;
    if (successiveCount >= 4) context.violations.add(`${duty.id} consecutiveEarlyStarts`);
    previousEndMin = duty.endMin;
  }
}
