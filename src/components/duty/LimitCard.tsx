import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import type { CardLabels } from '@/components/results/PendingCard';
import {
  ResultBadge,
  ResultCard,
  ResultHeadline,
  type ResultStat,
  ResultStats,
} from '@/components/results/ResultCard';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { TIME_STRINGS } from '@/constants/strings/time';
import { type DutyDeadline, getDutyProgress } from '@/domain/duty/dutyDeadline';
import { formatClockCaption } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { LimitedCalculation } from '@/models/calculationRecord';
import type { MinimumRest } from '@/models/dutyOutput';
import { DutyAlerts } from './DutyAlerts';
import { DutyTimeline } from './DutyTimeline';

const { latestCutoff, maxDuty, maxFlight, minimumRest, noFlightLimit } = DUTY_RESULT_STRINGS;

export const LIMIT_CARD_LABELS: CardLabels = {
  label: latestCutoff,
  statLabels: [maxDuty, maxFlight, minimumRest],
};

const COUNTDOWN_BADGES = {
  notStarted: { icon: 'clock-start' },
  running: { icon: 'timer-sand' },
  nearLimit: { tone: 'warning' },
  expired: { tone: 'error' },
} as const;

interface LimitCardProps {
  calculation: LimitedCalculation;
  isLive: boolean;
}

/** The card of every result whose headline is the latest cut-off. */
export function LimitCard({ calculation, isLive }: LimitCardProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const { kind, inputs, outputs } = calculation;
  const deadline = getDeadline(calculation);
  const stats = [
    {
      label: maxDuty,
      value: formatDuration(kind === 'split' ? outputs.limitMin : outputs.maxDutyMin),
    },
    {
      label: maxFlight,
      value: outputs.maxFlightMin === null ? noFlightLimit : formatDuration(outputs.maxFlightMin),
    },
    createRestStat(outputs.minimumRest),
  ];
  return (
    <ResultCard
      label={latestCutoff}
      aside={
        isLive && deadline ? (
          <CountdownBadge deadline={deadline} />
        ) : (
          clock.formatDate(inputs.reportUtc)
        )
      }
    >
      {deadline ? (
        <ResultHeadline
          value={clock.formatDigits(deadline.latestCutoffUtc)}
          suffix={clock.formatDayOffset(deadline.latestCutoffUtc)}
          caption={formatClockCaption(clock, deadline.latestCutoffUtc)}
        />
      ) : (
        <>
          <ResultHeadline value={TIME_STRINGS.emptyFigure} />
          <Banner tone="error" message={DUTY_RESULT_STRINGS.noFlightAfterBreak} />
        </>
      )}
      <DutyAlerts calculation={calculation} isLive={isLive} />
      <DutyTimeline calculation={calculation} hasNowMarker={isLive} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

export function createRestStat(rest: MinimumRest | null): ResultStat {
  return { label: minimumRest, value: rest ? formatDuration(rest.restMin) : '–' };
}

function CountdownBadge({ deadline }: { deadline: DutyDeadline }): ReactElement {
  const { phase, countdownMin } = getDutyProgress(deadline, useNowMin());
  const text = DUTY_RESULT_STRINGS.countdown[phase](formatDuration(countdownMin));
  return <ResultBadge {...COUNTDOWN_BADGES[phase]} text={text} />;
}
