import type { FigureRow } from '@/components/results/FigureRows';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { LIMIT_STEP_STRINGS } from '@/constants/strings/limitSteps';
import { getSplitDutyFigures } from '@/domain/duty/splitDutyFigures';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import type { CalculationOf, CutoffCalculation, DutyCalculation } from '@/models/calculationRecord';
import type { CountedDuty } from '@/models/dutyOutput';

const LABELS = DUTY_RESULT_STRINGS.rows;

/** Returns the lines of "Como foi calculado". */
export function createBreakdownRows(
  calculation: DutyCalculation,
  clock: ClockDisplay,
): FigureRow[] {
  if (calculation.kind === 'duty') return createCrewDutyRows(calculation);
  if (calculation.kind === 'split') return createSplitRows(calculation, clock);
  const { countedDuty, maxDutyMin } = calculation.outputs;
  return countedDuty
    ? [...createAdjustmentRows(calculation, clock), ...createCountedRows(countedDuty)]
    : createElapsedLimitRows(calculation, maxDutyMin, clock);
}

function createDurationRow(label: string, minutes: number, isTotal = false): FigureRow {
  return { label, value: formatDuration(minutes), isTotal };
}

/** The limit after each step. A record of storage version 1 has at most its table cell. */
function createStepRows({ outputs }: CutoffCalculation): FigureRow[] {
  const cell = 'tableCell' in outputs ? outputs.tableCell : null;
  const rows = (outputs.limitSteps ?? []).map(({ code, maxDutyMin }) =>
    createDurationRow(LIMIT_STEP_STRINGS[code], maxDutyMin),
  );
  if (!cell) return rows.length > 1 ? rows : [];
  const cellLabel = LABELS.formatTableCell(cell.reportFrom, cell.reportTo);
  return [createDurationRow(cellLabel, cell.maxDutyMin), ...rows.slice(1)];
}

function createStartRow({ inputs, outputs }: CutoffCalculation, clock: ClockDisplay): FigureRow {
  const { dutyStartUtc = inputs.reportUtc } = outputs;
  const label = dutyStartUtc === inputs.reportUtc ? DUTY_FORM_STRINGS.report : LABELS.dutyStart;
  return { label, value: clock.formatZonedTime(dutyStartUtc) };
}

/** Above counted duty: a limit that is not the table's, and a start that is not the report. */
function createAdjustmentRows(calculation: CutoffCalculation, clock: ClockDisplay): FigureRow[] {
  const { limitSteps = [] } = calculation.outputs;
  const isLowered = limitSteps.some(({ code }) => code !== 'table' && code !== 'interruption');
  const startRow = createStartRow(calculation, clock);
  return [
    ...(isLowered ? createStepRows(calculation) : []),
    ...(startRow.label === LABELS.dutyStart ? [startRow] : []),
  ];
}

function createCountedRows(counted: CountedDuty, breakRows: FigureRow[] = []): FigureRow[] {
  return [
    createDurationRow(LABELS.dayWork, counted.dayMin),
    createDurationRow(
      LABELS.formatNightWork(formatDuration(counted.nightRawMin)),
      counted.nightConvertedMin,
    ),
    ...breakRows,
    createDurationRow(LABELS.postFlightDay, counted.postFlightDayMin),
    createDurationRow(DUTY_RESULT_STRINGS.countedDuty, counted.totalDutyMin, true),
  ];
}

function createElapsedLimitRows(
  calculation: CutoffCalculation,
  maxDutyMin: number,
  clock: ClockDisplay,
): FigureRow[] {
  const { postFlightMin, latestCutoffUtc } = calculation.outputs;
  const stepRows = createStepRows(calculation);
  const cutoffText = latestCutoffUtc ? clock.formatZonedTime(latestCutoffUtc) : '–';
  return [
    ...stepRows,
    createDurationRow(LABELS.maxDuty, maxDutyMin, stepRows.length > 0),
    createDurationRow(LABELS.postFlight, -postFlightMin),
    createStartRow(calculation, clock),
    { label: DUTY_RESULT_STRINGS.cutoffBy, value: cutoffText, isTotal: true },
  ];
}

function createSplitRows(calculation: CalculationOf<'split'>, clock: ClockDisplay): FigureRow[] {
  const { inputs, outputs } = calculation;
  const { isElapsed, limitMin } = getSplitDutyFigures(calculation);
  if (isElapsed) return createElapsedLimitRows(calculation, limitMin, clock);

  const { breakMin, breakCreditMin, excessMin } = outputs;
  const breakRow = createDurationRow(
    LABELS.formatBreakCredit(formatDuration(breakMin)),
    breakCreditMin,
  );
  const limitRows = [
    createDurationRow(DUTY_RESULT_STRINGS.limit, limitMin),
    createDurationRow(excessMin > 0 ? LABELS.aboveLimit : LABELS.belowLimit, Math.abs(excessMin)),
  ];
  return [
    ...createAdjustmentRows(calculation, clock),
    ...createCountedRows(outputs, [breakRow]),
    ...(inputs.lastCutoffUtc ? limitRows : []),
  ];
}

function createCrewDutyRows({ outputs }: CalculationOf<'duty'>): FigureRow[] {
  const { dutyMin, postFlightMin, countedDuty } = outputs;
  const rows = [
    createDurationRow(LABELS.untilCutoff, dutyMin - postFlightMin),
    createDurationRow(LABELS.postFlight, postFlightMin),
    createDurationRow(DUTY_RESULT_STRINGS.duty, dutyMin, true),
  ];
  if (!countedDuty) return rows;
  const { nightRawMin, nightConvertedMin, totalDutyMin } = countedDuty;
  const supplementMin = nightConvertedMin - nightRawMin;
  const uncountedMin = dutyMin + supplementMin - totalDutyMin;
  return [
    ...rows,
    createDurationRow(LABELS.formatNightSupplement(formatDuration(nightRawMin)), supplementMin),
    ...(uncountedMin > 0 ? [createDurationRow(LABELS.uncountedBreak, -uncountedMin)] : []),
    createDurationRow(DUTY_RESULT_STRINGS.countedDuty, totalDutyMin, true),
  ];
}
