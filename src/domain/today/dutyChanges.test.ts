import {
  AIRLINE_SETTINGS,
  createDayTrip,
  createGroundDuty,
  createLeg,
  createOpenDuty,
  createPeriod,
  createPeriodEntry,
  createThreeLegDuty,
  listTimes,
  toMin,
  toUtc,
} from '@test/today/dutyBuilders';
import {
  callFromReserve,
  callFromStandby,
  endDuty,
  endInterruption,
  resumeInterruption,
  startInterruption,
} from './dutyChanges';

const POST_FLIGHT_MIN = 30;
const TIME_ZONE = 'America/Sao_Paulo';

describe('an interruption', () => {
  it('excludes the post-flight time before it and the pre-flight time after it', () => {
    const duty = startInterruption(createDayTrip(), toMin('09:05'), POST_FLIGHT_MIN);

    expect(duty.interruption).toEqual(createPeriod('09:30', '14:30'));
  });

  it('postpones an overdue leg by pre-flight time', () => {
    const duty = startInterruption(createDayTrip(), toMin('15:10'), POST_FLIGHT_MIN);

    expect([duty.interruption, listTimes(duty)[1]]).toEqual([
      createPeriod('15:10', '15:11'),
      '15:41-17:11',
    ]);
  });

  it('ends when the member says so', () => {
    const openDuty = startInterruption(createDayTrip(), toMin('10:00'), POST_FLIGHT_MIN);

    const duty = endInterruption(openDuty, toMin('16:00'));

    expect([duty.interruption, duty.isInterruptionOpen, listTimes(duty)[1]]).toEqual([
      createPeriod('10:00', '16:00'),
      undefined,
      '16:30-18:00',
    ]);
  });

  it('is removed when it ends before it starts', () => {
    const openDuty = startInterruption(createDayTrip(), toMin('09:05'), POST_FLIGHT_MIN);

    expect(endInterruption(openDuty, toMin('09:10')).interruption).toBeUndefined();
  });

  it('can be resumed after its expected end', () => {
    const plannedDuty = createDayTrip({ interruption: createPeriod('09:30', '14:30') });

    const duty = resumeInterruption(plannedDuty, toMin('15:20'));

    expect(duty.interruption).toEqual(createPeriod('09:30', '15:20'));
  });
});

describe('endDuty', () => {
  it('drops the remaining legs and counts the wait as duty', () => {
    const duty = endDuty(createThreeLegDuty(), toMin('17:00'), POST_FLIGHT_MIN);

    expect([listTimes(duty), duty.releaseUtc]).toEqual([
      ['09:45-11:30', '12:40-15:20'],
      toUtc('17:00'),
    ]);
  });

  it('turns a duty that never left into ground time', () => {
    const duty = endDuty(createThreeLegDuty(), toMin('10:30'), POST_FLIGHT_MIN);

    expect([duty.activities[0].kind, listTimes(duty)]).toEqual(['ground', ['09:00-10:30']]);
  });

  it('keeps the interruption of a tracked split duty', () => {
    const interruption = createPeriod('10:00', '15:00');

    const duty = endDuty(
      createOpenDuty('06:00', { interruption }),
      toMin('18:00'),
      POST_FLIGHT_MIN,
    );

    expect(duty).toMatchObject({ interruption, summary: { cutoffUtc: toUtc('18:00') } });
  });

  it('removes an interruption that no work followed', () => {
    const splitDuty = createOpenDuty('06:00', { interruption: createPeriod('10:00', '15:00') });

    expect(endDuty(splitDuty, toMin('12:00'), POST_FLIGHT_MIN).interruption).toBeUndefined();
  });

  it.each([
    ['12:30', '12:00'],
    ['12:31', '12:31'],
  ])('at %s, after an on-block at 12:00, sets the cut-off to %s', (now, expectedCutoff) => {
    const activities = [createLeg('GRU-BSB', '10:30', '12:00', { progress: 'arrived' })];

    const duty = endDuty(createOpenDuty('06:00', { activities }), toMin(now), POST_FLIGHT_MIN);

    expect(duty.summary.cutoffUtc).toBe(toUtc(expectedCutoff));
  });
});

it('ends a standby at the call, and reports 90 min later', () => {
  const standby = createPeriodEntry('standby', '02:00', '14:00');

  const call = callFromStandby(standby, toMin('09:30'), 'call', AIRLINE_SETTINGS);

  expect([call.standby.endUtc, call.duty.reportUtc]).toEqual([toUtc('09:30'), toUtc('11:00')]);
});

it('keeps a called reserve as the start of its duty', () => {
  const duty = callFromReserve(
    createGroundDuty('reserve', '06:00', '12:00'),
    toMin('08:00'),
    TIME_ZONE,
  );

  expect([duty.reportUtc, listTimes(duty)]).toEqual([toUtc('06:00'), ['06:00-08:00']]);
});
