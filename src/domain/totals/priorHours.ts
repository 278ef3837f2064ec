import { MINUTES_PER_DAY } from '@/constants/time';
import { addMonths, type CalendarMonth } from '@/domain/time/calendarMonth';
import { listDays, parseMonthDays } from '@/domain/time/calendarRange';
import { parseDuration } from '@/domain/time/typedTime';
import type { PriorHours } from '@/models/priorHours';

/** A period of 365 days touches at most this many months. */
const MONTH_COUNT = 13;

/** One figure of the form. */
export interface PriorHoursField {
  month: CalendarMonth;
  name: 'flightMin' | 'workMin';
}

export type PriorHoursError = 'ambiguous' | 'invalid' | 'tooLong';

/** Returns the work of `currentMonth`, then the flight time of each month that a limit can reach. */
export function listPriorHoursFields(currentMonth: CalendarMonth): PriorHoursField[] {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(currentMonth, -index));
  return [
    { month: currentMonth, name: 'workMin' },
    ...months.map((month): PriorHoursField => ({ month, name: 'flightMin' })),
  ];
}

/** Returns the typed minutes, or undefined for empty text. "45" could be 45 h, so it is an error. */
export function parsePriorMinutes(
  text: string,
  month: CalendarMonth,
): number | undefined | PriorHoursError {
  const trimmedText = text.trim();
  if (trimmedText === '') return undefined;
  if (/^0+$/.test(trimmedText)) return 0;
  if (/^\d{1,2}$/.test(trimmedText)) return 'ambiguous';
  const minutes = parseDuration(trimmedText);
  if (minutes === null) return 'invalid';
  return minutes > listDays(parseMonthDays(month)).length * MINUTES_PER_DAY ? 'tooLong' : minutes;
}

/** Sets one figure, or clears it for undefined. A month left with none is removed. */
export function setPriorMinutes(
  priorHours: PriorHours,
  { month, name }: PriorHoursField,
  minutes: number | undefined,
): PriorHours {
  const { [month]: monthHours = {}, ...otherMonths } = priorHours;
  const { [name]: replacedMin, ...otherHours } = monthHours;
  const hours = minutes === undefined ? otherHours : { ...otherHours, [name]: minutes };
  return Object.keys(hours).length > 0 ? { ...otherMonths, [month]: hours } : otherMonths;
}
