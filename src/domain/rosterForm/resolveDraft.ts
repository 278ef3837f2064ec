import { toUtcIso } from '@/domain/time/instant';
import type { Activity, PeriodEntry, RosterEntry } from '@/models/roster';
import type { DraftContext, EntryDraft } from './entryDraft';
import {
  createFieldResolver,
  type FieldResolver,
  type Instants,
  type ResolvedFields,
} from './fieldResolver';
import { resolveDuty } from './resolveDuty';
import { createTimeOrder } from './timeOrders';

export interface ResolvedDraft extends ResolvedFields {
  /**
   * What the draft holds so far: one entry, or several for a repeated standby. They may be saved
   * only while `errors` is empty.
   */
  entries: RosterEntry[];
  /** The complete activities, by key. */
  activities: Map<number, Activity>;
}

/** Reads every field of `draft`. A field in `instants` shows that instant instead of its text. */
export function resolveDraft(
  draft: EntryDraft,
  context: DraftContext,
  instants: Instants = {},
): ResolvedDraft {
  const resolver = createFieldResolver(draft, context, instants);
  if (draft.kind === 'duty') {
    const { duty, activities } = resolveDuty(resolver, draft, context);
    return { ...resolver.fields, entries: duty ? [duty] : [], activities };
  }

  const periods = [resolvePeriod(resolver, draft, draft.kind)];
  const dayCount = draft.kind === 'standby' ? draft.standbyDayCount : 1;
  for (let dayIndex = 1; dayIndex < dayCount; dayIndex += 1) {
    const dayDraft = {
      ...draft,
      id: `${draft.id}-${dayIndex}`,
      epochDay: draft.epochDay + dayIndex,
    };
    const dayResolver = createFieldResolver(dayDraft, context, {});
    periods.push(resolvePeriod(dayResolver, dayDraft, draft.kind));
    dayResolver.fields.errors.forEach((errorCode, field) => {
      resolver.fields.errors.set(field, errorCode);
    });
  }
  const entries = periods.filter((period) => period !== null);
  return { ...resolver.fields, entries, activities: new Map() };
}

/** A period has no airport, so its local clock is the base's. */
function resolvePeriod(
  resolver: FieldResolver,
  { id, source }: EntryDraft,
  kind: PeriodEntry['kind'],
): PeriodEntry | null {
  const options = { localTimeZone: undefined, isRequired: true };
  const startMin = resolver.readTime('periodStart', options);
  const order = createTimeOrder(kind === 'standby' ? 'workEnd' : 'absenceEnd', startMin);
  const endMin = resolver.readTime('periodEnd', { ...options, order });
  if (startMin === null || endMin === null) return null;
  const storedFields = source?.kind === kind ? source : {};
  return { ...storedFields, kind, id, startUtc: toUtcIso(startMin), endUtc: toUtcIso(endMin) };
}
