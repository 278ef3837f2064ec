import type {
  AirTaxiInput,
  AppendixEInput,
  CrewDutyInput,
  CrewRestInput,
  Rbac117Input,
  SplitDutyInput,
} from '@/models/dutyInput';
import type { FlightInput } from '@/models/flight';

/** A calculator opens empty, or filled in from `draft`. `title` names the records that it saves. */
type CalculatorParams<Input> = { draft: Input; title?: string } | undefined;

export type CrewDutyDraft = Omit<CrewDutyInput, 'lastCutoffUtc'> & { lastCutoffUtc?: string };

export type CalculatorRoutes = {
  Rbac117: CalculatorParams<Rbac117Input>;
  AppendixE: CalculatorParams<AppendixEInput>;
  AirTaxi: CalculatorParams<AirTaxiInput>;
  SplitDuty: CalculatorParams<SplitDutyInput>;
  CrewDuty: { draft: CrewDutyDraft; title?: string } | undefined;
  CrewRest: CalculatorParams<CrewRestInput>;
  FlightTime: CalculatorParams<FlightInput>;
  Converter: undefined;
  HourCalculator: undefined;
};
