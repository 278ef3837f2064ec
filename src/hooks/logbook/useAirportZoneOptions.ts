import { getTimeZoneLabel } from '@/constants/timeZones';
import type { ZoneOption } from '@/hooks/time/useZoneOptions';
import { useAirportSearch } from './useAirportSearch';

/** Returns the zone of each airport that matches `query`. */
export function useAirportZoneOptions(query: string): ZoneOption[] {
  return useAirportSearch(query).map(({ id, icao, name, city, tz }) => ({
    key: id,
    timeZone: tz,
    title: `${icao} · ${city ?? name}`,
    description: city ? name : getTimeZoneLabel(tz),
  }));
}
