import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import type { CardLabels } from '@/components/results/PendingCard';
import { CardSlot, ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { Timeline, type TimelineSegment } from '@/components/results/Timeline';
import type { ColorToken } from '@/constants/colors';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { listCrewRestWarnings } from '@/domain/duty/verdicts';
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
  const { slotMin, slots, availableMin, landingUtc, maxFlightMin = 0 } = calculation.outputs;
  const [warning] = listCrewRestWarnings(calculation);
  const warningMessages = {
    flightAboveLimit: CREW_REST_STRINGS.formatFlightAboveLimit(formatDuration(maxFlightMin)),
    belowMinimum: CREW_REST_STRINGS.belowMinimum,
    belowLandingMinimum: CREW_REST_STRINGS.belowLandingMinimum,
  };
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
      <CardSlot>
        {warning ? (
          <Banner isCompact tone="warning" message={warningMessages[warning]} />
        ) : (
          <Timeline
            segments={createSegments(calculation)}
            accessibilityLabel={DUTY_RESULT_STRINGS.formatTimeline(startLabel, endLabel)}
            startLabel={startLabel}
            endLabel={endLabel}
            hasNowMarker={isLive}
          />
        )}
      </CardSlot>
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
