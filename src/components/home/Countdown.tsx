import type { ReactElement } from 'react';
import { ResultBadge, ResultHeadline } from '@/components/results/ResultCard';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { MINUTES_PER_DAY } from '@/constants/time';
import { NEAR_LIMIT_MIN } from '@/domain/duty/dutyDeadline';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { useNowMin } from '@/hooks/time/useNowMin';

// These are the only parts of the card that render again each minute.

function useMinutesUntil(utc: string): number {
  return toEpochMin(utc) - useNowMin();
}

export function CutoffCountdownBadge({ cutoffUtc }: { cutoffUtc: string }): ReactElement {
  const remainingMin = useMinutesUntil(cutoffUtc);
  if (remainingMin < 0) {
    return <ResultBadge tone="error" text={STRINGS.formatExpired(formatDuration(-remainingMin))} />;
  }
  return (
    <ResultBadge
      icon="timer-sand"
      tone={remainingMin < NEAR_LIMIT_MIN ? 'warning' : undefined}
      text={STRINGS.formatRemaining(formatDuration(remainingMin))}
    />
  );
}

/** Shows nothing for a start a day or more away, whose date says enough. */
export function StartCountdownBadge({ startUtc }: { startUtc: string }): ReactElement | null {
  const remainingMin = useMinutesUntil(startUtc);
  if (remainingMin >= MINUTES_PER_DAY) return null;
  return (
    <ResultBadge icon="timer-sand" text={STRINGS.formatStartsIn(formatDuration(remainingMin))} />
  );
}

export function CountdownHeadline(props: { untilUtc: string; caption: string }): ReactElement {
  const remainingMin = useMinutesUntil(props.untilUtc);
  return (
    <ResultHeadline
      value={formatDuration(remainingMin)}
      suffix={STRINGS.hourUnit}
      caption={props.caption}
    />
  );
}
