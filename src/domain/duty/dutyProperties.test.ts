import fc from 'fast-check';
import { AGREEMENT_SETTINGS, createDutyInput, getValue } from '@test/duty/dutyFixtures';
import { countReferenceDuty, isWithinTableE2 } from '@test/duty/referenceDuty';
import { timeZoneArbitrary, zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import { toIso, toMin } from '@test/roster/reference/clock';
import { crewDutyOutputSchema, dutyLimitSchema, splitDutyOutputSchema } from '@/models/dutyOutput';
import { calculateAirTaxiLimit } from './calculateAirTaxiLimit';
import { calculateAppendixELimit } from './calculateAppendixELimit';
import { calculateCrewDuty } from './calculateCrewDuty';
import { calculateRbac117Limit } from './calculateRbac117Limit';
import { calculateSplitDuty } from './calculateSplitDuty';

const dutyArbitrary = fc
  .record({
    report: zonedInstantArbitrary,
    otherTimeZone: fc.option(timeZoneArbitrary, { freq: 3 }),
    crewType: fc.constantFrom('single', 'augmented', 'double'),
    international: fc.boolean(),
    postFlightMin: fc.integer({ min: 30, max: 120 }),
  })
  .map(({ report, otherTimeZone, postFlightMin, ...crew }) => ({
    input: createDutyInput('00:00', {
      ...crew,
      reportUtc: toIso(report.epochMin),
      timeZone: report.timeZone,
    }),
    settings: {
      ...AGREEMENT_SETTINGS,
      baseTimeZone: otherTimeZone ?? report.timeZone,
      postFlightDomesticMin: postFlightMin,
    },
  }));

const splitArbitrary = fc
  .record({
    duty: dutyArbitrary,
    workMin: fc.integer({ min: 1, max: 600 }),
    breakMin: fc.integer({ min: 181, max: 599 }),
    ruleProfile: fc.constantFrom('statutory', 'operator'),
    breakCreditRatio: fc.integer({ min: 50, max: 100 }).map((percent) => percent / 100),
    nightStart: fc.constantFrom('18:00', '21:00', '00:30'),
  })
  .map(({ duty, workMin, breakMin, ...profile }) => {
    const breakStartMin = toMin(duty.input.reportUtc) + workMin;
    const input = {
      ...duty.input,
      breakStartUtc: toIso(breakStartMin),
      breakEndUtc: toIso(breakStartMin + breakMin),
    };
    return { input, settings: { ...duty.settings, ...profile } };
  });

function expectLastLawfulMinute(cutoffUtc, isLawful) {
  const cutoffMin = toMin(cutoffUtc);
  expect([isLawful(cutoffMin), isLawful(cutoffMin + 1)]).toEqual([true, false]);
}

it.each([
  ['air taxi', calculateAirTaxiLimit, undefined],
  ['Appendix A', calculateRbac117Limit, 'A'],
  ['Appendix D', calculateRbac117Limit, 'D'],
])('%s: each cut-off is the last minute within its limit', (_, calculate, appendix) => {
  fc.assert(
    fc.property(dutyArbitrary, ({ input, settings }) => {
      const limit = dutyLimitSchema.parse(getValue(calculate({ ...input, appendix }, settings)));
      const isWithin = (limitMin) => (cutoffMin) =>
        countReferenceDuty(input, settings, cutoffMin) <= limitMin;

      expectLastLawfulMinute(limit.latestCutoffUtc, isWithin(limit.maxDutyMin));
      expectLastLawfulMinute(limit.extension.latestCutoffUtc, isWithin(limit.maxDutyMin + 60));
    }),
  );
});

it('Appendix E: each cut-off is the last minute within Table E.2', () => {
  const switchesArbitrary = fc.record({ isLongDuty: fc.boolean(), usesLocalWocl: fc.boolean() });
  fc.assert(
    fc.property(dutyArbitrary, switchesArbitrary, (duty, switches) => {
      const input = { ...duty.input, ...switches, crewType: 'single' };
      const limit = dutyLimitSchema.parse(getValue(calculateAppendixELimit(input, duty.settings)));
      const isWithin = (extensionMin) => (cutoffMin) =>
        isWithinTableE2(input, duty.settings, cutoffMin, extensionMin);

      expectLastLawfulMinute(limit.latestCutoffUtc, isWithin(0));
      expectLastLawfulMinute(limit.extension.latestCutoffUtc, isWithin(60));
    }),
  );
});

it('split duty: latestCutoffUtc is the last minute within the limit, or null if none is', () => {
  fc.assert(
    fc.property(splitArbitrary, ({ input, settings }) => {
      const split = splitDutyOutputSchema.parse(getValue(calculateSplitDuty(input, settings)));
      const isLawful = (cutoffMin) =>
        countReferenceDuty(input, settings, cutoffMin) <= split.limitMin;

      if (split.latestCutoffUtc) expectLastLawfulMinute(split.latestCutoffUtc, isLawful);
      else expect(isLawful(toMin(input.breakEndUtc) + 1)).toBe(false);
    }),
  );
});

it('split duty: the segments are consecutive from the report to the end of the duty', () => {
  fc.assert(
    fc.property(splitArbitrary, ({ input, settings }) => {
      const { segments, dutyEndUtc } = getValue(calculateSplitDuty(input, settings));

      expect([...segments.map((segment) => segment.fromUtc), dutyEndUtc]).toEqual([
        input.reportUtc,
        ...segments.map((segment) => segment.toUtc),
      ]);
    }),
  );
});

it('operator profile: the earlier of the two cut-offs shown is within the law', () => {
  const limitArbitrary = fc.integer({ min: 480, max: 900 });
  fc.assert(
    fc.property(dutyArbitrary, limitArbitrary, ({ input, settings }, singleLimitMin) => {
      const limit = getValue(
        calculateAirTaxiLimit(
          { ...input, crewType: 'single' },
          {
            ...settings,
            ruleProfile: 'operator',
            operatorDutyLimitsMin: { single: singleLimitMin },
          },
        ),
      );
      const cutoffMin = toMin(limit.statutoryCutoffUtc ?? limit.latestCutoffUtc);

      expect(countReferenceDuty(input, settings, cutoffMin)).toBeLessThanOrEqual(660);
    }),
  );
});

it('crew duty: counted duty equals the reference for spans up to 48 h', () => {
  fc.assert(
    fc.property(
      dutyArbitrary,
      fc.integer({ min: 1, max: 2880 }),
      ({ input, settings }, spanMin) => {
        const cutoffMin = toMin(input.reportUtc) + spanMin;
        const result = calculateCrewDuty(
          { ...input, lastCutoffUtc: toIso(cutoffMin) },
          { ...settings, applicableRegulation: 'law' },
        );

        expect(crewDutyOutputSchema.parse(getValue(result)).countedDuty.totalDutyMin).toBe(
          countReferenceDuty(input, settings, cutoffMin),
        );
      },
    ),
  );
});
