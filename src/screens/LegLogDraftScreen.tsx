import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { LegFormFields } from '@/components/logbook/LegFormFields';
import { AppButton } from '@/components/primitives/AppButton';
import { LEG_LOG_STRINGS as STRINGS } from '@/constants/strings/legLog';
import { useLegForm } from '@/hooks/logbook/useLegForm';
import { useRememberedAircraft } from '@/hooks/logbook/useRememberedAircraft';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { Leg } from '@/models/roster';
import type { LegLogResult } from '@/models/routes/logbookRoutes';

/** The logbook fields of a leg in the entry form, which stores them with its duty. */
export function LegLogDraftScreen(props: ScreenProps<'LegLogDraft'>): ReactElement {
  if (!useRememberedAircraft().isLoading) return <DraftLegForm {...props} />;
  return (
    <Screen title={STRINGS.entryPoint}>
      <LoadingState />
    </Screen>
  );
}

function DraftLegForm({ navigation, route }: ScreenProps<'LegLogDraft'>): ReactElement {
  const { leg, formRouteKey, fieldId } = route.params;
  const form = useLegForm({ leg });

  function returnLog({ log }: Leg): boolean {
    const legLogResult: LegLogResult = { fieldId, log };
    navigation.dispatch({ ...CommonActions.setParams({ legLogResult }), source: formRouteKey });
    return true;
  }

  async function finishForm(): Promise<void> {
    if (await form.submitLeg(returnLog)) navigation.goBack();
  }

  return (
    <Screen
      title={STRINGS.entryPoint}
      footer={<AppButton isFlexible icon="check" label={STRINGS.done} onPress={finishForm} />}
    >
      <LegFormFields form={form} />
    </Screen>
  );
}
