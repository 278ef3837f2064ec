import type { ReactElement } from 'react';
import type { CardLabels } from '@/components/results/PendingCard';
import {
  ResultBadge,
  ResultCard,
  ResultHeadline,
  type ResultStat,
  ResultStats,
} from '@/components/results/ResultCard';
import { FindingCountBadge } from '@/components/roster/StatusBadges';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { TIME_STRINGS } from '@/constants/strings/time';
import { type DutyDeadline, getDutyProgress } from '@/domain/duty/dutyDeadline';
import { getSplitDutyFigures } from '@/domain/duty/splitDutyFigures';
import { formatClockCaption } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useCalculationClock, useCutoffClock } from '@/hooks/time/useClockDisplay';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { CutoffCalculation } from '@/models/calculationRecord';
import type { MinimumRest } from '@/models/dutyOutput';
import { type DutyCardProps, DutyCardSlot } from './DutyCardSlot';
import { DutyContextLine } from './DutyContextLine';

const { latestCutoff, maxDuty, maxFlight, minimumRest, noFlightLimit } = DUTY_RESULT_STRINGS;

export const LIMIT_CARD_LABELS: CardLabels = {
  label: latestCutoff,
  statLabels: [maxDuty, maxFlight, minimumRest],
  hasContext: true,
};

const COUNTDOWN_BADGES = {
  notStarted: { icon: 'clock-start' },
  running: { icon: 'timer-sand' },
  nearLimit: { tone: 'warning' },
  expired: { tone: 'error' },
} as const;

/** The card of every result whose headline is the latest cut-off. */
export function LimitCard(props: DutyCardProps<CutoffCalculation>): ReactElement {
  const { calculation, isLive, findings = [] } = props;
  const { outputs } = calculation;
  const deadline = getDeadline(calculation);
  const maxDutyMin =
    calculation.kind === 'split'
      ? getSplitDutyFigures(calculation).limitMin
      : calculation.outputs.maxDutyMin;
  const stats = [
    { label: maxDuty, value: formatDuration(maxDutyMin) },
    {
      label: maxFlight,
      value: outputs.maxFlightMin === null ? noFlightLimit : formatDuration(outputs.maxFlightMin),
    },
    createRestStat(outputs.minimumRest),
  ];
  const countdown = isLive && deadline && <CountdownBadge deadline={deadline} />;
  return (
    <ResultCard
      label={latestCutoff}
      aside={findings.length > 0 ? <FindingCountBadge findings={findings} /> : countdown}
    >
      <CutoffHeadline calculation={calculation} />
      <DutyContextLine calculation={calculation} />
      <DutyCardSlot {...props} />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

/** The cut-off at the destination, beside the report's clock where that is another. */
function CutoffHeadline({ calculation }: { calculation: CutoffCalculation }): ReactElement {
  const clock = useCutoffClock(calculation);
  const reportClock = useCalculationClock(calculation);
  const { latestCutoffUtc } = calculation.outputs;
  if (!latestCutoffUtc) return <ResultHeadline value={TIME_STRINGS.emptyFigure} />;
  const otherClock = reportClock.timeZone === clock.timeZone ? clock.otherClock : reportClock;
  const suffix = clock.formatDayOffset(latestCutoffUtc);
  const caption = formatClockCaption({ ...clock, otherClock }, latestCutoffUtc);
  return (
    <ResultHeadline
      value={clock.formatDigits(latestCutoffUtc)}
      suffix={suffix}
      // A narrow card breaks the line between the clocks, not within one.
      caption={caption.replace(/(\d) /g, '$1\u00A0')}
    />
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
