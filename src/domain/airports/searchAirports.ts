import type { Airport } from '@/models/airport';
import { type AirportCatalog, findAirportsByWords, findCatalogAirport } from './airportCatalog';
import { createKeywordMatcher, createKeywords, parseQuery } from './searchWords';

export const MAX_RESULT_COUNT = 30;

/**
 * Returns the airports that match `query`: an exact code, then custom airports, then the catalog's
 * order. A custom airport replaces the bundled one with the same code.
 */
export function searchAirports(
  catalog: AirportCatalog,
  customAirports: readonly Airport[],
  query: string,
): Airport[] {
  const queryWords = parseQuery(query);
  if (queryWords.length === 0) return [];
  const code = queryWords.join(' ').toUpperCase();
  const isMatch = createKeywordMatcher(queryWords);
  const customByCode = new Map(customAirports.map((airport) => [airport.icao, airport]));
  const matches = [
    customByCode.get(code),
    findCatalogAirport(catalog, code),
    ...customAirports.filter((airport) => isMatch(createKeywords(airport))),
    ...findAirportsByWords(catalog, queryWords, MAX_RESULT_COUNT),
  ];
  const resultsByCode = new Map<string, Airport>();
  for (const airport of matches) {
    if (airport) resultsByCode.set(airport.icao, customByCode.get(airport.icao) ?? airport);
  }
  return [...resultsByCode.values()].slice(0, MAX_RESULT_COUNT);
}

/** Returns the bundled airport whose current code is `icao`. */
export function findBundledAirport(catalog: AirportCatalog, icao: string): Airport | undefined {
  const airport = findCatalogAirport(catalog, icao);
  return airport?.icao === icao ? airport : undefined;
}

/** Returns the airport that `icao` stands for: the custom one if it exists, else the bundled one. */
export function resolveAirport(
  catalog: AirportCatalog,
  customAirports: readonly Airport[],
  icao: string,
): Airport | undefined {
  return (
    customAirports.find((airport) => airport.icao === icao) ?? findBundledAirport(catalog, icao)
  );
}
