import { useStore } from 'zustand';
import { formatAirportCode } from '@/domain/rosterForm/airportCode';
import {
  type ClockSettings,
  createEntryClock,
  type EntryClock,
  selectTimeZone,
} from '@/domain/rosterView/entryClock';
import { type ClockDisplay, createClockDisplay } from '@/domain/time/clockDisplay';
import { useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Airport } from '@/models/airport';
import { createDefaultChoices, type FormChoices } from '@/models/formChoices';
import type { RosterEntry } from '@/models/roster';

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

export function useClockSettings(): ClockSettings {
  return { clock: useRosterChoices().clock, baseTimeZone: useSettings().baseTimeZone };
}

export function useEntryClock(entry: RosterEntry): EntryClock {
  return createEntryClock(entry, useClockSettings());
}

/** Formats a headline time at `localTimeZone` on the roster's clock, with the other clock beside it. */
export function useRosterClockDisplay(
  localTimeZone: string | undefined,
  referenceUtc: string,
): ClockDisplay {
  const { clock, baseTimeZone } = useClockSettings();
  const timeZone = selectTimeZone(
    { clock: clock === 'utc' ? 'local' : clock, baseTimeZone },
    localTimeZone,
  );
  return createClockDisplay(timeZone, referenceUtc, clock === 'utc' ? 'utc' : 'local');
}
