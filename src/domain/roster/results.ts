import type { CitationId } from '@/constants/citations';
import type { CHECK_STRINGS } from '@/constants/strings/rosterChecks';
import type { LimitPeriod } from '@/domain/rules/cumulativeLimits';
import type { Acclimatisation } from '@/models/dutyInput';
import type {
  ConditionCode,
  DutySegment,
  InterruptionRejection,
  LimitStep,
  RestPart,
} from '@/models/dutyOutput';
import type { Regulation } from '@/models/settings';

export type RuleCode = keyof typeof CHECK_STRINGS;

/** A warning depends on something that the roster cannot know. */
export type Severity = 'violation' | 'warning';

/** One rule applied to one entry. An entry has at most one check of each `ruleCode`. */
export interface RosterCheck {
  entryId: string;
  entryStartUtc: string;
  ruleCode: RuleCode;
  /** Null when the check passed. */
  severity: Severity | null;
  /** Null for an overlap and for the member's own agreement. */
  citationId: CitationId | null;
  /** The unit of `figure`, `limit` and `excess`. A `clockTime` is a minute of day. */
  unit: 'minutes' | 'count' | 'clockTime';
  bound: 'max' | 'min';
  figure: number;
  limit: number;
  /** How far `figure` is on the wrong side of `limit`. Negative where there is a margin. */
  excess: number;
  /** The instant that would remove the finding: an earliest report, or a latest cut-off. */
  fixUtc: string | null;
  /** The zone in which to show `fixUtc`. */
  timeZone: string;
  /** Selects a wording where a rule has several. */
  variant?: string;
  /** Of a cumulative limit: the period with the least margin. */
  period?: LimitPeriod;
}

export interface Finding extends RosterCheck {
  severity: Severity;
}

export interface InterruptionResult {
  rejection: InterruptionRejection | null;
  /** The minutes that the duty gains, after every cap. */
  additionMin: number;
  accommodation: 'restRoom' | 'privateRoom';
  citationId: CitationId;
}

/** What the commander may add. It is never part of `latestCutoffUtc`. */
export interface ExtensionResult {
  dutyMin: number;
  flightMin: number;
  latestCutoffUtc: string;
  citationId: CitationId;
}

/** A duty's part in the count of madrugadas. Both counts include it. */
export interface EarlyMorningResult {
  /** On the body clock. */
  epochDay: number;
  runLength: number;
  countIn168Hours: number;
}

export interface DutyResult {
  entryId: string;
  /** The rule set of this duty's length, limits and rest. */
  regulation: Regulation;
  /** Earlier than the report after a long delay. */
  startUtc: string;
  endUtc: string;
  /** True for a tracked duty with no cut-off yet, which is taken to use its whole limit. */
  isEndAssumed: boolean;
  startTimeZone: string;
  endTimeZone: string;
  endsAtBase: boolean;
  postFlightMin: number;
  /** From start to end, with night time converted where the rule set does so. */
  lengthMin: number;
  /** The figure that `maxDutyMin` limits: the length less what an interruption adds. */
  countedMin: number;
  maxDutyMin: number | null;
  /** How the limit was reached. Here an interruption's addition is part of the limit. */
  limitSteps: LimitStep[];
  flightMin: number;
  maxFlightMin: number | null;
  operatedLegCount: number;
  latestCutoffUtc: string | null;
  noCutoffReason: 'noLegs' | 'regulationNotApplicable' | null;
  /** False when even the last leg's off-block is too late. Do not show the cut-off then. */
  lastLegFits: boolean;
  /** Clock minutes from the last on-block to `latestCutoffUtc`. Null when either is unknown. */
  marginMin: number | null;
  /** Of a duty tracked under the operator profile. `latestCutoffUtc` is never later than this. */
  operatorCutoffUtc: string | null;
  extension: ExtensionResult | null;
  interruption: InterruptionResult | null;
  /** At the duty's start. Null where the rule set does not use it. */
  acclimatisation: Acclimatisation | null;
  earlyMorning: EarlyMorningResult | null;
  conditionCodes: ConditionCode[];
  segments: DutySegment[];
  /** The sum of `restParts`. */
  restMin: number;
  restParts: RestPart[];
  earliestNextReportUtc: string;
}

export interface StandbyResult {
  entryId: string;
  isCalled: boolean;
  /** A called standby ends at the report at the latest. */
  endUtc: string;
  earliestNextReportUtc: string;
}

export interface RosterResult {
  /** The profile's regulation, or the strict one that stands in until it is chosen. */
  regulation: Regulation;
  /** The settings that were unset and took a strict default. Screens ask for them. */
  missingSettings: ('applicableRegulation' | 'baseAirport')[];
  /** In time order, as are the other lists. */
  duties: DutyResult[];
  standbys: StandbyResult[];
  /** Every rule that applied to an entry, passed or not. */
  checks: RosterCheck[];
  /** The checks that did not pass. */
  findings: Finding[];
}

/** What `describeCheck` returns. */
export interface CheckDescription {
  /** "Repouso anterior" */
  title: string;
  /** "6:15 de 12:00; faltam 5:45" */
  figureText: string;
  /** "Apresente-se a partir de 10:45 Brasília." Null when the check passed. */
  fixText: string | null;
  /** A condition or exemption that the roster cannot decide. */
  note: string | null;
}
