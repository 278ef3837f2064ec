import fc from 'fast-check';
import { createRosterArbitrary } from '@test/roster/rosterArbitrary';
import { checkRoster } from '@/domain/roster/checkRoster';
import { createDutyChecker } from '@/domain/roster/createDutyChecker';
import { getEntryStartMin, listLegs } from '@/domain/roster/entries';
import { regulationSchema } from '@/models/settings';
import { listDepartureWindows } from './departureWindows';
import { startInterruption } from './dutyChanges';
import { getEarliestOffBlockMin } from './dutyProgress';
import { recordOffBlock } from './legChanges';
import { createLimitChecker, LIMIT_RULE_CODES } from './limitChecker';
import { moveOffBlock } from './moveLeg';
import { planDeparture } from './planDeparture';
import { getEndMin } from './spans';

const MINUTES_PER_DAY = 1440;

/** A random roster, one of its legs, and the minute at which the member starts waiting for it. */
function createSituationArbitrary(regulation) {
  return fc
    .tuple(createRosterArbitrary(regulation), fc.nat(), fc.boolean())
    .map(([{ entries, settings }, legNumber, isInterrupted]) => {
      const choices = entries.flatMap((entry) =>
        entry.kind === 'duty' ? listLegs(entry).map((leg) => ({ entry, leg })) : [],
      );
      if (choices.length === 0) return null;
      const { entry, leg } = choices[legNumber % choices.length];
      const legIndex = entry.activities.indexOf(leg);
      const nowMin =
        legIndex > 0 ? getEndMin(entry.activities[legIndex - 1]) : getEntryStartMin(entry);
      const plannedDuty = { ...entry, isExtended: false };
      const duty = isInterrupted ? startInterruption(plannedDuty, nowMin, 30) : plannedDuty;
      const checkLimits = createLimitChecker(
        duty,
        nowMin,
        createDutyChecker(entries, duty.id, settings),
      );
      return { entries, settings, duty, legIndex, nowMin, checkLimits };
    })
    .filter((situation) => situation !== null);
}

/** Checks the whole roster, as the Escala tab would after "Saí agora" at `offBlockMin`. */
function listViolatedRules({ entries, settings, duty, legIndex, nowMin }, offBlockMin: number) {
  const delayedDuty = moveOffBlock(duty, legIndex, offBlockMin, nowMin);
  const departedDuty = recordOffBlock(delayedDuty, legIndex, offBlockMin);
  const changedEntries = entries.map((entry) => (entry.id === duty.id ? departedDuty : entry));
  return checkRoster(changedEntries, settings, { fromUtc: duty.reportUtc })
    .findings.filter(({ entryId, severity }) => entryId === duty.id && severity === 'violation')
    .map(({ ruleCode }) => ruleCode);
}

describe.each(regulationSchema.options)('under %s', (regulation) => {
  it('leaving at the latest off-block breaks no limit, and a minute later does', () => {
    const property = fc.property(createSituationArbitrary(regulation), (situation) => {
      const { duty, legIndex, nowMin, checkLimits } = situation;
      const { option } = planDeparture(duty, legIndex, nowMin, checkLimits);
      fc.pre(Boolean(option?.bindingLimit));
      const { ruleCode } = option.bindingLimit;

      const rulesOnTime = listViolatedRules(situation, option.latestMin);
      const rulesWhenLate = listViolatedRules(situation, option.latestMin + 1);

      expect({
        limitsOnTime: rulesOnTime.filter((code) => [...LIMIT_RULE_CODES, ruleCode].includes(code)),
        rulesWhenLate,
      }).toEqual({ limitsOnTime: [], rulesWhenLate: expect.arrayContaining([ruleCode]) });
    });

    fc.assert(property, { numRuns: 25 });
  });

  it('no minute of a departure window breaks a limit', () => {
    const property = fc.property(createSituationArbitrary(regulation), (situation) => {
      const { duty, legIndex, nowMin, checkLimits } = situation;
      const firstMin = getEarliestOffBlockMin(duty, legIndex, nowMin);
      const windows = listDepartureWindows(duty, legIndex, nowMin, checkLimits);
      fc.pre(windows.length > 0);

      const brokenMinutes = Array.from({ length: MINUTES_PER_DAY }, (_, index) => firstMin + index)
        .filter((minute) =>
          windows.some(
            ({ earliestMin, latestMin }) => minute >= (earliestMin ?? 0) && minute <= latestMin,
          ),
        )
        .filter((minute) => checkLimits(moveOffBlock(duty, legIndex, minute, nowMin)).brokenLimit);

      expect(brokenMinutes).toEqual([]);
    });

    fc.assert(property, { numRuns: 3 });
  });
});
