import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/primitives/Banner';
import { Icon } from '@/components/primitives/Icon';
import {
  CardLabel,
  ResultCard,
  ResultHeadline,
  type ResultStat,
  ResultStats,
} from '@/components/results/ResultCard';
import { Timeline, type TimelineProps, type TimelineTick } from '@/components/results/Timeline';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { describeExcessiveDuration } from '@/domain/flight/excessiveDuration';
import { formatDecimalLabel, formatDecimalRemainder } from '@/domain/time/decimalHours';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import type { FlightInput } from '@/models/flight';
import { describeSegment } from './describeSegment';
import { SunCurve } from './SunCurve';

/** Further from the middle of the bar, a tick's label would reach the label of an end. */
const MAX_TICK_OFFSET = 0.15;
/** A longer label at the end of the bar leaves no room for a tick on a narrow screen. */
const MAX_END_LABEL_LENGTH = '00:00 UTC'.length;

interface Transition extends TimelineTick {
  isNight: boolean;
}

export function FlightCard({
  calculation,
}: {
  calculation: CalculationOf<'flight'>;
}): ReactElement {
  const { inputs, outputs, settings } = calculation;
  const { totalMin, dayMin, nightMin, segments, route } = outputs;
  const clock = useClockDisplay(inputs.timeZone, inputs.startUtc);
  const endLabel = clock.formatZonedTime(inputs.endUtc);
  const transitions = segments.slice(1).map(({ fromUtc, isNight }) => ({
    label: clock.formatTime(fromUtc),
    isNight,
    positionRatio: (toEpochMin(fromUtc) - toEpochMin(inputs.startUtc)) / totalMin,
  }));
  const stats: ResultStat[] = [
    {
      label: FLIGHT_STRINGS.day,
      icon: 'white-balance-sunny',
      value: formatDuration(dayMin),
      detail: formatDecimalRemainder(totalMin, nightMin, settings.decimalPlaces),
    },
    {
      label: FLIGHT_STRINGS.night,
      icon: 'weather-night',
      value: formatDuration(nightMin),
      detail: formatDecimalLabel(nightMin, settings.decimalPlaces),
    },
  ];
  const durationWarning = describeExcessiveDuration(totalMin, inputs.origin, inputs.destination);

  return (
    <ResultCard
      label={<RouteLabel origin={inputs.origin} destination={inputs.destination} />}
      aside={
        route
          ? `${FLIGHT_STRINGS.formatDistance(route.distanceNm)} · ${FLIGHT_STRINGS.sunTypeLabels[inputs.sunType].toLowerCase()}`
          : FLIGHT_STRINGS.modeLabels.manual
      }
    >
      <ResultHeadline
        value={formatDuration(totalMin)}
        caption={formatDecimalLabel(totalMin, settings.decimalPlaces)}
      />
      {durationWarning && (
        <View className="mb-2">
          <Banner tone="warning" message={durationWarning} />
        </View>
      )}
      {route && (
        <SunCurve
          elevationsDeg={route.sunElevationsDeg}
          sunType={inputs.sunType}
          transitionRatios={transitions.map(({ positionRatio }) => positionRatio)}
        />
      )}
      <Timeline
        segments={segments.map((segment) => ({
          ...segment,
          color: segment.isNight ? 'night' : 'day',
        }))}
        accessibilityLabel={segments.map((segment) => describeSegment(segment, clock)).join('. ')}
        startLabel={clock.formatTime(inputs.startUtc)}
        endLabel={endLabel}
        {...labelTransitions(transitions, endLabel)}
      />
      <ResultStats stats={stats} />
      {route?.isTimeBelowEstimate && (
        <Banner tone="warning" message={FLIGHT_STRINGS.timeBelowEstimate} />
      )}
    </ResultCard>
  );
}

/** Labels one central transition on the bar, and otherwise lists every transition under it. */
function labelTransitions(
  transitions: readonly Transition[],
  endLabel: string,
): Pick<TimelineProps, 'tick' | 'legend'> {
  const fitsOnBar =
    transitions.length === 1 &&
    endLabel.length <= MAX_END_LABEL_LENGTH &&
    transitions.every(({ positionRatio }) => Math.abs(positionRatio - 0.5) <= MAX_TICK_OFFSET);
  if (fitsOnBar) return { tick: transitions[0] };
  return {
    legend: transitions.map(({ isNight, label }) =>
      isNight
        ? { color: 'night', label: FLIGHT_STRINGS.formatNightfall(label) }
        : { color: 'day', label: FLIGHT_STRINGS.formatDaybreak(label) },
    ),
  };
}

function RouteLabel({
  origin,
  destination,
}: Pick<FlightInput, 'origin' | 'destination'>): ReactElement {
  if (!origin || !destination) return <CardLabel>{FLIGHT_STRINGS.total}</CardLabel>;
  return (
    <View
      accessible
      role="img"
      aria-label={FLIGHT_STRINGS.formatRoute(origin.icao, destination.icao)}
      className="flex-row items-center gap-1"
    >
      <CardLabel>{origin.icao}</CardLabel>
      <Icon name="arrow-right" size={14} color="onResultCard" />
      <CardLabel>{destination.icao}</CardLabel>
    </View>
  );
}
