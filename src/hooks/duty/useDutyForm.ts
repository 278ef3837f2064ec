import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { isFarFromBase } from '@/domain/duty/toDutyEntry';
import {
  hasInput,
  requiresInternational,
  type RuleInput,
  type RuleSet,
} from '@/domain/rules/ruleSet';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { isKnownTimeZone } from '@/domain/time/zone';
import { createPendingOutcome, type PendingOutcome } from '@/hooks/calculatorOutcome';
import { type RosterView, useRosterForMonth } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import { getDifferingTimeZone, useDependentZone } from '@/hooks/time/useDependentZone';
import { type EntryZone, useEntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { DutyInput } from '@/models/dutyInput';
import { type AcclimatisationState, useAcclimatisation } from './useAcclimatisation';
import { type DutyChoices, type RememberedDutyChoices, useDutyChoices } from './useDutyChoices';
import { type PrecedingTimes, usePrecedingTimes } from './usePrecedingTimes';

/** The state that the five duty calculators share. */
export interface DutyForm {
  /** Null for a performed duty until the profile has a regulation. */
  ruleSet: RuleSet | null;
  usesInput(name: RuleInput): boolean;
  choices: DutyChoices;
  updateChoices: UpdateChoices<DutyChoices>;
  /** Lei 13.475, art. 17: a double crew flies international only. */
  isInternationalLocked: boolean;
  isFarFromBase: boolean;
  zone: EntryZone;
  cutoffZone: EntryZone;
  report: TimeFieldState;
  preceding: PrecedingTimes;
  acclimatisation: AcclimatisationState;
  roster: RosterView;
  /** Holds only what the rule set uses, so that no hidden field changes a figure. */
  input: DutyInput | PendingOutcome;
}

export interface DutyFormProps {
  form: DutyForm;
}

interface DutyFormOptions {
  ruleSet: RuleSet | null;
  remembered: RememberedDutyChoices;
  /** A performed duty lies in the past, and takes its acclimatisation from the roster. */
  isPerformed?: boolean;
  draft?: DutyInput;
}

export function useDutyForm(options: DutyFormOptions): DutyForm {
  const { ruleSet, isPerformed = false, draft } = options;
  const settings = useSettings();
  const [choices, updateChoices] = useDutyChoices(options.remembered, draft);
  const usesInput = (name: RuleInput): boolean =>
    ruleSet !== null && hasInput(ruleSet, name, choices.crewType);

  const zone = useEntryZone(draft?.timeZone);
  const cutoffZone = useDependentZone(zone, draft?.cutoffTimeZone);
  const timeZone = zone.localTimeZone;
  const report = useTimeField({
    timeZone: zone.entryTimeZone,
    initialUtc: draft?.reportUtc,
    occurrence: isPerformed ? 'past' : 'nearest',
  });
  const reportUtc = report.utc;
  const isFar =
    reportUtc !== null &&
    isKnownTimeZone(settings.baseTimeZone) &&
    isFarFromBase({ reportUtc, timeZone }, settings);
  const preceding = usePrecedingTimes(report, usesInput, draft);
  const acclimatisation = useAcclimatisation({
    report,
    localTimeZone: timeZone,
    needsAnswer: isFar && ruleSet?.bodyClock === 'acclimatisation' && !isPerformed,
    draft,
  });
  const roster = useRosterForMonth(getMonthOfDay(report.epochDay));
  const isInternationalLocked =
    ruleSet !== null && requiresInternational(ruleSet, choices.crewType);

  function getUsedChoice<Name extends RuleInput & keyof DutyChoices>(
    name: Name,
  ): DutyChoices[Name] | undefined {
    return usesInput(name) ? choices[name] : undefined;
  }

  function getInput(): DutyForm['input'] {
    if (!reportUtc) return createPendingOutcome(report.error, DUTY_FORM_STRINGS.reportPrompt);
    const pendingOutcome = acclimatisation.pendingOutcome ?? preceding.pendingOutcome;
    if (pendingOutcome) return pendingOutcome;
    return {
      reportUtc,
      timeZone,
      cutoffTimeZone: getDifferingTimeZone(cutoffZone, zone),
      crewType: choices.crewType,
      international: choices.international || isInternationalLocked,
      legCount: getUsedChoice('legCount'),
      crewRole: getUsedChoice('crewRole'),
      restClass: getUsedChoice('restClass'),
      pilotCount: getUsedChoice('pilotCount'),
      isLongDuty: getUsedChoice('isLongDuty'),
      usesLocalWocl: getUsedChoice('usesLocalWocl'),
      isTrainingFlight: getUsedChoice('isTrainingFlight'),
      zonesCrossed: getUsedChoice('zonesCrossed'),
      endsTripAtBase: getUsedChoice('endsTripAtBase'),
      ...(usesInput('acclimatisation') && acclimatisation.input),
      ...preceding.input,
    };
  }

  return {
    ruleSet,
    usesInput,
    choices,
    updateChoices,
    isInternationalLocked,
    isFarFromBase: isFar,
    zone,
    cutoffZone,
    report,
    preceding,
    acclimatisation,
    roster,
    input: getInput(),
  };
}
