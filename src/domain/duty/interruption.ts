import { isAtBase, isPlaceholderAirport } from '@/domain/roster/airports';
import { EARLY_MORNING_WINDOW, PRIVATE_ROOM_THRESHOLD_MIN } from '@/domain/rules/figures';
import type { InterruptionRule } from '@/domain/rules/ruleSet';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import { getLengthMin, type Interval } from '@/domain/time/interval';
import type { Airport } from '@/models/airport';
import type { InterruptionRejection } from '@/models/dutyOutput';
import type { Duty, DutyContext } from './duty';

/** Returns why `interruption` adds nothing to the limit, or null if it is valid. */
export function findInterruptionRejection(
  interruption: Interval,
  duty: Duty,
  context: DutyContext,
): InterruptionRejection | null {
  const rule = duty.ruleSet.getInterruptionRule(context.isAirline);
  if (!rule) return 'notAllowed';
  if (duty.entry.crewType !== 'single') return 'crewNotSingle';
  const lengthMin = getLengthMin(interruption);
  if (lengthMin < rule.lengthRangeMin.min) return 'tooShort';
  if (lengthMin > rule.lengthRangeMin.max) return 'tooLong';
  if (rule.usesAcclimatisation && context.acclimatisations.some(({ isKnown }) => !isKnown)) {
    return 'unknownAcclimatisation';
  }

  const airport = findAirport(interruption, duty);
  if (rule.excludesShortAtNight && lengthMin < PRIVATE_ROOM_THRESHOLD_MIN) {
    const timeZones = rule.usesAcclimatisation
      ? context.acclimatisations.map(({ timeZone }) => timeZone)
      : [airport?.tz ?? duty.entry.summary?.interruptionTimeZone ?? duty.startAirport.tz];
    const isAtNight = timeZones.some(
      (timeZone) => resolveDailyWindow(EARLY_MORNING_WINDOW, timeZone, interruption).length > 0,
    );
    if (isAtNight) return 'shortAtNight';
  }
  if (rule.needsAwayFromBase && airport && isAtBase(airport, context.settings, duty.fromMin)) {
    return 'atBase';
  }
  return rule.isLimitedToOneIn168Hours && context.hasInterruptionIn168Hours
    ? 'secondIn168Hours'
    : null;
}

/** Returns null where no leg of a summary says. Its result then states the condition instead. */
function findAirport(interruption: Interval, duty: Duty): Airport | null {
  const before = duty.activities.filter(({ fromMin }) => fromMin < interruption.fromMin).at(-1);
  if (!duty.entry.summary) return before?.destination ?? duty.startAirport;
  const after = duty.activities.find(({ fromMin }) => fromMin >= interruption.fromMin);
  const airport = before?.kind === 'leg' ? before.destination : after?.origin;
  return airport && !isPlaceholderAirport(airport) ? airport : null;
}

/** Returns the part of a valid interruption that is added to the limit, before any cap. */
export function getInterruptionAdditionMin(interruption: Interval, rule: InterruptionRule): number {
  const lengthMin = getLengthMin(interruption);
  // toFixed drops the floating-point error that puts 200 * 0.55 above 110.
  return lengthMin - Math.ceil(Number((lengthMin * rule.creditRatio).toFixed(6)));
}
