import { getDestination } from '@/domain/roster/entries';
import { isLegKind } from '@/domain/roster/isLegKind';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import { toPeriod } from '@/domain/time/interval';
import type { Activity, DutyEntry } from '@/models/roster';
import type { Period } from '@/models/time';
import { type DraftContext, type EntryDraft, hasTypedText, isBlankActivity } from './entryDraft';
import type { FieldResolver } from './fieldResolver';
import { findFirstAirport, type Position, resolveActivity } from './resolveActivities';
import { createTimeOrder } from './timeOrders';

export interface ResolvedDuty {
  /** Holds what is complete so far. Null until the report is known. */
  duty: DutyEntry | null;
  /** The complete activities, by key. */
  activities: Map<number, Activity>;
}

export function resolveDuty(
  resolver: FieldResolver,
  draft: EntryDraft,
  context: DraftContext,
): ResolvedDuty {
  const { summary } = draft;
  const firstAirport = findFirstAirport(draft, context.startAirport);
  const reportTimeZone = summary?.timeZone ?? firstAirport?.tz;
  const typedReportMin = resolver.readTime('report', {
    localTimeZone: reportTimeZone,
    isRequired: hasTypedText(draft, 'report') || !canOmitReport(draft),
  });
  const start = { airport: context.startAirport, epochMin: typedReportMin };
  const { activities, end } = resolveActivities(resolver, draft, start);
  const activityList = [...activities.values()];
  const [firstActivity] = activityList;
  const reportMin =
    canOmitReport(draft) && firstActivity && !hasTypedText(draft, 'report')
      ? toEpochMin(firstActivity.startUtc)
      : typedReportMin;

  const cutoffMin = summary && resolveCutoff(resolver, draft, reportMin);
  const interruptionTimeZone = findLongestWaitTimeZone(activityList) ?? reportTimeZone;
  const interruption = resolveInterruption(resolver, draft, interruptionTimeZone, reportMin);
  if (interruption && !isFreeTime(interruption, activityList, cutoffMin)) {
    resolver.fields.errors.set('interruptionEnd', 'interruptionOverlap');
  }
  const originalReportMin = resolver.readTime('originalReport', {
    localTimeZone: reportTimeZone,
    isRequired: false,
    laterMin: reportMin ?? undefined,
  });
  const releaseMin = resolver.readTime('release', {
    localTimeZone: summary ? (summary.cutoffTimeZone ?? summary.timeZone) : end.airport?.tz,
    isRequired: false,
    order: createTimeOrder('withinDuty', reportMin),
  });
  if (reportMin === null) return { duty: null, activities };

  const source = draft.source?.kind === 'duty' ? draft.source : undefined;
  const duty: DutyEntry = {
    ...source,
    ...draft.options,
    kind: 'duty',
    id: draft.id,
    reportUtc: toUtcIso(reportMin),
    activities: activityList,
    summary: summary ? { ...summary, cutoffUtc: toOptionalUtc(cutoffMin) } : undefined,
    interruption,
    // A typed end replaces the estimate.
    isInterruptionOpen:
      interruption?.toUtc === source?.interruption?.toUtc ? source?.isInterruptionOpen : undefined,
    originalReportUtc: toOptionalUtc(originalReportMin),
    releaseUtc: toOptionalUtc(releaseMin),
  };
  return { duty, activities };
}

/** A duty that opens with ground work or reserve may leave the report out: it is that start. */
function canOmitReport({ summary, activities: [first] }: EntryDraft): boolean {
  return !summary && first !== undefined && !isLegKind(first.kind);
}

function resolveActivities(
  resolver: FieldResolver,
  draft: EntryDraft,
  start: Position,
): { activities: Map<number, Activity>; end: Position } {
  const needsActivity =
    !draft.summary && draft.activities.every((activity) => isBlankActivity(draft, activity));
  const activities = new Map<number, Activity>();
  let position = start;
  // After a time that is unknown, the dates of the following ones are unknown too.
  let areDatesKnown = start.epochMin !== null || canOmitReport(draft);
  draft.activities.forEach((activityDraft, activityIndex) => {
    const isRequired =
      !isBlankActivity(draft, activityDraft) || (needsActivity && activityIndex === 0);
    const { activity, end } = resolveActivity(resolver, activityDraft, position, isRequired);
    if (!isRequired) return;
    position = end;
    areDatesKnown &&= activity !== null;
    if (activity && areDatesKnown) activities.set(activityDraft.key, activity);
  });
  return { activities, end: position };
}

function resolveCutoff(
  resolver: FieldResolver,
  { summary, source }: EntryDraft,
  reportMin: EpochMin | null,
): EpochMin | null {
  const isInProgress = source?.kind === 'duty' && source.summary && !source.summary.cutoffUtc;
  return resolver.readTime('cutoff', {
    localTimeZone: summary?.cutoffTimeZone ?? summary?.timeZone,
    isRequired: !isInProgress,
    order: createTimeOrder('workEnd', reportMin),
  });
}

function resolveInterruption(
  resolver: FieldResolver,
  draft: EntryDraft,
  localTimeZone: string | undefined,
  reportMin: EpochMin | null,
): Period | undefined {
  const isRequired =
    hasTypedText(draft, 'interruptionStart') || hasTypedText(draft, 'interruptionEnd');
  const fromMin = resolver.readTime('interruptionStart', {
    localTimeZone,
    isRequired,
    order: createTimeOrder('workEnd', reportMin),
  });
  const toMin = resolver.readTime('interruptionEnd', {
    localTimeZone,
    isRequired,
    order: createTimeOrder('workEnd', fromMin),
  });
  return fromMin === null || toMin === null ? undefined : toPeriod({ fromMin, toMin });
}

/** An interruption is typed on the clock of the airport where the member waits longest. */
function findLongestWaitTimeZone(activities: readonly Activity[]): string | undefined {
  let longest: { waitMin: number; timeZone: string } | undefined;
  activities.forEach((activity, activityIndex) => {
    const nextStartUtc = activities[activityIndex + 1]?.startUtc ?? activity.endUtc;
    const waitMin = toEpochMin(nextStartUtc) - toEpochMin(activity.endUtc);
    const { tz } = getDestination(activity);
    if (!longest || waitMin > longest.waitMin) longest = { waitMin, timeZone: tz };
  });
  return longest?.timeZone;
}

function isFreeTime(
  { fromUtc, toUtc }: Period,
  activities: readonly Activity[],
  cutoffMin: EpochMin | null,
): boolean {
  if (cutoffMin !== null && toEpochMin(toUtc) >= cutoffMin) return false;
  return activities.every(({ startUtc, endUtc }) => endUtc <= fromUtc || toUtc <= startUtc);
}

function toOptionalUtc(epochMin: EpochMin | null): string | undefined {
  return epochMin === null ? undefined : toUtcIso(epochMin);
}
