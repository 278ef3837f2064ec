import type { ReactElement } from 'react';
import { AirportDetails } from '@/components/airports/AirportDetails';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAirport, useDeleteAirport } from '@/hooks/logbook/useAirport';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AirportScreen({ navigation, route }: ScreenProps<'Airport'>): ReactElement {
  const airport = useAirport(route.params.airportId);
  const deleteAirport = useDeleteAirport();
  if (!airport) {
    return (
      <Screen title={AIRPORT_STRINGS.detailsTitle}>
        <EmptyState
          icon="airport"
          title={AIRPORT_STRINGS.noMatchTitle}
          message={AIRPORT_STRINGS.missingMessage}
        />
      </Screen>
    );
  }

  const deleteAndLeave = async (): Promise<void> => {
    if (await deleteAirport(airport)) navigation.popTo('Airports');
  };
  return (
    <Screen
      title={AIRPORT_STRINGS.detailsTitle}
      footer={
        <>
          {airport.custom && (
            <AppButton
              isFlexible
              mode="outlined"
              icon="delete-outline"
              color="error"
              label={COMMON_STRINGS.delete}
              onPress={deleteAndLeave}
            />
          )}
          <AppButton
            isFlexible
            icon="pencil-outline"
            label={airport.custom ? AIRPORT_STRINGS.edit : AIRPORT_STRINGS.correct}
            onPress={() => navigation.navigate('AirportForm', { airportId: airport.id })}
          />
        </>
      }
    >
      <AirportDetails airport={airport} />
    </Screen>
  );
}
