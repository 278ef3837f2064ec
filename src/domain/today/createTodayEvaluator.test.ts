import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDayTrip,
  createDuty,
  createGroundDuty,
  createLeg,
  createOpenDuty,
  createPeriod,
  createPeriodEntry,
  createThreeLegDuty,
  toMin,
  toUtc,
} from '@test/today/dutyBuilders';
import { evaluateToday, getState } from '@test/today/evaluateToday';
import { endDuty } from './dutyChanges';
import { recordOffBlock, recordOnBlock } from './legChanges';

const NEXT_DUTY = createDuty('03-11 11:00', [createLeg('GRU-CNF', '03-11 11:45', '03-11 13:00')]);

describe('the phase', () => {
  it.each([
    ['03-08 09:00', 'upcoming'],
    ['08:59', 'upcoming'],
    ['09:00', 'leg'],
    ['21:04', 'leg'],
    ['21:05', 'rest'],
    ['03-11 10:44', 'rest'],
    ['03-11 10:45', undefined],
  ])('of a duty on which nothing is recorded is, at %s, %s', (now, expectedPhase) => {
    expect(getState([createThreeLegDuty()], now)?.phase).toBe(expectedPhase);
  });

  it.each([
    ['20:00', 'open'],
    ['03-11 00:03', 'open'],
    ['03-11 00:04', 'unfinished'],
    ['03-12 10:01', undefined],
    ['04-08 10:00', undefined],
  ])('of a tracked duty that is never ended is, at %s, %s', (now, expectedPhase) => {
    expect(getState([createOpenDuty('10:00')], now, AIR_TAXI_SETTINGS)?.phase).toBe(expectedPhase);
  });

  it.each([
    ['reserve', 'reserve'],
    ['ground', 'ground'],
  ] as const)('of a duty of only %s is %s', (kind, expectedPhase) => {
    expect(getState([createGroundDuty(kind, '08:00', '14:00')], '10:00').phase).toBe(expectedPhase);
  });

  it('stays with a followed duty whose last leg is hours late', () => {
    expect(getState([createDayTrip()], '19:00', AIR_TAXI_SETTINGS)).toMatchObject({
      phase: 'leg',
      isOverdue: true,
    });
  });

  it('leaves a leg whose on-block is never recorded, and says that it is unconfirmed', () => {
    const duty = recordOffBlock(createDayTrip(), 1, toMin('15:00'));

    expect(getState([duty], '23:00', AIR_TAXI_SETTINGS)).toMatchObject({
      phase: 'rest',
      unconfirmedLeg: { legIndex: 1 },
      isRecent: false,
    });
  });

  it('moves from the rest to the next duty 3 h before its report', () => {
    expect(getState([createThreeLegDuty(), NEXT_DUTY], '03-11 08:00')).toMatchObject({
      phase: 'upcoming',
      entry: NEXT_DUTY,
    });
  });

  it('skips a day off for the work after it', () => {
    const entries = [createPeriodEntry('dayOff', '10:00', '03-11 10:00'), NEXT_DUTY];

    expect(getState(entries, '09:00').entry).toBe(NEXT_DUTY);
  });

  it('gives no figure until a regulation is chosen', () => {
    const settings = { ...AIRLINE_SETTINGS, applicableRegulation: null };

    expect(getState([createThreeLegDuty()], '12:00', settings).phase).toBe('needsProfile');
  });

  it('is absent for an empty roster', () => {
    expect(evaluateToday([], '12:00')).toBeNull();
  });
});

describe('the latest cut-off', () => {
  it('of a call at 09:30 on a standby from 02:00 is 19:00', () => {
    const { call } = getState([createPeriodEntry('standby', '02:00', '14:00')], '09:30');

    expect([call.reportUtc, call.cutoffUtc]).toEqual([toUtc('11:00'), toUtc('19:00')]);
  });

  it('of a call on reserve counts from the start of the reserve', () => {
    const { call } = getState([createGroundDuty('reserve', '09:00', '15:00')], '13:00');

    expect(call.cutoffUtc).toBe(toUtc('21:30'));
  });

  it('of a tracked duty follows the current post-flight time', () => {
    const settings = { ...AIRLINE_SETTINGS, postFlightDomesticMin: 60 };

    expect(getState([createOpenDuty('09:00')], '12:00', settings).cutoffUtc).toBe(toUtc('21:00'));
  });

  it('of a tracked duty stops at a cumulative limit, which the extension cannot pass', () => {
    const settings = { ...AIRLINE_SETTINGS, priorHours: { '2027-03': { workMin: 170 * 60 } } };

    expect(getState([createOpenDuty('09:00')], '12:00', settings)).toMatchObject({
      cutoffUtc: toUtc('14:30'),
      extendedCutoffUtc: toUtc('14:30'),
      bindingLimit: { ruleCode: 'cumulativeWork' },
    });
  });
});

describe('the rest', () => {
  it('after a tracked duty that is past its cut-off counts from now', () => {
    const { result } = getState([createOpenDuty('10:00')], '21:00', AIR_TAXI_SETTINGS);

    expect(result.earliestNextReportUtc).toBe(toUtc('03-11 09:30'));
  });

  it('follows a split duty of 10:00 against 11:00 that was ended at 18:00', () => {
    const splitDuty = createOpenDuty('06:00', { interruption: createPeriod('10:00', '15:00') });
    const endedDuty = endDuty(splitDuty, toMin('18:00'), 30);

    const { result } = getState([endedDuty], '18:00', AIR_TAXI_SETTINGS);

    expect([result.countedMin, result.maxDutyMin]).toEqual([600, 660]);
  });

  it('after an uncalled standby is 10 h under Appendix B', () => {
    const state = getState([createPeriodEntry('standby', '02:00', '14:00')], '14:00');

    expect(state).toMatchObject({ phase: 'rest', earliestReportUtc: toUtc('03-11 00:00') });
  });
});

describe('the findings', () => {
  const duty = recordOffBlock(createThreeLegDuty(), 2, toMin('17:45'));

  it('are empty while the next rest is long enough', () => {
    expect(evaluateToday([duty, NEXT_DUTY], '21:05').findings).toEqual([]);
  });

  it('leave out the duty limit on the last leg, whose card shows it', () => {
    expect(evaluateToday([duty], '21:45').findings).toEqual([]);
  });

  it("put the next duty's before those of the duty that has ended", () => {
    const lateDuty = recordOnBlock(duty, 2, toMin('21:45'));

    expect(evaluateToday([lateDuty, NEXT_DUTY], '23:00').findings).toMatchObject([
      { finding: { ruleCode: 'minimumRest' }, hasEnded: false },
      { finding: { ruleCode: 'dutyLimit' }, hasEnded: true },
    ]);
  });

  it('name the next duty as soon as an unrecorded delay shortens its rest', () => {
    expect(evaluateToday([duty, NEXT_DUTY], '21:20').findings).toMatchObject([
      { entry: NEXT_DUTY, finding: { ruleCode: 'minimumRest' } },
    ]);
  });
});

it('gives an equal result a minute later while the duty is on time', () => {
  const entries = [createThreeLegDuty(), NEXT_DUTY];

  expect(evaluateToday(entries, '16:30')).toEqual(evaluateToday(entries, '16:29'));
});
