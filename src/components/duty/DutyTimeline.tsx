import type { ReactElement } from 'react';
import { Timeline } from '@/components/results/Timeline';
import type { ColorToken } from '@/constants/colors';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf, LimitedCalculation } from '@/models/calculationRecord';
import type { DutySegment } from '@/models/dutyOutput';

const SEGMENT_COLORS: Record<DutySegment['kind'], ColorToken> = {
  work: 'timelineWork',
  day: 'day',
  night: 'night',
  wocl: 'night',
  break: 'timelineBreak',
  postFlight: 'resultCardLine',
};

/** Only the parts that a crew member would not recognise by colour get a legend entry. */
const LEGEND_KINDS = ['break', 'wocl'] as const;

interface DutyTimelineProps {
  calculation: LimitedCalculation | CalculationOf<'duty'>;
  hasNowMarker?: boolean;
  hasLabels?: boolean;
}

export function DutyTimeline(props: DutyTimelineProps): ReactElement {
  const { calculation, hasNowMarker, hasLabels = true } = props;
  const clock = useCalculationClock(calculation);
  const { segments, dutyEndUtc } = calculation.outputs;
  const endUtc = segments.at(-1)?.toUtc ?? dutyEndUtc;
  const formatEndLabel =
    endUtc > dutyEndUtc
      ? DUTY_RESULT_STRINGS.formatWoclEndLabel
      : DUTY_RESULT_STRINGS.formatDutyEndLabel;
  const startLabel = DUTY_RESULT_STRINGS.formatReportLabel(
    clock.formatTime(calculation.inputs.reportUtc),
  );
  const endLabel = formatEndLabel(clock.formatTime(endUtc));
  const legend = LEGEND_KINDS.filter((kind) =>
    segments.some((segment) => segment.kind === kind),
  ).map((kind) => ({
    color: SEGMENT_COLORS[kind],
    label: DUTY_RESULT_STRINGS.segmentLabels[kind],
  }));
  return (
    <Timeline
      segments={segments.map((segment) => ({ ...segment, color: SEGMENT_COLORS[segment.kind] }))}
      accessibilityLabel={DUTY_RESULT_STRINGS.formatTimeline(startLabel, endLabel)}
      hasNowMarker={hasNowMarker}
      {...(hasLabels && { startLabel, endLabel, legend })}
    />
  );
}
