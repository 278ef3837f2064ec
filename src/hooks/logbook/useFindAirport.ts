import { useCallback } from 'react';
import { findAirportByCode } from '@/domain/airports/findAirportByCode';
import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { Airport } from '@/models/airport';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

export type FindAirport = (code: string) => Airport | undefined;

/**
 * Returns a lookup by ICAO, IATA or former code. Its identity changes with the custom airports,
 * and its first call loads the catalog.
 */
export function useFindAirport(): FindAirport {
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  return useCallback(
    (code) => findAirportByCode(getAirportCatalog(), customAirports, code),
    [customAirports],
  );
}
