import { UTC_TIME_ZONE } from '@/constants/time';
import { createFailure, type Result } from '@/domain/result';
import type { EpochMin, SpanErrorCode } from '@/domain/time/instant';
import {
  type DaylightSavingErrorCode,
  findPastDay,
  findRolloverDay,
  resolveLocalTime,
} from '@/domain/time/rollover';
import {
  formatClockTime,
  isAmbiguousTime,
  isPartialClockTime,
  parseClockTime,
} from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import type { TimeDraft } from './entryDraft';

export type TimeErrorCode =
  | DaylightSavingErrorCode
  | SpanErrorCode
  | 'missingTime'
  | 'ambiguousTime'
  | 'invalidTime'
  | 'outOfOrder'
  | 'notBeforeReport';

/** Ties a time to the one before it. */
export interface TimeOrder {
  previousMin: EpochMin;
  /** An end must be later than `previousMin`; any other time may equal it. */
  isEnd: boolean;
  /** An undated time that rolls over midnight by more than this is taken as mistyped. */
  maxRolloverMin: number;
  /** The limit for a time with a chosen date. */
  maxGapMin: number;
}

export interface TimeRequest {
  timeZone: string;
  /** The draft's date. A time with neither `order` nor `laterMin` falls on it. */
  draftEpochDay: number;
  order?: TimeOrder;
  /** Makes the time the last occurrence before this instant. */
  laterMin?: EpochMin;
}

export interface ResolvedTime extends TimeDraft {
  timeZone: string;
  epochDay: number;
  /** Null while the text is empty or has an error. */
  epochMin: EpochMin | null;
  errorCode: TimeErrorCode | null;
}

/** `isBeingTyped` keeps "1:13" from being read before it becomes "11:30". */
export function resolveTime(
  time: TimeDraft,
  request: TimeRequest,
  isBeingTyped: boolean,
): ResolvedTime {
  const timeZone = time.isUtc ? UTC_TIME_ZONE : request.timeZone;
  const zonedRequest = { ...request, timeZone };
  const minuteOfDay = parseText(time.text, isBeingTyped);
  const epochDay =
    time.dayOffset === null && minuteOfDay.ok
      ? inferDay(minuteOfDay.value, zonedRequest)
      : request.draftEpochDay + (time.dayOffset ?? 0);
  const instant = minuteOfDay.ok
    ? resolveLocalTime({ epochDay, minuteOfDay: minuteOfDay.value }, timeZone)
    : minuteOfDay;
  const errorCode = instant.ok
    ? findOrderError(instant.value, time.dayOffset === null, zonedRequest)
    : instant.errorCode;
  const epochMin = instant.ok && errorCode === null ? instant.value : null;
  return { ...time, timeZone, epochDay, epochMin, errorCode };
}

/** Returns the draft that resolves to `epochMin`, undated where inference finds the same date. */
export function createTimeDraft(epochMin: EpochMin, request: TimeRequest): TimeDraft {
  const isUtc = !resolveLocalTime(toLocalTime(epochMin, request.timeZone), request.timeZone).ok;
  const { epochDay, minuteOfDay } = toLocalTime(epochMin, isUtc ? UTC_TIME_ZONE : request.timeZone);
  const undatedTime = { text: formatClockTime(minuteOfDay), dayOffset: null, isUtc };
  return resolveTime(undatedTime, request, false).epochMin === epochMin
    ? undatedTime
    : { ...undatedTime, dayOffset: epochDay - request.draftEpochDay };
}

function parseText(text: string, isBeingTyped: boolean): Result<number, TimeErrorCode> {
  const isUnfinished = isPartialClockTime(text) || /^\d:\d\d$/.test(text);
  if (text.trim() === '' || (isBeingTyped && isUnfinished)) return createFailure('missingTime');
  if (isAmbiguousTime(text)) return createFailure('ambiguousTime');
  const minuteOfDay = parseClockTime(text);
  return minuteOfDay === null ? createFailure('invalidTime') : { ok: true, value: minuteOfDay };
}

function inferDay(minuteOfDay: number, request: TimeRequest): number {
  const { timeZone, order, laterMin } = request;
  if (order) return findRolloverDay(minuteOfDay, timeZone, order.previousMin);
  if (laterMin !== undefined) return findPastDay(minuteOfDay, timeZone, laterMin);
  return request.draftEpochDay;
}

function findOrderError(
  epochMin: EpochMin,
  isDateInferred: boolean,
  { timeZone, order, laterMin }: TimeRequest,
): TimeErrorCode | null {
  if (laterMin !== undefined) return epochMin < laterMin ? null : 'notBeforeReport';
  if (!order) return null;
  const gapMin = epochMin - order.previousMin;
  if (gapMin < 0) return 'outOfOrder';
  if (gapMin === 0 && order.isEnd) return 'endNotAfterStart';
  if (gapMin > order.maxGapMin) return 'spanTooLong';
  const hasRolledOver =
    isDateInferred &&
    toLocalTime(epochMin, timeZone).epochDay > toLocalTime(order.previousMin, timeZone).epochDay;
  return hasRolledOver && gapMin > order.maxRolloverMin ? 'outOfOrder' : null;
}
