import { createAcclimatisedState, reportInZone } from '@/domain/roster/acclimatisation';
import { createPlaceholderAirport } from '@/domain/roster/airports';
import { FAR_ZONE_COUNT } from '@/domain/rules/figures';
import { hasInput, type RuleSet } from '@/domain/rules/ruleSet';
import { getRegulationOrLaw, getRuleSet } from '@/domain/rules/ruleSets';
import { toEpochMin } from '@/domain/time/instant';
import { countZonesBetween } from '@/domain/time/zone';
import type { CalculationOf } from '@/models/calculationRecord';
import type { Acclimatisation, DutyInput, SplitDutyInput } from '@/models/dutyInput';
import type { Activity, DutyEntry, DutySummary } from '@/models/roster';
import type { AppSettings, Regulation } from '@/models/settings';

/** A split duty has a leg on each side of its interruption. */
const SPLIT_DUTY_LEG_COUNT = 2;

export type DutyCalculationKind = 'rbac117' | 'appE' | 'taxi' | 'split' | 'duty';

/** A duty calculation before its outputs. */
export type DutyQuery = {
  [Kind in DutyCalculationKind]: Pick<CalculationOf<Kind>, 'kind' | 'inputs' | 'settings'>;
}[DutyCalculationKind];

type AnyDutyInput = DutyInput & Partial<SplitDutyInput>;

/** Null for Crew Duty until the user has chosen a regulation. */
export function getQueryRegulation(query: DutyQuery): Regulation | null {
  switch (query.kind) {
    case 'rbac117':
      return query.inputs.appendix;
    case 'appE':
      return 'E';
    case 'taxi':
      return 'law';
    case 'split':
      return getRegulationOrLaw(query.settings);
    case 'duty':
      return query.settings.applicableRegulation;
  }
}

/**
 * Returns the roster entry of a calculation, with every input that decided its cut-off. Without a
 * final cut-off it is an open duty that keeps the calculator's rule set. A performed duty is a
 * fact, so it follows the profile's.
 */
export function toDutyEntry(query: DutyQuery, id: string): DutyEntry {
  const { kind, settings } = query;
  const input: AnyDutyInput = query.inputs;
  const regulation = getQueryRegulation(query);
  const { breakStartUtc, breakEndUtc, reserveStartUtc } = input;
  const ruleSet = getRuleSet(regulation ?? getRegulationOrLaw(settings));
  const hasRuleProfile = kind !== 'duty' && hasInput(ruleSet, 'ruleProfile', 'single');
  return omitUndefined({
    kind: 'duty',
    id,
    reportUtc: reserveStartUtc ?? input.reportUtc,
    crewType: kind === 'split' ? 'single' : (input.crewType ?? 'single'),
    activities: listActivities(input),
    summary: createSummary(input, ruleSet, settings),
    interruption:
      breakStartUtc && breakEndUtc ? { fromUtc: breakStartUtc, toUtc: breakEndUtc } : undefined,
    originalReportUtc: input.originalReportUtc,
    restClass: input.restClass,
    pilotCount: input.pilotCount,
    isLongDuty: input.isLongDuty || undefined,
    isTrainingFlight: input.isTrainingFlight || undefined,
    regulation: input.lastCutoffUtc ? undefined : (regulation ?? undefined),
    ruleProfile: hasRuleProfile ? settings.ruleProfile : undefined,
  });
}

/** The default of `endsTripAtBase`. Zones crossed to no stated destination take the longer rest. */
export function assumesTripEndAtBase(
  input: Pick<DutyInput, 'reportUtc' | 'timeZone' | 'cutoffTimeZone' | 'zonesCrossed'>,
  settings: AppSettings,
): boolean {
  const { reportUtc, timeZone, cutoffTimeZone, zonesCrossed = 0 } = input;
  if (!cutoffTimeZone && zonesCrossed >= FAR_ZONE_COUNT) return true;
  return (
    countZonesBetween(toEpochMin(reportUtc), cutoffTimeZone ?? timeZone, settings.baseTimeZone) ===
    0
  );
}

/** Whether the report is too far from the base to assume a state of acclimatisation without `trip`. */
export function isFarFromBase(
  input: Pick<DutyInput, 'reportUtc' | 'timeZone'>,
  settings: AppSettings,
): boolean {
  return (
    countZonesBetween(toEpochMin(input.reportUtc), input.timeZone, settings.baseTimeZone) >=
    FAR_ZONE_COUNT
  );
}

/** RBAC 117, 117.5: works the state out from `trip`, or takes it as stated. */
export function getInputAcclimatisation(input: DutyInput, settings: AppSettings): Acclimatisation {
  const { trip, acclimatised = true, acclimatisationTimeZone } = input;
  if (!trip) {
    const defaultTimeZone = acclimatised ? input.timeZone : settings.baseTimeZone;
    return { timeZone: acclimatisationTimeZone ?? defaultTimeZone, isKnown: acclimatised };
  }
  const departure = createAcclimatisedState(
    acclimatisationTimeZone ?? settings.baseTimeZone,
    toEpochMin(trip.startUtc),
  );
  const { timeZone, isKnown } = reportInZone(
    departure,
    input.timeZone,
    toEpochMin(input.reportUtc),
    trip.restMin,
  );
  return { timeZone, isKnown };
}

function listActivities({ reserveStartUtc, reportUtc, timeZone }: DutyInput): Activity[] {
  if (!reserveStartUtc) return [];
  const airport = createPlaceholderAirport(timeZone);
  return [{ kind: 'reserve', startUtc: reserveStartUtc, endUtc: reportUtc, airport }];
}

function createSummary(input: AnyDutyInput, ruleSet: RuleSet, settings: AppSettings): DutySummary {
  const crewType = input.crewType ?? 'single';
  const acclimatisation = getInputAcclimatisation(input, settings);
  // For a performed duty the form's defaults state nothing, and the roster derives the state.
  const isOpen = !input.lastCutoffUtc;
  const isLocalState = acclimatisation.isKnown && acclimatisation.timeZone === input.timeZone;
  const statesAcclimatisation =
    hasInput(ruleSet, 'acclimatisation', crewType) && (isOpen || !isLocalState);
  const statesWocl =
    hasInput(ruleSet, 'usesLocalWocl', crewType) && (isOpen || input.usesLocalWocl);
  const crossesZones = (input.zonesCrossed ?? 0) >= FAR_ZONE_COUNT;
  return omitUndefined({
    timeZone: input.timeZone,
    cutoffUtc: input.lastCutoffUtc,
    cutoffTimeZone: input.cutoffTimeZone,
    interruptionTimeZone: input.breakTimeZone,
    isInternational: input.international,
    legCount: input.legCount ?? (input.breakStartUtc ? SPLIT_DUTY_LEG_COUNT : undefined),
    crewRole: input.crewRole,
    acclimatisation: statesAcclimatisation ? acclimatisation : undefined,
    tripStartUtc: statesAcclimatisation && !isLocalState ? input.trip?.startUtc : undefined,
    usesLocalWocl: statesWocl ? (input.usesLocalWocl ?? false) : undefined,
    zonesCrossed: input.zonesCrossed || undefined,
    endsAtBase:
      input.endsTripAtBase ?? (crossesZones ? assumesTripEndAtBase(input, settings) : undefined),
    standbyMin: getStandbyMin(input),
  });
}

/** A called standby ends at the report, or at the original one, at the latest. */
function getStandbyMin({
  standby,
  originalReportUtc,
  reserveStartUtc,
  reportUtc,
}: DutyInput): number | undefined {
  if (!standby) return undefined;
  const endMin = Math.min(
    toEpochMin(standby.toUtc),
    toEpochMin(reserveStartUtc ?? originalReportUtc ?? reportUtc),
  );
  return Math.max(0, endMin - toEpochMin(standby.fromUtc));
}

/** Keeps an entry equal to its stored form. */
function omitUndefined<Value extends object>(value: Value): Value {
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== undefined),
  ) as Value;
}
