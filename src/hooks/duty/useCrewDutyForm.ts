import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { calculateCrewDuty } from '@/domain/duty/calculateCrewDuty';
import { getRuleSet } from '@/domain/rules/ruleSets';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { CalculationOf } from '@/models/calculationRecord';
import type { CrewDutyDraft } from '@/models/routes/calculatorRoutes';
import { type DutyForm, useDutyForm } from './useDutyForm';

export interface CrewDutyForm extends DutyForm {
  cutoff: TimeFieldState;
  outcome: CalculatorOutcome<CalculationOf<'duty'>>;
}

export function useCrewDutyForm(draft?: CrewDutyDraft): CrewDutyForm {
  const settings = useSettings();
  const ruleSet = settings.applicableRegulation && getRuleSet(settings.applicableRegulation);
  const remembered = useRememberedChoices('duty', draft);
  const dutyForm = useDutyForm({ ruleSet, remembered, draft, isPerformed: true });
  const cutoff = useTimeField({
    timeZone: dutyForm.cutoffZone.entryTimeZone,
    initialUtc: draft?.lastCutoffUtc,
    start: dutyForm.report,
  });

  const form = { ...dutyForm, cutoff };
  const { input, roster } = form;
  if ('status' in input) return { ...form, outcome: input };
  if (!cutoff.utc) {
    const outcome = createPendingOutcome(cutoff.error, DUTY_FORM_STRINGS.lastCutoffPrompt);
    return { ...form, outcome };
  }

  const inputs = { ...input, lastCutoffUtc: cutoff.utc };
  // The duty's length needs no roster, so an unread one does not withhold it.
  const entries = roster.status === 'loaded' ? roster.entries : [];
  const result = calculateCrewDuty(inputs, settings, entries);
  if (!result.ok) {
    const error = DUTY_ERROR_STRINGS[result.errorCode];
    return { ...form, cutoff: { ...cutoff, error }, outcome: createInvalidOutcome(error) };
  }
  const outputs = result.value;
  return { ...form, outcome: createReadyOutcome({ kind: 'duty', inputs, outputs, settings }) };
}
