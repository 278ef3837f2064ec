import { RecordScreen } from '@/screens/RecordScreen';
import { Stack } from './stack';

export const HISTORY_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Record" component={RecordScreen} />
  </Stack.Group>
);
