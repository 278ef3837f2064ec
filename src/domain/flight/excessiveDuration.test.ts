import { findAirportByCode } from '@/domain/airports/findAirportByCode';
import { parseDuration } from '@/domain/time/typedTime';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { describeExcessiveDuration } from './excessiveDuration';

function describeLeg(duration, ...codes) {
  const airports = codes.map((code) => findAirportByCode(getAirportCatalog(), [], code));
  return describeExcessiveDuration(parseDuration(duration), ...airports);
}

it('names the duration and the distance', () => {
  expect(describeLeg('23:50', 'GYN', 'BSB')).toBe(
    '23:50 é tempo demais para 88 NM. Confira os horários.',
  );
});

it.each([
  ['13:20', 'GRU', 'REC'],
  ['11:00', 'CGH', 'SDU'],
  ['23:50', 'FRA', 'LAX'],
  ['23:50', 'GRU', ''],
])('warns of %s from %s to %s', (...leg) => {
  expect(describeLeg(...leg)).toContain('tempo demais');
});

it.each([
  ['4:30', 'GYN', 'GYN'],
  ['5:00', 'CGH', 'BSB'],
  ['11:30', 'FRA', 'LAX'],
  ['18:50', 'JFK', 'SIN'],
  ['15:00', '', ''],
])('accepts %s from %s to %s', (...leg) => {
  expect(describeLeg(...leg)).toBeNull();
});
