import fc from 'fast-check';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { decodeAirport, findAirportsByWords } from './airportCatalog';
import { MAX_RESULT_COUNT, resolveAirport, searchAirports } from './searchAirports';

const catalog = getAirportCatalog();
const CUSTOM_AIRPORT = {
  id: 'custom-1',
  icao: 'ZZZZ',
  name: 'Fazenda Três Ipês',
  lat: -15,
  lon: -50,
  tz: 'America/Sao_Paulo',
  custom: true,
};

function searchCodes(query, customAirports = []) {
  return searchAirports(catalog, customAirports, query).map((airport) => airport.icao);
}

it.each([
  ['SBGR', 'SBGR'],
  [' sbgr ', 'SBGR'],
  ['gru', 'SBGR'],
  ['lis', 'LPPT'],
  ['SBGU', 'SSGG'],
  ['guarulhos', 'SBGR'],
  ['GALEAO', 'SBGL'],
  ['dumont santos', 'SBRJ'],
  ['foz do iguaçu', 'SBFI'],
  ['Aeroporto de Congonhas', 'SBSP'],
  ['val-de-cans', 'SBBE'],
  ['nova york kennedy', 'KJFK'],
  ['new york kennedy', 'KJFK'],
  ['tromso', 'ENTC'],
  ['Confins', 'SBCF'],
  ['Cumbica', 'SBGR'],
  ['Zona da Mata', 'SBZM'],
  ['Afonsos', 'SBAF'],
  ['Jericoacoara', 'SBJE'],
  ['balneario camboriu', 'SBNF'],
  ['SBFS', 'SBFS'],
  ['farol de sao tome', 'SBFS'],
])('ranks first for %j the airport %s', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

it('ranks larger airports before smaller ones', () => {
  expect(searchCodes('sao paulo').slice(0, 2).sort()).toEqual(['SBGR', 'SBSP']);
});

it('finds both the airport that lies in a town and the one that serves it', () => {
  expect(searchCodes('Búzios').slice(0, 2)).toEqual(['SSBZ', 'SBCB']);
});

it('ranks heliports after every airport', () => {
  const codes = searchCodes('campos goytacazes');

  expect(codes.indexOf('SBFS')).toBeGreaterThan(codes.indexOf('SBCP'));
});

it('ranks Brazilian airports before foreign ones', () => {
  const countries = searchAirports(catalog, [], 'santiago').map(({ country }) => country);

  expect(countries.lastIndexOf('BR')).toBe(countries.filter((code) => code === 'BR').length - 1);
  expect(countries).toEqual(expect.arrayContaining(['BR', 'CL']));
});

it.each(['', '  ', '.*', 'qqqqqq', 'constructor', 'x'.repeat(100_000)])(
  'returns nothing for query %#',
  (query) => {
    expect(searchCodes(query)).toEqual([]);
  },
);

it('returns MAX_RESULT_COUNT airports for a broad query', () => {
  expect(searchCodes('s')).toHaveLength(MAX_RESULT_COUNT);
});

it('finds through the index what a scan of every row finds', () => {
  const wordPrefixes = fc
    .tuple(fc.nat(catalog.rows.length - 1), fc.integer({ min: 1, max: 6 }))
    .chain(([rowIndex, length]) =>
      fc.subarray(
        catalog.keywords[rowIndex].match(/\w+/g).map((word) => word.slice(0, length)),
        { minLength: 1 },
      ),
    );
  fc.assert(
    fc.property(wordPrefixes, (words) => {
      const expected = [...catalog.keywords.keys()]
        .filter((index) => words.every((word) => catalog.keywords[index].includes(` ${word}`)))
        .slice(0, 10)
        .map((rowIndex) => decodeAirport(catalog, rowIndex));

      expect(findAirportsByWords(catalog, words, 10)).toEqual(expected);
    }),
  );
});

describe('custom airports', () => {
  const override = { ...CUSTOM_AIRPORT, icao: 'SBGR' };

  it('ranks a custom airport before bundled ones', () => {
    expect(searchCodes('fazenda tres', [CUSTOM_AIRPORT])[0]).toBe('ZZZZ');
  });

  it.each(['SBGR', 'GRU', 'guarulhos'])('replaces the bundled airport for %j', (query) => {
    const results = searchAirports(catalog, [override], query);

    expect(results.filter(({ icao }) => icao === 'SBGR')).toEqual([override]);
  });

  it('resolves a code to the custom airport, else to the bundled one', () => {
    expect(resolveAirport(catalog, [override], 'SBGR')).toBe(override);
    expect(resolveAirport(catalog, [], 'SBGR')).toMatchObject({ iata: 'GRU', custom: false });
    expect(resolveAirport(catalog, [], 'SBGU')).toBeUndefined();
  });
});
