import { MAX_SPAN_MIN, MINUTES_PER_HOUR } from '@/constants/time';
import { getLegPostFlightMin } from '@/domain/roster/entries';
import { NIGHT_HOUR_MIN, WOCL_WINDOW } from '@/domain/rules/figures';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import type { EpochMin } from '@/domain/time/instant';
import { findLastSatisfyingNear } from '@/domain/time/search';
import type { AppSettings } from '@/models/settings';
import type { Duty, DutyContext, TimedActivity } from './duty';
import { measureLimit } from './measureLimit';

/** The leg whose on-block the cut-off limits. A summary's is the last of its unknown legs. */
export interface FinalLeg {
  offBlockMin: EpochMin;
  onBlockMin: EpochMin;
  /** The destination's zone, where the WOCL selects the limit. */
  woclTimeZone: string | null;
  /** Returns the duty with this leg on blocks at `cutoffMin`, and no activity after it. */
  endDutyAt(cutoffMin: EpochMin): Duty;
}

/** Returns null for a duty without legs. */
export function findFinalLeg(duty: Duty, settings: AppSettings): FinalLeg | null {
  const { activities, unknownSpan, interruption } = duty;
  const legs = activities.filter(({ kind }) => kind === 'leg');
  if (unknownSpan) {
    return {
      offBlockMin: Math.max(
        unknownSpan.fromMin,
        interruption?.toMin ?? -Infinity,
        legs.at(-1)?.fromMin ?? -Infinity,
      ),
      onBlockMin: unknownSpan.toMin,
      woclTimeZone: duty.ruleSet.isLimitedByWocl ? duty.endAirport.tz : null,
      endDutyAt: (cutoffMin) => ({
        ...duty,
        activities: clipActivities(activities, cutoffMin),
        unknownSpan: { ...unknownSpan, toMin: cutoffMin },
        cutoffMin,
        toMin: cutoffMin + duty.postFlightMin,
      }),
    };
  }

  const operatedLegs = duty.ruleSet.excludesTrailingPositioning
    ? legs.filter(({ isOperated }) => isOperated)
    : [];
  const leg = operatedLegs.at(-1) ?? legs.at(-1);
  if (!leg) return null;
  const earlierActivities = activities.slice(0, activities.indexOf(leg));
  const postFlightMin = getLegPostFlightMin(leg, settings);
  const isInterruptedBefore = interruption !== null && interruption.fromMin < leg.fromMin;
  return {
    offBlockMin: leg.fromMin,
    onBlockMin: leg.toMin,
    woclTimeZone: duty.ruleSet.isLimitedByWocl ? leg.destination.tz : null,
    endDutyAt: (cutoffMin) => ({
      ...duty,
      activities: clipActivities([...earlierActivities, { ...leg, toMin: cutoffMin }], cutoffMin),
      hasValidInterruption: duty.hasValidInterruption && isInterruptedBefore,
      endAirport: leg.destination,
      cutoffMin,
      postFlightMin,
      toMin: cutoffMin + postFlightMin,
    }),
  };
}

function clipActivities(activities: TimedActivity[], cutoffMin: EpochMin): TimedActivity[] {
  return activities
    .filter(({ fromMin }) => fromMin < cutoffMin)
    .map((activity) => (activity.toMin > cutoffMin ? { ...activity, toMin: cutoffMin } : activity));
}

/**
 * Returns the minute before the first on-block of `finalLeg` that breaks the limit plus
 * `extensionMin`. It lies before the off-block when the leg does not fit. `estimateMin` changes
 * only the search's speed.
 */
export function findLatestCutoffMin(
  finalLeg: FinalLeg,
  context: DutyContext,
  isLong: boolean,
  extensionMin: number,
  estimateMin: EpochMin,
): EpochMin {
  const margins = new Map<EpochMin, number>();
  function getMarginMin(cutoffMin: EpochMin): number {
    const knownMarginMin = margins.get(cutoffMin);
    if (knownMarginMin !== undefined) return knownMarginMin;
    const measure = measureLimit(finalLeg.endDutyAt(cutoffMin), context, isLong);
    const marginMin = measure ? measure.limit.maxDutyMin + extensionMin - measure.lengthMin : -1;
    margins.set(cutoffMin, marginMin);
    return marginMin;
  }

  // An estimate in elapsed time is off by the night time near it, which passes faster.
  const refinedMin =
    estimateMin + Math.round((getMarginMin(estimateMin) * NIGHT_HOUR_MIN) / MINUTES_PER_HOUR);
  const isWithinLimit = (cutoffMin: EpochMin): boolean => getMarginMin(cutoffMin) >= 0;
  const boundaryMin = findLastSatisfyingNear(refinedMin, MAX_SPAN_MIN, isWithinLimit);
  const earlierBreachMin = listLastWoclCutoffs(finalLeg, boundaryMin).find(
    (cutoffMin) => !isWithinLimit(cutoffMin),
  );
  return earlierBreachMin === undefined
    ? boundaryMin
    : findLastSatisfyingNear(earlierBreachMin, MAX_SPAN_MIN, isWithinLimit);
}

/**
 * Post-flight time is on the destination's clock, so a later on-block can leave the WOCL again and
 * return to within the limit. Nothing else does. Returns the last on-block in each such WOCL.
 */
function listLastWoclCutoffs(finalLeg: FinalLeg, untilMin: EpochMin): EpochMin[] {
  const { woclTimeZone, offBlockMin } = finalLeg;
  if (!woclTimeZone) return [];
  const range = { fromMin: offBlockMin, toMin: untilMin };
  return resolveDailyWindow(WOCL_WINDOW, woclTimeZone, range).map(({ toMin }) => toMin - 1);
}
