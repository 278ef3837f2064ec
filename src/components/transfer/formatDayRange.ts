import { TIME_STRINGS } from '@/constants/strings/time';
import { formatDay } from '@/domain/time/calendarDay';
import type { DayRange } from '@/domain/time/calendarRange';

/** "1 a 18 mar 2027". The first date omits what it shares with the last. */
export function formatDayRange({ fromDay, toDay }: DayRange): string {
  const isShared = (pattern: string): boolean =>
    formatDay(fromDay, pattern) === formatDay(toDay, pattern);
  const lastText = formatDay(toDay, 'd MMM y');
  if (fromDay === toDay) return lastText;
  const sameYearPattern = isShared('M') ? 'd' : 'd MMM';
  return TIME_STRINGS.formatPeriod(
    formatDay(fromDay, isShared('y') ? sameYearPattern : 'd MMM y'),
    lastText,
  );
}
