import type { Airport } from '@/models/airport';
import { type AirportCatalog, findCatalogAirport } from './airportCatalog';
import { normalizeAirportCode } from './customAirport';

/**
 * Returns the airport whose ICAO, IATA or former code is `text`, in any case. A custom airport
 * replaces the bundled one with the same ICAO code. Names and partial codes never match.
 */
export function findAirportByCode(
  catalog: AirportCatalog,
  customAirports: readonly Airport[],
  text: string,
): Airport | undefined {
  const code = normalizeAirportCode(text);
  const findCustomAirport = (icao: string): Airport | undefined =>
    customAirports.find((airport) => airport.icao === icao);
  const customAirport = findCustomAirport(code);
  if (customAirport) return customAirport;
  const bundledAirport = findCatalogAirport(catalog, code);
  return bundledAirport && (findCustomAirport(bundledAirport.icao) ?? bundledAirport);
}

/** Returns the current data of a stored copy of an airport, or the copy if nothing replaces it. */
export function refreshAirport(customAirports: readonly Airport[], airport: Airport): Airport {
  return (
    customAirports.find(({ id }) => id === airport.id) ??
    customAirports.find(({ icao }) => icao === airport.icao) ??
    airport
  );
}
