import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDuty,
  createFlightDay,
  createLeg,
  createOpenDuty,
  createPeriodEntry,
  createThreeLegDuty,
  toMin,
} from '@test/today/dutyBuilders';
import { formatDay } from '@/domain/time/calendarDay';
import { calculateTotals } from './calculateTotals';

function getTotals(entries, settings = AIRLINE_SETTINGS, now = '16:29', month = '2027-03') {
  return calculateTotals(entries, settings, month, toMin(now));
}

function createEarlyDuty(day: string, report: string, departure: string) {
  return createDuty(`${day} ${report}`, [
    createLeg('GRU-CGB', `${day} ${departure}`, `${day} 09:00`),
  ]);
}

/** Prior flight hours of zero from March 2026 to March 2027, which covers those months. */
function createPriorHours(overrides = {}) {
  const months = Array.from({ length: 13 }, (_, index) =>
    new Date(Date.UTC(2026, 2 + index)).toISOString().slice(0, 7),
  );
  return { ...Object.fromEntries(months.map((month) => [month, { flightMin: 0 }])), ...overrides };
}

describe('the hours of the month', () => {
  it('are performed up to the current minute, and planned after it', () => {
    const { flight, work } = getTotals([createThreeLegDuty()]);

    expect({ flight, work }).toMatchObject({
      flight: { performedMin: 265, plannedMin: 200 },
      work: { performedMin: 449, plannedMin: 306 },
    });
  });

  it('count a third of a standby as work', () => {
    const { work } = getTotals([createPeriodEntry('standby', '02:00', '14:00')]);

    expect(work.performedMin).toBe(240);
  });

  it('split a leg at the first midnight of the month', () => {
    const duty = createDuty('02-28 22:00', [createLeg('GRU-REC', '02-28 23:00', '03-01 02:00')]);

    expect(getTotals([duty]).flight.performedMin).toBe(120);
  });

  it('count the night of a leg in the month of its off-block, as the logbook does', () => {
    const duty = createDuty('02-28 23:30', [createLeg('GRU-REC', '03-01 00:10', '03-01 03:10')]);

    expect(getTotals([duty]).nightFlightMin).toBe(180);
  });

  it('count the duties whose flight time is unknown', () => {
    expect(
      getTotals([createOpenDuty('09:00'), createFlightDay('03-08')]).incompleteFlightCount,
    ).toBe(1);
  });
});

describe('a limit', () => {
  const oddDays = Array.from(
    { length: 12 },
    (_, index) => `03-${String(1 + 2 * index).padStart(2, '0')}`,
  );

  it('names the planned day on which it would be passed', () => {
    // The twelfth day of 8 h passes 90 h in 28 days.
    const [limit] = getTotals(oddDays.map(createFlightDay)).flight.limits;

    expect([formatDay(limit.excessDay, 'd'), limit.period.totalMin, limit.performedMin]).toEqual([
      '23',
      96 * 60,
      40 * 60,
    ]);
  });

  it('is not passed at exactly its figure', () => {
    const [limit] = getTotals(oddDays.slice(0, 10).map(createFlightDay), AIR_TAXI_SETTINGS).flight
      .limits;

    expect([limit.period.totalMin, limit.excessDay]).toEqual([80 * 60, null]);
  });

  it('counts all the prior hours of a month that it touches, and marks that excess as uncertain', () => {
    const settings = { ...AIRLINE_SETTINGS, priorHours: { '2027-02': { flightMin: 85 * 60 } } };

    const [limit] = getTotals([createFlightDay('03-10')], settings).flight.limits;

    expect([limit.period.totalMin, limit.isExcessUncertain]).toEqual([93 * 60, true]);
  });

  it('shows the fullest period of a past month', () => {
    const entries = ['02-01', '02-03', '02-20'].map(createFlightDay);

    const [sevenDays] = getTotals(entries, AIRLINE_SETTINGS, '16:29', '2027-02').work.limits;

    expect(sevenDays.period.totalMin).toBe(18 * 60);
  });
});

describe('the balance', () => {
  it('is absent while the roster does not cover a period', () => {
    const { flight, work, needsPriorHours } = getTotals([createFlightDay('03-08')]);

    expect([flight.balanceMin, work.balanceMin, needsPriorHours]).toEqual([null, null, true]);
  });

  it('is absent while one month of the 365 days has no figure', () => {
    const settings = { ...AIRLINE_SETTINGS, priorHours: createPriorHours({ '2026-07': {} }) };

    expect(getTotals([createFlightDay('03-08')], settings).flight.balanceMin).toBeNull();
  });

  it('is what the tightest period that holds today leaves, planned flights included', () => {
    const priorHours = createPriorHours({ '2027-02': { flightMin: 50 * 60 } });
    const entries = ['03-08', '03-15'].map(createFlightDay);

    const { flight } = getTotals(entries, { ...AIRLINE_SETTINGS, priorHours });

    expect(flight.balanceMin).toBe((90 - 50 - 16) * 60);
  });

  it('of work needs the roster for its 14 days, and nothing earlier', () => {
    const entries = ['02-25', '03-08'].map(createFlightDay);

    expect(getTotals(entries).work.balanceMin).toBe((60 - 9) * 60);
  });
});

describe('madrugadas', () => {
  const days = ['03-07', '03-08', '03-09'];

  it('are not 06:45 departures from São Paulo to Cuiabá', () => {
    const entries = days.map((day) => createEarlyDuty(day, '06:15', '06:45'));

    expect(getTotals(entries).earlyMornings.epochDays).toEqual([]);
  });

  it.each([
    [2, null],
    [3, '9'],
  ])('in a run of %i are above the limit on day %s', (dayCount, expectedDay) => {
    const entries = days.slice(0, dayCount).map((day) => createEarlyDuty(day, '05:30', '06:45'));

    const [{ peakCount, excessDay }] = getTotals(entries).earlyMornings.counts;

    expect([peakCount, excessDay && formatDay(excessDay, 'd')]).toEqual([dayCount, expectedDay]);
  });
});
