import fc from 'fast-check';
import { addMinutes, createDutyInput, toBaseUtc } from '@test/duty/dutyFixtures';
import { timeZoneArbitrary, zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import { toIso } from '@test/roster/reference/clock';
import { createRosterArbitrary } from '@test/roster/rosterArbitrary';
import { createSettings, getLastDuty } from '@test/roster/ruleFixtures';
import {
  calculateAirTaxiLimit,
  calculateAppendixELimit,
  calculateCrewDuty,
  calculateRbac117Limit,
  calculateSplitDuty,
} from '@/domain';
import { dutyEntrySchema } from '@/models/roster';
import { regulationSchema } from '@/models/settings';
import { toDutyEntry } from './toDutyEntry';

const CALCULATORS = {
  taxi: calculateAirTaxiLimit,
  rbac117: calculateRbac117Limit,
  appE: calculateAppendixELimit,
  split: calculateSplitDuty,
  duty: calculateCrewDuty,
};

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const minutesArbitrary = (min, max) => fc.integer({ min, max });

const choicesArbitrary = fc.record({
  appendix: fc.constantFrom('A', 'B', 'C', 'D'),
  crewType: fc.constantFrom('single', 'single', 'augmented', 'double'),
  crewRole: fc.constantFrom('flight', 'cabin'),
  restClass: fc.constantFrom(1, 2, 3),
  pilotCount: fc.constantFrom(1, 2),
  legCount: fc.integer({ min: 1, max: 5 }),
  international: fc.boolean(),
  acclimatised: fc.boolean(),
  acclimatisationTimeZone: optional(timeZoneArbitrary),
  cutoffTimeZone: optional(timeZoneArbitrary),
  zonesCrossed: optional(fc.integer({ min: 0, max: 12 })),
  isLongDuty: fc.boolean(),
  usesLocalWocl: fc.boolean(),
  isTrainingFlight: optional(fc.boolean()),
});

/** Returns a function that builds a query of `kind` for any report. */
function createQueryArbitrary(kind) {
  return fc
    .record({
      choices: choicesArbitrary,
      standbyMin: optional(minutesArbitrary(60, 480)),
      delayMin: optional(minutesArbitrary(1, 700)),
      workMin: minutesArbitrary(60, 300),
      breakMin: minutesArbitrary(181, 480),
    })
    .map(
      ({ choices, standbyMin, delayMin, workMin, breakMin }) =>
        (reportUtc, timeZone, settings) => {
          const originalReportUtc = delayMin && addMinutes(reportUtc, -delayMin);
          const calledUtc = originalReportUtc ?? reportUtc;
          const inputs = createDutyInput('00:00', {
            ...choices,
            reportUtc,
            timeZone,
            originalReportUtc,
            standby: standbyMin && {
              fromUtc: addMinutes(calledUtc, -standbyMin),
              toUtc: calledUtc,
            },
            ...(kind === 'split' && {
              breakStartUtc: addMinutes(reportUtc, workMin),
              breakEndUtc: addMinutes(reportUtc, workMin + breakMin),
            }),
            ...(kind === 'duty' && { lastCutoffUtc: addMinutes(reportUtc, workMin + breakMin) }),
          });
          return { kind, inputs, settings };
        },
    );
}

const settingsArbitrary = fc
  .record({
    applicableRegulation: fc.constantFrom(...regulationSchema.options),
    isAirline: fc.boolean(),
    hasAgreementAbove12Hours: fc.boolean(),
  })
  .map((profile) => createSettings(null, profile));

it.each(Object.keys(CALCULATORS))(
  'a roster of the stored %s entry alone agrees with its calculator',
  (kind) => {
    fc.assert(
      fc.property(
        createQueryArbitrary(kind),
        zonedInstantArbitrary,
        settingsArbitrary,
        (createQuery, report, settings) => {
          const query = createQuery(toIso(report.epochMin), report.timeZone, settings);
          const { value } = CALCULATORS[kind](query.inputs, settings);
          fc.pre(value !== undefined && value.latestCutoffUtc !== null);
          const storedEntry = dutyEntrySchema.parse(
            JSON.parse(JSON.stringify(toDutyEntry(query, 'e1'))),
          );

          expect(getLastDuty([storedEntry], settings)).toMatchObject({
            endUtc: value.dutyEndUtc,
            earliestNextReportUtc: value.minimumRest.earliestReportUtc,
            ...(kind !== 'duty' && {
              latestCutoffUtc: value.latestCutoffUtc,
              maxFlightMin: value.maxFlightMin,
            }),
          });
        },
      ),
      { numRuns: 100 },
    );
  },
);

it.each(['taxi', 'rbac117', 'appE', 'split'])(
  'no roster gives a tracked %s duty a later cut-off than its calculator',
  (kind) => {
    const rosterArbitrary = fc.oneof(...regulationSchema.options.map(createRosterArbitrary));
    const profileArbitrary = fc.record({
      ruleProfile: fc.constantFrom('statutory', 'operator'),
      operatorDutyLimitsMin: fc
        .constantFrom(480, 780)
        .map((single) => ({ single, augmented: 960, double: 1200 })),
    });
    fc.assert(
      fc.property(
        createQueryArbitrary(kind),
        rosterArbitrary,
        profileArbitrary,
        minutesArbitrary(720, 3000),
        (createQuery, roster, profile, restMin) => {
          const settings = { ...roster.settings, ...profile };
          const lastDuty = getLastDuty(roster.entries, settings);
          fc.pre(lastDuty !== undefined);
          const query = createQuery(
            addMinutes(lastDuty.endUtc, restMin),
            lastDuty.endTimeZone,
            settings,
          );
          const calculatorCutoffUtc = CALCULATORS[kind](query.inputs, settings).value
            ?.latestCutoffUtc;
          fc.pre(Boolean(calculatorCutoffUtc));

          const { latestCutoffUtc } = getLastDuty(
            [...roster.entries, toDutyEntry(query, 'tracked')],
            settings,
          );

          expect(Date.parse(latestCutoffUtc)).toBeLessThanOrEqual(Date.parse(calculatorCutoffUtc));
        },
      ),
      { numRuns: 100 },
    );
  },
);

it("gives a performed duty no regulation of its own, so that it follows the profile's", () => {
  const inputs = createDutyInput('08:00', { lastCutoffUtc: toBaseUtc('16:00') });

  expect(
    toDutyEntry({ kind: 'duty', inputs, settings: createSettings('B') }, 'e1'),
  ).not.toHaveProperty('regulation');
});
