import { AddLegScreen } from '@/screens/AddLegScreen';
import { PriorHoursScreen } from '@/screens/PriorHoursScreen';
import { TotalsScreen } from '@/screens/TotalsScreen';
import { Stack } from './stack';

export const TOTALS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="AddLeg" component={AddLegScreen} />
    <Stack.Screen name="Totals" component={TotalsScreen} />
    <Stack.Screen name="PriorHours" component={PriorHoursScreen} />
  </Stack.Group>
);
