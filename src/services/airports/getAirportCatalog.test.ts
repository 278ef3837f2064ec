import cases from '@test/fixtures/cases/airports.json';
import { decodeAirport } from '@/domain/airports/airportCatalog';
import { findBundledAirport } from '@/domain/airports/searchAirports';
import { toEpochMin } from '@/domain/time/instant';
import { getUtcOffsetMin, isKnownTimeZone } from '@/domain/time/zone';
import { airportSchema } from '@/models/airport';
import { getAirportCatalog } from './getAirportCatalog';

const catalog = getAirportCatalog();
const airports = catalog.rows.map((_, rowIndex) => decodeAirport(catalog, rowIndex));

it.each(cases)('has the position and UTC offset of $icao', (testCase) => {
  const airport = findBundledAirport(catalog, testCase.icao);

  expect(airport.lat).toBeCloseTo(testCase.lat, 1);
  expect(airport.lon).toBeCloseTo(testCase.lon, 1);
  expect(getUtcOffsetMin(toEpochMin('2027-01-15'), airport.tz)).toBe(testCase.januaryUtcOffsetMin);
});

it('has over 25,000 airports, over 4,300 of them Brazilian', () => {
  expect(airports.length).toBeGreaterThan(25_000);
  expect(airports.filter(({ country }) => country === 'BR').length).toBeGreaterThan(4300);
});

it('gives an offshore platform the zone of the coast', () => {
  expect(findBundledAirport(catalog, 'SBMM').tz).toBe('America/Sao_Paulo');
});

it('has only airports that a saved record accepts', () => {
  expect(airports.filter((airport) => !airportSchema.safeParse(airport).success)).toEqual([]);
});

it('gives no code to two airports', () => {
  const codes = airports.flatMap(({ icao, iata, formerIcao }) => [icao, iata, formerIcao]);
  const definedCodes = codes.filter(Boolean);

  expect(new Set(definedCodes).size).toBe(definedCodes.length);
});

it('gives a code shared with a US local identifier to the Brazilian site', () => {
  expect(findBundledAirport(catalog, 'SD00').country).toBe('BR');
});

it('uses known zone names and none that older phones lack', () => {
  expect(catalog.timeZones.filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
  expect(catalog.timeZones).not.toContain('Europe/Kyiv');
  expect(catalog.timeZones).not.toContain('America/Coyhaique');
});

describe('the catalog file', () => {
  function importService() {
    jest.resetModules();
    const loadCatalog = jest.fn(() => catalog);
    jest.doMock('@assets/generated/airports/catalog.json', loadCatalog);
    return { loadCatalog, service: require('./getAirportCatalog') };
  }

  it('is not loaded on import', () => {
    const { loadCatalog } = importService();

    expect(loadCatalog).not.toHaveBeenCalled();
  });

  it('is loaded on the first call', () => {
    const { loadCatalog, service } = importService();

    service.getAirportCatalog();

    expect(loadCatalog).toHaveBeenCalledTimes(1);
  });
});
