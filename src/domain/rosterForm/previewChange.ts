import { checkRoster } from '@/domain/roster/checkRoster';
import { getEntryStartMin, sortEntries } from '@/domain/roster/entries';
import type { DutyResult, Finding, RosterCheck } from '@/domain/roster/results';
import { sortChecks } from '@/domain/rosterView/checkedEntries';
import { toUtcIso } from '@/domain/time/instant';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

/** What saving a draft would do to the roster. */
export interface ChangePreview {
  /** The roster after the change. */
  entries: RosterEntry[];
  duty: DutyResult | undefined;
  /** The first draft entry's checks, and the findings that the change gives to any other entry. */
  checks: RosterCheck[];
  /** Those of `checks` that did not pass, violations first. */
  findings: Finding[];
}

/** `draftEntries` replace the stored entries with the same id. */
export function previewChange(
  storedEntries: readonly RosterEntry[],
  draftEntries: readonly RosterEntry[],
  settings: AppSettings,
): ChangePreview {
  const draftIds = draftEntries.map(({ id }) => id);
  const keptEntries = storedEntries.filter(({ id }) => !draftIds.includes(id));
  const entries = sortEntries([...keptEntries, ...draftEntries]);
  const range = { fromUtc: toUtcIso(Math.min(...draftEntries.map(getEntryStartMin))) };
  const result = checkRoster(entries, settings, range);
  // Without the draft, so that a finding which the stored version already causes shows too.
  const unrelatedKeys = new Set(
    checkRoster(keptEntries, settings, range).findings.map(getFindingKey),
  );
  const findings = sortChecks(
    result.findings.filter((finding) => !unrelatedKeys.has(getFindingKey(finding))),
  );
  const passedChecks = result.checks.filter(
    ({ entryId, severity }) => entryId === draftIds[0] && severity === null,
  );
  return {
    entries,
    duty: result.duties.find(({ entryId }) => entryId === draftIds[0]),
    checks: [...findings, ...passedChecks],
    findings,
  };
}

function getFindingKey({ entryId, ruleCode, severity }: Finding): string {
  return `${entryId} ${ruleCode} ${severity}`;
}
