import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import { appendixSchema, type Rbac117Input } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';

type Choices = FormChoices['rbac117'];

/**
 * The operator's appendix is one fact, so this form and applicableRegulation follow each other.
 * They stay apart for a duplicated record, and for a user whose regulation is the law or E.
 */
export function useRbac117Choices(draft?: Rbac117Input): [Choices, UpdateChoices<Choices>] {
  const { applicableRegulation } = useSettings();
  const updateSettings = useUpdateSettings();
  const settingAppendix = appendixSchema.options.find(
    (appendix) => appendix === applicableRegulation,
  );
  const isLinkedToSetting =
    !draft && (applicableRegulation === null || settingAppendix !== undefined);
  const [choices, updateChoices] = useRememberedChoices('rbac117', draft);

  function updateLinkedChoices(changes: Partial<Choices>): void {
    updateChoices(changes);
    if (changes.appendix) void updateSettings({ applicableRegulation: changes.appendix });
  }

  return isLinkedToSetting
    ? [{ ...choices, appendix: settingAppendix ?? choices.appendix }, updateLinkedChoices]
    : [choices, updateChoices];
}
