import fc from 'fast-check';
import { addMinutes, createDutyInput, OPERATOR_SETTINGS } from '@test/duty/dutyFixtures';
import { countReferenceDuty, toMin } from '@test/duty/referenceDuty';
import { getTotals, toEpochDay } from '@test/totals/getTotals';
import {
  createDutyRecord,
  createFlightRecord,
  createRecord,
  createSplitRecord,
  toBaseInstant,
} from '@test/totals/workRecords';
import { calculateAirTaxiLimit } from '@/domain/duty/calculateAirTaxiLimit';
import { formatDuration } from '@/domain/time/typedTime';
import { DEFAULT_SETTINGS } from '@/models/settings';

describe('records that count', () => {
  it('excludes limit look-ups and split duties without a final cut-off', () => {
    const totals = getTotals([
      createRecord('taxi', calculateAirTaxiLimit, createDutyInput('06:00')),
      createSplitRecord('03-11 06:00', '10:00', 240, { lastCutoffUtc: undefined }),
    ]);

    expect(totals).toMatchObject({ month: { dutyMin: 0 }, firstWorkDay: null, unfinishedCount: 0 });
  });

  it.each([
    ['03-20 11:59', 0, 0, 2],
    ['03-20 12:00', 120, 240, 0],
  ])('at %s counts work that ends at 12:00 as %d and %d', (now, flightMin, dutyMin, unfinished) => {
    const records = [
      createFlightRecord('03-20 10:00', '2:00'),
      createDutyRecord('03-20 08:00', '4:00'),
    ];

    expect(getTotals(records, { now })).toMatchObject({
      month: { flightMin, dutyMin },
      unfinishedCount: unfinished,
    });
  });

  it('counts duplicated and overlapping flights once, night time included', () => {
    const { month } = getTotals([
      createFlightRecord('03-10 17:00', '2:00'),
      createFlightRecord('03-10 17:00', '2:00'),
      createFlightRecord('03-10 18:30', '1:30'),
    ]);

    expect(month).toEqual({ flightMin: 180, nightFlightMin: 120, dutyMin: 0 });
  });

  it('counts a duplicated night duty once', () => {
    const duty = createDutyRecord('03-10 12:00', '8:15');

    expect(getTotals([duty, { ...duty, id: 'copy' }]).month.dutyMin).toBe(510);
  });

  it("counts the month's takeoff-to-landing flights", () => {
    const totals = getTotals([
      createFlightRecord('02-10 10:00', '2:00', { basis: 'air' }),
      createFlightRecord('03-10 10:00', '2:00', { basis: 'air' }),
      createFlightRecord('03-11 10:00', '2:00'),
    ]);

    expect(totals.airBasisFlightCount).toBe(1);
  });
});

describe('duty', () => {
  it.each([
    ['law', 510, 480],
    ['A', 510, 480],
    ['D', 510, 480],
    ['B', 495, 600],
    ['C', 495, 600],
    ['E', 495, 600],
  ])('under %s is %d min at night and %d when interrupted', (regulation, nightMin, splitMin) => {
    const getDutyMin = (record) => getTotals([record], { regulation }).month.dutyMin;

    expect(getDutyMin(createDutyRecord('03-10 12:00', '8:15'))).toBe(nightMin);
    expect(getDutyMin(createSplitRecord('03-10 06:00', '10:00', 240))).toBe(splitMin);
  });

  it.each([
    [180, 600],
    [181, 510],
  ])('counts an operator split with %d min of interruption as %d', (breakMin, dutyMin) => {
    const split = createSplitRecord('03-10 06:00', '10:00', breakMin, {}, OPERATOR_SETTINGS);

    expect(getTotals([split]).month.dutyMin).toBe(dutyMin);
  });

  it('counts an interruption in full when another record covers it as work', () => {
    const records = [
      createSplitRecord('03-10 06:00', '10:00', 240),
      createDutyRecord('03-10 06:00', '10:00'),
    ];

    expect(getTotals(records).month.dutyMin).toBe(600);
  });

  it('keeps the post-flight time that the record was saved with', () => {
    const duty = createDutyRecord('03-10 08:00', '4:00', {}, { postFlightDomesticMin: 60 });

    expect(getTotals([duty]).month.dutyMin).toBe(270);
  });

  it('has days that add up to the counted duty of the record', () => {
    const spanArbitrary = fc.integer({ min: 800, max: 2000 });
    const breakArbitrary = fc.integer({ min: 181, max: 599 });
    fc.assert(
      fc.property(fc.nat(1439), spanArbitrary, breakArbitrary, (reportMin, spanMin, breakMin) => {
        const report = `03-10 ${formatDuration(reportMin, 2)}`;
        const split = createSplitRecord(report, formatDuration(spanMin), breakMin);
        const { inputs } = split;

        expect(getTotals([split]).days.reduce((total, day) => total + day.dutyMin, 0)).toBe(
          countReferenceDuty(inputs, DEFAULT_SETTINGS, toMin(inputs.lastCutoffUtc)),
        );
      }),
    );
  });
});

describe('period boundaries', () => {
  const acrossMonths = [
    createFlightRecord('02-28 23:00', '3:00'),
    createDutyRecord('02-28 22:15', '4:40'),
  ];

  it.each([
    ['02-01', { flightMin: 60, nightFlightMin: 60, dutyMin: 120 }],
    ['03-01', { flightMin: 120, nightFlightMin: 120, dutyMin: 200 }],
  ])('gives the month of %s its part of a record across midnight', (month, expected) => {
    expect(getTotals(acrossMonths, { month }).month).toEqual(expected);
  });

  it('starts days in baseTimeZone', () => {
    expect(getTotals(acrossMonths, { baseTimeZone: 'America/Manaus' }).month.flightMin).toBe(60);
  });

  it('gives 23 h to the day whose midnight daylight saving skips', () => {
    const { days } = getTotals([createFlightRecord('2018-11-03 12:00', '48:00')], {
      month: '2018-11-01',
    });

    expect(days.slice(2, 5).map((day) => day.flightMin / 60)).toEqual([12, 23, 13]);
  });

  it.each([
    ['02-01', 28, false],
    ['03-31', 31, true],
    ['2024-02-15', 29, false],
  ])('the month of %s has %d days', (month, dayCount, isCurrentMonth) => {
    const totals = getTotals([], { month });

    expect(totals.days).toHaveLength(dayCount);
    expect(totals.isCurrentMonth).toBe(isCurrentMonth);
  });

  it('reports the day of the earliest work', () => {
    expect(getTotals(acrossMonths).firstWorkDay).toBe(toEpochDay('02-28'));
  });
});

it('totals the distinct minutes of arbitrary overlapping flights', () => {
  const flightsArbitrary = fc.array(fc.tuple(fc.nat(4000), fc.integer({ min: 1, max: 900 })));
  const originUtc = toBaseInstant('02-27 00:00');
  fc.assert(
    fc.property(flightsArbitrary, (flights) => {
      const records = flights.map(([startMin, durationMin]) =>
        createFlightRecord('02-27 00:00', '1:00', {
          startUtc: addMinutes(originUtc, startMin),
          endUtc: addMinutes(originUtc, startMin + durationMin),
        }),
      );
      const marchMinutes = flights
        .flatMap(([startMin, length]) => Array.from({ length }, (_, index) => startMin + index))
        .filter((minute) => minute >= 2 * 1440);

      expect(getTotals(records).month.flightMin).toBe(new Set(marchMinutes).size);
    }),
  );
});
