import { calculateAirTaxiLimit } from '@/domain/duty/calculateAirTaxiLimit';
import { useSettings } from '@/hooks/settings/useSettings';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { AirTaxiInput } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';
import { isInternational, type LimitForm, useLimitForm } from './useLimitForm';

export interface AirTaxiForm extends LimitForm {
  choices: FormChoices['taxi'];
  updateChoices: UpdateChoices<FormChoices['taxi']>;
  /** Under the operator profile a domestic double crew is a warning instead. */
  enforcesArticle17: boolean;
}

export function useAirTaxiForm(draft?: AirTaxiInput): AirTaxiForm {
  const [choices, updateChoices] = useRememberedChoices('taxi', draft);
  const enforcesArticle17 = useSettings().ruleProfile === 'statutory';
  const international = enforcesArticle17 ? isInternational(choices) : choices.international;
  const form = useLimitForm({
    kind: 'taxi',
    draft,
    createInput: (reportInput) => ({ ...reportInput, ...choices, international }),
    calculate: calculateAirTaxiLimit,
  });
  return { ...form, choices, updateChoices, enforcesArticle17 };
}
