import { useState } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { findConstantOffsetText, getTimeZoneLabel, isForeignTimeZone } from '@/constants/timeZones';
import { formatUtcOffset } from '@/domain/time/clockDisplay';
import { searchTimeZones, type ZoneMatch } from '@/domain/time/searchTimeZones';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import { useAirportSearch } from '@/hooks/logbook/useAirportSearch';
import { getNowMin } from '@/services/clock';

/** Each foreign zone's offset costs an Intl formatter, which is slow to construct on a phone. */
const MAX_FOREIGN_OFFSET_COUNT = 3;

export interface ZoneOption extends ZoneMatch {
  key: string;
  /** Shown for Brazil's zones, and for the first foreign ones that a search finds. */
  offsetText: string | undefined;
}

/** Returns the listed zones, then the airports, that match `query`. */
export function useZoneOptions(query: string, includesUtc: boolean): ZoneOption[] {
  const { clock } = useAdapters();
  const [nowMin] = useState(() => getNowMin(clock));
  const airports = useAirportSearch(query);
  const options = [
    ...searchTimeZones(query).map((zone) => ({ ...zone, key: zone.timeZone })),
    ...airports.map(({ id, icao, name, city, tz }) => ({
      key: id,
      timeZone: tz,
      title: `${icao} · ${city ?? name}`,
      description: city ? name : getTimeZoneLabel(tz),
    })),
  ].filter(({ timeZone }) => includesUtc || timeZone !== UTC_TIME_ZONE);
  const foreignZones = [...new Set(options.map(({ timeZone }) => timeZone))]
    .filter(isForeignTimeZone)
    .slice(0, query.trim() === '' ? 0 : MAX_FOREIGN_OFFSET_COUNT);

  function getOffsetText(timeZone: string): string | undefined {
    const isComputed = foreignZones.includes(timeZone) && isKnownTimeZone(timeZone);
    return isComputed ? formatUtcOffset(nowMin, timeZone) : findConstantOffsetText(timeZone);
  }

  return options.map((option) => ({ ...option, offsetText: getOffsetText(option.timeZone) }));
}
