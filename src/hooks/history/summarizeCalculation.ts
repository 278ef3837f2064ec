import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { HISTORY_STRINGS } from '@/constants/strings/history';
import { TIME_STRINGS } from '@/constants/strings/time';
import { getSplitDutyFigures } from '@/domain/duty/splitDutyFigures';
import { type ClockDisplay, createClockDisplay } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import type { Calculation, CalculationOf, CutoffCalculation } from '@/models/calculationRecord';
import { getDisplayTimeZone, getStartUtc } from '@/models/calculationTimes';
import type { AppSettings } from '@/models/settings';

/** A calculation in a few words, for a History row and for the line pinned above the keyboard. */
export interface CalculationSummary {
  description: string;
  value: string;
  valueLabel: string;
  alert?: { tone: 'warning' | 'error'; text: string };
}

export function getDefaultTitle(calculation: Calculation): string {
  if (calculation.kind === 'rbac117') {
    return `${CALCULATOR_TITLES.rbac117} · ${DUTY_FORM_STRINGS.appendices[calculation.inputs.appendix]}`;
  }
  if (calculation.kind === 'flight') {
    const { origin, destination } = calculation.inputs;
    if (origin && destination) return `${origin.icao} – ${destination.icao}`;
  }
  return calculation.kind === 'taxi'
    ? HISTORY_STRINGS.airTaxiTitle
    : CALCULATOR_TITLES[calculation.kind];
}

export function summarizeCalculation(
  calculation: Calculation,
  timeDisplay: AppSettings['timeDisplay'],
): CalculationSummary {
  const startUtc = getStartUtc(calculation);
  const clock = createClockDisplay(getDisplayTimeZone(calculation), startUtc, timeDisplay);
  const describeSpan = (toUtc: string): string => clock.formatPeriod({ fromUtc: startUtc, toUtc });

  switch (calculation.kind) {
    case 'rbac117':
    case 'appE':
    case 'taxi': {
      const crewType = DUTY_FORM_STRINGS.crewTypes[calculation.inputs.crewType];
      const report = HISTORY_STRINGS.formatReport(clock.formatZonedTime(startUtc));
      return { ...summarizeCutoff(calculation, clock), description: `${crewType} · ${report}` };
    }
    case 'split': {
      const { lastCutoffUtc } = calculation.inputs;
      const description = HISTORY_STRINGS.formatReport(clock.formatZonedTime(startUtc));
      return lastCutoffUtc
        ? { ...summarizeCountedSplit(calculation, clock), description: describeSpan(lastCutoffUtc) }
        : { ...summarizeCutoff(calculation, clock), description };
    }
    case 'duty':
      return {
        description: describeSpan(calculation.inputs.lastCutoffUtc),
        value: formatDuration(calculation.outputs.dutyMin),
        valueLabel: HISTORY_STRINGS.ofDuty,
      };
    case 'rest': {
      const { crewType, crewCount } = calculation.inputs;
      return {
        description: `${DUTY_FORM_STRINGS.crewTypes[crewType]} · ${CREW_REST_STRINGS.formatMemberCount(crewCount)}`,
        value: formatDuration(calculation.outputs.slotMin),
        valueLabel: HISTORY_STRINGS.perPerson,
      };
    }
    case 'flight':
      return {
        description: HISTORY_STRINGS.formatNight(formatDuration(calculation.outputs.nightMin)),
        value: formatDuration(calculation.outputs.totalMin),
        valueLabel: HISTORY_STRINGS.ofFlight,
      };
  }
}

type Figure = Omit<CalculationSummary, 'description'>;

function summarizeCutoff({ outputs }: CutoffCalculation, clock: ClockDisplay): Figure {
  const { latestCutoffUtc, statutoryCutoffUtc } = outputs;
  if (!latestCutoffUtc) {
    const alert = { tone: 'error', text: HISTORY_STRINGS.noCutoff } as const;
    return { value: TIME_STRINGS.emptyFigure, valueLabel: HISTORY_STRINGS.cutoffBy, alert };
  }
  return {
    value: clock.formatTime(latestCutoffUtc),
    valueLabel: HISTORY_STRINGS.cutoffBy,
    alert: createStatutoryAlert(statutoryCutoffUtc, clock),
  };
}

function summarizeCountedSplit(calculation: CalculationOf<'split'>, clock: ClockDisplay): Figure {
  const { excessMin, statutoryCutoffUtc } = calculation.outputs;
  return {
    value: formatDuration(getSplitDutyFigures(calculation).dutyMin),
    valueLabel: HISTORY_STRINGS.ofDuty,
    alert:
      excessMin > 0
        ? { tone: 'error', text: DUTY_RESULT_STRINGS.formatExcess(formatDuration(excessMin)) }
        : createStatutoryAlert(statutoryCutoffUtc, clock),
  };
}

function createStatutoryAlert(cutoffUtc: string | null, clock: ClockDisplay): Figure['alert'] {
  if (!cutoffUtc) return undefined;
  return { tone: 'warning', text: HISTORY_STRINGS.formatLawCutoff(clock.formatTime(cutoffUtc)) };
}
