import { useStore } from 'zustand';
import { formatAirportCode } from '@/domain/rosterForm/airportCode';
import { useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Airport } from '@/models/airport';
import { createDefaultChoices, type FormChoices } from '@/models/formChoices';

/** Follows the clock and the kind of airport code that the entry form last remembered. */
export function useRosterChoices(): FormChoices['roster'] {
  const rememberedChoices = useStore(useStores().formChoices, ({ value }) => value.roster);
  return { ...createDefaultChoices(useSettings()).roster, ...rememberedChoices };
}

/** Returns a function that gives an airport's IATA or ICAO code, whichever kind the user types. */
export function useFormatAirportCode(): (airport: Airport) => string {
  const { airportCodeKind } = useRosterChoices();
  return (airport) => formatAirportCode(airport, airportCodeKind);
}
