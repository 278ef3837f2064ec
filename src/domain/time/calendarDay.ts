import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';
import { TIME_STRINGS } from '@/constants/strings/time';
import { MS_PER_DAY } from '@/constants/time';

/** Formats a calendar day in Portuguese with a date-fns `pattern`, whatever the device's zone. */
export function formatDay(epochDay: number, pattern: string): string {
  const utcDate = new Date(epochDay * MS_PER_DAY);
  const noon = new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), 12);
  return format(noon, pattern, { locale: ptBR });
}

/** "sáb". date-fns's own short weekday drops the accent. */
export function formatWeekday(epochDay: number): string {
  return formatDay(epochDay, 'EEEE').slice(0, 3);
}

/** "21 jun", or "21 jun 2026" in another year. */
export function formatShortDay(epochDay: number, todayEpochDay: number): string {
  const isSameYear = formatDay(epochDay, 'y') === formatDay(todayEpochDay, 'y');
  return formatDay(epochDay, isSameYear ? 'd MMM' : 'd MMM y');
}

/** The same, after "Ontem", "Hoje" or "Amanhã" where one applies: "Hoje, 10 mar". */
export function formatRelativeDay(epochDay: number, todayEpochDay: number): string {
  const dateText = formatShortDay(epochDay, todayEpochDay);
  const dayName = TIME_STRINGS.relativeDayNames[epochDay - todayEpochDay];
  return dayName ? `${dayName}, ${dateText}` : dateText;
}

/** "Ontem", "Hoje" or "Amanhã" where one applies, and otherwise the date: "14 mar". */
export function formatDayName(epochDay: number, todayEpochDay: number): string {
  const dayName = TIME_STRINGS.relativeDayNames[epochDay - todayEpochDay];
  return dayName ?? formatShortDay(epochDay, todayEpochDay);
}

/** "Março de 2027" */
export function formatMonth(epochDay: number): string {
  const monthText = formatDay(epochDay, "MMMM 'de' y");
  return monthText.charAt(0).toUpperCase() + monthText.slice(1);
}

export function getMonthStartDay(epochDay: number): number {
  return epochDay - new Date(epochDay * MS_PER_DAY).getUTCDate() + 1;
}
