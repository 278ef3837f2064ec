import { getDay, getMinuteOfDay, HOUR_MIN, toMin } from './clock';
import { overlapsWocl } from './dutyLength';
import {
  type Context,
  type FreePeriod,
  getEntryStartMin,
  hasFreeTime,
  isAtBase,
  isInternational,
  isOneOf,
  type Work,
} from './work';

/** Returns the days off and leave between `previous` and `work` as one block. */
function findBlock(
  { entries }: Context,
  previous: Work | undefined,
  work: Work,
): { fromMin: number; toMin: number } | undefined {
  const periods = entries
    .filter((entry) => entry.kind !== 'duty')
    .filter(
      (entry) =>
        entry.kind !== 'standby' &&
        getEntryStartMin(entry) > (previous?.reportMin ?? -Infinity) &&
        getEntryStartMin(entry) < work.reportMin,
    );
  const [first] = periods;
  return (
    first && {
      fromMin: toMin(first.startUtc),
      toMin: Math.max(...periods.map(({ endUtc }) => toMin(endUtc))),
    }
  );
}

function startsSeries(context: Context, series: Work[], work: Work): boolean {
  const previous = series.at(-1);
  if (!previous) return true;
  const afterRest: FreePeriod = { ...work.freeBefore, fromMin: previous.restEndMin };
  if (context.regulation === 'E') {
    const woclCount = series.filter(
      (earlier) => earlier.kind === 'duty' && overlapsWocl(context, earlier),
    ).length;
    return hasFreeTime(afterRest, woclCount >= 3 ? 48 : 36, 2);
  }
  const block = findBlock(context, previous, work);
  if (block && block.toMin - block.fromMin >= 24 * HOUR_MIN) return true;
  return isAtBase(context, afterRest.airport) && hasFreeTime(afterRest, 24);
}

function checkWeeklyDayOff(context: Context): void {
  let series: Work[] = [];
  for (const work of context.works) {
    series = startsSeries(context, series, work) ? [work] : [...series, work];
    const [first = work, ...later] = series;
    const hasBeenAway = later.some(({ freeBefore }) => !isAtBase(context, freeBefore.airport));
    if (!context.isAirline && context.regulation !== 'E' && hasBeenAway) continue;
    if (work.kind === 'standby' && work.isCalled) continue;

    const spanHours = (work.restEndMin - first.freeBefore.toMin) / HOUR_MIN;
    const hasInternationalLeg = series.some(
      (member) => member.kind === 'duty' && member.legs.some(isInternational),
    );
    const findings =
      hasInternationalLeg && spanHours <= 180 ? context.warnings : context.violations;
    if (spanHours > 144) findings.add(`${work.id} weeklyDayOff`);
  }
}

export function checkDaysOff(context: Context): void {
  const { works, violations, base } = context;
  checkWeeklyDayOff(context);
  for (const entry of context.entries.filter(({ kind }) => kind === 'dayOff')) {
    const previous = works.findLast(({ reportMin }) => reportMin < getEntryStartMin(entry));
    if (previous?.kind === 'duty' && getEntryStartMin(entry) < previous.restEndMin)
      violations.add(`${entry.id} dayOffBeforeRestEnds`);
  }
  for (const [workIndex, duty] of works.entries()) {
    if (duty.kind !== 'duty') continue;
    const tripDayNumber = getDay(duty.endMin - 1, base.tz) - getDay(duty.tripStartMin, base.tz) + 1;
    if (!context.isAirline && tripDayNumber > 21) violations.add(`${duty.id} daysAwayFromBase`);

    const block = findBlock(context, works[workIndex - 1], duty);
    if (!block || isOneOf(context.regulation, 'law', 'A')) continue;
    const isAfterSingleDay =
      block.toMin - block.fromMin < 48 * HOUR_MIN && duty.reportMin - block.toMin < 24 * HOUR_MIN;
    const isEarly = getMinuteOfDay(duty.reportMin, base.tz) < 10 * HOUR_MIN;
    if (isAfterSingleDay && isEarly && duty.entry.activities.some(({ kind }) => kind !== 'ground'))
      violations.add(`${duty.id} singleDayOffReport`);
  }
}
