import { AirportFormScreen } from '@/screens/AirportFormScreen';
import { AirportScreen } from '@/screens/AirportScreen';
import { AirportsScreen } from '@/screens/AirportsScreen';
import { CareerScreen } from '@/screens/CareerScreen';
import { LegLogDraftScreen } from '@/screens/LegLogDraftScreen';
import { LegLogScreen } from '@/screens/LegLogScreen';
import { LogbookScreen } from '@/screens/LogbookScreen';
import { OpeningBalanceScreen } from '@/screens/OpeningBalanceScreen';
import { PayableHoursScreen } from '@/screens/PayableHoursScreen';
import { RecencyScreen } from '@/screens/RecencyScreen';
import { Stack } from './stack';

export const LOGBOOK_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Logbook" component={LogbookScreen} />
    <Stack.Screen name="LegLog" component={LegLogScreen} />
    <Stack.Screen name="LegLogDraft" component={LegLogDraftScreen} />
    <Stack.Screen name="Career" component={CareerScreen} />
    <Stack.Screen name="OpeningBalance" component={OpeningBalanceScreen} />
    <Stack.Screen name="Recency" component={RecencyScreen} />
    <Stack.Screen name="PayableHours" component={PayableHoursScreen} />
    <Stack.Screen name="Airports" component={AirportsScreen} />
    <Stack.Screen name="Airport" component={AirportScreen} />
    <Stack.Screen name="AirportForm" component={AirportFormScreen} />
  </Stack.Group>
);
