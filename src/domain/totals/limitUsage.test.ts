import { getTotals, toEpochDay } from '@test/totals/getTotals';
import { createDutyRecord, createFlightRecord } from '@test/totals/workRecords';

function describeLimits(usages) {
  return usages.map(({ period, latest }) => [period.dayCount ?? period.unit, latest.limitMin / 60]);
}

describe.each([
  [['law', 'A', 'D'], 'month', 'year', [80, 800], [85, 850], [100, 960], [90, 930]],
  [['B', 'C'], 28, 365, [90, 900], [95, 950], [96, 960], [93, 930]],
  [['E'], 28, 365, [90, 900], [90, 900], [90, 900], [90, 900]],
])('flight limits of %j', (regulations, shortPeriod, longPeriod, ...hoursByCategory) => {
  it.each(['jet', 'turboprop', 'piston', 'helicopter'].map((category, index) => [category, index]))(
    'match the regulation for a %s',
    (aircraftCategory, categoryIndex) => {
      const [shortHours, longHours] = hoursByCategory[categoryIndex];
      for (const regulation of regulations) {
        expect(
          describeLimits(getTotals([], { regulation, aircraftCategory }).flightLimits),
        ).toEqual([
          [shortPeriod, shortHours],
          [longPeriod, longHours],
        ]);
      }
    },
  );
});

it.each([
  ['law', { 7: 44, month: 176 }],
  ['A', { 7: 44, month: 176 }],
  ['D', { 7: 44, month: 176 }],
  ['B', { 7: 60, 14: 100, month: 176 }],
  ['C', { 7: 60, 14: 100, month: 176 }],
  ['E', { 7: 60, 14: 100, month: 176 }],
])('the duty limits of %s are %j', (regulation, expected) => {
  const { dutyLimits } = getTotals([], { regulation });

  expect(Object.fromEntries(describeLimits(dutyLimits))).toEqual(expected);
});

it.each([
  ['law', 'flightLimits', 0, '02-28'],
  ['law', 'flightLimits', 1, '2026-12-31'],
  ['B', 'flightLimits', 0, '02-01'],
  ['B', 'flightLimits', 1, '2026-03-01'],
  ['B', 'dutyLimits', 0, '02-22'],
  ['B', 'dutyLimits', 1, '02-15'],
  ['B', 'dutyLimits', 2, '02-28'],
])('on 1 March, %s %s[%d] starts at the midnight after %s', (regulation, key, index, dateText) => {
  const start = `${dateText} 23:00`;
  const records = [createFlightRecord(start, '1:01'), createDutyRecord(start, '1:01')];

  const totals = getTotals(records, { regulation, now: '03-01 12:00' });

  expect(totals[key][index].latest.totalMin).toBe(1);
});

it.each([
  ['7:59', 1],
  ['8:00', 0],
  ['8:01', -1],
])('after 36 h and %s of duty in 7 days, maxRemainingMin is %d', (duration, maxRemainingMin) => {
  const records = [
    ...['14', '15', '16', '17'].map((day) => createDutyRecord(`03-${day} 08:00`, '9:00')),
    createDutyRecord('03-19 08:00', duration),
  ];

  const { dutyLimits, hasExcess } = getTotals(records);

  expect(dutyLimits[0].latest.maxRemainingMin).toBe(maxRemainingMin);
  expect(hasExcess).toBe(maxRemainingMin < 0);
});

it('keeps as peak an earlier period of the month that exceeded the limit', () => {
  const records = ['01', '02', '03', '04', '05'].map((day) =>
    createDutyRecord(`03-${day} 08:00`, '9:00'),
  );

  expect(getTotals(records).dutyLimits[0]).toMatchObject({
    latest: { totalMin: 0 },
    peak: { maxRemainingMin: -60, fromDay: toEpochDay('03-01'), toDay: toEpochDay('03-07') },
  });
});

it('excludes later months from the year of a past month', () => {
  const records = ['01-10', '02-10', '03-10'].map((day) =>
    createFlightRecord(`${day} 10:00`, '2:00'),
  );

  expect(getTotals(records, { month: '02-01' }).flightLimits[1].peak.totalMin).toBe(240);
});

describe('mixed categories', () => {
  function getLimits(flightDay, flownCategory, aircraftCategory, regulation = 'law') {
    const settings = { aircraftCategory: flownCategory };
    const flight = createFlightRecord(`${flightDay} 10:00`, '2:00', {}, settings);
    const { flightLimits } = getTotals([flight], { aircraftCategory, regulation });
    return flightLimits.map(({ latest }) => [latest.aircraftCategory, latest.limitMin / 60]);
  }

  it('uses the lower limit of a flown category only in the periods that hold the flight', () => {
    expect(getLimits('02-10', 'jet', 'piston')).toEqual([
      ['piston', 100],
      ['jet', 800],
    ]);
  });

  it("keeps the setting's limit when it is the lower one", () => {
    expect(getLimits('03-10', 'piston', 'turboprop')[0]).toEqual(['turboprop', 85]);
  });

  it('selects the lowest category per period', () => {
    expect(getLimits('03-10', 'helicopter', 'turboprop', 'B')[0]).toEqual(['helicopter', 93]);
  });
});
