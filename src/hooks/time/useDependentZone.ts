import { useState } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { isKnownTimeZone } from '@/domain/time/zone';
import type { EntryZone } from './useEntryZone';

/** The zone of a later field, which follows `reportZone` until the user gives it one of its own. */
export function useDependentZone(reportZone: EntryZone, initialTimeZone?: string): EntryZone {
  const [ownLocalZone, setOwnLocalZone] = useState(
    initialTimeZone && isKnownTimeZone(initialTimeZone) ? initialTimeZone : undefined,
  );
  const [ownIsUtc, setOwnIsUtc] = useState<boolean>();
  const localTimeZone = ownLocalZone ?? reportZone.localTimeZone;
  const isUtc = ownIsUtc ?? reportZone.entryTimeZone === UTC_TIME_ZONE;
  return {
    localTimeZone,
    entryTimeZone: isUtc ? UTC_TIME_ZONE : localTimeZone,
    selectEntryZone(timeZone) {
      setOwnIsUtc(timeZone === UTC_TIME_ZONE);
      if (timeZone !== UTC_TIME_ZONE) setOwnLocalZone(timeZone);
    },
    selectLocalZone: setOwnLocalZone,
  };
}

/** Returns the local zone of `zone`, or undefined while it is that of `reportZone`. */
export function getDifferingTimeZone(zone: EntryZone, reportZone: EntryZone): string | undefined {
  return zone.localTimeZone === reportZone.localTimeZone ? undefined : zone.localTimeZone;
}
