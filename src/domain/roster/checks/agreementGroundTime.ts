import { GROUND_NIGHT_WINDOW } from '@/domain/rules/figures';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import { clipIntervals, getLengthMin } from '@/domain/time/interval';
import { type CheckRule, compareToMax, selectWorst } from './check';

/** A stop with a minute of night at the base takes the night's limit. An interruption is no stop. */
export const checkAgreementGroundTime: CheckRule = (item, { settings }) => {
  const { maxGroundTimeByDayMin, maxGroundTimeByNightMin = maxGroundTimeByDayMin } =
    settings.ownAgreement;
  if (item.kind !== 'duty' || maxGroundTimeByNightMin === undefined) return null;

  const { activities, interruption } = item.duty;
  const outcomes = activities.flatMap((activity, index) => {
    const next = activities[index + 1];
    if (activity.kind !== 'leg' || next?.kind !== 'leg') return [];
    const stop = { fromMin: activity.toMin, toMin: next.fromMin };
    if (interruption && clipIntervals([interruption], stop).length > 0) return [];

    const isAtNight =
      resolveDailyWindow(GROUND_NIGHT_WINDOW, settings.baseTimeZone, stop).length > 0;
    const limit = isAtNight ? maxGroundTimeByNightMin : maxGroundTimeByDayMin;
    if (limit === undefined) return [];
    return compareToMax({
      ruleCode: 'agreementGroundTime',
      citationId: null,
      unit: 'minutes',
      figure: getLengthMin(stop),
      limit,
      fixMin: stop.fromMin + limit,
      timeZone: next.origin.tz,
      isWarning: true,
    });
  });
  return selectWorst(outcomes);
};
