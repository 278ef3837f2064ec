import { useState } from 'react';
import { createDefaultChoices, type FormChoices } from '@/models/formChoices';
import { useStores } from './appContext';

export type UpdateChoices<Choices> = (changes: Partial<Choices>) => void;

/**
 * Holds a form's choices. Each starts from the user's last change of it, or else from its default,
 * which may be a setting. A change shows at once and is stored for the next use. With a `draft`
 * the choices start from it, and nothing is stored.
 */
export function useRememberedChoices<Form extends keyof FormChoices>(
  form: Form,
  draft?: Partial<FormChoices[Form]>,
): [FormChoices[Form], UpdateChoices<FormChoices[Form]>] {
  const { formChoices, settings } = useStores();
  const [choices, setChoices] = useState(() => {
    const initialChoices: FormChoices[Form] = {
      ...createDefaultChoices(settings.getState().value)[form],
      ...formChoices.getState().value[form],
    };
    for (const key in initialChoices) initialChoices[key] = draft?.[key] ?? initialChoices[key];
    return initialChoices;
  });

  const updateChoices: UpdateChoices<FormChoices[Form]> = (changes) => {
    setChoices((current) => ({ ...current, ...changes }));
    if (draft) return;
    void formChoices
      .getState()
      .update((stored) => ({ ...stored, [form]: { ...stored[form], ...changes } }));
  };
  return [choices, updateChoices];
}
