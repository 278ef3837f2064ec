import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { MemberFields, OperationFields } from '@/components/settings/ProfileFields';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { useProfileForm } from '@/hooks/settings/useProfileForm';

export function ProfileScreen(): ReactElement {
  const form = useProfileForm();
  return (
    <Screen
      title={PROFILE_STRINGS.title}
      footer={
        <AppButton isFlexible icon="check" label={COMMON_STRINGS.save} onPress={form.saveProfile} />
      }
    >
      <MemberFields form={form} />
      <OperationFields form={form} />
    </Screen>
  );
}
