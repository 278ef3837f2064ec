import type { CheckedDuty, DutyChecker } from '@/domain/roster/createDutyChecker';
import { getCutoffMin, isOpenDuty } from '@/domain/roster/entries';
import type { RosterCheck, RuleCode } from '@/domain/roster/results';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { DutyEntry } from '@/models/roster';
import { endDuty } from './dutyChanges';

export interface LimitVerdict extends CheckedDuty {
  /** The first limit that the candidate breaks, or null. */
  brokenLimit: RosterCheck | null;
}

export type LimitChecker = (candidate: DutyEntry) => LimitVerdict;

const CUMULATIVE_RULE_CODES: readonly RuleCode[] = ['cumulativeFlightTime', 'cumulativeWork'];

export const LIMIT_RULE_CODES: readonly RuleCode[] = [
  'dutyLimit',
  'flightTimeLimit',
  'landingLimit',
  ...CUMULATIVE_RULE_CODES,
];

/** Rules that a later end can break. Each is a limit while ending the duty now would keep it. */
const AVOIDABLE_RULE_CODES: readonly RuleCode[] = [
  'consecutiveEarlyMornings',
  'earlyMorningsIn168Hours',
  'weeklyDayOff',
  'daysAwayFromBase',
];

/** Returns a checker of candidates for `duty` against every limit that their timing can break. */
export function createLimitChecker(
  duty: DutyEntry,
  nowMin: EpochMin,
  checkDuty: DutyChecker,
): LimitChecker {
  const unavoidableCodes = listViolations(checkDuty(endDuty(duty, nowMin, 0))).map(
    (check) => check.ruleCode,
  );
  const limitCodes = [
    ...LIMIT_RULE_CODES,
    ...AVOIDABLE_RULE_CODES.filter((ruleCode) => !unavoidableCodes.includes(ruleCode)),
  ];
  return (candidate) => {
    const checkedDuty = checkDuty(closeAtLastLeg(candidate));
    const violation = listViolations(checkedDuty).find(({ ruleCode }) =>
      limitCodes.includes(ruleCode),
    );
    return { ...checkedDuty, brokenLimit: violation ?? findOperatorLimit(candidate, checkedDuty) };
  };
}

/** Whether `check` is a cumulative limit that may be broken, by what the roster cannot know. */
export function isCumulativeWarning({ ruleCode, severity }: RosterCheck): boolean {
  return severity === 'warning' && CUMULATIVE_RULE_CODES.includes(ruleCode);
}

/** Ends an open duty with its last leg. Otherwise it would be taken to use its whole limit. */
export function closeAtLastLeg(duty: DutyEntry): DutyEntry {
  const cutoffMin = getCutoffMin(duty);
  return isOpenDuty(duty) && cutoffMin !== null ? setCutoff(duty, cutoffMin) : duty;
}

export function setCutoff(duty: DutyEntry, cutoffMin: EpochMin): DutyEntry {
  if (!duty.summary) return duty;
  return { ...duty, summary: { ...duty.summary, cutoffUtc: toUtcIso(cutoffMin) } };
}

function listViolations({ checks }: CheckedDuty): RosterCheck[] {
  return checks.filter((check) => check.severity === 'violation');
}

/** No finding depends on the operator profile, but its limit may be stricter than the law's. */
function findOperatorLimit(
  candidate: DutyEntry,
  { duty, checks }: CheckedDuty,
): RosterCheck | null {
  const cutoffMin = getCutoffMin(candidate);
  if (!duty.operatorCutoffUtc || cutoffMin === null) return null;
  const limitUtc = candidate.isExtended ? duty.extension?.latestCutoffUtc : duty.operatorCutoffUtc;
  if (!limitUtc || cutoffMin <= toEpochMin(limitUtc)) return null;
  return checks.find(({ ruleCode }) => ruleCode === 'dutyLimit') ?? null;
}
