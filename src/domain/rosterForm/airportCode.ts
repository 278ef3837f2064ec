import type { Airport } from '@/models/airport';
import type { AirportCodeKind } from '@/models/rosterChoices';

const IATA_CODE_LENGTH = 3;
const ICAO_CODE_LENGTH = 4;
const CODE_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

export function formatAirportCode(airport: Airport, codeKind: AirportCodeKind): string {
  return codeKind === 'iata' ? (airport.iata ?? airport.icao) : airport.icao;
}

/** Returns the kind of `code`, or null for an airport that offers no choice. */
export function findTypedCodeKind(code: string, airport: Airport): AirportCodeKind | null {
  if (!airport.iata) return null;
  return code.length === IATA_CODE_LENGTH ? 'iata' : 'icao';
}

export interface TypedCode {
  code: string;
  airport: Airport | null;
  /** `ambiguous` is an IATA code that also starts a longer code, as SDU starts SDUB. */
  status: 'unfinished' | 'ambiguous' | 'complete';
  /** A digit typed straight after an ambiguous code. It belongs to the next field. */
  overflowText: string;
}

export function readTypedCode(
  text: string,
  findAirport: (code: string) => Airport | undefined,
): TypedCode {
  const code = text.replace(/\s/g, '').toUpperCase().slice(0, ICAO_CODE_LENGTH);
  const airport = findAirport(code);
  if (airport) {
    const isAmbiguous =
      code.length === IATA_CODE_LENGTH &&
      CODE_CHARACTERS.some((character) => findAirport(code + character));
    return { code, airport, status: isAmbiguous ? 'ambiguous' : 'complete', overflowText: '' };
  }
  const [, iataCode = '', digit = ''] = /^([A-Z]{3})(\d)$/.exec(code) ?? [];
  const iataAirport = findAirport(iataCode);
  return iataAirport
    ? { code: iataCode, airport: iataAirport, status: 'complete', overflowText: digit }
    : { code, airport: null, status: 'unfinished', overflowText: '' };
}

/** Whether no further character can be added to `code`. */
export function isFullLengthCode(code: string): boolean {
  return code.length === ICAO_CODE_LENGTH;
}
