import { getEntryStartMin } from '@/domain/roster/entries';
import type { Finding, RosterResult } from '@/domain/roster/results';
import type { RosterEntry } from '@/models/roster';
import type { DayState, EntryFinding } from './dayState';
import { isCumulativeWarning, LIMIT_RULE_CODES } from './limitChecker';

/**
 * Returns what Home shows under the card: the findings of its entry, then later violations. At rest
 * its entry has ended, so the later ones come first.
 */
export function listFindings(
  state: DayState,
  entries: readonly RosterEntry[],
  roster: RosterResult,
): EntryFinding[] {
  if (state.phase === 'needsProfile') return [];
  const startMin = getEntryStartMin(state.entry);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const findings = roster.findings.flatMap((finding) => {
    const entry = entriesById.get(finding.entryId);
    if (!entry || getEntryStartMin(entry) < startMin) return [];
    const isShown =
      entry === state.entry ? isOwnFindingShown(finding, state) : isLaterFindingShown(finding);
    const hasEnded = state.phase === 'rest' && entry === state.entry;
    return isShown ? [{ entry, finding, hasEnded }] : [];
  });
  return [
    ...findings.filter(({ hasEnded }) => !hasEnded),
    ...findings.filter(({ hasEnded }) => hasEnded),
  ];
}

/** A card that solves for a time already names the limits that it breaks. */
function isOwnFindingShown(finding: Finding, state: DayState): boolean {
  const isLimit = LIMIT_RULE_CODES.includes(finding.ruleCode);
  if (isLimit && state.phase === 'leg' && state.departure) return false;
  // On the last leg, the headline and the margin are this finding's fix and excess.
  if (state.phase === 'leg' && finding.ruleCode === 'dutyLimit' && state.result.lastLegFits) {
    return false;
  }
  if ('bindingLimit' in state && state.bindingLimit?.ruleCode === finding.ruleCode) return false;
  if (isCumulativeWarning(finding)) return state.phase !== 'rest';
  return finding.severity === 'violation' && !(isLimit && state.phase === 'open');
}

/** A short rest is a warning when it may be reduced, or follows a duty whose end is assumed. */
function isLaterFindingShown({ severity, ruleCode }: Finding): boolean {
  return severity === 'violation' || ruleCode === 'minimumRest' || ruleCode === 'reducedRest';
}
