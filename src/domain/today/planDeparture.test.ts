import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDayTrip,
  createDuty,
  createLeg,
  createOpenDuty,
  createPeriod,
  createThreeLegDuty,
  toMin,
} from '@test/today/dutyBuilders';
import { formatTime, getState } from '@test/today/evaluateToday';
import { delayRemainingLegs, recordOffBlock } from './legChanges';

function getPlan(entries, now: string, settings = AIRLINE_SETTINGS) {
  return getState(entries, now, settings).departure;
}

function describeOption(option) {
  return option && [formatTime(option.earliestMin), formatTime(option.latestMin)];
}

describe('under Appendix B, for a 09:00 report with three legs and a limit of 13 h', () => {
  it.each([
    ['the last leg', '16:29', '18:10'],
    ['the first leg, with both turnarounds', '09:10', '10:10'],
  ])('gives the latest off-block of %s', (_leg, now, expectedTime) => {
    const { option } = getPlan([createThreeLegDuty()], now);

    expect([formatTime(option.latestMin), option.bindingLimit.ruleCode]).toEqual([
      expectedTime,
      'dutyLimit',
    ]);
  });

  it('solves for the following leg while one is in flight', () => {
    const duty = recordOffBlock(createThreeLegDuty(), 1, toMin('12:40'));

    const { leg, option } = getPlan([duty], '13:00');

    expect([leg.origin.iata, formatTime(option.latestMin)]).toEqual(['REC', '18:10']);
  });

  it("leaves the commander's extension out of the headline of an extended duty", () => {
    const { option } = getPlan([createThreeLegDuty({ isExtended: true })], '16:29');

    expect(formatTime(option.latestMin)).toBe('18:10');
  });

  it('says which legs fit after a delay, and what the extension allows', () => {
    const duty = delayRemainingLegs(createThreeLegDuty(), 60, toMin('12:00'));

    const { option, shortfall } = getPlan([duty], '13:30');

    // Two legs have 13 h too: 21:30 less 2:40 of block time.
    expect({
      option,
      fittingLegCount: shortfall.reducedPlan.legs.length,
      reduced: describeOption(shortfall.reducedPlan.option),
      extended: describeOption(shortfall.extendedOption),
    }).toEqual({
      option: null,
      fittingLegCount: 1,
      reduced: [null, '18:50'],
      extended: [null, '14:05'],
    });
  });

  it('offers nothing once even the extension is too short', () => {
    const duty = delayRemainingLegs(createThreeLegDuty(), 120, toMin('16:29'));

    const plan = getPlan([duty], '19:11');

    expect(plan).toMatchObject({
      option: null,
      shortfall: { reducedPlan: null, extendedOption: null },
    });
  });

  it('names the flight time limit when no departure can meet it', () => {
    const legs = [createLeg('GRU-MAO', '09:30', '14:30'), createLeg('MAO-GRU', '15:00', '20:05')];

    const { option, shortfall } = getPlan([createDuty('09:00', legs)], '09:10');

    expect([option, shortfall.brokenLimit.ruleCode]).toEqual([null, 'flightTimeLimit']);
  });

  it('stops at the monthly work limit when that comes first', () => {
    const priorHours = { '2027-03': { workMin: 176 * 60 - 765 } };

    const { option } = getPlan([createThreeLegDuty()], '16:29', {
      ...AIRLINE_SETTINGS,
      priorHours,
    });

    // 12:45 of work remain, and the duty as planned takes 12:35.
    expect([formatTime(option.latestMin), option.bindingLimit.ruleCode]).toEqual([
      '17:55',
      'cumulativeWork',
    ]);
  });
});

it('stops before a delay would make a third consecutive madrugada', () => {
  const entries = [
    createDuty('03-09 04:00', [createLeg('GRU-BSB', '03-09 04:30', '03-09 06:00')]),
    createDuty('01:00', [createLeg('BSB-GRU', '01:30', '03:00')]),
    createDuty('19:00', [createLeg('GRU-SDU', '20:00', '21:00')]),
  ];

  const { option } = getPlan(entries, '19:30');

  expect([formatTime(option.latestMin), option.bindingLimit.ruleCode]).toEqual([
    '22:30',
    'consecutiveEarlyMornings',
  ]);
});

describe('under the law, for a 07:00 report and a last leg of 1:30', () => {
  const openInterruption = {
    interruption: createPeriod('09:30', '14:30'),
    isInterruptionOpen: true,
  };

  it('has 11 h without an interruption', () => {
    const { option } = getPlan([createDayTrip()], '12:00', AIR_TAXI_SETTINGS);

    expect([formatTime(option.latestMin), option.interruption]).toEqual(['16:00', null]);
  });

  it('lengthens a running interruption with the departure, and states it', () => {
    const { option } = getPlan([createDayTrip(openInterruption)], '12:00', AIR_TAXI_SETTINGS);

    // Art. 38 accepts up to 9:59. The duty is then 15:12 long, against 11 h + 4:59.
    expect([formatTime(option.latestMin), option.interruption]).toEqual([
      '19:59',
      { ...createPeriod('09:30', '19:29'), accommodation: 'privateRoom' },
    ]);
  });

  it('adds only what an ended interruption lasted', () => {
    const duty = createDayTrip({ interruption: createPeriod('09:30', '13:30') });

    const { option } = getPlan([duty], '14:00', AIR_TAXI_SETTINGS);

    // 13 h: a 17:48 off-block has 78 night minutes, which count as 90.
    expect(formatTime(option.latestMin)).toBe('17:48');
  });

  describe('with an interruption from 13:00, which counts from 16:01', () => {
    const duty = createDayTrip({
      ...openInterruption,
      interruption: createPeriod('13:00', '14:30'),
    });

    it('leads with the window that needs no longer wait', () => {
      const { option, laterOption } = getPlan([duty], '13:30', AIR_TAXI_SETTINGS);

      expect([describeOption(option), describeOption(laterOption)[0]]).toEqual([
        [null, '16:00'],
        '16:31',
      ]);
    });

    it('states the earliest departure once only the later window is left', () => {
      const { option } = getPlan([duty], '15:45', AIR_TAXI_SETTINGS);

      expect(formatTime(option.earliestMin)).toBe('16:31');
    });
  });

  it.each([
    ['adds nothing for', 'GRU-BSB', '16:00'],
    ['adds half of', 'BSB-GRU', '17:48'],
  ])(
    '%s the interruption of a tracked duty whose first leg is %s',
    (_verb, route, expectedTime) => {
      const duty = createOpenDuty('07:00', {
        interruption: createPeriod('09:30', '13:30'),
        activities: [createLeg(route, '15:00', '16:30')],
      });

      const { option } = getPlan([duty], '14:00', AIR_TAXI_SETTINGS);

      expect(formatTime(option.latestMin)).toBe(expectedTime);
    },
  );

  it('keeps to an operator profile that is stricter than the law', () => {
    const operatorDutyLimitsMin = { single: 600, augmented: 960, double: 1200 };
    const duty = createDayTrip({ ruleProfile: 'operator' });

    const { option } = getPlan([duty], '12:00', { ...AIR_TAXI_SETTINGS, operatorDutyLimitsMin });

    expect(formatTime(option.latestMin)).toBe('15:00');
  });
});
