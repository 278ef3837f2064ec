import { useState } from 'react';
import type { FormChoices } from '@/models/formChoices';
import { useStores } from './appContext';

export type UpdateChoices<Choices> = (changes: Partial<Choices>) => void;

/**
 * Holds a form's choices. They start from the last use; a change shows at once and is stored for
 * the next. With a `draft` they start from it, and nothing is stored.
 */
export function useRememberedChoices<Form extends keyof FormChoices>(
  form: Form,
  draft?: Partial<FormChoices[Form]>,
): [FormChoices[Form], UpdateChoices<FormChoices[Form]>] {
  const { formChoices } = useStores();
  const [choices, setChoices] = useState(() => {
    const initialChoices = { ...formChoices.getState().value[form] };
    for (const key in initialChoices) initialChoices[key] = draft?.[key] ?? initialChoices[key];
    return initialChoices;
  });

  const updateChoices: UpdateChoices<FormChoices[Form]> = (changes) => {
    const nextChoices = { ...choices, ...changes };
    setChoices(nextChoices);
    if (!draft)
      void formChoices.getState().update((stored) => ({ ...stored, [form]: nextChoices }));
  };
  return [choices, updateChoices];
}
