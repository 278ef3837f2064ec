import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAdapters } from '@/hooks/appContext';
import { useShowNotice } from '@/hooks/useShowNotice';
import { appSettingsSchema, DEFAULT_SETTINGS } from '@/models/settings';
import { useUpdateSettings } from './useSettings';

/** The preferences. Every other setting is a fact about the member, which has no default. */
const DEFAULT_PREFERENCES = appSettingsSchema
  .pick({
    ruleProfile: true,
    postFlightDomesticMin: true,
    postFlightIntlMin: true,
    operatorDutyLimitsMin: true,
    nightStart: true,
    nightEnd: true,
    breakCreditRatio: true,
    breakMinMin: true,
    breakMaxMin: true,
    defaultSunType: true,
    defaultSpeedKt: true,
    decimalPlaces: true,
    timeDisplay: true,
    theme: true,
  })
  .parse(DEFAULT_SETTINGS);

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
    if (isConfirmed && (await updateSettings(DEFAULT_PREFERENCES)))
      showNotice({ message: SETTINGS_STRINGS.restored });
  };
}
