import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { Appendix, Rbac117Input } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';

export interface Rbac117ChoiceState {
  choices: FormChoices['rbac117'];
  updateChoices: UpdateChoices<FormChoices['rbac117']>;
  /** Takes the answer to the first-use question. */
  selectOperatorAppendix(appendix: Appendix): void;
}

export function useRbac117Choices(draft?: Rbac117Input): Rbac117ChoiceState {
  const { applicableRegulation } = useSettings();
  const updateSettings = useUpdateSettings();
  const [choices, updateChoices] = useRememberedChoices('rbac117', draft);
  return {
    choices,
    updateChoices,
    selectOperatorAppendix(appendix) {
      updateChoices({ appendix });
      // The same answer serves rest and totals, unless the user has chosen for those already.
      if (!applicableRegulation) void updateSettings({ applicableRegulation: appendix });
    },
  };
}
