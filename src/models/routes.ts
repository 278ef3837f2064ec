import type {
  AirTaxiInput,
  AppendixEInput,
  CrewDutyInput,
  CrewRestInput,
  Rbac117Input,
  SplitDutyInput,
} from './dutyInput';
import type { FlightInput } from './flight';
import type { ReaderTarget } from './readerTarget';
import type { Regulation } from './settings';

/** A calculator opens empty, or filled in from `draft`. */
type CalculatorParams<Input> = { draft: Input } | undefined;

export type CrewDutyDraft = Omit<CrewDutyInput, 'lastCutoffUtc'> & { lastCutoffUtc?: string };

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Library: undefined;
  Settings: undefined;
};

export type CalculatorRoutes = {
  Rbac117: CalculatorParams<Rbac117Input>;
  AppendixE: CalculatorParams<AppendixEInput>;
  AirTaxi: CalculatorParams<AirTaxiInput>;
  SplitDuty: CalculatorParams<SplitDutyInput>;
  /** `trackedRegulation` is that of the active duty, when this screen ends it. */
  CrewDuty: { draft: CrewDutyDraft; trackedRegulation?: Regulation } | undefined;
  CrewRest: CalculatorParams<CrewRestInput>;
  FlightTime: CalculatorParams<FlightInput>;
  Converter: undefined;
  HourCalculator: undefined;
};

export type StackRoutes = CalculatorRoutes & {
  Tabs: { screen: keyof TabRoutes } | undefined;
  ActiveDuty: undefined;
  Record: { recordId: string };
  Totals: undefined;
  Reader: ReaderTarget;
  Highlights: { documentId: string };
  OperatorProfile: undefined;
  Airports: undefined;
  Airport: { airportId: string };
  AirportForm: { airportId?: string } | undefined;
  About: undefined;
};
