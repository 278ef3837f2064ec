import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { type SettingsChanges, useUpdateSettings } from './useSettings';

/** For a screen that saves several settings at once. Returns the function that saves and leaves. */
export function useSettingsForm(hasChanges: boolean): (changes: SettingsChanges) => Promise<void> {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const allowLeave = useConfirmLeave(hasChanges);
  return async function saveAndLeave(changes) {
    if (!(await updateSettings(changes))) return;
    allowLeave();
    // The user may have left during a slow write.
    if (navigation.isFocused()) navigation.goBack();
  };
}
