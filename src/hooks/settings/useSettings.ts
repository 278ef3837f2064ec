import { useStore } from 'zustand';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { getRuleLabel } from '@/domain/rules/ruleTexts';
import { useAdapters, useStores } from '@/hooks/appContext';
import { removeOverriddenChoices } from '@/models/formChoices';
import { type AppSettings, STATUTORY_POST_FLIGHT_INTL_MIN } from '@/models/settings';

/** `baseTimeZone` changes only with `baseAirport`, so that the two cannot disagree. */
export type SettingsChanges = Partial<Omit<AppSettings, 'baseTimeZone'>>;

/** Resolves to false when the user declined a confirmation or the write failed. */
export type UpdateSettings = (changes: SettingsChanges) => Promise<boolean>;

export function useSettings(): AppSettings {
  return useStore(useStores().settings, (state) => state.value);
}

export function useUpdateSettings(): UpdateSettings {
  const { confirm } = useAdapters();
  const stores = useStores();
  return async (changes) => {
    const needsSgrf = (changes.postFlightIntlMin ?? Infinity) < STATUTORY_POST_FLIGHT_INTL_MIN;
    const { sgrfTitle: title, sgrfConfirm: confirmLabel } = SETTINGS_STRINGS;
    const message = getRuleLabel('sgrfMessage');
    if (needsSgrf && !(await confirm({ title, message, confirmLabel }))) return false;
    const baseZone = changes.baseAirport && {
      baseTimeZone: changes.baseAirport.tz,
      isBaseTimeZoneConfirmed: true,
    };
    const isStored = await stores.settings
      .getState()
      .update((settings) => ({ ...settings, ...changes, ...baseZone }));
    if (!isStored) return false;
    const { value: choices, update: updateChoices } = stores.formChoices.getState();
    if (removeOverriddenChoices(choices, changes) === choices) return true;
    return updateChoices((stored) => removeOverriddenChoices(stored, changes));
  };
}
