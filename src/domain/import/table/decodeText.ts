import { analyse } from 'chardet';
import { decode } from 'iconv-lite';

/** What spreadsheets save, in order of preference. The first that chardet finds possible is used. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1252', 'ISO-8859-1'];
/** chardet takes about 0.5 ms a kilobyte, so it reads only around the first non-ASCII byte. */
const SAMPLE_RADIUS = 1024;

/** On a phone, iconv-lite needs the `buffer` and `string_decoder` packages. */
export function decodeText(bytes: Uint8Array): string {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const matches = analyse(
    bytes.subarray(Math.max(index - SAMPLE_RADIUS, 0), index + SAMPLE_RADIUS),
  );
  const encoding = ENCODINGS.find((name) => matches.some((match) => match.name === name));
  // ISO-8859-1 is a subset, and Windows-1252's punctuation may come after the sample.
  return decode(bytes, encoding === 'ISO-8859-1' || !encoding ? 'windows-1252' : encoding);
}
