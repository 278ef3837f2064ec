import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { createNavigationTheme } from '@/components/theme/themes';
import { useAppColorScheme } from '@/hooks/settings/useAppColorScheme';
import type { TabRoutes } from '@/models/routes';
import { CALCULATOR_SCREENS } from './groups/calculatorScreens';
import { HISTORY_SCREENS } from './groups/historyScreens';
import { LIBRARY_SCREENS } from './groups/libraryScreens';
import { LOGBOOK_SCREENS } from './groups/logbookScreens';
import { ROSTER_SCREENS } from './groups/rosterScreens';
import { SETTINGS_SCREENS } from './groups/settingsScreens';
import { Stack } from './groups/stack';
import { TOTALS_SCREENS } from './groups/totalsScreens';
import { TRANSFER_SCREENS } from './groups/transferScreens';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { LibraryScreen } from './LibraryScreen';
import { RosterScreen } from './RosterScreen';
import { SettingsScreen } from './SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Each screen draws its own app bar. */
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Roster" component={RosterScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const scheme = useAppColorScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {CALCULATOR_SCREENS}
        {ROSTER_SCREENS}
        {TOTALS_SCREENS}
        {LOGBOOK_SCREENS}
        {LIBRARY_SCREENS}
        {TRANSFER_SCREENS}
        {HISTORY_SCREENS}
        {SETTINGS_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
