import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import type { CardLabels } from '@/components/results/PendingCard';
import { ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { Timeline, type TimelineSegment } from '@/components/results/Timeline';
import type { ColorToken } from '@/constants/colors';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';

const { cardLabel, available, slotCount, landing } = CREW_REST_STRINGS;

export const CREW_REST_CARD_LABELS: CardLabels = {
  label: cardLabel,
  statLabels: [available, slotCount, landing],
};

interface CrewRestCardProps {
  calculation: CalculationOf<'rest'>;
  isLive: boolean;
}

export function CrewRestCard({ calculation, isLive }: CrewRestCardProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const { takeoffUtc } = calculation.inputs;
  const { slotMin, slots, availableMin, landingUtc, minimumSlotMin, minimumLandingPilotSlotMin } =
    calculation.outputs;
  const startLabel = CREW_REST_STRINGS.formatTakeoffLabel(clock.formatTime(takeoffUtc));
  const endLabel = CREW_REST_STRINGS.formatLandingLabel(clock.formatTime(landingUtc));
  const stats = [
    { label: available, value: formatDuration(availableMin) },
    { label: slotCount, value: String(slots.length) },
    { label: landing, value: clock.formatTime(landingUtc) },
  ];
  return (
    <ResultCard label={cardLabel} aside={`${clock.formatDate(takeoffUtc)} · ${clock.zoneLabel}`}>
      <ResultHeadline value={formatDuration(slotMin)} />
      {slotMin < minimumLandingPilotSlotMin && (
        <Banner
          tone="warning"
          message={
            slotMin < minimumSlotMin
              ? CREW_REST_STRINGS.belowMinimum
              : CREW_REST_STRINGS.belowLandingMinimum
          }
        />
      )}
      <Timeline
        segments={createSegments(calculation)}
        accessibilityLabel={DUTY_RESULT_STRINGS.formatTimeline(startLabel, endLabel)}
        startLabel={startLabel}
        endLabel={endLabel}
        hasNowMarker={isLive}
      />
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

function createSegments({ inputs, outputs }: CalculationOf<'rest'>): TimelineSegment[] {
  const { slots, landingUtc } = outputs;
  const excludedColor: ColorToken = 'resultCardLine';
  const segments: TimelineSegment[] = [
    { fromUtc: inputs.takeoffUtc, toUtc: slots[0]?.fromUtc ?? landingUtc, color: excludedColor },
    ...slots.map((slot): TimelineSegment => ({ ...slot, color: 'timelineBreak' })),
    { fromUtc: slots.at(-1)?.toUtc ?? landingUtc, toUtc: landingUtc, color: excludedColor },
  ];
  return segments.filter((segment) => segment.fromUtc < segment.toUtc);
}
