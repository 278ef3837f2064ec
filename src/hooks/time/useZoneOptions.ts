import { useState } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { TIME_ZONES } from '@/constants/timeZones';
import { normalizeText } from '@/domain/text/normalizeText';
import { formatUtcOffset } from '@/domain/time/clockDisplay';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import { useAirportZoneOptions } from '@/hooks/logbook/useAirportZoneOptions';
import { getNowMin } from '@/services/clock';

export interface ZoneOption {
  key: string;
  timeZone: string;
  title: string;
  description: string;
}

/** Returns the listed zones, then the airports, that match `query`, each with its current offset. */
export function useZoneOptions(
  query: string,
  includesUtc: boolean,
): (ZoneOption & { offsetText: string })[] {
  const { clock } = useAdapters();
  const [nowMin] = useState(() => getNowMin(clock));
  const airportOptions = useAirportZoneOptions(query);
  const normalizedQuery = normalizeText(query);
  const listedOptions = TIME_ZONES.filter((fields) =>
    normalizeText(fields.join(' ')).includes(normalizedQuery),
  ).map(([timeZone, title, description]) => ({ key: timeZone, timeZone, title, description }));

  return [...listedOptions, ...airportOptions]
    .filter(({ timeZone }) => isKnownTimeZone(timeZone))
    .filter(({ timeZone }) => includesUtc || timeZone !== UTC_TIME_ZONE)
    .map((option) => ({ ...option, offsetText: formatUtcOffset(nowMin, option.timeZone) }));
}
