import type { ReactElement } from 'react';
import {
  ResultBadge,
  ResultCard,
  ResultHeadline,
  ResultStats,
} from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS as STRINGS } from '@/constants/strings/dutyResults';
import { getSplitDutyFigures } from '@/domain/duty/splitDutyFigures';
import { getSplitDutyVerdict, type SplitDutyVerdict } from '@/domain/duty/verdicts';
import { formatDuration } from '@/domain/time/typedTime';
import { useCutoffClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import { type DutyCardProps, DutyCardSlot } from './DutyCardSlot';
import { DutyContextLine } from './DutyContextLine';
import { createRestStat, LimitCard } from './LimitCard';

/** With a final cut-off the headline is the duty's length; without one, the latest cut-off. */
export function SplitDutyCard(props: DutyCardProps<CalculationOf<'split'>>): ReactElement {
  const { calculation } = props;
  const clock = useCutoffClock(calculation);
  const verdict = getSplitDutyVerdict(calculation);
  if (!verdict) return <LimitCard {...props} />;

  const { latestCutoffUtc, minimumRest } = calculation.outputs;
  const { isElapsed, dutyMin, limitMin } = getSplitDutyFigures(calculation);
  const stats = [
    { label: STRINGS.limit, value: formatDuration(limitMin) },
    { label: STRINGS.cutoffBy, value: latestCutoffUtc ? clock.formatTime(latestCutoffUtc) : '–' },
    createRestStat(minimumRest),
  ];
  return (
    <ResultCard
      label={isElapsed ? STRINGS.duty : STRINGS.countedDuty}
      aside={<VerdictBadge {...verdict} />}
    >
      <ResultHeadline value={formatDuration(dutyMin)} caption={clock.zoneLabel} />
      <DutyContextLine calculation={calculation} />
      <DutyCardSlot {...props} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

function VerdictBadge({ status, durationMin }: SplitDutyVerdict): ReactElement {
  const durationText = formatDuration(durationMin);
  switch (status) {
    case 'exceeded':
      return <ResultBadge tone="error" text={STRINGS.formatExcess(durationText)} />;
    case 'beyondLaw':
      return <ResultBadge tone="warning" text={STRINGS.beyondLaw} />;
    case 'atLimit':
      return <ResultBadge tone="success" text={STRINGS.atLimit} />;
    case 'within':
      return <ResultBadge tone="success" text={STRINGS.formatMargin(durationText)} />;
  }
}
