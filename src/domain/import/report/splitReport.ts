import type { IncrementalTask } from '@/domain/import/incrementalTask';
import type { SourceLine } from '@/domain/import/lineProblem';
import { parseDate } from '@/domain/import/parseDate';
import type { ReportHeader } from '@/domain/import/parsedImport';
import {
  countTimes,
  findPeriodTexts,
  findPrintedTotal,
  isBoilerplate,
  isLegendTitle,
  normalizeLine,
  type ReportLine,
  splitReportLine,
} from './reportLine';

/** No row is this long. The limit bounds the patterns' backtracking. */
const MAX_LINE_LENGTH = 400;
/** A report's first row is within this many characters of its start. */
const PREVIEW_LENGTH = 5000;

export interface DataLine extends ReportLine {
  line: SourceLine;
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n?|\n/);
}

function splitLine(text: string): ReportLine {
  return splitReportLine(text.length > MAX_LINE_LENGTH ? '' : text);
}

export function isRosterReport(text: string): boolean {
  const lines = splitLines(text.slice(0, PREVIEW_LENGTH)).map(normalizeLine);
  return lines.some((line) => {
    const { date, isCarryOver, cells } = splitLine(line);
    return /^Roster Report/i.test(line) || (cells !== null && (isCarryOver || date !== undefined));
  });
}

/** Only the period and the totals are read. The member's name and number go no further. */
function readHeader(text: string): ReportHeader | undefined {
  const [fromDay, toDay] = findPeriodTexts(text).map((date) => parseDate(date, 'dayFirst'));
  if (typeof fromDay !== 'number' || typeof toDay !== 'number') return undefined;
  const flightMin = findPrintedTotal(text, 'FH');
  return { fromDay, toDay, flightMin, workMin: findPrintedTotal(text, 'DH') };
}

/** Separates the lines that should be rows from the header, the column titles and the legend. */
export function* splitReport(
  text: string,
): IncrementalTask<{ header?: ReportHeader; dataLines: DataLine[] }> {
  const headerLines = new Set<string>();
  const dataLines: DataLine[] = [];
  let isInLegend = false;
  let wrappedText = '';

  for (const [index, rawText] of splitLines(text).entries()) {
    const lineText = normalizeLine(`${wrappedText} ${rawText}`);
    // Copied text breaks a row where its pairing's name wraps.
    wrappedText = /\/\d{6}\/$/.test(lineText) && countTimes(lineText) === 0 ? lineText : '';
    if (wrappedText || lineText === '') continue;

    const reportLine = splitLine(lineText);
    isInLegend = isLegendTitle(lineText) || (isInLegend && !reportLine.cells);
    const isBeforeRows = dataLines.length === 0;
    const isText = isBoilerplate(lineText) || (isBeforeRows && countTimes(lineText) < 2);
    if (isText && isBeforeRows) headerLines.add(lineText);
    if (!isText && !isInLegend && !headerLines.has(lineText)) {
      dataLines.push({ ...reportLine, line: { lineNumber: index + 1, text: lineText } });
    }
    yield;
  }
  return { header: readHeader([...headerLines].join(' ')), dataLines };
}
