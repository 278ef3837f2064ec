import type { CitationId } from '@/constants/citations';
import { MINUTES_PER_DAY } from '@/constants/time';
import { isInDailyWindow } from '@/domain/time/dailyWindow';
import { toMinuteOfDay } from '@/domain/time/typedTime';
import type { CrewType, RestClass } from '@/models/dutyInput';
import type { CrewRole } from '@/models/settings';
import {
  AUGMENTED_MAX_LEG_COUNT,
  LEG_COLUMNS,
  TABLE_B1,
  TABLE_B2,
  TABLE_B3,
  TABLE_C1,
  type TableLine,
  toMinutes,
} from './limitTables';

/** Which crews and leg counts a table column covers. An absent field matches any value. */
interface LimitColumn {
  crewType: CrewType;
  crewRole?: CrewRole;
  restClasses?: readonly RestClass[];
  legsFrom: number;
  legsTo: number;
}

/** One cell of a table that is selected by report time. */
export interface LimitRow extends LimitColumn {
  appendix: 'B' | 'C';
  citationId: CitationId;
  reportFrom: string;
  reportTo: string;
  maxDutyMin: number;
  maxFlightMin: number;
}

export interface LimitQuery {
  appendix: 'B' | 'C';
  crewType: CrewType;
  crewRole: CrewRole;
  restClass: RestClass;
  legCount: number;
  reportMinuteOfDay: number;
}

const SINGLE_CREW_COLUMNS = LEG_COLUMNS.map(([legsFrom, legsTo]): LimitColumn => ({
  crewType: 'single',
  legsFrom,
  legsTo,
}));

function createAugmentedColumns(crewRole: CrewRole, classGroups: RestClass[][]): LimitColumn[] {
  return classGroups.flatMap((restClasses) =>
    (['augmented', 'double'] as const).map((crewType) => ({
      crewType,
      crewRole,
      restClasses,
      legsFrom: 1,
      legsTo: AUGMENTED_MAX_LEG_COUNT,
    })),
  );
}

function createRows(
  appendix: LimitRow['appendix'],
  citationId: CitationId,
  lines: readonly TableLine[],
  columns: readonly LimitColumn[],
): LimitRow[] {
  return lines.flatMap(({ reportFrom, reportTo, cells }) =>
    columns.map((column, columnIndex) => {
      const cell = cells[columnIndex];
      if (!cell) throw new RangeError(`${citationId} line ${reportFrom} lacks cell ${columnIndex}`);
      const limits = { maxDutyMin: toMinutes(cell[0]), maxFlightMin: toMinutes(cell[1]) };
      return { ...column, ...limits, appendix, citationId, reportFrom, reportTo };
    }),
  );
}

const LIMIT_ROWS: readonly LimitRow[] = [
  ...createRows('B', 'tableB1', TABLE_B1, SINGLE_CREW_COLUMNS),
  ...createRows('B', 'tableB2', TABLE_B2, createAugmentedColumns('flight', [[1], [2], [3]])),
  ...createRows('B', 'tableB3', TABLE_B3, createAugmentedColumns('cabin', [[1, 2], [3]])),
  ...createRows('C', 'tableC1', TABLE_C1, SINGLE_CREW_COLUMNS),
];

/** Returns the rows that match `query`: one, or none where the tables give no limit. */
export function findLimitRows(query: LimitQuery): LimitRow[] {
  return LIMIT_ROWS.filter(
    (row) =>
      row.appendix === query.appendix &&
      row.crewType === query.crewType &&
      (row.crewRole ?? query.crewRole) === query.crewRole &&
      (row.restClasses?.includes(query.restClass) ?? true) &&
      query.legCount >= row.legsFrom &&
      query.legCount <= row.legsTo &&
      isInDailyWindow(query.reportMinuteOfDay, {
        startMin: toMinuteOfDay(row.reportFrom),
        endMin: (toMinuteOfDay(row.reportTo) + 1) % MINUTES_PER_DAY,
      }),
  );
}
