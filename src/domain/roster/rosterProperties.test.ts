import fc from 'fast-check';
import { addMinutes } from '@test/duty/dutyFixtures';
import { CAREER_SETTINGS, generateCareer } from '@test/roster/generateCareer';
import { createRosterArbitrary } from '@test/roster/rosterArbitrary';
import { toMarchUtc } from '@test/roster/ruleFixtures';
import { regulationSchema } from '@/models/settings';
import { checkRoster } from './checkRoster';
import { createDutyChecker } from './createDutyChecker';

const RUNS = { numRuns: 60 };
const rosterArbitrary = fc.oneof(...regulationSchema.options.map(createRosterArbitrary));

/** Returns `entry` with its last operated leg, or else its last leg, ending the duty at `endUtc`. */
function endDutyAt(entry, endUtc, regulation) {
  const legs = entry.activities.filter(({ kind }) => kind === 'leg');
  const leg =
    (regulation === 'E' && legs.filter(({ isPositioning }) => !isPositioning).at(-1)) ||
    legs.at(-1);
  const earlierActivities = entry.activities.slice(0, entry.activities.indexOf(leg));
  return {
    ...entry,
    releaseUtc: undefined,
    activities: [...earlierActivities, { ...leg, endUtc }],
  };
}

it('gives the same result for any order of the entries', () => {
  const shuffledArbitrary = rosterArbitrary.chain((roster) =>
    fc.tuple(
      fc.constant(roster),
      fc.shuffledSubarray(roster.entries, { minLength: roster.entries.length }),
    ),
  );
  fc.assert(
    fc.property(shuffledArbitrary, ([{ entries, settings }, shuffledEntries]) => {
      expect(checkRoster(shuffledEntries, settings)).toEqual(checkRoster(entries, settings));
    }),
    RUNS,
  );
});

it("reads no date in the device's zone", () => {
  const localGetters = [
    'getTimezoneOffset',
    'getFullYear',
    'getMonth',
    'getDate',
    'getDay',
    'getHours',
  ];
  const spies = localGetters.map((getterName) => jest.spyOn(Date.prototype, getterName));

  for (const { entries, settings } of fc.sample(rosterArbitrary, RUNS))
    checkRoster(entries, settings);
  const callCounts = spies.map((spy) => spy.mock.calls.length);
  jest.restoreAllMocks();

  expect(callCounts).toEqual(localGetters.map(() => 0));
});

it('keeps an on-block at latestCutoffUtc within the limit, and one a minute later beyond it', () => {
  expect.hasAssertions();
  fc.assert(
    fc.property(rosterArbitrary, ({ entries, settings }) => {
      const duties = checkRoster(entries, settings).duties.filter(
        (duty) => duty.latestCutoffUtc && duty.lastLegFits,
      );
      for (const { entryId, latestCutoffUtc, regulation, conditionCodes } of duties) {
        const entry = entries.find(({ id }) => id === entryId);
        const checkDuty = createDutyChecker(entries, entryId, settings);
        const [atCutoff, later] = [0, 1].map((lateMin) =>
          checkDuty(endDutyAt(entry, addMinutes(latestCutoffUtc, lateMin), regulation)),
        );
        const isExceeded = ({ duty }) => duty.countedMin > duty.maxDutyMin;
        // Under Appendix E, passing the standard row can make the duty a long one, with its own row.
        const becomesLong =
          !conditionCodes.includes('longDuty') && later.duty.conditionCodes.includes('longDuty');

        expect([isExceeded(atCutoff), isExceeded(later) || becomesLong]).toEqual([false, true]);
      }
    }),
    RUNS,
  );
});

it('gives an unchanged duty the same result through createDutyChecker', () => {
  fc.assert(
    fc.property(rosterArbitrary, ({ entries, settings }) => {
      const { duties, checks } = checkRoster(entries, settings);
      const checkedDuties = entries
        .filter(({ kind }) => kind === 'duty')
        .map((entry) => createDutyChecker(entries, entry.id, settings)(entry));

      expect(checkedDuties).toEqual(
        duties.map((duty) => ({
          duty,
          checks: checks.filter(({ entryId }) => entryId === duty.entryId),
        })),
      );
    }),
    RUNS,
  );
});

it.each(regulationSchema.options)(
  'under %s gives a month the same results with fromUtc',
  (applicableRegulation) => {
    const settings = { ...CAREER_SETTINGS, applicableRegulation };
    const entries = generateCareer(1.1);
    const fromUtc = toMarchUtc('1 00:00');
    const selectMonth = ({ duties, checks }) => ({
      duties: duties.filter(({ startUtc }) => startUtc >= fromUtc),
      checks: checks.filter(({ entryStartUtc }) => entryStartUtc >= fromUtc),
    });

    expect(selectMonth(checkRoster(entries, settings, { fromUtc }))).toEqual(
      selectMonth(checkRoster(entries, settings)),
    );
  },
);
