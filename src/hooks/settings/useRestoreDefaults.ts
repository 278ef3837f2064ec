import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAdapters } from '@/hooks/appContext';
import { useShowNotice } from '@/hooks/useShowNotice';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { useUpdateSettings } from './useSettings';

/** Restores every setting except the base, which is a fact about the user and has no default. */
export function useRestoreDefaults(): () => Promise<void> {
  const { confirm } = useAdapters();
  const updateSettings = useUpdateSettings();
  const showNotice = useShowNotice();
  return async () => {
    const isConfirmed = await confirm({
      title: SETTINGS_STRINGS.restoreTitle,
      message: SETTINGS_STRINGS.restoreMessage,
      confirmLabel: SETTINGS_STRINGS.restoreConfirm,
      isDestructive: true,
    });
    const { baseTimeZone, isBaseTimeZoneConfirmed, ...defaults } = DEFAULT_SETTINGS;
    if (isConfirmed && (await updateSettings(defaults)))
      showNotice({ message: SETTINGS_STRINGS.restored });
  };
}
