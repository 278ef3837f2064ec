import { AboutScreen } from '@/screens/AboutScreen';
import { OperatorProfileScreen } from '@/screens/OperatorProfileScreen';
import { OwnAgreementScreen } from '@/screens/OwnAgreementScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { Stack } from './stack';

export const SETTINGS_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="OwnAgreement" component={OwnAgreementScreen} />
    <Stack.Screen name="OperatorProfile" component={OperatorProfileScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
