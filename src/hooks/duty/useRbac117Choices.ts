import { useState } from 'react';
import { useSettings } from '@/hooks/settings/useSettings';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import { type Appendix, appendixSchema, type Rbac117Input } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';

type Choices = FormChoices['rbac117'];

/**
 * The appendix starts from the profile's, and another one lasts only for this use. The form
 * remembers an appendix only for a profile that has none.
 */
export function useRbac117Choices(draft?: Rbac117Input): [Choices, UpdateChoices<Choices>] {
  const { applicableRegulation } = useSettings();
  const profileAppendix = appendixSchema.safeParse(applicableRegulation).data;
  const [choices, updateChoices] = useRememberedChoices('rbac117', draft);
  const [selectedAppendix, setSelectedAppendix] = useState<Appendix | undefined>(draft?.appendix);

  function updateChoicesAndAppendix(changes: Partial<Choices>): void {
    updateChoices(changes);
    if (changes.appendix) setSelectedAppendix(changes.appendix);
  }

  const appendix = selectedAppendix ?? profileAppendix ?? choices.appendix;
  return [{ ...choices, appendix }, updateChoicesAndAppendix];
}
