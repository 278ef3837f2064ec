import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { UTC_TIME_ZONE } from '@/constants/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { useSettingEditor } from './SettingControls';

/** On a result that depends on the contractual base, asks for it until the user has confirmed it. */
export function BaseZonePrompt(): ReactElement | null {
  const { baseTimeZone, isBaseTimeZoneConfirmed } = useSettings();
  const updateSettings = useUpdateSettings();
  const [editor, openEditor] = useSettingEditor('baseTimeZone');
  if (isBaseTimeZoneConfirmed) return null;

  // A phone set to UTC gives no suggestion to confirm.
  const hasSuggestion = baseTimeZone !== UTC_TIME_ZONE;
  const message = hasSuggestion
    ? SETTINGS_STRINGS.formatBaseQuestion(getTimeZoneLabel(baseTimeZone))
    : SETTINGS_STRINGS.baseUnknown;
  return (
    <Banner tone="info" icon="home-clock-outline" message={message}>
      <AppButton
        mode="text"
        color="onPrimaryContainer"
        label={hasSuggestion ? SETTINGS_STRINGS.changeBase : SETTINGS_STRINGS.chooseBase}
        onPress={openEditor}
      />
      {hasSuggestion && (
        <AppButton
          mode="text"
          color="onPrimaryContainer"
          label={SETTINGS_STRINGS.confirmBase}
          onPress={() => updateSettings({ isBaseTimeZoneConfirmed: true })}
        />
      )}
      {editor}
    </Banner>
  );
}
