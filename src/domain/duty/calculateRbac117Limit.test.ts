import { AGREEMENT_SETTINGS, createDutyInput, getValue, toBaseUtc } from '@test/duty/dutyFixtures';
import { calculateRbac117Limit } from './calculateRbac117Limit';

const NO_ROW = { ok: false, errorCode: 'noLimitRow' };

function calculateLimit(appendix, overrides = {}, aircraftCategory = 'jet') {
  const input = createDutyInput('08:00', { appendix, ...overrides });
  return calculateRbac117Limit(input, { ...AGREEMENT_SETTINGS, aircraftCategory });
}

function getLimit(...args) {
  return getValue(calculateLimit(...args));
}

it.each([0, 11, 1.5, NaN])('rejects legCount %d', (legCount) => {
  expect(calculateLimit('B', { legCount })).toEqual({ ok: false, errorCode: 'legCountOutOfRange' });
});

describe('Appendix A', () => {
  it.each([
    ['single', 9, 8],
    ['augmented', 12, 11],
    ['double', 16, 14],
  ])('limits a %s crew to %d h of duty and %d h of flight', (crewType, dutyHours, flightHours) => {
    expect(getLimit('A', { crewType })).toMatchObject({
      maxDutyMin: dutyHours * 60,
      maxFlightMin: flightHours * 60,
    });
  });

  it.each([
    ['single', 'jet', 5],
    ['single', 'turboprop', 7],
    ['single', 'piston', 7],
    ['augmented', 'jet', 5],
    ['augmented', 'turboprop', 5],
    ['double', 'jet', 4],
    ['double', 'piston', 4],
  ])('allows a %s crew on a %s at most %d legs', (crewType, category, legCount) => {
    expect(calculateLimit('A', { crewType, legCount }, category).ok).toBe(true);
    expect(calculateLimit('A', { crewType, legCount: legCount + 1 }, category)).toEqual(NO_ROW);
  });

  it.each([
    ['jet', 5],
    ['turboprop', 7],
  ])('requires extra rest on a %s from leg %d on', (category, legCount) => {
    const getConditions = (count) => getLimit('A', { legCount: count }, category).conditionCodes;

    expect(getConditions(legCount - 1)).not.toContain('extraLegNeedsRest');
    expect(getConditions(legCount)).toContain('extraLegNeedsRest');
  });

  it.each(['single', 'double'])(
    'gives a %s helicopter crew 7 h of flight in 10 legs',
    (crewType) => {
      expect(getLimit('A', { crewType, legCount: 10 }, 'helicopter').maxFlightMin).toBe(420);
    },
  );

  it('converts night time under the operator profile too', () => {
    const input = createDutyInput('14:00', { appendix: 'A' });
    const result = calculateRbac117Limit(input, { ...AGREEMENT_SETTINGS, ruleProfile: 'operator' });

    // 240 day minutes, 7 of post-flight before 22:00, and 256 night minutes that count as 293.
    expect(getValue(result).latestCutoffUtc).toBe(toBaseUtc('21:53'));
  });
});

describe('Appendix B', () => {
  const classOneDoubleCrew = { crewType: 'double', restClass: 1, international: true };

  it('subtracts 60 min from an augmented cell when acclimatisation is unknown', () => {
    expect(getLimit('B', { ...classOneDoubleCrew, acclimatised: false })).toMatchObject({
      maxDutyMin: 1020,
      maxFlightMin: 930,
      conditionCodes: ['unknownAcclimatisation'],
    });
  });

  it.each([
    [{ restClass: 1 }, 960, 870, true],
    [{ restClass: 1, acclimatised: false }, 960, 870, true],
    [{ restClass: 2, acclimatised: false }, 960, 870, false],
    [{ restClass: 3 }, 900, 810, false],
  ])('limits a double crew with 3 legs and %j to %d min', (overrides, duty, flight, isCapped) => {
    const limit = getLimit('B', { ...classOneDoubleCrew, legCount: 3, ...overrides });

    expect(limit).toMatchObject({ maxDutyMin: duty, maxFlightMin: flight });
    expect(limit.conditionCodes.includes('threeLegCap')).toBe(isCapped);
  });

  it.each(['flight', 'cabin'])('has no row for augmented %s crew with 4 legs', (crewRole) => {
    expect(calculateLimit('B', { crewType: 'augmented', crewRole, legCount: 4 })).toEqual(NO_ROW);
  });

  it.each([
    ['single', 60, '21:30'],
    ['augmented', 120, '23:30'],
    ['double', 120, '00:30+1'],
  ])('extends a %s crew by %d min, to %s', (crewType, extensionMin, cutoffTime) => {
    expect(getLimit('B', { crewType }).extension).toMatchObject({
      extensionMin,
      latestCutoffUtc: toBaseUtc(cutoffTime),
      citationId: 'B117.17',
    });
  });

  it('requires a collective agreement above 12 h for a single crew', () => {
    expect(getLimit('B', { legCount: 5 }).conditionCodes).toEqual([]);
    expect(getLimit('B', { legCount: 4 }).conditionCodes).toEqual(['collectiveAgreement']);
  });
});

describe('Appendix C', () => {
  it('has no row when acclimatisation is unknown', () => {
    expect(calculateLimit('C', { acclimatised: false })).toEqual(NO_ROW);
  });

  it('covers 2 zones crossed and not 3', () => {
    expect(calculateLimit('C', { zonesCrossed: 2 }).ok).toBe(true);
    expect(calculateLimit('C', { zonesCrossed: 3 })).toEqual(NO_ROW);
  });

  it('extends the duty by 60 min', () => {
    expect(getLimit('C').extension).toMatchObject({
      latestCutoffUtc: toBaseUtc('21:30'),
      citationId: 'C117.17',
    });
  });
});

describe('Appendix D', () => {
  it.each([
    [{}, 'jet', 12, 9.5],
    [{ pilotCount: 1 }, 'helicopter', 12, 8],
    [{ pilotCount: 2 }, 'turboprop', 14, 11.5],
    [{ pilotCount: 2 }, 'helicopter', 14, 8],
    [{ crewType: 'augmented' }, 'jet', 14, 12],
    [{ crewType: 'double' }, 'jet', 18, 16],
  ])('limits %j on a %s to %d h and %d h of flight', (crew, category, dutyHours, flightHours) => {
    expect(getLimit('D', crew, category)).toMatchObject({
      maxDutyMin: dutyHours * 60,
      maxFlightMin: flightHours * 60,
    });
  });

  it.each(['augmented', 'double'])('has no row for a %s helicopter crew', (crewType) => {
    expect(calculateLimit('D', { crewType }, 'helicopter')).toEqual(NO_ROW);
  });

  it('converts the night time of the extension', () => {
    // 600 day minutes and 30 of post-flight leave 150 of 780, which 131 night minutes fill.
    expect(getLimit('D').extension.latestCutoffUtc).toBe(toBaseUtc('20:11'));
  });
});
