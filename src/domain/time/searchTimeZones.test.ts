import { BRAZILIAN_STATES } from '@/constants/brazilianStates';
import { findConstantOffsetText, TIME_ZONES } from '@/constants/timeZones';
import { findAirportByCode } from '@/domain/airports/findAirportByCode';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { formatUtcOffset } from './clockDisplay';
import { toEpochMin } from './instant';
import { searchTimeZones } from './searchTimeZones';

/** Each capital's airport, whose zone comes from the zone boundary data. */
// prettier-ignore
const CAPITAL_AIRPORTS = {
  AC: 'RBR', AL: 'MCZ', AP: 'MCP', AM: 'MAO', BA: 'SSA', CE: 'FOR', DF: 'BSB', ES: 'VIX', GO: 'GYN',
  MA: 'SLZ', MT: 'CGB', MS: 'CGR', MG: 'CNF', PA: 'BEL', PB: 'JPA', PR: 'CWB', PE: 'REC', PI: 'THE',
  RJ: 'SDU', RN: 'NAT', RS: 'POA', RO: 'PVH', RR: 'BVB', SC: 'FLN', SP: 'CGH', SE: 'AJU', TO: 'PMW',
};

it.each(Object.entries(CAPITAL_AIRPORTS))(
  'finds first, by the name or code of %s, the zone of %s',
  (stateCode, airportCode) => {
    const [, name] = BRAZILIAN_STATES.find(([code]) => code === stateCode);
    const { tz } = findAirportByCode(getAirportCatalog(), [], airportCode);

    const firstZones = [name, stateCode].map((query) => searchTimeZones(query)[0].timeZone);

    expect(firstZones).toEqual([tz, tz]);
  },
);

it.each([
  ['parana', 'Paraná'],
  ['rio grande do s', 'Rio Grande do Sul'],
])('describes the match of %j by its state', (query, description) => {
  expect(searchTimeZones(query)[0]).toMatchObject({ title: 'Brasília', description });
});

it('lists each zone of a state once', () => {
  expect(searchTimeZones('amazonas').map(({ title }) => title)).toEqual(['Manaus', 'Eirunepé']);
});

it.each(['2027-01-15', '2027-07-15'])('lists the offsets that Intl gives on %s', (date) => {
  const timeZones = TIME_ZONES.map(([timeZone]) => timeZone).filter(
    (timeZone) => findConstantOffsetText(timeZone) !== undefined,
  );

  expect(timeZones.map((timeZone) => findConstantOffsetText(timeZone))).toEqual(
    timeZones.map((timeZone) => formatUtcOffset(toEpochMin(date), timeZone)),
  );
});
