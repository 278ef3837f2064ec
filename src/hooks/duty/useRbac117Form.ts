import { useState } from 'react';
import { calculateRbac117Limit } from '@/domain/duty/calculateRbac117Limit';
import { getRuleSet } from '@/domain/rules/ruleSets';
import { createReadyOutcome } from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import { type Appendix, appendixSchema, type Rbac117Input } from '@/models/dutyInput';
import { calculateLimitOutcome, describeLimitError, type LimitForm } from './dutyOutcome';
import { useDutyForm } from './useDutyForm';

/**
 * The appendix starts from the profile's, and another one lasts only for this use. The remembered
 * one applies to a profile without an appendix. Null until the user has chosen.
 */
export function useAppendix(draft?: Rbac117Input): [Appendix | null, (appendix: Appendix) => void] {
  const profileAppendix = appendixSchema.safeParse(useSettings().applicableRegulation).data;
  const [remembered, updateRemembered] = useRememberedChoices('rbac117', draft);
  const [selectedAppendix, setSelectedAppendix] = useState(draft?.appendix);

  function selectAppendix(appendix: Appendix): void {
    setSelectedAppendix(appendix);
    updateRemembered({ appendix });
  }

  return [selectedAppendix ?? profileAppendix ?? remembered.appendix, selectAppendix];
}

export function useRbac117Form(appendix: Appendix, draft?: Rbac117Input): LimitForm {
  const settings = useSettings();
  const remembered = useRememberedChoices('rbac117', draft);
  const form = useDutyForm({ ruleSet: getRuleSet(appendix), remembered, draft });
  const outcome = calculateLimitOutcome(form, (input, entries) => {
    const { crewType, legCount, crewRole, restClass } = form.choices;
    const { acclimatised = true } = input;
    const inputs = { ...input, appendix, crewType, legCount, crewRole, restClass, acclimatised };
    const result = calculateRbac117Limit(inputs, settings, entries);
    if (!result.ok) return describeLimitError(result.errorCode);
    return createReadyOutcome({ kind: 'rbac117', inputs, outputs: result.value, settings });
  });
  return { ...form, outcome };
}
