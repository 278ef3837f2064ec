import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { UTC_TIME_ZONE } from '@/constants/time';
import { calculateCrewDuty } from '@/domain/duty/calculateCrewDuty';
import { toEpochMin } from '@/domain/time/instant';
import { countZonesBetween, isKnownTimeZone } from '@/domain/time/zone';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { type EntryZone, useEntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { CalculationOf } from '@/models/calculationRecord';
import type { CrewDutyInput } from '@/models/dutyInput';
import type { CrewDutyDraft } from '@/models/routes/calculatorRoutes';
import type { Regulation } from '@/models/settings';

/** The inputs that change only the minimum rest. */
export type RestChoices = Required<
  Pick<CrewDutyInput, 'zonesCrossed' | 'crewType' | 'acclimatised' | 'isLongDuty' | 'usesLocalWocl'>
>;

export interface CrewDutyForm {
  regulation: Regulation | null;
  zone: EntryZone;
  cutoffZone: EntryZone;
  report: TimeFieldState;
  cutoff: TimeFieldState;
  international: boolean;
  setInternational(international: boolean): void;
  restChoices: RestChoices;
  updateRestChoices: UpdateChoices<RestChoices>;
  outcome: CalculatorOutcome<CalculationOf<'duty'>>;
}

export function useCrewDutyForm(draft?: CrewDutyDraft): CrewDutyForm {
  const settings = useSettings();
  const regulation = settings.applicableRegulation;
  const [rbac117Choices] = useRememberedChoices('rbac117');
  const [{ international }, updateChoices] = useRememberedChoices('duty', draft);
  const [restOverrides, setRestOverrides] = useState<Partial<RestChoices>>({
    ...draft,
    zonesCrossed: undefined,
  });
  const zone = useEntryZone(draft?.timeZone);
  const cutoffZone = useCutoffZone(zone, draft?.cutoffTimeZone);
  const report = useTimeField({
    timeZone: zone.entryTimeZone,
    initialUtc: draft?.reportUtc,
  });
  const cutoff = useTimeField({
    timeZone: cutoffZone.entryTimeZone,
    initialUtc: draft?.lastCutoffUtc,
    start: report,
  });

  const zonesBetweenFields = report.utc
    ? countZonesBetween(toEpochMin(report.utc), zone.localTimeZone, cutoffZone.localTimeZone)
    : 0;
  const restChoices: RestChoices = {
    zonesCrossed:
      restOverrides.zonesCrossed ?? Math.max(draft?.zonesCrossed ?? 0, zonesBetweenFields),
    crewType: restOverrides.crewType ?? 'single',
    acclimatised: restOverrides.acclimatised ?? rbac117Choices.acclimatised,
    isLongDuty: restOverrides.isLongDuty ?? false,
    usesLocalWocl: restOverrides.usesLocalWocl ?? false,
  };
  const form = {
    regulation,
    zone,
    cutoffZone,
    report,
    cutoff,
    international,
    setInternational: (value: boolean) => updateChoices({ international: value }),
    restChoices,
    updateRestChoices: (changes: Partial<RestChoices>) =>
      setRestOverrides({ ...restOverrides, ...changes }),
  };
  if (!report.utc) {
    return { ...form, outcome: createPendingOutcome(report.error, DUTY_FORM_STRINGS.reportPrompt) };
  }
  if (!cutoff.utc) {
    return {
      ...form,
      outcome: createPendingOutcome(cutoff.error, DUTY_FORM_STRINGS.lastCutoffPrompt),
    };
  }

  const inputs: CrewDutyInput = {
    ...restChoices,
    international,
    reportUtc: report.utc,
    lastCutoffUtc: cutoff.utc,
    timeZone: zone.localTimeZone,
    cutoffTimeZone:
      cutoffZone.localTimeZone === zone.localTimeZone ? undefined : cutoffZone.localTimeZone,
  };
  const result = calculateCrewDuty(inputs, settings);
  if (!result.ok) {
    const error = DUTY_ERROR_STRINGS[result.errorCode];
    return { ...form, cutoff: { ...cutoff, error }, outcome: createInvalidOutcome(error) };
  }
  const outputs = result.value;
  return { ...form, outcome: createReadyOutcome({ kind: 'duty', inputs, outputs, settings }) };
}

/** The cut-off follows the report's zone until the user gives it one of its own. */
function useCutoffZone(reportZone: EntryZone, initialTimeZone?: string): EntryZone {
  const [ownLocalZone, setOwnLocalZone] = useState(
    initialTimeZone && isKnownTimeZone(initialTimeZone) ? initialTimeZone : undefined,
  );
  const [ownIsUtc, setOwnIsUtc] = useState<boolean>();
  const localTimeZone = ownLocalZone ?? reportZone.localTimeZone;
  const isUtc = ownIsUtc ?? reportZone.entryTimeZone === UTC_TIME_ZONE;
  return {
    localTimeZone,
    entryTimeZone: isUtc ? UTC_TIME_ZONE : localTimeZone,
    selectEntryZone(timeZone) {
      setOwnIsUtc(timeZone === UTC_TIME_ZONE);
      if (timeZone !== UTC_TIME_ZONE) setOwnLocalZone(timeZone);
    },
    selectLocalZone: setOwnLocalZone,
  };
}
