import { useState } from 'react';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { findBundledAirport, resolveAirport } from '@/domain/airports/searchAirports';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { Airport } from '@/models/airport';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { createId } from '@/services/createId';

/** Returns the custom airport with `airportId`, else the airport that it stands for as a code. */
export function useAirport(airportId: string | undefined): Airport | undefined {
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  if (airportId === undefined) return undefined;
  return (
    customAirports.find(({ id }) => id === airportId) ??
    resolveAirport(getAirportCatalog(), customAirports, airportId)
  );
}

export interface AirportAddition {
  /** Set once the form has stored the airport. */
  addedAirport: Airport | undefined;
  /** Opens the form of a new airport, filled in from a search's `query`. */
  openAirportForm(query: string): void;
}

export function useAirportAddition(): AirportAddition {
  const { clock } = useAdapters();
  const navigation = useAppNavigation();
  const { items: customAirports } = useLoadedStore(useStores().customAirports);
  const [id] = useState(() => createId(clock));
  return {
    addedAirport: customAirports.find((airport) => airport.id === id),
    openAirportForm: (query) => navigation.navigate('AirportForm', { newAirport: { id, query } }),
  };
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
