import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { resolveAirport } from '@/domain/airports/searchAirports';
import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { Airport } from '@/models/airport';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { useAirportSearch } from './useAirportSearch';

const MAX_RECENT_COUNT = 8;

export interface AirportListItem {
  airport: Airport;
  /** Set on the first item of a section. */
  sectionTitle?: string;
}

/** Returns the matches of `query` or, when it is empty, the recent and then the custom airports. */
export function useAirportList(query: string): AirportListItem[] {
  const stores = useStores();
  const { items: customAirports } = useLoadedStore(stores.customAirports);
  const { value: recentCodes } = useLoadedStore(stores.recentAirportCodes);
  const matches = useAirportSearch(query);
  if (query.trim() !== '') return createSection(matches);

  const recentAirports = recentCodes.flatMap(
    (code) => resolveAirport(getAirportCatalog(), customAirports, code) ?? [],
  );
  const otherCustomAirports = customAirports
    .filter((airport) => !recentAirports.includes(airport))
    .sort((a, b) => a.icao.localeCompare(b.icao));
  return [
    ...createSection(recentAirports, AIRPORT_STRINGS.recentSection),
    ...createSection(otherCustomAirports, AIRPORT_STRINGS.customSection),
  ];
}

/** Returns a function that moves an airport to the front of the recent choices. */
export function useRememberAirport(): (airport: Airport) => Promise<boolean> {
  const { update } = useStores().recentAirportCodes.getState();
  return ({ icao }) => update((codes) => [...new Set([icao, ...codes])].slice(0, MAX_RECENT_COUNT));
}

function createSection(airports: readonly Airport[], title?: string): AirportListItem[] {
  return airports.map((airport, index) => ({
    airport,
    sectionTitle: index === 0 ? title : undefined,
  }));
}
