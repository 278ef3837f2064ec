import { isLegKind } from '@/domain/roster/isLegKind';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { Activity } from '@/models/roster';
import type { ActivityDraft, EntryDraft } from './entryDraft';
import type { FieldResolver } from './fieldResolver';
import { createTimeOrder } from './timeOrders';

/** Where and when the member is between two activities. Null is unknown. */
export interface Position {
  airport: Airport | null;
  epochMin: EpochMin | null;
}

export function resolveActivity(
  resolver: FieldResolver,
  activityDraft: ActivityDraft,
  previous: Position,
  isRequired: boolean,
): { activity: Activity | null; end: Position } {
  const { key, kind } = activityDraft;
  const origin = resolver.readAirport(`${key}.origin`, previous.airport, isRequired);
  const startMin = resolver.readTime(`${key}.start`, {
    localTimeZone: (origin ?? previous.airport)?.tz,
    isRequired,
    order: createTimeOrder('afterWait', previous.epochMin),
  });
  const destination = isLegKind(kind)
    ? resolver.readAirport(`${key}.destination`, null, isRequired)
    : origin;
  const endMin = resolver.readTime(`${key}.end`, {
    localTimeZone: (destination ?? origin)?.tz,
    isRequired,
    order: createTimeOrder(isLegKind(kind) ? 'legEnd' : 'workEnd', startMin),
  });
  const end = { airport: destination, epochMin: endMin };
  if (!origin || !destination || startMin === null || endMin === null) {
    return { activity: null, end };
  }
  const span = { startUtc: toUtcIso(startMin), endUtc: toUtcIso(endMin) };
  return { activity: createActivity(activityDraft, origin, destination, span), end };
}

function createActivity(
  { kind, log, source }: ActivityDraft,
  origin: Airport,
  destination: Airport,
  span: Pick<Activity, 'startUtc' | 'endUtc'>,
): Activity {
  if (kind === 'ground' || kind === 'reserve') {
    return { ...(source?.kind === kind ? source : {}), ...span, kind, airport: origin };
  }
  const storedFields = source?.kind === 'leg' ? source : {};
  const isPositioning = kind === 'positioning';
  return { ...storedFields, ...span, kind: 'leg', origin, destination, isPositioning, log };
}

/** Returns the airport of the report: the first activity's origin. */
export function findFirstAirport(draft: EntryDraft, startAirport: Airport | null): Airport | null {
  const [firstActivity] = draft.activities;
  return (firstActivity && draft.airports[`${firstActivity.key}.origin`]?.airport) ?? startAirport;
}
