import { toUtcIso } from '@/domain/time/instant';
import type { CheckContext } from './checks/check';
import { getEntryStartUtc } from './entries';
import type { RosterCheck } from './results';
import type { RosterItem } from './rosterItem';

export function runChecks(item: RosterItem, context: CheckContext): RosterCheck[] {
  const startTimeZone =
    item.kind === 'duty' ? item.duty.startAirport.tz : context.settings.baseTimeZone;
  return item.ruleSet.checks
    .map((checkRule) => checkRule(item, context))
    .filter((outcome) => outcome !== null)
    .map(({ fixMin, timeZone = startTimeZone, ...outcome }) => ({
      ...outcome,
      entryId: item.entry.id,
      entryStartUtc: getEntryStartUtc(item.entry),
      timeZone,
      fixUtc: outcome.severity && fixMin !== undefined ? toUtcIso(fixMin) : null,
    }));
}
