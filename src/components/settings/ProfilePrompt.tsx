import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Offers the profile's set-up until it is complete or the user skips it. */
export function ProfilePrompt(): ReactElement | null {
  const { isProfilePromptDismissed, applicableRegulation, baseAirport } = useSettings();
  const updateSettings = useUpdateSettings();
  const navigation = useAppNavigation();
  if (isProfilePromptDismissed || (applicableRegulation && baseAirport)) return null;
  return (
    <Banner tone="info" icon="account-cog-outline" message={PROFILE_STRINGS.prompt}>
      <AppButton
        mode="text"
        color="onPrimaryContainer"
        label={PROFILE_STRINGS.skip}
        onPress={() => updateSettings({ isProfilePromptDismissed: true })}
      />
      <AppButton
        mode="text"
        color="onPrimaryContainer"
        label={PROFILE_STRINGS.setUp}
        onPress={() => navigation.navigate('Profile')}
      />
    </Banner>
  );
}
