import Papa from 'papaparse';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { MAX_IMPORT_ROW_COUNT } from '@/models/importFormat';
import { countKnownTitles, normalizeTitle } from './columnTitles';
import { isTimeCell } from './parseTimeCell';

const DELIMITERS = [';', ',', '\t', '|'];
/** The column titles are among this many first rows. */
const PREVIEW_ROW_COUNT = 30;
const PREVIEW_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 64 * 1024;
const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 200;

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty strings where the table has no titles. */
  titles: string[];
  /** Equal for tables of the same columns. */
  signature: string;
  /** The rows under the titles that have any text. */
  rows: TableRow[];
}

export type SplitOutcome =
  | { ok: true; value: Table }
  | {
      ok: false;
      errorCode: 'notRecognised' | 'tooManyRows' | 'unbalancedQuotes';
      lineNumber?: number;
    };

interface Layout {
  delimiter: string;
  headerIndex: number;
  cells: string[];
  score: number;
}

const hasText = (cell: string): boolean => cell.trim() !== '';

/** Returns the delimiter and row that give the most known titles, or failing that the most cells. */
function findLayout(text: string, newline: '\n' | '\r'): Layout | undefined {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, newline, preview: PREVIEW_ROW_COUNT };
    return Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), options).data.map(
      (row, headerIndex) => {
        const cells = row.slice(0, MAX_COLUMN_COUNT);
        const titleCount = countKnownTitles(cells);
        const titleScore = titleCount < MIN_COLUMN_COUNT ? 0 : titleCount * MAX_COLUMN_COUNT;
        return { delimiter, headerIndex, cells, score: titleScore + cells.filter(hasText).length };
      },
    );
  });
  return layouts.sort((a, b) => b.score - a.score).find(({ score }) => score >= MIN_COLUMN_COUNT);
}

/** Returns Papa Parse's results one chunk at a time. */
function* parseChunks(
  text: string,
  options: Papa.ParseConfig,
): Generator<Papa.ParseResult<string[]>> {
  const chunks: { results: Papa.ParseResult<string[]>; parser: Papa.Parser }[] = [];
  const streamingOptions = {
    ...options,
    chunkSize: CHUNK_LENGTH,
    chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      chunks.push({ results, parser });
    },
  };
  Papa.parse(text, streamingOptions);
  for (let chunk = chunks.shift(); chunk; chunk = chunks.shift()) {
    yield chunk.results;
    chunk.parser.resume();
  }
}

export function* splitTable(text: string): IncrementalTask<SplitOutcome> {
  // Splitting at LF also reads CRLF and a mix of both: cells are trimmed when they are read.
  const newline = text.includes('\n') ? '\n' : '\r';
  const layout = findLayout(text, newline);
  if (!layout) return { ok: false, errorCode: 'notRecognised' };
  const hasTitles = layout.cells.filter(isTimeCell).length < 2;
  const rows: TableRow[] = [];
  let lineNumber = 0;

  for (const { data, errors, meta } of parseChunks(text, {
    delimiter: layout.delimiter,
    newline,
  })) {
    // An unbalanced quote swallows the rows after it into one cell.
    const quoteError = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (quoteError) {
      return {
        ok: false,
        errorCode: 'unbalancedQuotes',
        lineNumber: lineNumber + (quoteError.row ?? 0) + 1,
      };
    }
    for (const cells of data) {
      lineNumber++;
      const isData = !hasTitles || lineNumber > layout.headerIndex + 1;
      if (isData && cells.some(hasText)) rows.push({ lineNumber, cells });
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) return { ok: false, errorCode: 'tooManyRows' };
    yield meta.cursor / text.length;
  }
  const titles = layout.cells.map((cell) => (hasTitles ? cell.trim() : ''));
  return { ok: true, value: { titles, signature: titles.map(normalizeTitle).join(), rows } };
}
