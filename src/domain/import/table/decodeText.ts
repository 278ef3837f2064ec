import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** What spreadsheets save without a byte order mark, in order of preference. */
const ENCODINGS = ['UTF-8', 'windows-1252', 'ISO-8859-1'];
/** chardet takes about 0.5 ms a kilobyte, so it reads only around the first non-ASCII byte. */
const SAMPLE_RADIUS = 1024;

export function decodeText(bytes: Uint8Array): string {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const matches = analyse(
    bytes.subarray(Math.max(index - SAMPLE_RADIUS, 0), index + SAMPLE_RADIUS),
  );
  const encoding = ENCODINGS.find((name) => matches.some((match) => match.name === name));
  return legacyHookDecode(bytes, encoding);
}
