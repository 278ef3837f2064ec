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
import { Timeline } from '@/components/results/Timeline';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { formatDecimalLabel } from '@/domain/time/decimalHours';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import type { FlightInput } from '@/models/flight';
import { describeSegment } from './describeSegment';
import { SunCurve } from './SunCurve';

export function FlightCard({
  calculation,
}: {
  calculation: CalculationOf<'flight'>;
}): ReactElement {
  const { inputs, outputs, settings } = calculation;
  const { totalMin, dayMin, nightMin, segments, route } = outputs;
  const clock = useClockDisplay(inputs.timeZone, inputs.startUtc);
  const transitionsUtc = segments.slice(1).map((segment) => segment.fromUtc);
  const createStat = (label: string, icon: ResultStat['icon'], minutes: number): ResultStat => ({
    label,
    icon,
    value: formatDuration(minutes),
    detail: formatDecimalLabel(minutes, settings.decimalPlaces),
  });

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
      {route && (
        <SunCurve
          elevationsDeg={route.sunElevationsDeg}
          sunType={inputs.sunType}
          transitionShares={transitionsUtc.map(
            (utc) => (toEpochMin(utc) - toEpochMin(inputs.startUtc)) / totalMin,
          )}
        />
      )}
      <Timeline
        segments={segments.map((segment) => ({
          ...segment,
          color: segment.isNight ? 'night' : 'day',
        }))}
        accessibilityLabel={segments.map((segment) => describeSegment(segment, clock)).join('. ')}
        startLabel={clock.formatTime(inputs.startUtc)}
        endLabel={clock.formatZonedTime(inputs.endUtc)}
        ticks={transitionsUtc.map((utc) => ({ utc, label: clock.formatTime(utc) }))}
      />
      <ResultStats
        stats={[
          createStat(FLIGHT_STRINGS.day, 'white-balance-sunny', dayMin),
          createStat(FLIGHT_STRINGS.night, 'weather-night', nightMin),
        ]}
      />
      {route?.isTimeBelowEstimate && (
        <Banner tone="warning" message={FLIGHT_STRINGS.timeBelowEstimate} />
      )}
    </ResultCard>
  );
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
