import { AirportFormScreen } from '@/screens/AirportFormScreen';
import { AirportScreen } from '@/screens/AirportScreen';
import { AirportsScreen } from '@/screens/AirportsScreen';
import { Stack } from './stack';

export const LOGBOOK_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Airports" component={AirportsScreen} />
    <Stack.Screen name="Airport" component={AirportScreen} />
    <Stack.Screen name="AirportForm" component={AirportFormScreen} />
  </Stack.Group>
);
