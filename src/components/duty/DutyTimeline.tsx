import type { ReactElement } from 'react';
import { Timeline } from '@/components/results/Timeline';
import type { ColorToken } from '@/constants/colors';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { DutyCalculation } from '@/models/calculationRecord';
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
  calculation: DutyCalculation;
  hasNowMarker?: boolean;
}

export function DutyTimeline(props: DutyTimelineProps): ReactElement {
  const { calculation, hasNowMarker } = props;
  const clock = useCalculationClock(calculation);
  const { reportUtc } = calculation.inputs;
  const { segments, dutyStartUtc = reportUtc, dutyEndUtc } = calculation.outputs;
  const endUtc = segments.at(-1)?.toUtc ?? dutyEndUtc;
  const formatEndLabel =
    endUtc > dutyEndUtc
      ? DUTY_RESULT_STRINGS.formatWoclEndLabel
      : DUTY_RESULT_STRINGS.formatDutyEndLabel;
  const startTime = clock.formatTime(dutyStartUtc);
  const endTime = clock.formatTime(endUtc);
  const formatStartLabel =
    dutyStartUtc === reportUtc
      ? DUTY_RESULT_STRINGS.formatReportLabel
      : DUTY_RESULT_STRINGS.formatDutyStartLabel;
  const startLabel = formatStartLabel(startTime);
  const endLabel = formatEndLabel(endTime);
  const legendKind = LEGEND_KINDS.find((kind) => segments.some((segment) => segment.kind === kind));
  return (
    <Timeline
      segments={segments.map((segment) => ({ ...segment, color: SEGMENT_COLORS[segment.kind] }))}
      accessibilityLabel={DUTY_RESULT_STRINGS.formatTimeline(startLabel, endLabel)}
      hasNowMarker={hasNowMarker}
      // A legend lies between the labels, which then have room only for the times.
      startLabel={legendKind ? startTime : startLabel}
      endLabel={legendKind ? endTime : endLabel}
      centerLegend={
        legendKind && {
          color: SEGMENT_COLORS[legendKind],
          label: DUTY_RESULT_STRINGS.segmentLabels[legendKind],
        }
      }
    />
  );
}
