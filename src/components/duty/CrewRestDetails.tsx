import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { CitationLinks } from '@/components/results/CitationLinks';
import { FigureRows } from '@/components/results/FigureRows';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { formatDuration } from '@/domain/time/typedTime';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';

interface CrewRestDetailsProps {
  calculation: CalculationOf<'rest'>;
}

export function CrewRestDetails({ calculation }: CrewRestDetailsProps): ReactElement {
  const { inputs, outputs } = calculation;
  const rows = [
    { label: CREW_REST_STRINGS.flightTime, value: formatDuration(inputs.flightMin) },
    {
      label: CREW_REST_STRINGS.excludedAfterTakeoff,
      value: formatDuration(-inputs.excludedAfterTakeoffMin),
    },
    {
      label: CREW_REST_STRINGS.excludedBeforeLanding,
      value: formatDuration(-inputs.excludedBeforeLandingMin),
    },
    {
      label: CREW_REST_STRINGS.available,
      value: formatDuration(outputs.availableMin),
      isTotal: true,
    },
    {
      label: CREW_REST_STRINGS.formatSlotDivision(outputs.slots.length),
      value: formatDuration(outputs.slotMin),
    },
  ];
  return (
    <>
      <RestSlots calculation={calculation} />
      <Section title={RESULT_STRINGS.howCalculated}>
        <FigureRows rows={rows} />
      </Section>
      <Section title={CREW_REST_STRINGS.minimumsTitle}>
        <MinimumBanner
          groupName={CREW_REST_STRINGS.minimumForAll}
          slotMin={outputs.slotMin}
          minimumMin={outputs.minimumSlotMin}
        />
        <MinimumBanner
          groupName={CREW_REST_STRINGS.minimumForLandingPilots}
          slotMin={outputs.slotMin}
          minimumMin={outputs.minimumLandingPilotSlotMin}
        />
        <CitationLinks citationIds={['B117.13']} />
        <Footnote>{CREW_REST_STRINGS.notChecked}</Footnote>
      </Section>
    </>
  );
}

/** Each slot's start and end, in local time and UTC. */
function RestSlots({ calculation }: CrewRestDetailsProps): ReactElement {
  const clock = useCalculationClock(calculation);
  return (
    <Section title={CREW_REST_STRINGS.slotsTitle}>
      {calculation.outputs.slots.map((slot, slotIndex) => (
        <View key={slot.fromUtc} accessible className="flex-row flex-wrap items-center gap-x-2">
          <View className="grow">
            <AppText>{CREW_REST_STRINGS.formatSlotName(slotIndex + 1)}</AppText>
            <Footnote>{CREW_REST_STRINGS.formatMemberCount(slot.memberCount)}</Footnote>
          </View>
          <View className="ml-auto shrink items-end gap-0.5">
            <View className="rounded-lg bg-primaryContainer px-2.5 py-1">
              <AppText variant="titleSmall" color="onPrimaryContainer">
                {clock.formatPeriod(slot)}
              </AppText>
            </View>
            {clock.otherClock && <Footnote>{clock.otherClock.formatPeriod(slot)}</Footnote>}
          </View>
        </View>
      ))}
    </Section>
  );
}

function MinimumBanner(props: {
  groupName: string;
  slotMin: number;
  minimumMin: number;
}): ReactElement {
  const { groupName, slotMin, minimumMin } = props;
  const minimumText = formatDuration(minimumMin);
  if (slotMin >= minimumMin) {
    return (
      <Banner tone="success" message={CREW_REST_STRINGS.formatMinimumMet(groupName, minimumText)} />
    );
  }
  const shortfallText = formatDuration(minimumMin - slotMin);
  return (
    <Banner
      tone="warning"
      message={CREW_REST_STRINGS.formatMinimumMissed(groupName, minimumText, shortfallText)}
    />
  );
}
