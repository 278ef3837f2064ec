import type { ReactElement } from 'react';
import type { CardLabels } from '@/components/results/PendingCard';
import { ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useCalculationClock, useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import { getDutyEndTimeZone } from '@/models/calculationTimes';
import { DutyTimeline } from './DutyTimeline';
import { createRestStat } from './LimitCard';

const { duty, counted, dutyEnd, nextReport } = DUTY_RESULT_STRINGS;

export const CREW_DUTY_CARD_LABELS: CardLabels = {
  label: duty,
  statLabels: [dutyEnd, DUTY_RESULT_STRINGS.minimumRest, nextReport],
};

export function CrewDutyCard({
  calculation,
}: {
  calculation: CalculationOf<'duty'>;
}): ReactElement {
  const clock = useCalculationClock(calculation);
  const endClock = useClockDisplay(getDutyEndTimeZone(calculation), calculation.inputs.reportUtc);
  const { dutyMin, postFlightMin, dutyEndUtc, countedDuty, minimumRest } = calculation.outputs;
  const stats = [
    countedDuty
      ? { label: counted, value: formatDuration(countedDuty.totalDutyMin) }
      : { label: dutyEnd, value: clock.formatTime(dutyEndUtc) },
    createRestStat(minimumRest),
    {
      label: nextReport,
      value: minimumRest ? endClock.formatTime(minimumRest.earliestReportUtc) : '–',
      detail:
        minimumRest && endClock.zoneLabel !== clock.zoneLabel ? endClock.zoneLabel : undefined,
    },
  ];
  return (
    <ResultCard
      label={duty}
      aside={`${clock.formatDate(calculation.inputs.reportUtc)} · ${clock.zoneLabel}`}
    >
      <ResultHeadline
        value={formatDuration(dutyMin)}
        caption={DUTY_RESULT_STRINGS.formatPostFlight(postFlightMin)}
      />
      <DutyTimeline calculation={calculation} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}
