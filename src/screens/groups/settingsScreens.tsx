import { AboutScreen } from '@/screens/AboutScreen';
import { OperatorProfileScreen } from '@/screens/OperatorProfileScreen';
import { Stack } from './stack';

export const SETTINGS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="OperatorProfile" component={OperatorProfileScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
