import {
  addMinutes,
  createDutyInput,
  getValue,
  toBaseUtc,
  toDurationMin,
} from '@test/duty/dutyFixtures';
import { createPeriod, createSettings } from '@test/roster/ruleFixtures';
import {
  calculateAirTaxiLimit,
  calculateAppendixELimit,
  calculateCrewDuty,
  calculateCrewRest,
  calculateRbac117Limit,
} from '@/domain';
import { listCrewRestWarnings } from './verdicts';

// Times are São Paulo's, on 10 March 2027. Lisbon is 3 h ahead.
const LISBON = 'Europe/Lisbon';

function getRbac117Limit(
  appendix,
  report,
  overrides,
  settings = createSettings(appendix),
  entries = [],
) {
  return getValue(
    calculateRbac117Limit(createDutyInput(report, { appendix, ...overrides }), settings, entries),
  );
}

describe('a single crew under B at 08:00 with two legs', () => {
  it.each([null, false])(
    'cuts off at 19:30 while the agreement is %s, and gives the alternative',
    (hasAgreementAbove12Hours) => {
      expect(
        getRbac117Limit('B', '08:00', {}, createSettings('B', { hasAgreementAbove12Hours })),
      ).toMatchObject({
        maxDutyMin: 720,
        latestCutoffUtc: toBaseUtc('19:30'),
        conditionCodes: [],
        withAgreement: { maxDutyMin: 780, latestCutoffUtc: toBaseUtc('20:30') },
      });
    },
  );

  it('states the agreement as the condition of 13 h', () => {
    expect(getRbac117Limit('B', '08:00').conditionCodes).toEqual(['collectiveAgreement']);
  });
});

describe('a report in Lisbon under B', () => {
  it.each([
    [35, 24, true, '13:15'],
    [40, 28, false, '12:15'],
    [57, 45, true, '17:15'],
  ])(
    'at 08:00 there, %d h into the trip after %d h of rest, has isKnown %s and cuts off at %s',
    (tripHours, restHours, isKnown, cutoff) => {
      const trip = {
        startUtc: addMinutes(toBaseUtc('05:00'), -tripHours * 60),
        restMin: restHours * 60,
      };

      expect(
        getRbac117Limit('B', '05:00', { timeZone: LISBON, international: true, trip }),
      ).toMatchObject({
        acclimatisation: { isKnown },
        latestCutoffUtc: toBaseUtc(cutoff),
      });
    },
  );

  it('counts the zones to the base in the rest of an augmented crew in the unknown state', () => {
    const route = { timeZone: LISBON, cutoffTimeZone: 'America/Sao_Paulo', international: true };
    const limit = getRbac117Limit('B', '18:00', {
      ...route,
      crewType: 'augmented',
      restClass: 1,
      acclimatised: false,
    });

    expect(limit.minimumRest.restMin).toBe(22 * 60);
  });
});

describe('what precedes the report', () => {
  const standby = { fromUtc: toBaseUtc('02:00'), toUtc: toBaseUtc('09:30') };

  it.each([
    ['11:00', { standby }, '19:00'],
    ['10:00', { reserveStartUtc: toBaseUtc('06:00') }, '16:30'],
    ['14:00', { originalReportUtc: toBaseUtc('11:00') }, '00:30+1'],
    ['08:00', { isTrainingFlight: true }, '16:30'],
  ])('under B, a report at %s with %j cuts off at %s', (report, overrides, cutoff) => {
    expect(getRbac117Limit('B', report, overrides).latestCutoffUtc).toBe(toBaseUtc(cutoff));
  });

  it('counts a standby of the stored roster', () => {
    const entries = [createPeriod('standby', '10 02:00', '10 09:30')];

    expect(getRbac117Limit('B', '11:00', {}, createSettings('B'), entries).latestCutoffUtc).toBe(
      toBaseUtc('19:00'),
    );
  });

  it.each([
    [{ reserveStartUtc: toBaseUtc('17:00') }, 'precedingTimeNotBeforeReport'],
    [{ standby: { fromUtc: toBaseUtc('00:00'), toUtc: toBaseUtc('15:30') } }, 'noFlightFits'],
  ])('refuses a 17:00 report with %j as %s', (overrides, errorCode) => {
    const input = createDutyInput('17:00', { appendix: 'B', ...overrides });

    expect(calculateRbac117Limit(input, createSettings('B')).errorCode).toBe(errorCode);
  });
});

it("reads an air taxi's post-flight night at the destination", () => {
  const input = createDutyInput('07:00', {
    crewType: 'augmented',
    international: true,
    cutoffTimeZone: LISBON,
  });

  expect(getValue(calculateAirTaxiLimit(input, createSettings('law'))).latestCutoffUtc).toBe(
    toBaseUtc('19:52'),
  );
});

describe('the rest after the duty', () => {
  it('holds a local night after a long duty under E from 18:00 to 06:30', () => {
    const limit = getValue(
      calculateAppendixELimit(createDutyInput('18:00', { isLongDuty: true }), createSettings('E')),
    );

    expect(limit.minimumRest.earliestReportUtc).toBe(toBaseUtc('06:00+2'));
  });

  it('is 15 h under D after the local WOCL, from 15:00 in Lisbon', () => {
    const limit = getRbac117Limit('D', '12:00', { timeZone: LISBON, usesLocalWocl: true });

    expect(limit.minimumRest.restMin).toBe(900);
  });

  it.each([
    ['America/Sao_Paulo', LISBON, undefined, 12],
    [LISBON, 'America/Sao_Paulo', undefined, 18],
    [LISBON, 'America/Recife', false, 12],
  ])(
    'under the law, from %s to %s with endsTripAtBase %s, is %d h',
    (timeZone, cutoffTimeZone, endsTripAtBase, restHours) => {
      const input = createDutyInput('07:00', {
        timeZone,
        cutoffTimeZone,
        endsTripAtBase,
        lastCutoffUtc: toBaseUtc('16:00'),
      });

      expect(getValue(calculateCrewDuty(input, createSettings('law'))).minimumRest.restMin).toBe(
        restHours * 60,
      );
    },
  );
});

describe('Crew Rest', () => {
  function getCrewRest(flight, overrides = {}) {
    const inputs = {
      crewType: 'augmented',
      takeoffUtc: toBaseUtc('09:00'),
      timeZone: 'America/Sao_Paulo',
      flightMin: toDurationMin(flight),
      crewCount: 3,
      restGroupSize: 1,
      excludedAfterTakeoffMin: 0,
      excludedBeforeLandingMin: 0,
      ...overrides,
    };
    return { inputs, outputs: getValue(calculateCrewRest(inputs, createSettings('B'))) };
  }

  it.each([
    ['4:29', ['belowMinimum']],
    ['4:30', ['belowLandingMinimum']],
    ['6:00', []],
    ['14:30', []],
    ['14:31', ['flightAboveLimit']],
  ])('gives three pilots on a flight of %s the warnings %j', (flight, warnings) => {
    expect(listCrewRestWarnings(getCrewRest(flight))).toEqual(warnings);
  });

  it.each([
    ['15:00', 90],
    ['15:01', 120],
  ])('takes a flight of %s to need slots of %d min', (flight, minimumSlotMin) => {
    expect(getCrewRest(flight, { crewType: 'double' }).outputs.minimumSlotMin).toBe(minimumSlotMin);
  });
});
