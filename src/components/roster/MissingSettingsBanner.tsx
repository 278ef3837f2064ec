import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { RosterResult } from '@/domain/roster/results';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Asks for the profile while the checks run on strict defaults. */
export function MissingSettingsBanner({
  missingSettings: [missingSetting],
}: Pick<RosterResult, 'missingSettings'>): ReactElement | null {
  const navigation = useAppNavigation();
  if (!missingSetting) return null;
  return (
    <Banner
      tone="info"
      icon="account-cog-outline"
      message={STRINGS.missingSettings[missingSetting]}
    >
      <AppButton
        mode="text"
        color="onPrimaryContainer"
        label={STRINGS.profileAction}
        onPress={() => navigation.navigate('Profile')}
      />
    </Banner>
  );
}
