import { AirTaxiScreen } from '@/screens/AirTaxiScreen';
import { AppendixEScreen } from '@/screens/AppendixEScreen';
import { ConverterScreen } from '@/screens/ConverterScreen';
import { CrewDutyScreen } from '@/screens/CrewDutyScreen';
import { CrewRestScreen } from '@/screens/CrewRestScreen';
import { FlightTimeScreen } from '@/screens/FlightTimeScreen';
import { HourCalculatorScreen } from '@/screens/HourCalculatorScreen';
import { Rbac117Screen } from '@/screens/Rbac117Screen';
import { SplitDutyScreen } from '@/screens/SplitDutyScreen';
import { Stack } from './stack';

export const CALCULATOR_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Rbac117" component={Rbac117Screen} />
    <Stack.Screen name="AppendixE" component={AppendixEScreen} />
    <Stack.Screen name="AirTaxi" component={AirTaxiScreen} />
    <Stack.Screen name="SplitDuty" component={SplitDutyScreen} />
    <Stack.Screen name="CrewDuty" component={CrewDutyScreen} />
    <Stack.Screen name="CrewRest" component={CrewRestScreen} />
    <Stack.Screen name="FlightTime" component={FlightTimeScreen} />
    <Stack.Screen name="Converter" component={ConverterScreen} />
    <Stack.Screen name="HourCalculator" component={HourCalculatorScreen} />
  </Stack.Group>
);
