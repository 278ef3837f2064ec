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
    .map((outcome) => ({
      entryId: item.entry.id,
      entryStartUtc: getEntryStartUtc(item.entry),
      ruleCode: outcome.ruleCode,
      severity: outcome.severity,
      citationId: outcome.citationId,
      unit: outcome.unit,
      bound: outcome.bound,
      figure: outcome.figure,
      limit: outcome.limit,
      excess: outcome.excess,
      fixUtc: outcome.severity && outcome.fixMin !== undefined ? toUtcIso(outcome.fixMin) : null,
      timeZone: outcome.timeZone ?? startTimeZone,
      variant: outcome.variant,
      period: outcome.period,
    }));
}
