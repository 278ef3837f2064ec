import { selectTimeZone } from '@/domain/rosterView/entryClock';
import type { EpochMin } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import { formatAirportCode, isFullLengthCode } from './airportCode';
import {
  type AirportDraft,
  type AirportField,
  type DraftContext,
  type DraftField,
  EMPTY_TIME,
  type EntryDraft,
  type TimeField,
} from './entryDraft';
import {
  createTimeDraft,
  type ResolvedTime,
  resolveTime,
  type TimeErrorCode,
  type TimeOrder,
} from './resolveTime';

export type FieldErrorCode =
  TimeErrorCode | 'missingAirport' | 'unknownAirport' | 'interruptionOverlap';

export function isMissingValue(errorCode: FieldErrorCode | null): boolean {
  return errorCode === 'missingTime' || errorCode === 'missingAirport';
}

export interface ResolvedFields {
  times: Partial<Record<TimeField, ResolvedTime>>;
  airports: Partial<Record<AirportField, AirportDraft>>;
  /** In the order of the form. Any error prevents saving. */
  errors: Map<DraftField, FieldErrorCode>;
}

export type Instants = Partial<Record<TimeField, EpochMin>>;

interface TimeOptions {
  /** The zone of the location of this time. Undefined while that is unknown. */
  localTimeZone: string | undefined;
  isRequired: boolean;
  order?: TimeOrder;
  laterMin?: EpochMin;
}

/** Resolves a draft's fields one by one, and collects the outcomes in `fields`. */
export interface FieldResolver {
  fields: ResolvedFields;
  readTime(field: TimeField, options: TimeOptions): EpochMin | null;
  readAirport(field: AirportField, fallback: Airport | null, isRequired: boolean): Airport | null;
}

/** A field in `instants` shows that instant instead of its text in `draft`. */
export function createFieldResolver(
  draft: EntryDraft,
  context: DraftContext,
  instants: Instants,
): FieldResolver {
  const fields: ResolvedFields = { times: {}, airports: {}, errors: new Map() };

  function readTime(field: TimeField, options: TimeOptions): EpochMin | null {
    const { localTimeZone, isRequired, order, laterMin } = options;
    const timeZone = selectTimeZone({ ...context, clock: draft.clock }, localTimeZone);
    const request = { timeZone, draftEpochDay: draft.epochDay, order, laterMin };
    const givenMin = instants[field];
    const timeDraft =
      givenMin === undefined
        ? (draft.times[field] ?? EMPTY_TIME)
        : createTimeDraft(givenMin, request);
    const time = resolveTime(timeDraft, request, field === context.focusedField);
    fields.times[field] = time;
    if (time.errorCode && (isRequired || time.errorCode !== 'missingTime')) {
      fields.errors.set(field, time.errorCode);
    }
    return time.epochMin;
  }

  function readAirport(
    field: AirportField,
    fallback: Airport | null,
    isRequired: boolean,
  ): Airport | null {
    const { text, airport } = draft.airports[field] ?? {
      text: fallback ? formatAirportCode(fallback, draft.airportCodeKind) : '',
      airport: fallback,
    };
    fields.airports[field] = { text, airport };
    if (!airport && isRequired) {
      const isUnfinished =
        text === '' || (field === context.focusedField && !isFullLengthCode(text));
      fields.errors.set(field, isUnfinished ? 'missingAirport' : 'unknownAirport');
    }
    return airport;
  }

  return { fields, readTime, readAirport };
}
