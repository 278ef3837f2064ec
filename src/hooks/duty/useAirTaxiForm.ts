import { calculateAirTaxiLimit } from '@/domain/duty/calculateAirTaxiLimit';
import { getAirTaxiRuleSet } from '@/domain/rules/ruleSets';
import { createReadyOutcome } from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { AirTaxiInput } from '@/models/dutyInput';
import { calculateLimitOutcome, describeLimitError, type LimitForm } from './dutyOutcome';
import { useDutyForm } from './useDutyForm';

export function useAirTaxiForm(draft?: AirTaxiInput): LimitForm {
  const settings = useSettings();
  const remembered = useRememberedChoices('taxi', draft);
  const form = useDutyForm({ ruleSet: getAirTaxiRuleSet(settings), remembered, draft });
  const outcome = calculateLimitOutcome(form, (input, entries) => {
    const inputs = { ...input, crewType: form.choices.crewType };
    const result = calculateAirTaxiLimit(inputs, settings, entries);
    if (!result.ok) return describeLimitError(result.errorCode);
    return createReadyOutcome({ kind: 'taxi', inputs, outputs: result.value, settings });
  });
  return { ...form, outcome };
}
