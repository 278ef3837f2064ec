import { MAX_SPAN_MIN, MINUTES_PER_DAY } from '@/constants/time';
import { EMPTY_TIME, type TimeDraft } from '@/domain/rosterForm/entryDraft';
import {
  createTimeDraft,
  type ResolvedTime,
  resolveTime,
  type TimeRequest,
} from '@/domain/rosterForm/resolveTime';
import { type ClockSettings, selectTimeZone } from '@/domain/rosterView/entryClock';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Leg } from '@/models/roster';

/** In the order in which they happen. */
export const LEG_TIME_FIELDS = ['offBlock', 'takeoff', 'landing', 'onBlock'] as const;
export type LegTimeField = (typeof LEG_TIME_FIELDS)[number];

export type LegTimeDrafts = Record<LegTimeField, TimeDraft>;
export type LegTimeInstants = Record<LegTimeField, EpochMin | null>;

export function getStoredInstants({ startUtc, endUtc, log }: Leg): LegTimeInstants {
  return {
    offBlock: toEpochMin(startUtc),
    takeoff: log?.takeoffUtc ? toEpochMin(log.takeoffUtc) : null,
    landing: log?.landingUtc ? toEpochMin(log.landingUtc) : null,
    onBlock: toEpochMin(endUtc),
  };
}

/** Returns the digits that show `instants` on `clockSettings`. */
export function createLegTimeDrafts(
  leg: Leg,
  clockSettings: ClockSettings,
  instants: LegTimeInstants,
): LegTimeDrafts {
  function createDraft(field: LegTimeField): TimeDraft {
    const epochMin = instants[field];
    if (epochMin === null) return EMPTY_TIME;
    return createTimeDraft(epochMin, createRequest(field, leg, clockSettings, instants));
  }
  return {
    offBlock: createDraft('offBlock'),
    takeoff: createDraft('takeoff'),
    landing: createDraft('landing'),
    onBlock: createDraft('onBlock'),
  };
}

/** Dates the off-block nearest to the stored one, and each other time after the one before it. */
export function resolveLegTimes(
  drafts: LegTimeDrafts,
  leg: Leg,
  clockSettings: ClockSettings,
  typedField: LegTimeField | null,
): Record<LegTimeField, ResolvedTime> {
  const instants: Partial<LegTimeInstants> = {};
  function resolveField(field: LegTimeField): ResolvedTime {
    const request = createRequest(field, leg, clockSettings, instants);
    const time = resolveTime(drafts[field], request, field === typedField);
    instants[field] = time.epochMin;
    return time;
  }
  return {
    offBlock: resolveField('offBlock'),
    takeoff: resolveField('takeoff'),
    landing: resolveField('landing'),
    onBlock: resolveField('onBlock'),
  };
}

function createRequest(
  field: LegTimeField,
  leg: Leg,
  clockSettings: ClockSettings,
  instants: Partial<LegTimeInstants>,
): TimeRequest {
  const storedStartMin = toEpochMin(leg.startUtc);
  const offBlockMin = instants.offBlock ?? storedStartMin;
  const previousMin = {
    offBlock: storedStartMin - MINUTES_PER_DAY / 2,
    takeoff: offBlockMin,
    landing: instants.takeoff ?? offBlockMin,
    onBlock: offBlockMin,
  }[field];
  const isEnd = field === 'landing' || field === 'onBlock';
  return {
    timeZone: selectTimeZone(clockSettings, isEnd ? leg.destination.tz : leg.origin.tz),
    draftEpochDay: Math.floor(storedStartMin / MINUTES_PER_DAY),
    order: { previousMin, isEnd, maxRolloverMin: MAX_SPAN_MIN, maxGapMin: MAX_SPAN_MIN },
  };
}
