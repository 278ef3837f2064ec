import { useMemo } from 'react';
import { searchAirports } from '@/domain/airports/searchAirports';
import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { Airport } from '@/models/airport';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

/** Returns the airports that match `query`. An empty query does not load the catalog. */
export function useAirportSearch(query: string): Airport[] {
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  return useMemo(
    () => (query.trim() === '' ? [] : searchAirports(getAirportCatalog(), customAirports, query)),
    [customAirports, query],
  );
}
