import type { ReactElement } from 'react';
import { DutyDetails } from '@/components/duty/DutyDetails';
import { LimitCard } from '@/components/duty/LimitCard';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { ACTIVE_DUTY_STRINGS as STRINGS } from '@/constants/strings/home';
import { useActiveDuty, useActiveDutyActions } from '@/hooks/duty/useActiveDuty';

export function ActiveDutyScreen(): ReactElement {
  const calculation = useActiveDuty()?.calculation;
  const { openCrewDuty, stopTracking } = useActiveDutyActions();
  if (!calculation) {
    return (
      <Screen title={STRINGS.title}>
        <EmptyState
          icon="timer-outline"
          title={STRINGS.emptyTitle}
          message={STRINGS.emptyMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={STRINGS.title}
      footer={
        <>
          <AppButton
            isFlexible
            mode="outlined"
            label={STRINGS.stopTracking}
            onPress={stopTracking}
          />
          <AppButton
            isFlexible
            icon="flag-checkered"
            label={STRINGS.finish}
            onPress={() => openCrewDuty(calculation)}
          />
        </>
      }
    >
      <LimitCard isLive calculation={calculation} />
      <DutyDetails calculation={calculation} />
    </Screen>
  );
}
