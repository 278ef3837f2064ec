import cases from '@test/fixtures/cases/roster.json';
import { findAirportByCode } from '@/domain/airports/findAirportByCode';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

const AIRPORT_KEYS = ['origin', 'destination', 'airport', 'baseAirport'];

function resolveAirport(key, value) {
  return AIRPORT_KEYS.includes(key) ? findAirportByCode(getAirportCatalog(), [], value) : value;
}

/** The cases of roster.json, with bundled airports for their codes and complete settings. */
export const ROSTER_CASES = JSON.parse(JSON.stringify(cases), resolveAirport).map((testCase) => ({
  ...testCase,
  settings: {
    ...DEFAULT_SETTINGS,
    ...testCase.settings,
    baseTimeZone: testCase.settings.baseAirport.tz,
  },
}));
