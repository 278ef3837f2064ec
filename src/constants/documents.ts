export const LIMITS_GUIDE_ID = 'limits-guide';
export const EXTRACTOR_PAGE_FILE_NAME = 'extractor.html';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_PAGE_COUNT = 5000;
/** pdf.js holds a page's content or a font in memory, inflated. */
export const MAX_STREAM_MEGABYTES = 32;
/** Of all lines with their positions. This is over 2,500 pages of dense text. */
export const MAX_TEXT_FILE_LENGTH = 40_000_000;

export const MAX_TITLE_LENGTH = 120;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** Together these keep a document's highlights below the 2 MB that Android reads from one key. */
export const MAX_HIGHLIGHTED_LINE_COUNT = 4000;
export const MAX_HIGHLIGHT_TEXT_LENGTH = 200;

/** The text mode's font size, in dp. */
export const TEXT_SIZE_RANGE = { min: 14, max: 26 };
export const DEFAULT_TEXT_SIZE = 17;
