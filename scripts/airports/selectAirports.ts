import type { CatalogEntry } from '@/domain/airports/airportCatalog';
import {
  COMPATIBLE_TIME_ZONES,
  EXCLUDED_CODES,
  PORTUGUESE_CITY_NAMES,
  TIME_ZONES_BY_CODE,
  translateBrazilianName,
} from './corrections';
import { USUAL_NAMES } from './usualNames';

/** A row of the source's `airports` table. */
export interface SourceRow {
  /** OurAirports' identifier, which is often a former code. */
  icao: string;
  /** OurAirports' GPS code, which is the current one. */
  faa: string | null;
  iata: string | null;
  name: string;
  city: string | null;
  country_code: string;
  type: string;
  latitude: number;
  longitude: number;
}

/** The site types that are kept, largest first. Heliports are kept only in Brazil. */
const SITE_TYPES = [
  'large_airport',
  'medium_airport',
  'small_airport',
  'seaplane_base',
  'heliport',
];
const CODE = /^[A-Z][A-Z0-9]{3}$/;
const IATA_CODE = /^[A-Z0-9]{3}$/;
const WITHDRAWN_NAME = /[({?](duplicate|closed\))/i;
const GENERIC_NAME_SUFFIX = / (International )?Airport$/;

/** Returns the open airports that have a code, Brazilian and larger ones first, heliports last. */
export function selectAirports(
  sourceRows: readonly SourceRow[],
  findTimeZone: (lat: number, lon: number) => string,
): CatalogEntry[] {
  const rankedRows = sourceRows
    .filter((row) => SITE_TYPES.includes(row.type) && !WITHDRAWN_NAME.test(row.name))
    .filter((row) => isBrazilian(row) || !isHeliport(row))
    .filter((row) => !EXCLUDED_CODES.includes(row.faa ?? row.icao))
    .sort(compareRows);
  const rowsByCode = new Map<string, SourceRow>();
  for (const row of rankedRows) {
    const code = [row.faa, row.icao].find((candidate) => candidate && CODE.test(candidate));
    const holder = code ? rowsByCode.get(code) : undefined;
    if (!code || (holder && !hasBetterClaim(row, holder, code))) continue;
    // Deleting first moves the code to the position of `row` in the ranking.
    rowsByCode.delete(code);
    rowsByCode.set(code, row);
  }

  checkUsualNames(rowsByCode);

  return [...rowsByCode].map(([code, row]) => {
    const timeZone = TIME_ZONES_BY_CODE[code] ?? findTimeZone(row.latitude, row.longitude);
    const usualNames = USUAL_NAMES[code];
    const sourceCity = collapseSpaces(row.city ?? '');
    // The source appends districts and regions: "Paris (Orly, Val-de-Marne)", "London, Essex".
    const city = sourceCity.replace(/ ?[(,].*/, '');
    return {
      alias: [sourceCity, usualNames?.aliases].join(' '),
      airport: {
        id: code,
        icao: code,
        iata: row.iata && IATA_CODE.test(row.iata) ? row.iata : undefined,
        formerIcao: CODE.test(row.icao) && !rowsByCode.has(row.icao) ? row.icao : undefined,
        name: getDisplayName(row, usualNames?.name),
        city: PORTUGUESE_CITY_NAMES[`${row.country_code} ${city}`] ?? (city || undefined),
        country: row.country_code,
        lat: Number(row.latitude.toFixed(4)),
        lon: Number(row.longitude.toFixed(4)),
        tz: correctTimeZone(row, timeZone),
        custom: false,
      },
    };
  });
}

function isBrazilian(row: SourceRow): boolean {
  return row.country_code === 'BR';
}

function isHeliport(row: SourceRow): boolean {
  return row.type === 'heliport';
}

function checkUsualNames(rowsByCode: ReadonlyMap<string, SourceRow>): void {
  for (const [code, { city }] of Object.entries(USUAL_NAMES)) {
    const sourceCity = rowsByCode.get(code)?.city;
    if (sourceCity !== city) {
      throw new Error(`USUAL_NAMES.${code}.city is "${city}", but the source has "${sourceCity}"`);
    }
  }
}

/** geo-tz gives an offshore platform a nautical zone, but Brazil's keep the coast's clock. */
function correctTimeZone(row: SourceRow, timeZone: string): string {
  if (isBrazilian(row) && timeZone.startsWith('Etc/')) return 'America/Sao_Paulo';
  return COMPATIBLE_TIME_ZONES[timeZone] ?? timeZone;
}

function compareRows(a: SourceRow, b: SourceRow): number {
  return (
    Number(isHeliport(a)) - Number(isHeliport(b)) ||
    Number(isBrazilian(b)) - Number(isBrazilian(a)) ||
    SITE_TYPES.indexOf(a.type) - SITE_TYPES.indexOf(b.type) ||
    Number(b.iata !== null) - Number(a.iata !== null) ||
    a.name.localeCompare(b.name, 'pt-BR')
  );
}

/** A Brazilian site keeps `code` against a foreign one. Otherwise the current code wins. */
function hasBetterClaim(row: SourceRow, holder: SourceRow, code: string): boolean {
  return isBrazilian(row) === isBrazilian(holder) ? row.faa === code : isBrazilian(row);
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function getDisplayName(row: SourceRow, usualName: string | undefined): string {
  const sourceName = collapseSpaces(row.name).replace(GENERIC_NAME_SUFFIX, '');
  if (!isBrazilian(row)) return sourceName;
  const name = translateBrazilianName(sourceName);
  return usualName ? `${usualName} - ${name}` : name;
}
