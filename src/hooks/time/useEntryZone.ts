import { useState } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';

/**
 * Limits depend on local time, so typing in UTC must not make UTC the duty's zone: the form keeps
 * localTimeZone apart from entryTimeZone.
 */
export interface EntryZone {
  entryTimeZone: string;
  localTimeZone: string;
  /** UTC changes only how times are typed. Any other zone is also the local zone. */
  selectEntryZone(timeZone: string): void;
  selectLocalZone(timeZone: string): void;
}

export function useEntryZone(initialTimeZone?: string): EntryZone {
  const { clock } = useAdapters();
  const { baseTimeZone } = useSettings();
  const [{ isUtc }, updateTimeEntry] = useRememberedChoices('timeEntry');
  const [localTimeZone, setLocalTimeZone] = useState(
    () =>
      [initialTimeZone, clock.getDeviceTimeZone(), baseTimeZone].find(isLocalTimeZone) ??
      UTC_TIME_ZONE,
  );

  return {
    entryTimeZone: isUtc ? UTC_TIME_ZONE : localTimeZone,
    localTimeZone,
    selectEntryZone(timeZone) {
      updateTimeEntry({ isUtc: timeZone === UTC_TIME_ZONE });
      if (timeZone !== UTC_TIME_ZONE) setLocalTimeZone(timeZone);
    },
    selectLocalZone: setLocalTimeZone,
  };
}

/** UTC is never a localTimeZone, even when the device is set to it. */
function isLocalTimeZone(timeZone: string | undefined): boolean {
  return timeZone !== undefined && timeZone !== UTC_TIME_ZONE && isKnownTimeZone(timeZone);
}
