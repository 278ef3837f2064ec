import { getCutoffMin } from '@/domain/roster/entries';
import type { DutyResult } from '@/domain/roster/results';
import { toEpochMin } from '@/domain/time/instant';
import { toPeriod } from '@/domain/time/interval';
import type { Activity, DutyEntry } from '@/models/roster';
import type { Period } from '@/models/time';

export interface TimelinePart extends Period {
  kind: 'wait' | 'flight' | 'ground' | 'interruption' | 'excess';
  activity?: Activity;
}

/**
 * Cuts a duty into consecutive parts, from its start to the later of its cut-off and its limit.
 * Without legs it runs to the duty's end.
 */
export function listTimelineParts(entry: DutyEntry, duty: DutyResult): TimelinePart[] {
  const { activities, interruption, summary } = entry;
  const limitMin = duty.latestCutoffUtc === null ? null : toEpochMin(duty.latestCutoffUtc);
  const cutoffMin = getCutoffMin(entry);
  const startMin = toEpochMin(duty.startUtc);
  const endMin = Math.max(
    cutoffMin ?? limitMin ?? toEpochMin(duty.endUtc),
    limitMin ?? 0,
    startMin + 1,
  );
  const innerBounds = [
    ...activities.flatMap(({ startUtc, endUtc }) => [startUtc, endUtc]),
    ...(interruption ? [interruption.fromUtc, interruption.toUtc] : []),
  ].map(toEpochMin);
  const bounds = [
    ...new Set([startMin, ...innerBounds, cutoffMin ?? endMin, limitMin ?? endMin, endMin]),
  ]
    .filter((epochMin) => epochMin >= startMin && epochMin <= endMin)
    .sort((a, b) => a - b);

  function classifyPart(fromMin: number): Omit<TimelinePart, keyof Period> {
    const contains = (fromUtc: string, toUtc: string): boolean =>
      toEpochMin(fromUtc) <= fromMin && fromMin < toEpochMin(toUtc);
    if (limitMin !== null && fromMin >= limitMin) return { kind: 'excess' };
    if (interruption && contains(interruption.fromUtc, interruption.toUtc)) {
      return { kind: 'interruption' };
    }
    const activity = activities.find(({ startUtc, endUtc }) => contains(startUtc, endUtc));
    if (activity) return { kind: activity.kind === 'leg' ? 'flight' : 'ground', activity };
    const isInSummary = summary !== undefined && cutoffMin !== null && fromMin < cutoffMin;
    return { kind: isInSummary ? 'ground' : 'wait' };
  }

  return bounds.slice(0, -1).map((fromMin, boundIndex) => ({
    ...toPeriod({ fromMin, toMin: bounds[boundIndex + 1] ?? endMin }),
    ...classifyPart(fromMin),
  }));
}
