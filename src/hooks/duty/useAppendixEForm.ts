import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { calculateAppendixELimit } from '@/domain/duty/calculateAppendixELimit';
import { createPendingOutcome } from '@/hooks/calculatorOutcome';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { AppendixEInput } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';
import { isInternational, type LimitForm, useLimitForm } from './useLimitForm';

export interface AppendixEForm extends LimitForm {
  choices: FormChoices['appE'];
  updateChoices: UpdateChoices<FormChoices['appE']>;
  isLongDuty: boolean;
  setIsLongDuty(isLongDuty: boolean): void;
  usesLocalWocl: boolean;
  setUsesLocalWocl(usesLocalWocl: boolean): void;
  /** True from "Calcular" on, while the operator stays confirmed. */
  isResultRevealed: boolean;
  revealResult(): void;
}

export function useAppendixEForm(draft?: AppendixEInput): AppendixEForm {
  const [choices, updateChoices] = useRememberedChoices('appE', draft);
  const [isLongDuty, setIsLongDuty] = useState(draft?.isLongDuty ?? false);
  const [usesLocalWocl, setUsesLocalWocl] = useState(draft?.usesLocalWocl ?? false);
  const [hasPressedCalculate, setHasPressedCalculate] = useState(draft !== undefined);
  const form = useLimitForm({
    kind: 'appE',
    draft,
    createInput: (reportInput) => ({
      ...reportInput,
      ...choices,
      international: isInternational(choices),
      isLongDuty: isLongDuty && choices.crewType === 'single',
      usesLocalWocl,
    }),
    calculate: calculateAppendixELimit,
  });

  function getOutcome(): LimitForm['outcome'] {
    if (!choices.operatorAuthorised) {
      return createPendingOutcome(null, DUTY_ERROR_STRINGS.operatorNotAuthorised);
    }
    const isWithheld = form.outcome.status === 'ready' && !hasPressedCalculate;
    return isWithheld
      ? createPendingOutcome(null, DUTY_FORM_STRINGS.calculatePrompt)
      : form.outcome;
  }

  return {
    ...form,
    outcome: getOutcome(),
    choices,
    updateChoices,
    isLongDuty,
    setIsLongDuty,
    usesLocalWocl,
    setUsesLocalWocl,
    isResultRevealed: hasPressedCalculate && choices.operatorAuthorised,
    revealResult: () => setHasPressedCalculate(true),
  };
}
