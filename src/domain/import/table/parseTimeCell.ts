import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { LineError } from '@/domain/import/lineProblem';
import { parseDate } from '@/domain/import/parseDate';
import { formatDuration, isAmbiguousTime, parseDuration } from '@/domain/time/typedTime';
import type { DateOrder } from '@/models/importFormat';

const NOON_MIN = 12 * MINUTES_PER_HOUR;
const MAX_CELL_LENGTH = 60;

/** A spreadsheet's serial day, with the time as its fraction. */
const SERIAL_TIME = /^(\d{5})(?:[.,](\d+))?$/;
const TIME_CELL = new RegExp(
  [
    String.raw`^(?:(?<date>.{5,}?)(?:T|,? (?:- |às )?))?`,
    String.raw`(?<clock>\d{1,2}[:h.]\d\d|\d{1,2}h|\d{1,4})(?::\d\d(?:[.,]\d+)?|min|hs?)?`,
    String.raw`(?: ?(?<meridiem>[ap])\.?m\.?)?`,
    String.raw`(?: ?(?<zone>Z|UTC|GMT|[+-]\d\d:?\d\d)| ?LT?)?`,
    String.raw`(?: ?\(?(?<dayOffset>[+-]\d)\)?)?$`,
  ].join(''),
  'i',
);

export interface TimeCell {
  text: string;
  minuteOfDay: number;
  /** Present when the cell has a date of its own. */
  epochDay?: number;
  /** Days after the row's date, from "+1". */
  dayOffset?: number;
  /** Present when the cell states its zone, which then overrides the table's clock. */
  utcOffsetMin?: number;
}

export interface CellNotation {
  dateOrder: DateOrder;
  /** The table writes 9:30 as 930, so 5 is 00:05, whose zeros the spreadsheet dropped. */
  hasNumericTimes: boolean;
}

function matchTimeCell(text: string): Partial<Record<string, string>> | undefined {
  const [, date, fraction = '0'] = SERIAL_TIME.exec(text) ?? [];
  if (date)
    return { date, clock: formatDuration(Math.round(Number(`0.${fraction}`) * MINUTES_PER_DAY)) };
  return text.length > MAX_CELL_LENGTH ? undefined : TIME_CELL.exec(text)?.groups;
}

export function isTimeCell(text: string): boolean {
  return matchTimeCell(text) !== undefined;
}

/** Returns a cell's date without the time that may follow it. */
export function removeTime(text: string): string {
  return (/\d[:h]\d\d|^\d{5}[.,]/.test(text) && matchTimeCell(text)?.date) || text;
}

function readUtcOffsetMin(zone: string): number {
  const offsetMin = parseDuration(zone.slice(1)) ?? 0;
  return zone.startsWith('-') ? -offsetMin : offsetMin;
}

function readMinuteOfDay(clock: string, meridiem: string | undefined): number | null {
  const minutes = parseDuration(clock.replace('.', ':').padStart(2, '0'));
  if (minutes === null || minutes > MINUTES_PER_DAY) return null;
  if (!meridiem) return minutes;
  return (minutes % NOON_MIN) + (meridiem.toLowerCase() === 'p' ? NOON_MIN : 0);
}

/** Reads "9:30", "930", "9h30", "9:30 PM", "00:33 (+1)" or a date and time. Throws a LineError. */
export function parseTimeCell(text: string, notation: CellNotation): TimeCell {
  const { date, clock = '', meridiem, zone, dayOffset } = matchTimeCell(text) ?? {};
  if (isAmbiguousTime(clock) && !notation.hasNumericTimes)
    throw new LineError('ambiguousTime', text);
  const minutes = clock ? readMinuteOfDay(clock, meridiem) : null;
  if (minutes === null) throw new LineError('invalidTime', text);
  const epochDay = date === undefined ? undefined : parseDate(date, notation.dateOrder);
  if (epochDay === null) throw new LineError('invalidDate', text);
  // "24:00" is the next day's 00:00.
  const extraDayCount = Math.floor(minutes / MINUTES_PER_DAY);
  const hasDayOffset = dayOffset !== undefined || extraDayCount > 0;
  return {
    text,
    minuteOfDay: minutes % MINUTES_PER_DAY,
    epochDay,
    dayOffset: hasDayOffset ? Number(dayOffset ?? 0) + extraDayCount : undefined,
    utcOffsetMin: zone === undefined ? undefined : readUtcOffsetMin(zone),
  };
}
