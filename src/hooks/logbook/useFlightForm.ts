import { useState } from 'react';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { TIME_STRINGS } from '@/constants/strings/time';
import { UTC_TIME_ZONE } from '@/constants/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { refreshAirport } from '@/domain/airports/findAirportByCode';
import { calculateFlightTime } from '@/domain/flight/calculateFlightTime';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useStores } from '@/hooks/appContext';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Airport } from '@/models/airport';
import type { CalculationOf } from '@/models/calculationRecord';
import type { FlightInput } from '@/models/flight';
import type { FormChoices } from '@/models/formChoices';
import { type FlightTimes, readSunTime, useFlightTimes } from './useFlightTimes';

export type FlightAirports = Pick<FlightInput, 'origin' | 'destination'>;
type FlightChoices = FormChoices['flight'];

export interface FlightForm {
  choices: FlightChoices;
  times: FlightTimes;
  airports: FlightAirports;
  /** Whether, in manual mode, a new origin sets the zone. Not once the user has chosen UTC. */
  followsOriginZone: boolean;
  outcome: CalculatorOutcome<CalculationOf<'flight'>>;
  updateChoices: UpdateChoices<FlightChoices>;
  /** Keeps the typed digits, and remembers the zone. */
  selectTimeZone(timeZone: string): void;
  setAirports(airports: FlightAirports): void;
  /** Clears the times and makes the destination the origin. */
  startNextLeg(): void;
}

const ERROR_MESSAGES = { ...TIME_STRINGS.errors, ...FLIGHT_STRINGS.errors };

export function useFlightForm(draft?: FlightInput): FlightForm {
  const settings = useSettings();
  const showNotice = useShowNotice();
  const [choices, updateChoices] = useRememberedChoices('flight', draft);
  const times = useFlightTimes(draft?.timeZone ?? choices.chosenTimeZone ?? UTC_TIME_ZONE, draft);
  const [airports, setAirports] = useFlightAirports(draft);
  const { basis, mode, speedKt, sunType } = choices;
  const isManual = mode === 'manual';
  const followsOriginZone = choices.chosenTimeZone !== UTC_TIME_ZONE;

  function applyOriginZone(origin: Airport | undefined): void {
    if (!followsOriginZone || !origin) return;
    if (origin.tz === times.timeZone || !isKnownTimeZone(origin.tz)) return;
    times.convertTimeZone(origin.tz);
    showNotice({ message: FLIGHT_STRINGS.formatConverted(getTimeZoneLabel(origin.tz)) });
  }

  function getOutcome(): FlightForm['outcome'] {
    const { start, end, sunrise, sunset, timeZone } = times;
    if (!start.utc) return createPendingOutcome(start.error, FLIGHT_STRINGS.startPrompts[basis]);
    if (!end.utc) return createPendingOutcome(end.error, FLIGHT_STRINGS.endPrompts[basis]);
    const modeInputs = isManual
      ? { sunriseLocal: readSunTime(sunrise), sunsetLocal: readSunTime(sunset) }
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
    followsOriginZone,
    outcome: getOutcome(),
    updateChoices(changes) {
      updateChoices(changes);
      if (changes.mode === 'manual' && !isManual) applyOriginZone(airports.origin);
    },
    selectTimeZone(timeZone) {
      times.setTimeZone(timeZone);
      updateChoices({ chosenTimeZone: timeZone });
    },
    setAirports(nextAirports) {
      setAirports(nextAirports);
      if (isManual && nextAirports.origin !== airports.origin) applyOriginZone(nextAirports.origin);
    },
    startNextLeg() {
      const origin = airports.destination;
      // Only a zone that the previous origin had set moves on to the next one.
      const isOriginZone = !choices.chosenTimeZone && times.timeZone === airports.origin?.tz;
      if (isManual && isOriginZone) applyOriginZone(origin);
      times.advanceToNextLeg();
      setAirports({ origin });
      // The sun times belong to the previous origin.
      if (origin?.icao !== airports.origin?.icao) {
        times.sunrise.onChangeText('');
        times.sunset.onChangeText('');
      }
    },
  };
}

/** Holds the two airports, each with the user's latest correction of it. */
function useFlightAirports(
  draft: FlightInput | undefined,
): [FlightAirports, (airports: FlightAirports) => void] {
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  const [{ origin, destination }, setAirports] = useState<FlightAirports>(draft ?? {});
  const airports = {
    origin: origin && refreshAirport(customAirports, origin),
    destination: destination && refreshAirport(customAirports, destination),
  };
  return [airports, setAirports];
}
