import { useState } from 'react';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { TIME_STRINGS } from '@/constants/strings/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { calculateFlightTime } from '@/domain/flight/calculateFlightTime';
import { formatClockTime, isPartialTime, parseClockTime } from '@/domain/time/typedTime';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Airport } from '@/models/airport';
import type { CalculationOf } from '@/models/calculationRecord';
import type { FlightInput } from '@/models/flight';
import type { FlightChoices } from '@/models/flightChoices';
import { useFlightChoices } from './useFlightChoices';
import { type FlightTimes, useFlightTimes } from './useFlightTimes';

export type FlightAirports = Pick<FlightInput, 'origin' | 'destination'>;

export interface SunTimeField {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

export interface FlightForm {
  choices: FlightChoices;
  times: FlightTimes;
  airports: FlightAirports;
  sunrise: SunTimeField;
  sunset: SunTimeField;
  outcome: CalculatorOutcome<CalculationOf<'flight'>>;
  updateChoices: UpdateChoices<FlightChoices>;
  setAirports(airports: FlightAirports): void;
  /** Clears the times and makes the destination the origin. */
  startNextLeg(): void;
}

const ERROR_MESSAGES = { ...TIME_STRINGS.errors, ...FLIGHT_STRINGS.errors };

export function useFlightForm(draft?: FlightInput): FlightForm {
  const settings = useSettings();
  const showNotice = useShowNotice();
  const [choices, updateChoices] = useFlightChoices(draft);
  const times = useFlightTimes(draft);
  const [airports, setAirports] = useState<FlightAirports>({
    origin: draft?.origin,
    destination: draft?.destination,
  });
  const sunrise = useSunTimeField(draft?.sunriseLocal);
  const sunset = useSunTimeField(draft?.sunsetLocal);
  const { basis, mode, speedKt, sunType } = choices;
  const isManual = mode === 'manual';

  /** In manual mode every time is in the zone of the origin. */
  function applyOriginZone(origin: Airport | undefined): void {
    if (origin && times.convertTimeZone(origin.tz)) {
      showNotice({ message: FLIGHT_STRINGS.formatConverted(getTimeZoneLabel(origin.tz)) });
    }
  }

  function getOutcome(): FlightForm['outcome'] {
    const { start, end, timeZone } = times;
    if (!start.utc) return createPendingOutcome(start.error, FLIGHT_STRINGS.startPrompts[basis]);
    if (!end.utc) return createPendingOutcome(end.error, FLIGHT_STRINGS.endPrompts[basis]);
    const modeInputs = isManual
      ? { sunriseLocal: toClockTime(sunrise.value), sunsetLocal: toClockTime(sunset.value) }
      : { speedKt };
    const inputs = {
      basis,
      mode,
      sunType,
      timeZone,
      startUtc: start.utc,
      endUtc: end.utc,
      ...airports,
      ...modeInputs,
    };
    const result = calculateFlightTime(inputs);
    if (result.ok)
      return createReadyOutcome({ kind: 'flight', inputs, outputs: result.value, settings });

    const message = ERROR_MESSAGES[result.errorCode];
    if (result.errorCode === 'missingAirport') return createPendingOutcome(null, message);
    if (result.errorCode === 'missingSunTimes')
      return createPendingOutcome(sunrise.error ?? sunset.error, message);
    return createInvalidOutcome(message);
  }

  return {
    choices,
    times,
    airports,
    sunrise,
    sunset,
    outcome: getOutcome(),
    updateChoices(changes) {
      updateChoices(changes);
      if (changes.mode === 'manual' && !isManual) applyOriginZone(airports.origin);
    },
    setAirports(nextAirports) {
      setAirports(nextAirports);
      if (isManual && nextAirports.origin !== airports.origin) applyOriginZone(nextAirports.origin);
    },
    startNextLeg() {
      const origin = airports.destination;
      if (isManual && origin) times.convertTimeZone(origin.tz);
      times.advanceToNextLeg();
      setAirports({ origin });
      // The sun times belong to the previous origin.
      if (origin?.icao !== airports.origin?.icao) {
        sunrise.onChangeText('');
        sunset.onChangeText('');
      }
    },
  };
}

function useSunTimeField(initialText = ''): SunTimeField {
  const [value, onChangeText] = useState(initialText);
  const isInvalid = !isPartialTime(value) && parseClockTime(value) === null;
  return { value, error: isInvalid ? TIME_STRINGS.invalidClockTime : null, onChangeText };
}

function toClockTime(text: string): string | undefined {
  const minuteOfDay = isPartialTime(text) ? null : parseClockTime(text);
  return minuteOfDay === null ? undefined : formatClockTime(minuteOfDay);
}
