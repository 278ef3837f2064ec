import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { LegFormFields } from '@/components/logbook/LegFormFields';
import { AppButton } from '@/components/primitives/AppButton';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import { useRememberedAircraft } from '@/hooks/logbook/useRememberedAircraft';
import { type StoredLeg, useStoredLeg, useStoredLegForm } from '@/hooks/logbook/useStoredLeg';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function LegLogScreen({ route }: ScreenProps<'LegLog'>): ReactElement {
  const { roster, storedLeg } = useStoredLeg(route.params);
  const { isLoading } = useRememberedAircraft();
  if (storedLeg && !isLoading) return <StoredLegForm {...storedLeg} />;

  function renderState(): ReactElement {
    if (isLoading || roster.status === 'loading') return <LoadingState />;
    if (roster.status === 'failed') return <RosterFailureBanner roster={roster} />;
    return (
      <EmptyState
        icon="airplane-off"
        title={STRINGS.missingTitle}
        message={STRINGS.missingMessage}
      />
    );
  }
  return <Screen title={STRINGS.title}>{renderState()}</Screen>;
}

function StoredLegForm(storedLeg: StoredLeg): ReactElement {
  const { form, position, saveLeg, saveAndOpenNextLeg, editDuty } = useStoredLegForm(storedLeg);
  return (
    <Screen
      title={STRINGS.formatTitle(position.number, position.count)}
      actions={[{ icon: 'calendar-edit', label: STRINGS.editDuty, onPress: editDuty }]}
      footer={
        <>
          {saveAndOpenNextLeg && (
            <AppButton
              isFlexible
              mode="outlined"
              label={STRINGS.saveAndNext}
              onPress={saveAndOpenNextLeg}
            />
          )}
          <AppButton
            isFlexible
            icon="content-save-outline"
            label={COMMON_STRINGS.save}
            onPress={saveLeg}
          />
        </>
      }
    >
      <LegFormFields form={form} />
    </Screen>
  );
}
