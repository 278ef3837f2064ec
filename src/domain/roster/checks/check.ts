import type { Ledger } from '@/domain/roster/ledger';
import type { RosterCheck, Severity } from '@/domain/roster/results';
import type { RosterItem } from '@/domain/roster/rosterItem';
import type { EpochMin } from '@/domain/time/instant';
import type { AppSettings } from '@/models/settings';

export interface CheckContext {
  settings: AppSettings;
  ledger: Ledger;
}

export interface CheckOutcome extends Omit<
  RosterCheck,
  'entryId' | 'entryStartUtc' | 'fixUtc' | 'timeZone'
> {
  fixMin?: EpochMin;
  /** Defaults to the zone in which the entry starts. */
  timeZone?: string;
}

/** Returns null where the rule says nothing about `item`. */
export type CheckRule = (item: RosterItem, context: CheckContext) => CheckOutcome | null;

type Comparison = Omit<CheckOutcome, 'bound' | 'excess' | 'severity'> & {
  /** Makes a failure a warning instead of a violation. */
  isWarning?: boolean;
};

export function compareToMax(comparison: Comparison): CheckOutcome {
  return createOutcome(comparison, 'max', comparison.figure - comparison.limit);
}

export function compareToMin(comparison: Comparison): CheckOutcome {
  return createOutcome(comparison, 'min', comparison.limit - comparison.figure);
}

const SEVERITY_RANKS: (Severity | null)[] = [null, 'warning', 'violation'];

/** Returns the most severe of `outcomes`, and among those the one with the least margin. */
export function selectWorst(outcomes: readonly CheckOutcome[]): CheckOutcome | null {
  const getRank = ({ severity }: CheckOutcome): number => SEVERITY_RANKS.indexOf(severity);
  const isWorse = (a: CheckOutcome, b: CheckOutcome): boolean =>
    (getRank(a) - getRank(b) || a.excess - b.excess) > 0;
  return outcomes.reduce<CheckOutcome | null>(
    (worst, outcome) => (!worst || isWorse(outcome, worst) ? outcome : worst),
    null,
  );
}

function createOutcome(
  comparison: Comparison,
  bound: CheckOutcome['bound'],
  excess: number,
): CheckOutcome {
  const { ruleCode, citationId, unit, figure, limit, variant, period, fixMin, timeZone } =
    comparison;
  const failure = comparison.isWarning ? 'warning' : 'violation';
  const severity = excess > 0 ? failure : null;
  return {
    ruleCode,
    severity,
    citationId,
    unit,
    bound,
    figure,
    limit,
    excess,
    variant,
    period,
    fixMin,
    timeZone,
  };
}
