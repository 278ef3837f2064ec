import type { ReactElement } from 'react';
import type { CardLabels } from '@/components/results/PendingCard';
import { ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { FindingCountBadge } from '@/components/roster/StatusBadges';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useCalculationClock, useCutoffClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import { type DutyCardProps, DutyCardSlot } from './DutyCardSlot';
import { DutyContextLine } from './DutyContextLine';
import { createRestStat } from './LimitCard';

const { duty, counted, dutyEnd, nextReport } = DUTY_RESULT_STRINGS;

export const CREW_DUTY_CARD_LABELS: CardLabels = {
  label: duty,
  statLabels: [dutyEnd, DUTY_RESULT_STRINGS.minimumRest, nextReport],
  hasContext: true,
};

export function CrewDutyCard(props: DutyCardProps<CalculationOf<'duty'>>): ReactElement {
  const { calculation, findings = [] } = props;
  const clock = useCalculationClock(calculation);
  const endClock = useCutoffClock(calculation);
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
      aside={findings.length > 0 ? <FindingCountBadge findings={findings} /> : clock.zoneLabel}
    >
      <ResultHeadline
        value={formatDuration(dutyMin)}
        caption={DUTY_RESULT_STRINGS.formatPostFlight(postFlightMin)}
      />
      <DutyContextLine calculation={calculation} />
      <DutyCardSlot {...props} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}
