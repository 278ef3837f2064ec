import type { CitationId } from '@/constants/citations';
import { type DailyWindow, isInDailyWindow } from '@/domain/time/dailyWindow';
import { toMinuteOfDay } from '@/domain/time/typedTime';
import { createTableLimit, type LimitCell, type TableLimit } from './tableLimit';

// Tables B.1 to B.3 and C.1, whose row the start of the duty selects. They include the night
// conversion (B117.3, C117.3).

/** One printed line of a table. reportFrom and reportTo are both inclusive. */
export interface TableLine {
  reportFrom: string;
  reportTo: string;
  window: DailyWindow;
  cells: readonly LimitCell[];
}

function createLine(reportFrom: string, reportTo: string, ...cells: LimitCell[]): TableLine {
  const window = { startMin: toMinuteOfDay(reportFrom), endMin: toMinuteOfDay(reportTo) + 1 };
  return { reportFrom, reportTo, window, cells };
}

/** The first leg count of each column of Tables B.1 and C.1. */
export const LEG_COLUMN_STARTS = [1, 3, 5, 6, 7];

/** Tables B.1 and C.1 differ only in which line holds 06:00. */
function createSingleCrewTable(morningFrom: string, nightTo: string): TableLine[] {
  return [
    createLine(morningFrom, '06:59', [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]),
    createLine('07:00', '07:59', [13, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]),
    createLine('08:00', '11:59', [13, 10], [13, 9.5], [12, 9], [11, 9], [10, 8]),
    createLine('12:00', '13:59', [12, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]),
    createLine('14:00', '15:59', [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]),
    createLine('16:00', '17:59', [10, 8], [10, 8], [9, 8], [9, 8], [9, 8]),
    createLine('18:00', nightTo, [9, 8], [9, 8], [9, 7], [9, 7], [9, 7]),
  ];
}

export const TABLE_B1 = createSingleCrewTable('06:00', '05:59');
export const TABLE_C1 = createSingleCrewTable('06:01', '06:00');

/** Flight crew. Columns: augmented then double, for rest class 1, 2 and 3. */
// prettier-ignore
export const TABLE_B2: readonly TableLine[] = [
  createLine('06:00', '06:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
  createLine('07:00', '13:59', [16, 14.5], [18, 16.5], [15, 13.5], [17, 15.5], [14, 12.5], [15, 13.5]),
  createLine('14:00', '17:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
  createLine('18:00', '05:59', [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5], [12, 10.5], [13, 11.5]),
];

/** Cabin crew. Columns: augmented then double, for rest class 1 or 2, then class 3. */
export const TABLE_B3: readonly TableLine[] = [
  createLine('06:00', '06:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5]),
  createLine('07:00', '13:59', [16, 14.5], [18, 16.5], [15, 13.5], [17, 15.5]),
  createLine('14:00', '17:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5]),
  createLine('18:00', '05:59', [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
];

export function getLegColumnIndex(legCount: number): number {
  return LEG_COLUMN_STARTS.filter((firstLegCount) => legCount >= firstLegCount).length - 1;
}

export function readReportTable(
  lines: readonly TableLine[],
  citationId: CitationId,
  minuteOfDay: number,
  columnIndex: number,
): TableLimit {
  const line = lines.find(({ window }) => isInDailyWindow(minuteOfDay, window));
  const cell = line?.cells[columnIndex];
  if (!cell) {
    throw new RangeError(
      `${citationId} lacks columnIndex ${columnIndex} at minuteOfDay ${minuteOfDay}`,
    );
  }
  const limit = createTableLimit(cell, citationId);
  const { reportFrom, reportTo } = line;
  return { ...limit, tableCell: { reportFrom, reportTo, maxDutyMin: limit.maxDutyMin } };
}
