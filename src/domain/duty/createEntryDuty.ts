import { getDutyRuleSet } from '@/domain/rules/ruleSets';
import { isKnownTimeZone } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { DutyEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { createDuty, type Duty } from './duty';

/**
 * Returns the duty of `entry` under its rule set. An entry restored from another phone can name a
 * zone that this one lacks. It then has no limit, and counts for other entries in the base's zone.
 */
export function createEntryDuty(entry: DutyEntry, settings: AppSettings): Duty {
  const ruleSet = getDutyRuleSet(entry, settings);
  const duty = createDuty(entry, ruleSet, settings);
  const statedZone = entry.summary?.acclimatisation?.timeZone ?? settings.baseTimeZone;
  if (duty.timeZones.every(isKnownTimeZone) && isKnownTimeZone(statedZone)) return duty;

  const ruleSetWithoutLimit = { ...ruleSet, readTable: () => null };
  const replacedDuty = createDuty(
    replaceUnknownZones(entry, settings.baseTimeZone),
    ruleSetWithoutLimit,
    settings,
  );
  return { ...replacedDuty, hasUnknownTimeZone: true };
}

function replaceUnknownZones(entry: DutyEntry, baseTimeZone: string): DutyEntry {
  const replaceZone = (timeZone: string): string =>
    isKnownTimeZone(timeZone) ? timeZone : baseTimeZone;
  const replaceAirport = (airport: Airport): Airport => ({
    ...airport,
    tz: replaceZone(airport.tz),
  });
  const { summary } = entry;
  return {
    ...entry,
    activities: entry.activities.map((activity) =>
      activity.kind === 'leg'
        ? {
            ...activity,
            origin: replaceAirport(activity.origin),
            destination: replaceAirport(activity.destination),
          }
        : { ...activity, airport: replaceAirport(activity.airport) },
    ),
    summary: summary && {
      ...summary,
      timeZone: replaceZone(summary.timeZone),
      cutoffTimeZone: summary.cutoffTimeZone && replaceZone(summary.cutoffTimeZone),
      interruptionTimeZone:
        summary.interruptionTimeZone && replaceZone(summary.interruptionTimeZone),
      acclimatisation: summary.acclimatisation && {
        ...summary.acclimatisation,
        timeZone: replaceZone(summary.acclimatisation.timeZone),
      },
    },
  };
}
