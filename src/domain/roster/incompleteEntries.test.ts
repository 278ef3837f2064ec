import { AIRPORTS } from '@test/roster/generatorAirports';
import {
  createBaseDuty,
  createInterruption,
  createRouteDuty,
  createSettings,
  getLastDuty,
  getLastSeverity,
  toMarchUtc,
} from '@test/roster/ruleFixtures';
import { createPlaceholderAirport } from './airports';
import { checkRoster } from './checkRoster';

function createSummaryDuty(report, summary = {}, fields = {}) {
  const known = { timeZone: 'America/Sao_Paulo', isInternational: false, ...summary };
  return { ...createBaseDuty(report, '2:00'), activities: [], summary: known, ...fields };
}

describe('a duty known by its report and cut-off', () => {
  it('takes the strict night reading', () => {
    const entry = createSummaryDuty('1 10:00', { cutoffUtc: toMarchUtc('1 15:00') });

    expect(getLastDuty([entry], createSettings('law')).latestCutoffUtc).toBe(toMarchUtc('1 20:11'));
  });

  it('counts the legs that it holds, and keeps that reading', () => {
    const { activities } = createRouteDuty('1 10:00', 'GRU-BSB 11:00 13:00');
    const entry = createSummaryDuty(
      '1 10:00',
      { cutoffUtc: toMarchUtc('1 20:00') },
      { activities },
    );

    expect(getLastDuty([entry], createSettings('law'))).toMatchObject({
      flightMin: 120,
      latestCutoffUtc: toMarchUtc('1 20:11'),
      endUtc: toMarchUtc('1 20:30'),
    });
  });
});

describe('a tracked duty with no cut-off', () => {
  const tracked = createSummaryDuty('1 08:00', { legCount: 5 });

  it('is taken to use its whole limit', () => {
    expect(getLastDuty([tracked], createSettings('B'))).toMatchObject({
      isEndAssumed: true,
      latestCutoffUtc: toMarchUtc('1 19:30'),
      earliestNextReportUtc: toMarchUtc('2 08:00'),
    });
  });

  it('makes a short rest after that limit only a warning', () => {
    expect(
      getLastSeverity(
        'minimumRest',
        [tracked, createBaseDuty('2 07:00', '5:00')],
        createSettings('B'),
      ),
    ).toBe('warning');
  });

  it('makes a rest that is short after its entered legs a violation', () => {
    const { activities } = createRouteDuty('1 08:00', 'GRU-GRU 17:00 19:00');
    const entries = [{ ...tracked, activities }, createBaseDuty('2 07:00', '5:00')];

    expect(getLastSeverity('minimumRest', entries, createSettings('B'))).toBe('violation');
  });

  it('keeps its own regulation', () => {
    expect(getLastDuty([{ ...tracked, regulation: 'law' }], createSettings('B'))).toMatchObject({
      regulation: 'law',
      maxDutyMin: 660,
    });
  });

  it("never has a later cut-off than the law's under the operator profile", () => {
    const entry = createSummaryDuty('1 06:00', {}, { regulation: 'law', ruleProfile: 'operator' });

    expect(getLastDuty([entry], createSettings('law'))).toMatchObject({
      latestCutoffUtc: toMarchUtc('1 16:30'),
      operatorCutoffUtc: toMarchUtc('1 18:30'),
    });
  });
});

describe('an unfinished profile', () => {
  it('names the missing settings', () => {
    const settings = createSettings(null, { baseAirport: null });

    expect(checkRoster([], settings).missingSettings).toEqual([
      'applicableRegulation',
      'baseAirport',
    ]);
  });

  it.each([
    [true, 540],
    [false, 660],
  ])('with no regulation and isAirline %s limits a duty to %d min', (isAirline, maxDutyMin) => {
    expect(
      getLastDuty([createBaseDuty('1 08:00', '5:00')], createSettings(null, { isAirline }))
        .maxDutyMin,
    ).toBe(maxDutyMin);
  });

  it.each([
    ['BSB', 'atBase'],
    ['MAO', null],
  ])('with no base airport gives an interruption at %s the rejection %s', (code, rejection) => {
    const route = `GRU-${code} 07:00 08:00, ${code}-GRU 14:00 15:00`;
    const entry = createRouteDuty('1 06:00', route, createInterruption('1 09:00', '1 13:00'));

    expect(
      getLastDuty([entry], createSettings('law', { baseAirport: null })).interruption.rejection,
    ).toBe(rejection);
  });
});

describe('an airport of which little is known', () => {
  function createDutyTo(destination) {
    const entry = createBaseDuty('1 08:00', '5:00');
    return { ...entry, activities: [{ ...entry.activities[0], destination }] };
  }
  const createCustomAirport = (tz) => ({ ...AIRPORTS.BSB, country: undefined, custom: true, tz });

  it.each([
    ['America/Cuiaba', 30],
    ['America/Asuncion', 45],
  ])('with no country, in %s, has %d min of post-flight time', (timeZone, postFlightMin) => {
    expect(
      getLastDuty([createDutyTo(createCustomAirport(timeZone))], createSettings('B')).postFlightMin,
    ).toBe(postFlightMin);
  });

  it("as a placeholder in the base's zone raises no finding", () => {
    const entry = createDutyTo(createPlaceholderAirport('America/Sao_Paulo'));

    expect(checkRoster([entry], createSettings('B')).findings).toEqual([]);
  });

  it('in a zone that the device lacks leaves the duty without a cut-off, and says so', () => {
    expect(
      checkRoster([createDutyTo(createCustomAirport('Mars/Gale'))], createSettings('B')),
    ).toMatchObject({
      duties: [{ latestCutoffUtc: null }],
      findings: [{ ruleCode: 'regulationNotApplicable', variant: 'unknownTimeZone' }],
    });
  });
});
