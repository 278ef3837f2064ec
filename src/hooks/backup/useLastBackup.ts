import { useStore } from 'zustand';
import { formatShortDay } from '@/domain/time/calendarDay';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { toEpochMin } from '@/domain/time/instant';
import { toLocalTime } from '@/domain/time/zone';
import { useStores } from '@/hooks/appContext';
import { useDeviceTimeZone } from '@/hooks/time/useDeviceTimeZone';
import { useTodayEpochDay } from '@/hooks/time/useNowMin';
import { useLoadedStore } from '@/hooks/useLoadedStore';

const REMINDER_INTERVAL_DAYS = 30;

export interface BackupDate {
  /** "10 mar", or "10 mar 2026" in another year. */
  text: string;
  ageInDays: number;
}

export function useBackupDate(createdAt: string | undefined): BackupDate | null {
  const timeZone = useDeviceTimeZone();
  const todayEpochDay = useTodayEpochDay(timeZone);
  if (!createdAt) return null;
  const { epochDay } = toLocalTime(toEpochMin(createdAt), timeZone);
  return { text: formatShortDay(epochDay, todayEpochDay), ageInDays: todayEpochDay - epochDay };
}

/** Returns null when there has been no backup, and undefined while that is unknown. */
export function useLastBackupDate(): BackupDate | null | undefined {
  const { value, status } = useLoadedStore(useStores().lastBackup);
  const date = useBackupDate(value?.createdAt);
  return status === 'loading' ? undefined : date;
}

/** Whether a month that has ended holds changes that no backup has, and no backup is recent. */
export function useIsBackupDue(): boolean {
  const { roster, lastBackup } = useStores();
  const date = useLastBackupDate();
  const backedUpRevision = useStore(lastBackup, ({ value }) => value?.rosterRevision ?? 0);
  const currentMonth = getMonthOfDay(useTodayEpochDay(useDeviceTimeZone()));
  const index = useStore(roster, (state) => state.index);
  if (date === undefined || (date && date.ageInDays < REMINDER_INTERVAL_DAYS)) return false;
  return Object.entries(index ?? {}).some(
    ([month, { revision }]) => month < currentMonth && revision > backedUpRevision,
  );
}
