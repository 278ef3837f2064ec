import type { ReactElement } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Summarizes the profile and opens it. */
export function ProfileRow(): ReactElement {
  const { crewRole, baseAirport, applicableRegulation, aircraftCategory } = useSettings();
  const navigation = useAppNavigation();
  const summary = [
    PROFILE_STRINGS.crewRoles[crewRole],
    baseAirport?.icao,
    applicableRegulation && SETTINGS_STRINGS.regulations[applicableRegulation],
    SETTINGS_STRINGS.aircraftCategories[aircraftCategory],
  ].filter(Boolean);
  return (
    <ListRow
      hasChevron
      title={PROFILE_STRINGS.title}
      description={
        baseAirport || applicableRegulation ? summary.join(' · ') : PROFILE_STRINGS.notSetUp
      }
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
