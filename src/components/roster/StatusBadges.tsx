import type { ReactElement } from 'react';
import { ResultBadge } from '@/components/results/ResultCard';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { Finding } from '@/domain/roster/results';
import { getWorstSeverity } from '@/domain/rosterView/checkedEntries';
import { formatDuration } from '@/domain/time/typedTime';
import { SEVERITY_STYLES } from './severityStyles';

/** A margin under this is shown as a warning. */
const SHORT_MARGIN_MIN = 60;

/** The clock minutes from the last on-block to the latest cut-off. */
export function MarginBadge({ marginMin }: { marginMin: number }): ReactElement {
  if (marginMin < 0) {
    const text = STRINGS.formatExcess(formatDuration(-marginMin));
    return <ResultBadge {...SEVERITY_STYLES.violation} text={text} />;
  }
  return (
    <ResultBadge
      icon="timer-sand"
      tone={marginMin < SHORT_MARGIN_MIN ? 'warning' : undefined}
      text={marginMin === 0 ? STRINGS.atLimit : STRINGS.formatMargin(formatDuration(marginMin))}
    />
  );
}

/** Counts the violations, or else the warnings. */
export function describeFindingCount(findings: readonly Finding[]): string {
  const violationCount = findings.filter(({ severity }) => severity === 'violation').length;
  if (violationCount > 0) return STRINGS.formatViolationCount(violationCount);
  return findings.length > 0 ? STRINGS.formatWarningCount(findings.length) : STRINGS.noFindings;
}

export function FindingCountBadge({ findings }: { findings: readonly Finding[] }): ReactElement {
  const severity = getWorstSeverity(findings);
  const style = severity ? SEVERITY_STYLES[severity] : ({ tone: 'success' } as const);
  return <ResultBadge {...style} text={describeFindingCount(findings)} />;
}
