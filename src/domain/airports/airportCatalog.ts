import { findLastSatisfying } from '@/domain/time/search';
import type { Airport } from '@/models/airport';
import { createKeywordMatcher, createKeywords } from './searchWords';

/**
 * The bundled airports and their search index. It consists of strings only, so loading it parses
 * nothing, and a search decodes only the rows that it returns.
 */
export interface AirportCatalog {
  /** One tab-separated airport per element, in result order. */
  rows: string[];
  /** The keywords of each row. */
  keywords: string[];
  /** The zone names that rows refer to by index. */
  timeZones: string[];
  /** For each word prefix of PREFIX_LENGTH, the ascending row indexes that have it. */
  postings: Record<string, string>;
  /** Sorted fixed-width entries: a code padded to CODE_WIDTH, then its row index. */
  codes: string;
}

export interface CatalogEntry {
  airport: Airport;
  /** Extra searchable text. */
  alias?: string;
}

const PREFIX_LENGTH = 2;
const CODE_WIDTH = 4;
/** A row index is written as three base-36 digits. */
const INDEX_WIDTH = 3;
const INDEX_RADIX = 36;
const CODE_ENTRY_WIDTH = CODE_WIDTH + INDEX_WIDTH;

/** Builds a catalog from `entries` in result order. No two airports may share a code. */
export function buildCatalog(entries: readonly CatalogEntry[]): AirportCatalog {
  if (entries.length > INDEX_RADIX ** INDEX_WIDTH) {
    throw new RangeError(`entries.length ${entries.length} exceeds INDEX_WIDTH ${INDEX_WIDTH}`);
  }
  const timeZones = [...new Set(entries.map(({ airport }) => airport.tz))];
  const catalog: AirportCatalog = { rows: [], keywords: [], timeZones, postings: {}, codes: '' };
  const codeEntries: string[] = [];
  entries.forEach(({ airport, alias }, rowIndex) => {
    const { icao, iata, formerIcao, name, city, country, lat, lon, tz } = airport;
    const encodedIndex = rowIndex.toString(INDEX_RADIX).padStart(INDEX_WIDTH, '0');
    const keywords = createKeywords(airport, alias);
    catalog.keywords.push(keywords);
    catalog.rows.push(
      [icao, iata, formerIcao, name, city, country, lat, lon, timeZones.indexOf(tz)].join('\t'),
    );
    for (const prefix of new Set(getPrefixes(keywords.split(' ')))) {
      catalog.postings[prefix] = (catalog.postings[prefix] ?? '') + encodedIndex;
    }
    for (const code of [icao, iata, formerIcao]) {
      if (code) codeEntries.push(code.padEnd(CODE_WIDTH) + encodedIndex);
    }
  });
  return { ...catalog, codes: codeEntries.sort().join('') };
}

export function decodeAirport(catalog: AirportCatalog, rowIndex: number): Airport {
  const [icao, iata, formerIcao, name, city, country, lat, lon, zoneIndex] =
    catalog.rows[rowIndex]?.split('\t') ?? [];
  const tz = catalog.timeZones[Number(zoneIndex)];
  if (!icao || !name || !tz) throw new RangeError(`No airport at rowIndex ${rowIndex}`);
  return {
    id: icao,
    icao,
    iata: iata || undefined,
    formerIcao: formerIcao || undefined,
    name,
    city: city || undefined,
    country,
    lat: Number(lat),
    lon: Number(lon),
    tz,
    custom: false,
  };
}

/** Returns the airport whose ICAO, IATA or former code is the upper-case `code`. */
export function findCatalogAirport(catalog: AirportCatalog, code: string): Airport | undefined {
  const { codes } = catalog;
  const paddedCode = code.padEnd(CODE_WIDTH);
  const readCode = (entryIndex: number): string =>
    codes.slice(entryIndex * CODE_ENTRY_WIDTH, entryIndex * CODE_ENTRY_WIDTH + CODE_WIDTH);
  const lastIndex = codes.length / CODE_ENTRY_WIDTH - 1;
  const entryIndex = findLastSatisfying(0, lastIndex, (index) => readCode(index) <= paddedCode);
  if (readCode(entryIndex) !== paddedCode) return undefined;
  return decodeAirport(catalog, readRowIndex(codes, entryIndex * CODE_ENTRY_WIDTH + CODE_WIDTH));
}

/** Returns the first `limit` airports in which each of `queryWords` starts a word. */
export function findAirportsByWords(
  catalog: AirportCatalog,
  queryWords: readonly string[],
  limit: number,
): Airport[] {
  // Every match is in the posting list of each word, so only the shortest list is examined.
  const [posting] = getPrefixes(queryWords)
    .map((prefix) => catalog.postings[prefix] ?? '')
    .sort((a, b) => a.length - b.length);
  const candidateCount = posting === undefined ? catalog.rows.length : posting.length / INDEX_WIDTH;
  const isMatch = createKeywordMatcher(queryWords);
  const airports: Airport[] = [];
  for (let index = 0; index < candidateCount && airports.length < limit; index += 1) {
    const rowIndex = posting === undefined ? index : readRowIndex(posting, index * INDEX_WIDTH);
    if (isMatch(catalog.keywords[rowIndex] ?? '')) airports.push(decodeAirport(catalog, rowIndex));
  }
  return airports;
}

function getPrefixes(words: readonly string[]): string[] {
  return words
    .filter((word) => word.length >= PREFIX_LENGTH)
    .map((word) => word.slice(0, PREFIX_LENGTH));
}

function readRowIndex(text: string, offset: number): number {
  return parseInt(text.slice(offset, offset + INDEX_WIDTH), INDEX_RADIX);
}
