import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { findAirportByCode, refreshAirport } from './findAirportByCode';

const catalog = getAirportCatalog();
const FARM_STRIP = {
  id: 'custom-1',
  icao: 'SZZ9',
  name: 'Fazenda Três Ipês',
  lat: -15,
  lon: -50,
  tz: 'America/Sao_Paulo',
  custom: true,
};

describe('findAirportByCode', () => {
  it.each([
    ['SBGR', 'SBGR'],
    [' gru ', 'SBGR'],
    ['Sbcy', 'SBCY'],
    ['lax', 'KLAX'],
    ['SBGU', 'SSGG'],
    ['szz9', 'SZZ9'],
  ])('resolves %j to %s', (text, expectedIcao) => {
    expect(findAirportByCode(catalog, [FARM_STRIP], text).icao).toBe(expectedIcao);
  });

  it.each(['', 'G', 'GR', 'GRUX', 'SBGRX', 'S BGR', 'guarulhos', '0000'])(
    'finds nothing for %j',
    (text) => {
      expect(findAirportByCode(catalog, [FARM_STRIP], text)).toBeUndefined();
    },
  );

  it.each(['SBGR', 'GRU'])('returns the custom airport that replaces %s', (text) => {
    const override = { ...FARM_STRIP, icao: 'SBGR' };

    expect(findAirportByCode(catalog, [override], text)).toBe(override);
  });
});

describe('refreshAirport', () => {
  it('returns the corrected custom airport, even under a new code', () => {
    const corrected = { ...FARM_STRIP, icao: 'SZZ8', lat: -16 };

    expect(refreshAirport([corrected], FARM_STRIP)).toBe(corrected);
  });

  it('returns the custom airport that now replaces a bundled one', () => {
    const override = { ...FARM_STRIP, icao: 'SBGR' };

    expect(refreshAirport([override], findAirportByCode(catalog, [], 'GRU'))).toBe(override);
  });

  it('keeps the copy of a deleted custom airport', () => {
    expect(refreshAirport([], FARM_STRIP)).toBe(FARM_STRIP);
  });
});
