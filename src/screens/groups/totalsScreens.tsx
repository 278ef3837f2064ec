import { ActiveDutyScreen } from '@/screens/ActiveDutyScreen';
import { TotalsScreen } from '@/screens/TotalsScreen';
import { Stack } from './stack';

export const TOTALS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="ActiveDuty" component={ActiveDutyScreen} />
    <Stack.Screen name="Totals" component={TotalsScreen} />
  </Stack.Group>
);
