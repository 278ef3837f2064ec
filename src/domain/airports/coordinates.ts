import { createFailure, createSuccess, type Result } from '@/domain/result';
import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '@/models/airport';

export type Axis = 'lat' | 'lon';

export type CoordinateErrorCode =
  'invalidFormat' | 'missingHemisphere' | 'wrongHemisphere' | 'invalidMinutes' | 'outOfRange';

/** L and O are the Portuguese initials of east and west. The first letter is the one displayed. */
const AXES = {
  lat: { maxDeg: MAX_LATITUDE_DEG, degreeDigitCount: 2, positive: 'N', negative: 'S' },
  lon: { maxDeg: MAX_LONGITUDE_DEG, degreeDigitCount: 3, positive: 'EL', negative: 'WO' },
} as const;

export const MAX_COORDINATE_LENGTH = 32;
const SECONDS_PER_DEGREE = 3600;

const UNIT_SYMBOLS = /[°º˚'’′"”″:]/g;
const MINUS_SIGNS = /[−–]/g;
/** A direction (sign or hemisphere), one to three numbers of which the last may have a fraction, a hemisphere. */
const COORDINATE = /^([-+NSELWO]?) ?((?:\d+ ){0,2}\d+(?:\.\d+)?) ?([NSELWO]?)$/;
/** Without separators: 232608 or 0462823 with seconds, and 2326 or 04628 as in a flight plan. */
const PACKED_SECONDS = /^(\d{2,3})(\d{2})(\d{2}(?:\.\d+)?)$/;
const PACKED_MINUTES = /^(\d{2,3})(\d{2}(?:\.\d+)?)$/;
/** A latitude such as 030 or 00302 has lost or gained a digit, and has two readings. */
const AMBIGUOUS_LATITUDE = /^0(\d{2}|\d{4})(\.\d+)?$/;

/** Returns the signed degrees of "-23,4356", "23 26 08S", "23°26'08"S", "232608S" or "2326S". */
export function parseCoordinate(text: string, axis: Axis): Result<number, CoordinateErrorCode> {
  if (text.length > MAX_COORDINATE_LENGTH) return createFailure('invalidFormat');
  const match = COORDINATE.exec(
    text
      .toUpperCase()
      .replace(',', '.')
      .replace(MINUS_SIGNS, '-')
      .replace(UNIT_SYMBOLS, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const [, prefix = '', numbers, suffix = ''] = match ?? [];
  if (!numbers || (prefix && suffix)) return createFailure('invalidFormat');

  const { maxDeg, positive, negative } = AXES[axis];
  const direction = prefix || suffix;
  if (!`+-${positive}${negative}`.includes(direction)) return createFailure('wrongHemisphere');

  if (axis === 'lat' && AMBIGUOUS_LATITUDE.test(numbers)) return createFailure('invalidFormat');
  const packed = PACKED_SECONDS.exec(numbers) ?? PACKED_MINUTES.exec(numbers);
  const parts = packed?.slice(1) ?? numbers.split(' ');
  // Unsigned decimal degrees are positive by convention; the sexagesimal forms have no default.
  if (parts.length > 1 && !direction) return createFailure('missingHemisphere');
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return createFailure('invalidMinutes');

  const magnitudeDeg = degrees + (minutes * 60 + seconds) / SECONDS_PER_DEGREE;
  if (magnitudeDeg > maxDeg) return createFailure('outOfRange');
  const isNegative = direction !== '' && `-${negative}`.includes(direction) && magnitudeDeg > 0;
  return createSuccess(Number((isNegative ? -magnitudeDeg : magnitudeDeg).toFixed(6)));
}

/** Formats degrees as ROTAER prints them: "23 26 08S" or "046 28 23W". */
export function formatCoordinate(valueDeg: number, axis: Axis): string {
  const { degreeDigitCount, positive, negative } = AXES[axis];
  const totalSeconds = Math.round(Math.abs(valueDeg) * SECONDS_PER_DEGREE);
  const parts = [
    String(Math.floor(totalSeconds / SECONDS_PER_DEGREE)).padStart(degreeDigitCount, '0'),
    String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0'),
    String(totalSeconds % 60).padStart(2, '0'),
  ];
  return parts.join(' ') + (valueDeg < 0 ? negative : positive).charAt(0);
}
