import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { createNavigationTheme } from '@/components/theme/themes';
import { useAppColorScheme } from '@/hooks/settings/useAppColorScheme';
import type { StackRoutes, TabRoutes } from '@/models/routes';
import { AboutScreen } from './AboutScreen';
import { ActiveDutyScreen } from './ActiveDutyScreen';
import { AirportFormScreen } from './AirportFormScreen';
import { AirportScreen } from './AirportScreen';
import { AirportsScreen } from './AirportsScreen';
import { AirTaxiScreen } from './AirTaxiScreen';
import { AppendixEScreen } from './AppendixEScreen';
import { ConverterScreen } from './ConverterScreen';
import { CrewDutyScreen } from './CrewDutyScreen';
import { CrewRestScreen } from './CrewRestScreen';
import { FlightTimeScreen } from './FlightTimeScreen';
import { HighlightsScreen } from './HighlightsScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { HourCalculatorScreen } from './HourCalculatorScreen';
import { LibraryScreen } from './LibraryScreen';
import { OperatorProfileScreen } from './OperatorProfileScreen';
import { Rbac117Screen } from './Rbac117Screen';
import { ReaderScreen } from './ReaderScreen';
import { RecordScreen } from './RecordScreen';
import { SettingsScreen } from './SettingsScreen';
import { SplitDutyScreen } from './SplitDutyScreen';
import { TotalsScreen } from './TotalsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** Each screen draws its own app bar. */
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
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
        <Stack.Screen name="Rbac117" component={Rbac117Screen} />
        <Stack.Screen name="AppendixE" component={AppendixEScreen} />
        <Stack.Screen name="AirTaxi" component={AirTaxiScreen} />
        <Stack.Screen name="SplitDuty" component={SplitDutyScreen} />
        <Stack.Screen name="CrewDuty" component={CrewDutyScreen} />
        <Stack.Screen name="CrewRest" component={CrewRestScreen} />
        <Stack.Screen name="FlightTime" component={FlightTimeScreen} />
        <Stack.Screen name="Converter" component={ConverterScreen} />
        <Stack.Screen name="HourCalculator" component={HourCalculatorScreen} />
        <Stack.Screen name="ActiveDuty" component={ActiveDutyScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Totals" component={TotalsScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="Highlights" component={HighlightsScreen} />
        <Stack.Screen name="OperatorProfile" component={OperatorProfileScreen} />
        <Stack.Screen name="Airports" component={AirportsScreen} />
        <Stack.Screen name="Airport" component={AirportScreen} />
        <Stack.Screen name="AirportForm" component={AirportFormScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
