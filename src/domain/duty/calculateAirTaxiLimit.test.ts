import { createDutyInput, getValue, OPERATOR_SETTINGS, toBaseUtc } from '@test/duty/dutyFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculateAirTaxiLimit } from './calculateAirTaxiLimit';

function getLimit(reportTime, overrides = {}, settings = DEFAULT_SETTINGS) {
  return getValue(calculateAirTaxiLimit(createDutyInput(reportTime, overrides), settings));
}

describe.each([
  ['statutory', DEFAULT_SETTINGS, { single: 11, augmented: 14, double: 18 }],
  ['operator', OPERATOR_SETTINGS, { single: 13, augmented: 16, double: 20 }],
])('%s profile', (_, settings, dutyHours) => {
  it.each([
    ['single', 9.5],
    ['augmented', 12],
    ['double', 16],
  ])('limits a %s crew, with %d h of flight', (crewType, flightHours) => {
    expect(getLimit('06:00', { crewType }, settings)).toMatchObject({
      maxDutyMin: dutyHours[crewType] * 60,
      maxFlightMin: flightHours * 60,
    });
  });

  it.each(['single', 'double'])('limits a %s helicopter crew to 8 h of flight', (crewType) => {
    const limit = getLimit('06:00', { crewType }, { ...settings, aircraftCategory: 'helicopter' });

    expect(limit.maxFlightMin).toBe(480);
  });

  it.each([
    ['augmented', 'domesticAugmentedCrew'],
    ['double', 'domesticDoubleCrew'],
  ])('states the condition of a domestic %s crew', (crewType, conditionCode) => {
    const getConditions = (international) =>
      getLimit('06:00', { crewType, international }, settings).conditionCodes;

    expect(getConditions(false)).toContain(conditionCode);
    expect(getConditions(true)).not.toContain(conditionCode);
  });
});

describe('night conversion', () => {
  it.each([
    ['07:30', '18:00', 0],
    ['07:31', '18:00', 0],
    ['07:32', '18:01', 1],
    ['05:30', '16:00', 0],
    ['05:29', '15:58', 1],
  ])('ends a %s report at %s with %d night minutes', (reportTime, cutoffTime, nightRawMin) => {
    expect(getLimit(reportTime)).toMatchObject({
      latestCutoffUtc: toBaseUtc(cutoffTime),
      countedDuty: { nightRawMin },
    });
  });

  it('applies to the extension, which then gains less than 60 min', () => {
    // 480 day minutes and 30 of post-flight leave 210 of 720, which 183 night minutes fill.
    expect(getLimit('10:00')).toMatchObject({
      latestCutoffUtc: toBaseUtc('20:11'),
      extension: { extensionMin: 60, latestCutoffUtc: toBaseUtc('21:03'), citationId: 'art40' },
    });
  });

  it('adds the whole extension by day', () => {
    expect(getLimit('06:00').extension.latestCutoffUtc).toBe(toBaseUtc('17:30'));
  });

  it('splits the duty into day, night and post-flight segments', () => {
    expect(getLimit('10:00').segments).toEqual([
      { kind: 'day', fromUtc: toBaseUtc('10:00'), toUtc: toBaseUtc('18:00') },
      { kind: 'night', fromUtc: toBaseUtc('18:00'), toUtc: toBaseUtc('20:11') },
      { kind: 'postFlight', fromUtc: toBaseUtc('20:11'), toUtc: toBaseUtc('20:41') },
    ]);
  });
});

describe('statutory warning', () => {
  function getOperatorLimit(reportTime, singleLimitMin) {
    const operatorDutyLimitsMin = { single: singleLimitMin, augmented: 960, double: 1200 };
    return getLimit(reportTime, {}, { ...OPERATOR_SETTINGS, operatorDutyLimitsMin });
  }

  it('is absent under the statutory profile', () => {
    expect(getLimit('06:00').statutoryCutoffUtc).toBeNull();
  });

  it('is absent when the operator cut-off equals the statutory one', () => {
    expect(getOperatorLimit('06:00', 660)).toMatchObject({
      statutoryCutoffUtc: null,
      extension: { statutoryCutoffUtc: null },
    });
  });

  it('gives both statutory cut-offs when the operator allows one more minute', () => {
    expect(getOperatorLimit('06:00', 661)).toMatchObject({
      statutoryCutoffUtc: toBaseUtc('16:30'),
      extension: { statutoryCutoffUtc: toBaseUtc('17:30') },
    });
  });

  it('appears at night for an operator limit equal to the statutory one', () => {
    expect(getOperatorLimit('10:00', 660).statutoryCutoffUtc).toBe(toBaseUtc('20:11'));
  });

  it('is accompanied by the collective agreement condition above 12 h', () => {
    expect(getOperatorLimit('06:00', 720).conditionCodes).toEqual([]);
    expect(getOperatorLimit('06:00', 721).conditionCodes).toEqual(['collectiveAgreement']);
  });
});

it('gives the rest after a duty that uses the whole operator limit', () => {
  expect(getLimit('06:00', {}, OPERATOR_SETTINGS).minimumRest).toMatchObject({
    restMin: 960,
    earliestReportUtc: toBaseUtc('11:00+1'),
  });
});
