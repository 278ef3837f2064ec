import { parseAirportDraft, toAirportDraft } from './customAirport';

const DRAFT = {
  code: ' sx1a ',
  name: ' Fazenda  Três Ipês ',
  lat: '15 30 00S',
  lon: '-50,25',
  timeZone: 'America/Cuiaba',
};

it('normalizes a valid draft', () => {
  expect(parseAirportDraft(DRAFT, []).airport).toEqual({
    icao: 'SX1A',
    name: 'Fazenda Três Ipês',
    lat: -15.5,
    lon: -50.25,
    tz: 'America/Cuiaba',
    custom: true,
  });
});

it.each([
  ['code', 'SX1', 'invalidCode'],
  ['code', 'SX-1', 'invalidCode'],
  ['code', 'zzzz', 'duplicateCode'],
  ['name', '  ', 'required'],
  ['lat', '', 'required'],
  ['lat', '91', 'outOfRange'],
  ['lon', '50 15 00', 'missingHemisphere'],
  ['timeZone', '', 'required'],
])('rejects %s %j with %s', (field, text, errorCode) => {
  expect(parseAirportDraft({ ...DRAFT, [field]: text }, ['ZZZZ'])).toEqual({
    airport: null,
    errors: { [field]: errorCode },
  });
});

it('leaves an airport unchanged by an edit that changes no field', () => {
  const { airport } = parseAirportDraft({ ...DRAFT, lat: '23 26 08S', lon: '0.000001' }, []);

  expect(parseAirportDraft(toAirportDraft(airport), []).airport).toEqual(airport);
});
