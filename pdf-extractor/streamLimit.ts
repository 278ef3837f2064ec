import { Unzlib } from 'fflate';
import { BYTES_PER_MEGABYTE, MAX_STREAM_MEGABYTES } from '@/constants/documents';

const MAX_STREAM_BYTE_COUNT = MAX_STREAM_MEGABYTES * BYTES_PER_MEGABYTE;
/** Deflate expands by at most 1,032 times, so one chunk inflates to about 4 MB at most. */
const CHUNK_BYTE_COUNT = 4096;
const DICTIONARY_SEARCH_LENGTH = 1024;
/** The extractor decodes neither. */
const SKIPPED_TYPES = /\/(?:Subtype\s*\/Image|Type\s*\/EmbeddedFile)\b/;

const latin1 = new TextDecoder('latin1');

function findKeyword(bytes: Uint8Array, keyword: string, fromIndex: number): number {
  const codes = [...keyword].map((character) => character.charCodeAt(0));
  let index = bytes.indexOf(keyword.charCodeAt(0), fromIndex);
  while (index !== -1 && codes.some((code, offset) => bytes[index + offset] !== code)) {
    index = bytes.indexOf(keyword.charCodeAt(0), index + 1);
  }
  return index;
}

/** Inflates `data` through `filterCount` Flate filters, and stops as soon as it passes the limit. */
function inflatesPastLimit(data: Uint8Array, filterCount: number): boolean {
  let byteCount = 0;
  let pushData = (chunk: Uint8Array): void => void (byteCount += chunk.length);
  for (let filterIndex = 0; filterIndex < filterCount; filterIndex++) {
    const inflater = new Unzlib(pushData);
    pushData = (chunk) => {
      for (
        let i = 0;
        i < chunk.length && byteCount <= MAX_STREAM_BYTE_COUNT;
        i += CHUNK_BYTE_COUNT
      ) {
        inflater.push(chunk.subarray(i, i + CHUNK_BYTE_COUNT));
      }
    };
  }
  try {
    pushData(data);
  } catch {
    // A damaged or encrypted stream is left to pdf.js.
  }
  return byteCount > MAX_STREAM_BYTE_COUNT;
}

/** Whether a stream that pdf.js would hold in memory inflates past MAX_STREAM_MEGABYTES. */
export function hasOversizedStream(bytes: Uint8Array): boolean {
  let keywordIndex = findKeyword(bytes, 'stream', 0);
  while (keywordIndex !== -1) {
    const preceding = latin1.decode(
      bytes.subarray(Math.max(0, keywordIndex - DICTIONARY_SEARCH_LENGTH), keywordIndex),
    );
    const dictionary = preceding.slice(preceding.lastIndexOf(' obj') + 1);
    const start = bytes.indexOf('\n'.charCodeAt(0), keywordIndex) + 1;
    const end = findKeyword(bytes, 'endstream', keywordIndex);
    const data = bytes.subarray(start, end === -1 ? undefined : end);
    const filterCount = dictionary.match(/\/Fl(?:ateDecode)?\b/g)?.length ?? 0;
    if (!SKIPPED_TYPES.test(dictionary) && inflatesPastLimit(data, filterCount)) return true;
    keywordIndex = end === -1 ? -1 : findKeyword(bytes, 'stream', end + 'endstream'.length);
  }
  return false;
}
