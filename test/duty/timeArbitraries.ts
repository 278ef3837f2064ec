import fc from 'fast-check';
import { toMin } from '@test/roster/reference/clock';

/** Brazil's zones, half-hour offsets, and daylight saving in both hemispheres and at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'America/Sao_Paulo',
  'America/Manaus',
  'America/Rio_Branco',
  'America/Noronha',
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'Europe/Lisbon',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
);

const OFFSET_CHANGES = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Europe/Lisbon', '2027-03-28T01:00Z'],
  ['Europe/Lisbon', '2027-10-31T01:00Z'],
  ['America/Sao_Paulo', '2018-11-04T03:00Z'],
  ['America/Sao_Paulo', '2019-02-17T02:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
];

const anyInstantArbitrary = fc.record({
  timeZone: timeZoneArbitrary,
  epochMin: fc.integer({ min: toMin('2027-01-01T00:00Z'), max: toMin('2028-01-01T00:00Z') }),
});

const nearOffsetChangeArbitrary = fc
  .tuple(fc.constantFrom(...OFFSET_CHANGES), fc.integer({ min: -900, max: 120 }))
  .map(([[timeZone, changeUtc], shiftMin]) => ({
    timeZone,
    epochMin: toMin(changeUtc) + shiftMin,
  }));

/** Half of the values lie within the hours around a daylight-saving change of their zone. */
export const zonedInstantArbitrary = fc.oneof(anyInstantArbitrary, nearOffsetChangeArbitrary);
