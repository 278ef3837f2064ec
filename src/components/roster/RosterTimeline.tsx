import type { ReactElement } from 'react';
import { Timeline } from '@/components/results/Timeline';
import type { ColorToken } from '@/constants/colors';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import type { DutyResult } from '@/domain/roster/results';
import { listTimelineParts, type TimelinePart } from '@/domain/rosterView/timelineParts';
import { useEntryClock } from '@/hooks/roster/useRosterChoices';
import type { DutyEntry, Leg } from '@/models/roster';

const PART_COLORS: Record<TimelinePart['kind'], ColorToken> = {
  wait: 'timelineTrack',
  flight: 'timelineWork',
  ground: 'resultCardLine',
  interruption: 'timelineBreak',
  excess: 'timelineExcess',
};

interface RosterTimelineProps {
  entry: DutyEntry;
  duty: DutyResult;
  /** One of `entry.activities`, drawn in amber. */
  highlightedLeg?: Leg;
  hasNowMarker?: boolean;
  /** Replaces the entry's clock in the labels. */
  formatTime?(utc: string): string;
}

/** A duty's activities on the way to its latest cut-off, for the result card. */
export function RosterTimeline(props: RosterTimelineProps): ReactElement {
  const { entry, duty, highlightedLeg, hasNowMarker } = props;
  const entryClock = useEntryClock(entry);
  const formatTime = props.formatTime ?? entryClock.formatTime;
  const parts = listTimelineParts(entry, duty);
  const lastPart = parts.at(-1);
  const endTime = formatTime(lastPart?.toUtc ?? duty.endUtc, duty.endTimeZone);
  const startLabel = DUTY_RESULT_STRINGS.formatReportLabel(
    formatTime(duty.startUtc, duty.startTimeZone),
  );
  const formatLimitedEnd =
    lastPart?.kind === 'excess'
      ? ROSTER_STRINGS.formatCutoffLabel
      : ROSTER_STRINGS.formatLimitLabel;
  const endLabel = duty.latestCutoffUtc ? formatLimitedEnd(endTime) : endTime;
  return (
    <Timeline
      segments={parts.map((part) => ({
        ...part,
        color: highlightedLeg && part.activity === highlightedLeg ? 'day' : PART_COLORS[part.kind],
      }))}
      accessibilityLabel={DUTY_RESULT_STRINGS.formatTimeline(startLabel, endLabel)}
      {...{ startLabel, endLabel, hasNowMarker }}
    />
  );
}
