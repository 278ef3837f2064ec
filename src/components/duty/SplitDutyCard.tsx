import type { ReactElement } from 'react';
import {
  ResultBadge,
  ResultCard,
  ResultHeadline,
  ResultStats,
} from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import { DutyAlerts } from './DutyAlerts';
import { DutyTimeline } from './DutyTimeline';
import { createRestStat, LimitCard } from './LimitCard';

interface SplitDutyCardProps {
  calculation: CalculationOf<'split'>;
  isLive: boolean;
}

/** With a final cut-off the headline is the counted duty; without one, the latest cut-off. */
export function SplitDutyCard({ calculation, isLive }: SplitDutyCardProps): ReactElement {
  const clock = useCalculationClock(calculation);
  if (!calculation.inputs.lastCutoffUtc)
    return <LimitCard calculation={calculation} isLive={isLive} />;

  const { totalDutyMin, limitMin, latestCutoffUtc, minimumRest } = calculation.outputs;
  const stats = [
    { label: DUTY_RESULT_STRINGS.limit, value: formatDuration(limitMin) },
    {
      label: DUTY_RESULT_STRINGS.cutoffBy,
      value: latestCutoffUtc ? clock.formatTime(latestCutoffUtc) : '–',
    },
    createRestStat(minimumRest),
  ];
  return (
    <ResultCard
      label={DUTY_RESULT_STRINGS.countedDuty}
      aside={<MarginBadge calculation={calculation} />}
    >
      <ResultHeadline
        value={formatDuration(totalDutyMin)}
        caption={`${clock.formatDate(calculation.inputs.reportUtc)} · ${clock.zoneLabel}`}
      />
      <DutyAlerts calculation={calculation} isLive={false} />
      <DutyTimeline calculation={calculation} hasNowMarker={isLive} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

function MarginBadge({ calculation }: Pick<SplitDutyCardProps, 'calculation'>): ReactElement {
  const { lastCutoffUtc = '' } = calculation.inputs;
  const { excessMin, statutoryCutoffUtc } = calculation.outputs;
  if (excessMin > 0) {
    return (
      <ResultBadge
        tone="error"
        text={DUTY_RESULT_STRINGS.formatExcess(formatDuration(excessMin))}
      />
    );
  }
  if (statutoryCutoffUtc && lastCutoffUtc > statutoryCutoffUtc) {
    return <ResultBadge tone="warning" text={DUTY_RESULT_STRINGS.beyondLaw} />;
  }
  const text =
    excessMin === 0
      ? DUTY_RESULT_STRINGS.atLimit
      : DUTY_RESULT_STRINGS.formatMargin(formatDuration(-excessMin));
  return <ResultBadge tone="success" text={text} />;
}
