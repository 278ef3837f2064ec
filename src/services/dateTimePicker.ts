import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/constants/time';
import { toEpochMin } from '@/domain/time/instant';
import type { LocalTime } from '@/domain/time/zone';

/** A picker is open while it is mounted. The parent unmounts it from either callback. */
export interface DateTimePickerProps {
  /** The part of `value` that the user edits. The other part is returned unchanged. */
  mode: 'date' | 'time';
  /** Android's system dialogs have no title. */
  title: string;
  /** The initial selection. Changes are ignored while the picker is open. */
  value: LocalTime;
  onPick(value: LocalTime): void;
  onDismiss(): void;
}

/**
 * Returns the Date whose UTC fields equal `localTime`. Pickers run in UTC, where every time of day
 * exists exactly once whatever the device's zone.
 */
export function toPickerDate({ epochDay, minuteOfDay }: LocalTime): Date {
  return new Date((epochDay * MINUTES_PER_DAY + minuteOfDay) * MS_PER_MINUTE);
}

/** The inverse of `toPickerDate`. Drops the seconds. */
export function fromPickerDate(date: Date): LocalTime {
  const wallClockMin = toEpochMin(date.getTime());
  const epochDay = Math.floor(wallClockMin / MINUTES_PER_DAY);
  return { epochDay, minuteOfDay: wallClockMin - epochDay * MINUTES_PER_DAY };
}
