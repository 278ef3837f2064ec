import type { FigureRow } from '@/components/results/FigureRows';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { UNKNOWN_ACCLIMATISATION_REDUCTION_MIN } from '@/domain/rules/appendixB';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import type {
  CalculationOf,
  LimitCalculation,
  LimitedCalculation,
} from '@/models/calculationRecord';
import type { CountedDuty } from '@/models/dutyOutput';

const LABELS = DUTY_RESULT_STRINGS.rows;

/** Returns the lines of "Como foi calculado". */
export function createBreakdownRows(
  calculation: LimitedCalculation | CalculationOf<'duty'>,
  clock: ClockDisplay,
): FigureRow[] {
  if (calculation.kind === 'split') return createSplitRows(calculation);
  if (calculation.kind === 'duty') return createCrewDutyRows(calculation);
  const { countedDuty } = calculation.outputs;
  return countedDuty ? createCountedRows(countedDuty) : createElapsedLimitRows(calculation, clock);
}

function createDurationRow(label: string, minutes: number, isTotal = false): FigureRow {
  return { label, value: formatDuration(minutes), isTotal };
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
  { inputs, outputs }: LimitCalculation,
  clock: ClockDisplay,
): FigureRow[] {
  const { tableCell, conditionCodes } = outputs;
  const rows: FigureRow[] = [];
  if (tableCell) {
    const { reportFrom, reportTo, maxDutyMin } = tableCell;
    rows.push(createDurationRow(LABELS.formatTableCell(reportFrom, reportTo), maxDutyMin));
  }
  if (conditionCodes.includes('unknownAcclimatisation')) {
    rows.push(
      createDurationRow(LABELS.unknownAcclimatisation, -UNKNOWN_ACCLIMATISATION_REDUCTION_MIN),
    );
  }
  return [
    ...rows,
    createDurationRow(LABELS.maxDuty, outputs.maxDutyMin, rows.length > 0),
    createDurationRow(LABELS.postFlight, -outputs.postFlightMin),
    { label: DUTY_FORM_STRINGS.report, value: clock.formatZonedTime(inputs.reportUtc) },
    {
      label: DUTY_RESULT_STRINGS.cutoffBy,
      value: clock.formatZonedTime(outputs.latestCutoffUtc),
      isTotal: true,
    },
  ];
}

function createSplitRows({ outputs }: CalculationOf<'split'>): FigureRow[] {
  const { breakMin, breakCreditMin, limitMin, excessMin } = outputs;
  const breakRow = createDurationRow(
    LABELS.formatBreakCredit(formatDuration(breakMin)),
    breakCreditMin,
  );
  return [
    ...createCountedRows(outputs, [breakRow]),
    createDurationRow(DUTY_RESULT_STRINGS.limit, limitMin),
    createDurationRow(excessMin > 0 ? LABELS.aboveLimit : LABELS.belowLimit, Math.abs(excessMin)),
  ];
}

function createCrewDutyRows({ outputs }: CalculationOf<'duty'>): FigureRow[] {
  const { dutyMin, postFlightMin, countedDuty } = outputs;
  return [
    createDurationRow(LABELS.untilCutoff, dutyMin - postFlightMin),
    createDurationRow(LABELS.postFlight, postFlightMin),
    createDurationRow(DUTY_RESULT_STRINGS.duty, dutyMin, true),
    ...(countedDuty
      ? [
          createDurationRow(
            LABELS.formatNightSupplement(formatDuration(countedDuty.nightRawMin)),
            countedDuty.totalDutyMin - dutyMin,
          ),
          createDurationRow(DUTY_RESULT_STRINGS.countedDuty, countedDuty.totalDutyMin, true),
        ]
      : []),
  ];
}
