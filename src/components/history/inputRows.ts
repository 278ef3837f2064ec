import type { FigureRow } from '@/components/results/FigureRows';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { getInputAcclimatisation, getQueryRegulation } from '@/domain/duty/toDutyEntry';
import { getAppliedRules } from '@/domain/rules/appliedRules';
import { hasInput, type RuleInput } from '@/domain/rules/ruleSet';
import { getRuleSet } from '@/domain/rules/ruleSets';
import { getRuleLabel } from '@/domain/rules/ruleTexts';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import type { CalculationOf, DutyCalculation } from '@/models/calculationRecord';
import { getFinalCutoffUtc } from '@/models/calculationTimes';
import type { AppSettings } from '@/models/settings';

/** A label and its value. A line without a value does not apply to the record. */
type Line = readonly [label: string, value: string | false | null | undefined];
type FormatInstant = (utc: string | undefined, timeZone?: string) => string | undefined;
type UsesInput = (name: RuleInput) => boolean;

/** Returns every input and setting that the figures of a read-only record depend on. */
export function createInputRows(
  calculation: DutyCalculation | CalculationOf<'rest'>,
  timeDisplay: AppSettings['timeDisplay'],
  todayEpochDay: number,
): FigureRow[] {
  const formatInstant: FormatInstant = (utc, timeZone = calculation.inputs.timeZone) =>
    utc && createClockDisplay(timeZone, utc, timeDisplay, todayEpochDay).formatDateTime(utc);
  if (calculation.kind === 'rest') return toRows(listCrewRestLines(calculation, formatInstant));

  const regulation = getQueryRegulation(calculation);
  const { crewType = 'single' } = calculation.inputs;
  const usesInput: UsesInput = (name) =>
    regulation !== null && hasInput(getRuleSet(regulation), name, crewType);
  return toRows([
    ...listTimeLines(calculation, formatInstant),
    ...listChoiceLines(calculation, usesInput),
    ...(usesInput('acclimatisation') ? listAcclimatisationLines(calculation, formatInstant) : []),
    ...listSettingLines(calculation, usesInput),
  ]);
}

function listCrewRestLines(
  { inputs }: CalculationOf<'rest'>,
  formatInstant: FormatInstant,
): Line[] {
  return [
    [CREW_REST_STRINGS.takeoff, formatInstant(inputs.takeoffUtc)],
    [LABELS.crewType, LABELS.crewTypes[inputs.crewType]],
    [CREW_REST_STRINGS.crewCount, String(inputs.crewCount)],
    [CREW_REST_STRINGS.restGroupSize, String(inputs.restGroupSize)],
    [getRuleLabel('isDutyAbove16Hours'), formatFlag(inputs.isDutyAbove16Hours)],
  ];
}

function listTimeLines(calculation: DutyCalculation, formatInstant: FormatInstant): Line[] {
  const { standby, reserveStartUtc, originalReportUtc, reportUtc, cutoffTimeZone } =
    calculation.inputs;
  const split = calculation.kind === 'split' ? calculation.inputs : undefined;
  const cutoffUtc = getFinalCutoffUtc(calculation);
  return [
    [LABELS.standbyStart, formatInstant(standby?.fromUtc)],
    [LABELS.standbyEnd, formatInstant(standby?.toUtc)],
    [LABELS.reserveStart, formatInstant(reserveStartUtc)],
    [LABELS.originalReport, formatInstant(originalReportUtc)],
    [LABELS.report, formatInstant(reportUtc)],
    [LABELS.breakStart, formatInstant(split?.breakStartUtc, split?.breakTimeZone)],
    [LABELS.breakEnd, formatInstant(split?.breakEndUtc, split?.breakTimeZone)],
    [LABELS.finalCutoff, formatInstant(cutoffUtc, cutoffTimeZone)],
    [LABELS.destinationTitle, cutoffTimeZone && getTimeZoneLabel(cutoffTimeZone)],
    [LABELS.serviceType, split && LABELS.serviceTypes[split.serviceType]],
  ];
}

function listChoiceLines({ kind, inputs }: DutyCalculation, usesInput: UsesInput): Line[] {
  const {
    crewType,
    legCount,
    crewRole,
    restClass,
    pilotCount = 1,
    zonesCrossed,
    endsTripAtBase,
  } = inputs;
  return [
    [LABELS.crewType, crewType && LABELS.crewTypes[crewType]],
    [LABELS.legCount, (usesInput('legCount') || kind === 'appE') && legCount?.toString()],
    [
      PROFILE_STRINGS.crewRole,
      usesInput('crewRole') && crewRole && PROFILE_STRINGS.crewRoles[crewRole],
    ],
    [LABELS.restClass, usesInput('restClass') && restClass && LABELS.restClasses[restClass]],
    [LABELS.pilotCount, usesInput('pilotCount') && String(pilotCount)],
    [LABELS.isLongDuty, usesInput('isLongDuty') && formatFlag(inputs.isLongDuty)],
    [getRuleLabel('usesLocalWocl'), usesInput('usesLocalWocl') && formatFlag(inputs.usesLocalWocl)],
    [LABELS.isTrainingFlight, inputs.isTrainingFlight && COMMON_STRINGS.yes],
    [LABELS.international, formatFlag(inputs.international)],
    [LABELS.zonesCrossed, Boolean(zonesCrossed) && String(zonesCrossed)],
    [LABELS.endsTripAtBase, endsTripAtBase !== undefined && formatFlag(endsTripAtBase)],
  ];
}

function listAcclimatisationLines(
  { inputs, outputs, settings }: DutyCalculation,
  formatInstant: FormatInstant,
): Line[] {
  const { isKnown, timeZone } =
    outputs.acclimatisation ?? getInputAcclimatisation(inputs, settings);
  return [
    [LABELS.tripStart, formatInstant(inputs.trip?.startUtc, settings.baseTimeZone)],
    [LABELS.tripRest, inputs.trip && formatDuration(inputs.trip.restMin)],
    [LABELS.acclimatised, formatFlag(isKnown)],
    [LABELS.acclimatisationZone, getTimeZoneLabel(timeZone)],
  ];
}

function listSettingLines(calculation: DutyCalculation, usesInput: UsesInput): Line[] {
  const { kind, settings, outputs } = calculation;
  const { usesOperatorLimits } = getAppliedRules(calculation);
  const regulation = outputs.minimumRest?.regulation;
  const hasLimit = kind !== 'duty';
  const asksForAgreement =
    hasLimit && usesInput('agreement') && calculation.outputs.limitSteps !== undefined;
  const { operations } = PROFILE_STRINGS;
  const dependsOnOperation =
    (kind === 'split' || calculation.inputs.isTrainingFlight) && usesInput('isTrainingFlight');
  return [
    [SETTINGS_STRINGS.ruleProfile, usesOperatorLimits && SETTINGS_STRINGS.ruleProfiles.operator],
    [
      SETTINGS_STRINGS.groups.operatorNight,
      usesOperatorLimits && kind === 'split' && `${settings.nightStart}–${settings.nightEnd}`,
    ],
    [SETTINGS_STRINGS.applicableRegulation, regulation && SETTINGS_STRINGS.regulations[regulation]],
    [
      PROFILE_STRINGS.operation,
      dependsOnOperation && (settings.isAirline ? operations.airline : operations.other),
    ],
    [LABELS.agreement, asksForAgreement && formatFlag(settings.hasAgreementAbove12Hours)],
    [SETTINGS_STRINGS.baseTimeZone, getTimeZoneLabel(settings.baseTimeZone)],
    [
      SETTINGS_STRINGS.aircraftCategory,
      SETTINGS_STRINGS.aircraftCategories[settings.aircraftCategory],
    ],
  ];
}

function formatFlag(isOn: boolean | null | undefined): string {
  return isOn ? COMMON_STRINGS.yes : COMMON_STRINGS.no;
}

function toRows(lines: readonly Line[]): FigureRow[] {
  return lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
