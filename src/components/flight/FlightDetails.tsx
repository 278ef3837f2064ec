import type { ReactElement } from 'react';
import { Footnote, Section } from '@/components/layouts/Section';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { RESULT_STRINGS } from '@/constants/strings/results';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { type ClockDisplay, createZoneClock } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { CalculationOf } from '@/models/calculationRecord';
import type { FlightInput, FlightRoute } from '@/models/flight';
import { describeSegment } from './describeSegment';

export function FlightDetails({
  calculation,
}: {
  calculation: CalculationOf<'flight'>;
}): ReactElement {
  const { inputs, outputs } = calculation;
  const { route } = outputs;
  const clock = useClockDisplay(inputs.timeZone, inputs.startUtc);
  const segmentRows = outputs.segments.map((segment) => ({
    label: describeSegment(segment, clock),
    value: formatDuration(toEpochMin(segment.toUtc) - toEpochMin(segment.fromUtc)),
  }));
  const customCodes = [inputs.origin, inputs.destination].flatMap((airport) =>
    airport?.custom ? [airport.icao] : [],
  );

  return (
    <Section title={RESULT_STRINGS.howCalculated}>
      <FigureRows
        rows={[
          ...segmentRows,
          { label: FLIGHT_STRINGS.total, value: formatDuration(outputs.totalMin), isTotal: true },
        ]}
      />
      <FigureRows
        rows={[
          {
            label: FLIGHT_STRINGS.date,
            value: `${clock.formatDate(inputs.startUtc)} (${clock.zoneLabel})`,
          },
          ...(route ? createRouteRows(inputs, route) : createSunTimeRows(inputs)),
          ...createClockRows(inputs, clock),
        ]}
      />
      {[...new Set(customCodes)].map((code) => (
        <Footnote key={code}>{FLIGHT_STRINGS.formatCustomAirportNote(code)}</Footnote>
      ))}
      {route && <Footnote>{FLIGHT_STRINGS.automaticNote}</Footnote>}
      <Footnote>{FLIGHT_STRINGS.nightNote}</Footnote>
    </Section>
  );
}

function createRouteRows({ basis, speedKt = 0 }: FlightInput, route: FlightRoute): FigureRow[] {
  const describeLight = (isNight: boolean): string =>
    isNight ? FLIGHT_STRINGS.byNight : FLIGHT_STRINGS.byDay;
  return [
    { label: FLIGHT_STRINGS.startLabels[basis], value: describeLight(route.isDepartureAtNight) },
    { label: FLIGHT_STRINGS.endLabels[basis], value: describeLight(route.isArrivalAtNight) },
    { label: FLIGHT_STRINGS.distance, value: FLIGHT_STRINGS.formatDistance(route.distanceNm) },
    { label: FLIGHT_STRINGS.speed, value: FLIGHT_STRINGS.formatSpeed(speedKt) },
    ...(basis === 'block'
      ? [{ label: FLIGHT_STRINGS.groundTime, value: formatDuration(route.groundMin) }]
      : []),
  ];
}

function createSunTimeRows({ sunriseLocal, sunsetLocal, timeZone }: FlightInput): FigureRow[] {
  return [
    { label: FLIGHT_STRINGS.sunrise, value: `${sunriseLocal} ${getTimeZoneLabel(timeZone)}` },
    { label: FLIGHT_STRINGS.sunset, value: `${sunsetLocal} ${getTimeZoneLabel(timeZone)}` },
  ];
}

/** Both ends on the clock that the card does not show: for a UTC entry, each airport's own. Each has its own date. */
function createClockRows(inputs: FlightInput, { otherClock }: ClockDisplay): FigureRow[] {
  const { basis, startUtc, endUtc, origin, destination } = inputs;
  return [
    { label: FLIGHT_STRINGS.startLabels[basis], utc: startUtc, airport: origin },
    { label: FLIGHT_STRINGS.endLabels[basis], utc: endUtc, airport: destination },
  ].flatMap(({ label, utc, airport }) => {
    const clock =
      otherClock ??
      (airport && isKnownTimeZone(airport.tz) ? createZoneClock(airport.tz, startUtc) : null);
    if (!clock) return [];
    const value = `${clock.formatDate(utc)}, ${clock.formatDigits(utc)}`;
    return [{ label: `${label} (${clock.zoneLabel})`, value }];
  });
}
