import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { findBundledAirport, resolveAirport } from '@/domain/airports/searchAirports';
import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { Airport } from '@/models/airport';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

/** Returns the custom airport with `airportId`, else the airport that it stands for as a code. */
export function useAirport(airportId: string | undefined): Airport | undefined {
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  if (airportId === undefined) return undefined;
  return (
    customAirports.find(({ id }) => id === airportId) ??
    resolveAirport(getAirportCatalog(), customAirports, airportId)
  );
}

/** Returns a function that deletes a custom airport and offers to undo that. */
export function useDeleteAirport(): (airport: Airport) => Promise<boolean> {
  const { save, remove } = useStores().customAirports.getState();
  const offerUndo = useOfferUndo();
  return async (airport) => {
    const isDeleted = await remove(airport.id);
    if (isDeleted) offerUndo(AIRPORT_STRINGS.deleted, () => save(airport));
    return isDeleted;
  };
}

/** Names the bundled airport that a custom one with the code `icao` replaces, if there is one. */
export function describeOverride(icao: string): string | null {
  const bundledAirport = findBundledAirport(getAirportCatalog(), icao);
  return bundledAirport ? AIRPORT_STRINGS.formatOverride(icao, bundledAirport.name) : null;
}
