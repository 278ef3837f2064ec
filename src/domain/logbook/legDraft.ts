import type { ResolvedTime, TimeErrorCode } from '@/domain/rosterForm/resolveTime';
import { toUtcIso } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { formatDuration, isAmbiguousTime, parseDuration } from '@/domain/time/typedTime';
import type { LegLog } from '@/models/legLog';
import type { Leg } from '@/models/roster';
import { normalizeRegistration } from './aircraft';
import { normalizeAircraftType } from './flownLegs';
import { LEG_TIME_FIELDS, type LegTimeField } from './legDraftTimes';
import { compactLegLog } from './legLog';

export type LegDurationField = 'ifr' | 'night';

/** A leg's log as typed, without its times. An empty `night` means the computed figure. */
export type LogDraft = Omit<LegLog, 'takeoffUtc' | 'landingUtc' | 'ifrMin' | 'nightMin'> &
  Record<LegDurationField, string>;

export type LegErrorCode =
  | TimeErrorCode
  | 'outsideBlock'
  | 'beforePrevious'
  | 'afterNext'
  | 'invalidDuration'
  | 'aboveBlock';
export type LegErrors = Partial<Record<LegTimeField | LegDurationField, LegErrorCode>>;

export interface ParsedLegDraft {
  /** Has the valid fields. Null without valid block times. Store it only if `errors` is empty. */
  leg: Leg | null;
  errors: LegErrors;
}

export function createLogDraft(log: LegLog): LogDraft {
  const { takeoffUtc, landingUtc, ifrMin, nightMin, ...fields } = log;
  return {
    ...fields,
    takeoffCount: log.takeoffCount ?? log.landingCount,
    ifr: ifrMin === undefined ? '' : formatDuration(ifrMin),
    night: nightMin === undefined ? '' : formatDuration(nightMin),
  };
}

/** `bounds` is the time that the rest of the duty leaves free for the leg. */
export function parseLegDraft(
  storedLeg: Leg,
  times: Record<LegTimeField, ResolvedTime>,
  draft: LogDraft,
  bounds: Interval,
): ParsedLegDraft {
  const errors = findTimeErrors(times, bounds);
  const startMin = times.offBlock.epochMin;
  const endMin = times.onBlock.epochMin;
  if (startMin === null || endMin === null) return { leg: null, errors };
  const blockMin = endMin - startMin;

  function readTime(field: LegTimeField): string | undefined {
    const { epochMin } = times[field];
    return epochMin === null || errors[field] ? undefined : toUtcIso(epochMin);
  }

  function readDuration(field: LegDurationField): number | undefined {
    if (draft[field].trim() === '') return undefined;
    const minutes = isAmbiguousTime(draft[field]) ? null : parseDuration(draft[field]);
    if (minutes !== null && minutes <= blockMin) return minutes;
    errors[field] = minutes === null ? 'invalidDuration' : 'aboveBlock';
    return undefined;
  }

  const { ifr, night, ...fields } = draft;
  const log = compactLegLog({
    ...fields,
    flightNumber: draft.flightNumber?.trim().toUpperCase() || undefined,
    registration: normalizeRegistration(draft.registration) || undefined,
    aircraftType: normalizeAircraftType(draft.aircraftType) || undefined,
    remarks: draft.remarks?.trim() || undefined,
    // An absent takeoffCount would be read as equal to landingCount.
    takeoffCount: draft.takeoffCount ?? (draft.landingCount ? 0 : undefined),
    takeoffUtc: readTime('takeoff'),
    landingUtc: readTime('landing'),
    ifrMin: readDuration('ifr'),
    nightMin: readDuration('night'),
  });
  return {
    leg: { ...storedLeg, startUtc: toUtcIso(startMin), endUtc: toUtcIso(endMin), log },
    errors,
  };
}

function findTimeErrors(times: Record<LegTimeField, ResolvedTime>, bounds: Interval): LegErrors {
  const errors: LegErrors = {};
  for (const field of LEG_TIME_FIELDS) {
    const errorCode = findTimeError(field, times, bounds);
    if (errorCode) errors[field] = errorCode;
  }
  // The landing is dated after the takeoff, so it would only repeat this error.
  if (errors.takeoff === 'outsideBlock') delete errors.landing;
  return errors;
}

function findTimeError(
  field: LegTimeField,
  times: Record<LegTimeField, ResolvedTime>,
  bounds: Interval,
): LegErrorCode | null {
  const { text, epochMin, errorCode } = times[field];
  if (field === 'offBlock' || field === 'onBlock') {
    if (epochMin === null) return errorCode;
    if (field === 'offBlock') return epochMin < bounds.fromMin ? 'beforePrevious' : null;
    return epochMin > bounds.toMin ? 'afterNext' : null;
  }
  if (text.trim() === '') return null;
  if (epochMin === null) return errorCode;
  return epochMin > (times.onBlock.epochMin ?? Infinity) ? 'outsideBlock' : null;
}
