import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { calculateAppendixELimit } from '@/domain/duty/calculateAppendixELimit';
import { APPENDIX_E } from '@/domain/rules/appendixE';
import { createPendingOutcome, createReadyOutcome } from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { AppendixEInput } from '@/models/dutyInput';
import { calculateLimitOutcome, describeLimitError, type LimitForm } from './dutyOutcome';
import { useDutyForm } from './useDutyForm';

export interface AppendixEForm extends LimitForm {
  operatorAuthorised: boolean;
  setOperatorAuthorised(operatorAuthorised: boolean): void;
  /** Whether the operator was confirmed in an earlier use, which needs no "Calcular". */
  isRepeatUse: boolean;
  /** True from "Calcular" on, while the operator stays confirmed. */
  isResultRevealed: boolean;
  revealResult(): void;
}

export function useAppendixEForm(draft?: AppendixEInput): AppendixEForm {
  const settings = useSettings();
  const remembered = useRememberedChoices('appE', draft);
  const [{ operatorAuthorised }, updateRemembered] = remembered;
  const [isRepeatUse] = useState(operatorAuthorised);
  const [hasPressedCalculate, setHasPressedCalculate] = useState(false);
  const isResultRevealed = operatorAuthorised && (isRepeatUse || hasPressedCalculate);
  const form = useDutyForm({ ruleSet: APPENDIX_E, remembered, draft });

  const outcome = calculateLimitOutcome(form, (input, entries) => {
    if (!isResultRevealed) return createPendingOutcome(null, DUTY_FORM_STRINGS.calculatePrompt);
    const { crewType, legCount } = form.choices;
    const { isLongDuty = false, usesLocalWocl = false } = input;
    const inputs = { ...input, crewType, legCount, isLongDuty, usesLocalWocl, operatorAuthorised };
    const result = calculateAppendixELimit(inputs, settings, entries);
    if (!result.ok) return describeLimitError(result.errorCode);
    return createReadyOutcome({ kind: 'appE', inputs, outputs: result.value, settings });
  });

  return {
    ...form,
    outcome: operatorAuthorised
      ? outcome
      : createPendingOutcome(null, DUTY_ERROR_STRINGS.operatorNotAuthorised),
    operatorAuthorised,
    setOperatorAuthorised: (value) => updateRemembered({ operatorAuthorised: value }),
    isRepeatUse,
    isResultRevealed,
    revealResult: () => setHasPressedCalculate(true),
  };
}
