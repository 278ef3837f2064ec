import { AIRPORTS } from '@test/roster/generatorAirports';
import { findTestAirport } from '@test/rosterForm/draftDriver';
import { readTypedCode } from './airportCode';

const UBATUBA = { ...AIRPORTS.SDU, id: 'SDUB', icao: 'SDUB', iata: undefined };
const findAirport = (code: string) => (code === 'SDUB' ? UBATUBA : findTestAirport(code));

it.each([
  ['bs', { code: 'BS', airport: null, status: 'unfinished' }],
  ['bsb', { code: 'BSB', airport: AIRPORTS.BSB, status: 'complete' }],
  ['sbbr ', { code: 'SBBR', airport: AIRPORTS.BSB, status: 'complete' }],
  ['SDU', { airport: AIRPORTS.SDU, status: 'ambiguous' }],
  ['SDUB', { airport: UBATUBA, status: 'complete' }],
  ['SDU1', { code: 'SDU', airport: AIRPORTS.SDU, status: 'complete', overflowText: '1' }],
  ['QQQQ', { code: 'QQQQ', airport: null }],
])('reads the typed code "%s"', (text, expected) => {
  expect(readTypedCode(text, findAirport)).toMatchObject(expected);
});
