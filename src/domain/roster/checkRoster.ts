import { getRosterRuleSet } from '@/domain/rules/ruleSets';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { createDutyResult } from './dutyResult';
import { combineCounters, createCounters } from './ledger';
import type { Finding, RosterCheck, RosterResult, StandbyResult } from './results';
import type { StandbyItem } from './rosterItem';
import { runChecks } from './runChecks';
import { createSequence, type RosterOptions } from './sequence';

const PROFILE_SETTINGS = ['applicableRegulation', 'baseAirport'] as const;

/** Applies every rule to `entries`, in time that is linear in their number. */
export function checkRoster(
  entries: readonly RosterEntry[],
  settings: AppSettings,
  options: RosterOptions = {},
): RosterResult {
  const sequence = createSequence(entries, settings, options);
  const ledger = combineCounters([createCounters(sequence, settings)], settings);
  const fromMin = options.fromUtc ? toEpochMin(options.fromUtc) : -Infinity;
  const items = sequence.items.filter(({ toMin }) => toMin >= fromMin);
  const checks = items.flatMap((item) => runChecks(item, { settings, ledger }));
  return {
    regulation: getRosterRuleSet(settings).regulation,
    missingSettings: PROFILE_SETTINGS.filter((name) => settings[name] === null),
    duties: items.filter((item) => item.kind === 'duty').map(createDutyResult),
    standbys: items.filter((item) => item.kind === 'standby').map(createStandbyResult),
    checks,
    findings: checks.filter(isFinding),
  };
}

function isFinding(check: RosterCheck): check is Finding {
  return check.severity !== null;
}

function createStandbyResult({ entry, isCalled, toMin, restEndMin }: StandbyItem): StandbyResult {
  return {
    entryId: entry.id,
    isCalled,
    endUtc: toUtcIso(toMin),
    earliestNextReportUtc: toUtcIso(restEndMin),
  };
}
