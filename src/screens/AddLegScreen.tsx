import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AirportField } from '@/components/airports/AirportField';
import { DurationField } from '@/components/forms/DurationField';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ADD_LEG_STRINGS as STRINGS, TODAY_ACTION_STRINGS } from '@/constants/strings/today';
import { describeExcessiveDuration } from '@/domain/flight/excessiveDuration';
import { useRosterEntry } from '@/hooks/roster/useRosterEntry';
import { useAddLegForm } from '@/hooks/today/useAddLegForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { DutyEntry } from '@/models/roster';

/** Appends a leg to the duty in progress, which needs no clock times. */
export function AddLegScreen({ route }: ScreenProps<'AddLeg'>): ReactElement {
  const { entry, roster } = useRosterEntry(route.params);
  if (entry?.kind === 'duty') return <AddLegForm duty={entry} />;
  return (
    <Screen title={TODAY_ACTION_STRINGS.addLeg}>
      {roster.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={STRINGS.missingEntryTitle}
          message={STRINGS.missingEntryMessage}
        />
      )}
    </Screen>
  );
}

function AddLegForm({ duty }: { duty: DutyEntry }): ReactElement {
  const { origin, destination, blockTime, setOrigin, setDestination, submit } = useAddLegForm(duty);
  const warning =
    submit &&
    blockTime.minutes &&
    describeExcessiveDuration(blockTime.minutes, origin, destination);
  return (
    <Screen
      title={TODAY_ACTION_STRINGS.addLeg}
      footer={
        <AppButton
          isFlexible
          icon="plus"
          label={STRINGS.add}
          disabled={!submit}
          onPress={() => submit?.()}
        />
      }
    >
      <Section>
        <View className="flex-row gap-2">
          <AirportField
            label={STRINGS.origin}
            airport={origin}
            isOptional={false}
            onChange={setOrigin}
          />
          <AirportField
            label={STRINGS.destination}
            airport={destination}
            isOptional={false}
            onChange={setDestination}
          />
        </View>
        <DurationField label={STRINGS.blockTime} hint={STRINGS.blockTimeHint} field={blockTime} />
        {warning ? <Banner tone="warning" message={warning} /> : null}
      </Section>
      <Footnote>{STRINGS.departureNote}</Footnote>
    </Screen>
  );
}
