import { useMemo } from 'react';
import { MINUTES_PER_DAY } from '@/constants/time';
import { listFlownLegs } from '@/domain/logbook/flownLegs';
import { calculateRecency, type Recency, RECENCY_DAY_COUNT } from '@/domain/logbook/recency';
import { selectTimeZone } from '@/domain/rosterView/entryClock';
import { toEpochMin } from '@/domain/time/instant';
import { toPeriod } from '@/domain/time/interval';
import { toLocalTime } from '@/domain/time/zone';
import { useStores } from '@/hooks/appContext';
import { type RosterView, useRosterPeriod } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { AircraftClass, AircraftClasses } from '@/models/logbook';

/** A rating stays listed, as lapsed, for a year after its last flight. */
const LISTED_DAY_COUNT = 365;

export interface RecencyView {
  roster: RosterView;
  /** Null while the roster or the classes are unread. */
  ratings: Recency[] | null;
  /** Legs of the recency period that have a landing but no aircraft type. */
  untypedLegCount: number;
  todayEpochDay: number;
  aircraftClasses: AircraftClasses;
  /** Undefined makes `aircraftType` a rating of its own. */
  setAircraftClass(aircraftType: string, aircraftClass: AircraftClass | undefined): void;
}

export function useRecency(): RecencyView {
  const settings = useSettings();
  const nowMin = useNowMin();
  const { value: aircraftClasses, status, update } = useLoadedStore(useStores().aircraftClasses);
  const timeZone = selectTimeZone({ clock: 'base', baseTimeZone: settings.baseTimeZone });
  const todayEpochDay = toLocalTime(nowMin, timeZone).epochDay;
  const roster = useRosterPeriod(
    toPeriod({
      fromMin: (todayEpochDay - LISTED_DAY_COUNT) * MINUTES_PER_DAY,
      toMin: (todayEpochDay + 2) * MINUTES_PER_DAY,
    }),
  );
  const entries = roster.status === 'loaded' && status !== 'loading' ? roster.entries : null;
  const legs = useMemo(
    () => entries && listFlownLegs(entries, settings, nowMin),
    [entries, settings, nowMin],
  );
  const periodStartMin = (todayEpochDay - RECENCY_DAY_COUNT) * MINUTES_PER_DAY;

  return {
    roster,
    ratings: legs && calculateRecency(legs, { aircraftClasses, timeZone, todayEpochDay }),
    untypedLegCount: (legs ?? []).filter(
      ({ leg, times }) =>
        !leg.log?.aircraftType &&
        times.landingCount > 0 &&
        toEpochMin(leg.endUtc) >= periodStartMin,
    ).length,
    todayEpochDay,
    aircraftClasses,
    setAircraftClass(aircraftType, aircraftClass) {
      void update(({ [aircraftType]: previousClass, ...otherClasses }) =>
        aircraftClass ? { ...otherClasses, [aircraftType]: aircraftClass } : otherClasses,
      );
    },
  };
}
