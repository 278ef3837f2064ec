import { getTotals, toEpochDay } from '@test/totals/getTotals';
import { createDutyRecord, createFlightRecord } from '@test/totals/workRecords';

function getUsage(records, options) {
  return getTotals(records, options).earlyMornings;
}

/** Returns a duty from 03:00 to 09:00 on each of the days of March. */
function createEarlyDuties(...days) {
  return days.map((day) => createDutyRecord(`03-${String(day).padStart(2, '0')} 03:00`, '6:00'));
}

it.each([
  ['law', '20:00', '4:00', 0],
  ['law', '20:00', '4:01', 1],
  ['law', '05:59', '4:00', 1],
  ['law', '06:00', '4:00', 0],
  ['B', '06:00', '4:00', 0],
  ['D', '06:00', '4:00', 1],
  ['E', '06:00', '4:00', 1],
  ['E', '06:01', '4:00', 0],
  ['law', '05:00', '20:00', 2],
])('under %s a duty from %s for %s touches %d madrugadas', (regulation, report, duty, count) => {
  const { epochDays } = getUsage([createDutyRecord(`03-10 ${report}`, duty)], { regulation });

  expect(epochDays).toHaveLength(count);
});

it('counts a duty, its flights and its copy as one madrugada', () => {
  const records = [...createEarlyDuties(19, 19), createFlightRecord('03-19 04:00', '1:00')];

  expect(getUsage(records)).toMatchObject({
    epochDays: [toEpochDay('03-19')],
    earlyMorningDutyCount: { latest: 1, peak: 1, limit: 4 },
    consecutiveCount: { peak: 1, limit: 2 },
  });
});

it('counts a flight whose duty was not saved', () => {
  expect(getUsage([createFlightRecord('03-19 04:00', '1:00')]).epochDays).toHaveLength(1);
});

describe('zone', () => {
  it.each([
    ['law', {}, 1, 0],
    ['A', {}, 1, 0],
    ['B', {}, 1, 1],
    ['C', {}, 0, 1],
    ['E', {}, 1, 0],
    ['E', { usesLocalWocl: true }, 0, 1],
  ])('under %s with %j counts %d at base and %d local', (regulation, inputs, atBase, local) => {
    // Rio Branco is 2 h behind the base.
    const countMornings = (report, duration) => {
      const duty = createDutyRecord(report, duration, {
        ...inputs,
        timeZone: 'America/Rio_Branco',
      });
      return getUsage([duty], { regulation }).epochDays.length;
    };

    expect(countMornings('03-10 20:00', '5:00')).toBe(atBase);
    expect(countMornings('03-10 07:00', '5:00')).toBe(local);
  });
});

describe('consecutiveCount', () => {
  it.each([
    [[10, 11], 2],
    [[10, 11, 12], 3],
    [[10, 11, 13], 2],
  ])('under the law peaks for days %j at %d', (days, peak) => {
    expect(getUsage(createEarlyDuties(...days)).consecutiveCount.peak).toBe(peak);
  });

  it('continues a run from the previous month', () => {
    const records = [createDutyRecord('02-28 03:00', '6:00'), ...createEarlyDuties(1, 2)];

    expect(getUsage(records).consecutiveCount.peak).toBe(3);
  });

  it.each([
    ['03-19 12:00', 2],
    ['03-20 05:59', 2],
    ['03-20 06:00', 0],
  ])('under the law, after the 18th and 19th, is at %s %d', (now, latest) => {
    expect(getUsage(createEarlyDuties(18, 19), { now }).consecutiveCount.latest).toBe(latest);
  });

  it.each([
    ['04:59', 2],
    ['05:00', 1],
  ])('under B, with a report at %s two days after a 05:00 end, peaks at %d', (report, peak) => {
    const records = [
      createDutyRecord('03-10 01:00', '4:00'),
      createDutyRecord(`03-12 ${report}`, '4:00'),
    ];

    expect(getUsage(records, { regulation: 'B' }).consecutiveCount.peak).toBe(peak);
  });

  it('under B ends at a duty outside the madrugada', () => {
    const records = [...createEarlyDuties(10, 12), createDutyRecord('03-11 08:00', '4:00')];

    expect(getUsage(records, { regulation: 'B' }).consecutiveCount.peak).toBe(1);
  });
});

describe('earlyMorningDutyCount', () => {
  it.each([
    ['03-20 05:59', 1],
    ['03-20 06:00', 0],
  ])('at %s holds %d of a madrugada on the 13th', (now, latest) => {
    expect(getUsage(createEarlyDuties(13), { now }).earlyMorningDutyCount.latest).toBe(latest);
  });

  it.each([
    ['02:58', 5],
    ['02:59', 4],
  ])('with a fifth report at %s, 7 days after a 03:00 end, peaks at %d', (report, peak) => {
    const records = [
      createDutyRecord('03-01 22:00', '5:00'),
      ...createEarlyDuties(3, 5, 7),
      createDutyRecord(`03-09 ${report}`, '6:00'),
    ];

    expect(getUsage(records).earlyMorningDutyCount.peak).toBe(peak);
  });
});
