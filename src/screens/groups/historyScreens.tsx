import { BackupScreen } from '@/screens/BackupScreen';
import { RecordScreen } from '@/screens/RecordScreen';
import { Stack } from './stack';

export const HISTORY_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Record" component={RecordScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </Stack.Group>
);
