import type { ReactElement } from 'react';
import { Footnote, Section } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { FigureRows } from '@/components/results/FigureRows';
import { CardText, ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { formatCoordinate } from '@/domain/airports/coordinates';
import { formatUtcOffset } from '@/domain/time/clockDisplay';
import { formatClockTime } from '@/domain/time/typedTime';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import { describeOverride } from '@/hooks/logbook/useAirport';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { Airport } from '@/models/airport';

export function AirportDetails({ airport }: { airport: Airport }): ReactElement {
  const { icao, iata, formerIcao, name, city, country, tz, custom } = airport;
  const nowMin = useNowMin();
  const overrideMessage = custom ? describeOverride(icao) : null;
  const localTime = isKnownTimeZone(tz)
    ? `${formatClockTime(toLocalTime(nowMin, tz).minuteOfDay)} · ${formatUtcOffset(nowMin, tz)}`
    : undefined;
  const rows = [
    { label: AIRPORT_STRINGS.city, value: city },
    { label: AIRPORT_STRINGS.country, value: country },
    { label: AIRPORT_STRINGS.iata, value: iata },
    { label: AIRPORT_STRINGS.formerCode, value: formerIcao },
    { label: AIRPORT_STRINGS.timeZone, value: getTimeZoneLabel(tz) },
    { label: AIRPORT_STRINGS.localTime, value: localTime },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  return (
    <>
      <ResultCard label={custom ? AIRPORT_STRINGS.customTag : AIRPORT_STRINGS.code}>
        <ResultHeadline value={icao} />
        <CardText variant="bodyLarge">{name}</CardText>
        <ResultStats
          stats={(['lat', 'lon'] as const).map((axis) => ({
            label: AIRPORT_STRINGS.axisLabels[axis],
            value: formatCoordinate(airport[axis], axis),
          }))}
        />
      </ResultCard>
      {overrideMessage && <Banner tone="info" message={overrideMessage} />}
      <Section>
        <FigureRows rows={rows} />
      </Section>
      {!custom && <Footnote>{AIRPORT_STRINGS.credit}</Footnote>}
    </>
  );
}
