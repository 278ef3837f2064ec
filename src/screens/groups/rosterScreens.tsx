import { RosterEntryFormScreen } from '@/screens/RosterEntryFormScreen';
import { RosterEntryScreen } from '@/screens/RosterEntryScreen';
import { Stack } from './stack';

export const ROSTER_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="RosterEntry" component={RosterEntryScreen} />
    <Stack.Screen name="RosterEntryForm" component={RosterEntryFormScreen} />
  </Stack.Group>
);
