import type { FigureRow } from '@/components/results/FigureRows';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import type { Calculation, CalculationOf } from '@/models/calculationRecord';
import { getDisplayTimeZone, getDutyEndTimeZone } from '@/models/calculationTimes';
import type { Rbac117Input } from '@/models/dutyInput';
import type { AppSettings } from '@/models/settings';

/** A label and its value. A line without a value does not apply to the record. */
type Line = readonly [label: string, value: string | false | undefined];

/** Returns what was entered, and the settings that were in force, for a read-only record. */
export function createInputRows(
  calculation: Exclude<Calculation, CalculationOf<'flight'>>,
  timeDisplay: AppSettings['timeDisplay'],
  todayEpochDay: number,
): FigureRow[] {
  const formatInstant = (utc: string, timeZone = getDisplayTimeZone(calculation)): string =>
    createClockDisplay(timeZone, utc, timeDisplay, todayEpochDay).formatDateTime(utc);
  const { kind, inputs, settings } = calculation;
  if (kind === 'rest') {
    return toRows([
      [CREW_REST_STRINGS.takeoff, formatInstant(inputs.takeoffUtc)],
      [LABELS.crewType, LABELS.crewTypes[inputs.crewType]],
      [CREW_REST_STRINGS.crewCount, String(inputs.crewCount)],
      [CREW_REST_STRINGS.restGroupSize, String(inputs.restGroupSize)],
      [CREW_REST_STRINGS.isDutyAbove16Hours, formatFlag(inputs.isDutyAbove16Hours ?? false)],
    ]);
  }

  const regulation = calculation.outputs.minimumRest?.regulation;
  const lastCutoffUtc = kind === 'split' || kind === 'duty' ? inputs.lastCutoffUtc : undefined;
  const hasProfile = kind === 'taxi' || kind === 'split';
  return toRows([
    [LABELS.report, formatInstant(inputs.reportUtc)],
    [LABELS.breakStart, kind === 'split' && formatInstant(inputs.breakStartUtc)],
    [LABELS.breakEnd, kind === 'split' && formatInstant(inputs.breakEndUtc)],
    [
      LABELS.finalCutoff,
      lastCutoffUtc && formatInstant(lastCutoffUtc, getDutyEndTimeZone(calculation)),
    ],
    [LABELS.serviceType, kind === 'split' && LABELS.serviceTypes[inputs.serviceType]],
    [LABELS.crewType, kind !== 'split' && kind !== 'duty' && LABELS.crewTypes[inputs.crewType]],
    [LABELS.legCount, (kind === 'rbac117' || kind === 'appE') && String(inputs.legCount)],
    ...(kind === 'rbac117' ? createAppendixLines(inputs) : []),
    [LABELS.isLongDuty, kind === 'appE' && formatFlag(inputs.isLongDuty)],
    [LABELS.usesLocalWocl, kind === 'appE' && formatFlag(inputs.usesLocalWocl)],
    [LABELS.international, formatFlag(inputs.international)],
    [LABELS.zonesCrossed, Boolean(inputs.zonesCrossed) && String(inputs.zonesCrossed)],
    [
      SETTINGS_STRINGS.ruleProfile,
      hasProfile && SETTINGS_STRINGS.ruleProfiles[settings.ruleProfile],
    ],
    [SETTINGS_STRINGS.applicableRegulation, regulation && SETTINGS_STRINGS.regulations[regulation]],
    [SETTINGS_STRINGS.baseTimeZone, getTimeZoneLabel(settings.baseTimeZone)],
    [
      SETTINGS_STRINGS.aircraftCategory,
      SETTINGS_STRINGS.aircraftCategories[settings.aircraftCategory],
    ],
  ]);
}

function createAppendixLines(inputs: Rbac117Input): Line[] {
  const { appendix, crewType, pilotCount = 1 } = inputs;
  const hasRestFacility = appendix === 'B' && crewType !== 'single';
  return [
    [LABELS.acclimatised, appendix === 'B' && formatFlag(inputs.acclimatised)],
    [LABELS.acclimatisationZone, appendix === 'B' && getTimeZoneLabel(inputs.timeZone)],
    [LABELS.crewRole, hasRestFacility && LABELS.crewRoles[inputs.crewRole]],
    [LABELS.restClass, hasRestFacility && LABELS.restClasses[inputs.restClass]],
    [LABELS.pilotCount, appendix === 'D' && crewType === 'single' && String(pilotCount)],
  ];
}

function formatFlag(isOn: boolean): string {
  return isOn ? COMMON_STRINGS.yes : COMMON_STRINGS.no;
}

function toRows(lines: readonly Line[]): FigureRow[] {
  return lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
