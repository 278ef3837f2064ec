import { MS_PER_DAY } from '@/constants/time';
import type { DateOrder } from '@/models/importFormat';

const YEAR_RANGE = { min: 1950, max: 2099 };
/** A two-digit year from this one on is of the 1900s. */
const CENTURY_PIVOT = 70;
/** The serial number that a spreadsheet gives to 1970-01-01. */
const SPREADSHEET_EPOCH = 25569;

const MONTH_NAMES = [
  ['jan', 'fev', 'mar', 'abr', 'mai', 'jun', 'jul', 'ago', 'set', 'out', 'nov', 'dez'],
  ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
].flat();

const WEEKDAY = /^(seg|ter|qua|qui|sex|s[aá]b|dom|mon|tue|wed|thu|fri|sat|sun)[a-zç-]*\.?,? ?/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME =
  /^(\d{1,2})(?: de |[-/. ]*)([a-zç]{3,})\.?(?: de |[-/., ]*)(\d{4}|\d\d)$/i;
const MONTH_NAME_AND_DAY = /^([a-z]{3,})\.? (\d{1,2}),? (\d{4})$/i;

function getMonthNumber(name = ''): number {
  return (MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) % 12) + 1;
}

/** Returns null for a day that the calendar lacks, such as 30 February. */
function toEpochDay(yearText = '', month: number, day: number): number | null {
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  const isInRange = year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
  return exists && isInRange ? date.getTime() / MS_PER_DAY : null;
}

/** Returns the epochDay of a date with a year, in any usual Portuguese or English form, or null. */
export function parseDate(text: string, dateOrder: DateOrder): number | null {
  const dateText = text.replace(WEEKDAY, '');
  const yearLast = YEAR_LAST.exec(dateText);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const [day, month] = dateOrder === 'dayFirst' ? [first, second] : [second, first];
    return toEpochDay(year, Number(month), Number(day));
  }
  const yearFirst = YEAR_FIRST.exec(dateText);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).filter(Boolean);
    return toEpochDay(year, Number(month), Number(day));
  }
  const dayFirst = DAY_AND_MONTH_NAME.exec(dateText);
  if (dayFirst) return toEpochDay(dayFirst[3], getMonthNumber(dayFirst[2]), Number(dayFirst[1]));
  const nameFirst = MONTH_NAME_AND_DAY.exec(dateText);
  if (nameFirst)
    return toEpochDay(nameFirst[3], getMonthNumber(nameFirst[1]), Number(nameFirst[2]));
  return /^[2-6]\d{4}$/.test(dateText) ? Number(dateText) - SPREADSHEET_EPOCH : null;
}
