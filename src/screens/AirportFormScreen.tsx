import type { ReactElement } from 'react';
import { AirportFormFields } from '@/components/airports/AirportFormFields';
import { LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useStores } from '@/hooks/appContext';
import { useAirport } from '@/hooks/logbook/useAirport';
import { useAirportForm } from '@/hooks/logbook/useAirportForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { Airport } from '@/models/airport';
import type { NewAirport } from '@/models/routes/logbookRoutes';

export function AirportFormScreen({ route }: ScreenProps<'AirportForm'>): ReactElement {
  const airportId = route.params?.airportId;
  const airport = useAirport(airportId);
  const { status, load } = useLoadedStore(useStores().customAirports);
  const title = airportId ? AIRPORT_STRINGS.editTitle : AIRPORT_STRINGS.newTitle;
  // A duplicate code cannot be detected until the custom airports have been read.
  if (status === 'loaded')
    return <LoadedForm title={title} airport={airport} newAirport={route.params?.newAirport} />;
  return (
    <Screen title={title}>
      {status === 'failed' ? <LoadFailedState onRetry={load} /> : <LoadingState />}
    </Screen>
  );
}

interface LoadedFormProps {
  title: string;
  airport?: Airport;
  newAirport?: NewAirport;
}

function LoadedForm({ title, airport, newAirport }: LoadedFormProps): ReactElement {
  const form = useAirportForm(airport, newAirport);
  return (
    <Screen
      title={title}
      footer={
        <AppButton
          isFlexible
          icon="content-save-outline"
          label={COMMON_STRINGS.save}
          onPress={form.submitForm}
        />
      }
    >
      <AirportFormFields form={form} />
    </Screen>
  );
}
