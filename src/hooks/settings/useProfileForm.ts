import { useState } from 'react';
import { listRegulations } from '@/domain/rules/profileRules';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { AppSettings } from '@/models/settings';
import { useSettings } from './useSettings';
import { useSettingsForm } from './useSettingsForm';

export type Profile = Pick<
  AppSettings,
  | 'crewRole'
  | 'baseAirport'
  | 'isAirline'
  | 'applicableRegulation'
  | 'aircraftCategory'
  | 'hasAgreementAbove12Hours'
>;

export interface ProfileForm {
  profile: Profile;
  updateProfile: UpdateChoices<Profile>;
  /** Also clears a regulation that this kind of operator cannot follow. */
  setIsAirline(isAirline: boolean): void;
  saveProfile(): Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const settings = useSettings();
  const [initialProfile] = useState(() => getProfile(settings));
  const [profile, setProfile] = useState(initialProfile);
  const hasChanges = JSON.stringify(profile) !== JSON.stringify(initialProfile);
  const saveAndLeave = useSettingsForm(hasChanges);

  function setIsAirline(isAirline: boolean): void {
    const applicableRegulation =
      listRegulations(isAirline).find((option) => option === profile.applicableRegulation) ?? null;
    setProfile({ ...profile, isAirline, applicableRegulation });
  }

  return {
    profile,
    updateProfile: (changes) => setProfile({ ...profile, ...changes }),
    setIsAirline,
    saveProfile: () => saveAndLeave({ ...profile, isProfilePromptDismissed: true }),
  };
}

/** A regulation that only one kind of operator can follow decides `isAirline`. */
function getProfile(settings: AppSettings): Profile {
  const { crewRole, baseAirport, applicableRegulation, aircraftCategory, isAirline } = settings;
  const isConsistent =
    applicableRegulation === null || listRegulations(isAirline).includes(applicableRegulation);
  return {
    crewRole,
    baseAirport,
    isAirline: isConsistent ? isAirline : !isAirline,
    applicableRegulation,
    aircraftCategory,
    hasAgreementAbove12Hours: settings.hasAgreementAbove12Hours,
  };
}
