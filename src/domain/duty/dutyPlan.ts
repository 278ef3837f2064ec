import { toEpochMin } from '@/domain/time/instant';
import { isKnownTimeZone } from '@/domain/time/zone';
import type { DutyStart } from '@/models/dutyInput';
import type { AppSettings } from '@/models/settings';
import type { DutyPlan } from './countedDuty';
import { resolveStatutoryNight } from './dutyNight';

type PlannedDuty = DutyStart & { cutoffTimeZone?: string };

export function hasUnknownTimeZone(input: PlannedDuty, settings: AppSettings): boolean {
  const timeZones = [input.timeZone, input.cutoffTimeZone ?? input.timeZone, settings.baseTimeZone];
  return !timeZones.every(isKnownTimeZone);
}

/** Plans a duty that is measured in plain elapsed time. */
export function createElapsedPlan(input: DutyStart, settings: AppSettings): DutyPlan {
  return {
    reportMin: toEpochMin(input.reportUtc),
    postFlightMin: input.international
      ? settings.postFlightIntlMin
      : settings.postFlightDomesticMin,
    night: null,
  };
}

/** Plans a duty that is counted with art. 39's night conversion. */
export function createStatutoryPlan(input: PlannedDuty, settings: AppSettings): DutyPlan {
  const plan = createElapsedPlan(input, settings);
  const night = resolveStatutoryNight(plan.reportMin, {
    timeZone: input.timeZone,
    cutoffTimeZone: input.cutoffTimeZone,
    baseTimeZone: settings.baseTimeZone,
  });
  return { ...plan, night };
}
