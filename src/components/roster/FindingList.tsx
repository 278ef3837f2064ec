import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { CitationChip } from '@/components/results/CitationChip';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { RosterCheck } from '@/domain/roster/results';
import { isRestCheck, sortChecks } from '@/domain/rosterView/checkedEntries';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import { SEVERITY_STYLES } from './severityStyles';

const PASSED_STYLE = { tone: 'success', icon: 'check-circle' } as const;

interface FindingListProps {
  checks: readonly RosterCheck[];
  /** The entry that the list is about, where `checks` also has some of later entries. */
  entryId?: string;
  /** Names the entry of a check that is not about `entryId`. */
  getContext?(check: RosterCheck): string | undefined;
}

/** A card of checks: violations first, then warnings, with those that passed folded. */
export function FindingList({
  checks,
  entryId,
  getContext,
}: FindingListProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (checks.length === 0) return null;
  const findings = sortChecks(checks.filter(({ severity }) => severity !== null));
  const passedChecks = checks.filter(({ severity }) => severity === null);
  const passedText = STRINGS.formatPassedCount(passedChecks.length, findings.length > 0);
  const renderCheck = (check: RosterCheck): ReactElement => (
    <CheckRow
      key={`${check.entryId} ${check.ruleCode}`}
      check={check}
      isOfLaterEntry={entryId !== undefined && check.entryId !== entryId}
      context={getContext?.(check)}
    />
  );
  return (
    <View testID="finding-list" className="overflow-hidden rounded-xl bg-surface">
      {/* Each row has a rule on top, and the card clips the first. */}
      <View className="-mt-px">
        {findings.map(renderCheck)}
        {passedChecks.length > 0 && (
          <Touchable
            accessibilityLabel={passedText}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="mx-3 flex-row items-center gap-2.5 border-t border-outlineVariant py-2"
          >
            <Icon name={PASSED_STYLE.icon} size={20} color={PASSED_STYLE.tone} />
            <AppText variant="bodyMedium" color="onSurfaceVariant" className="flex-1">
              {passedText}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        )}
        {isExpanded && passedChecks.map(renderCheck)}
      </View>
    </View>
  );
}

interface CheckRowProps {
  check: RosterCheck;
  isOfLaterEntry: boolean;
  /** Shown before the title of a later entry's check. */
  context?: string;
}

/** One check: its figure and limit, what would fix it, and a chip that opens its article. */
function CheckRow(props: CheckRowProps): ReactElement {
  const { check } = props;
  const { title, figureText, fixText, note } = useDescribeCheck()(check);
  const { severity, citationId } = check;
  const { tone, icon } = severity ? SEVERITY_STYLES[severity] : PASSED_STYLE;
  return (
    <View className="mx-3 flex-row gap-2.5 border-t border-outlineVariant pb-2.5 pt-3.5">
      <View
        accessible
        role="img"
        aria-label={severity ? STRINGS.severities[severity] : STRINGS.passed}
      >
        <Icon name={icon} size={20} color={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2 pb-1">
          <View className="flex-1">
            <AppText variant="labelLarge">{formatRowTitle(title, props)}</AppText>
          </View>
          {citationId && (
            <View className="-my-3.5 max-w-[55%]">
              <CitationChip citationId={citationId} />
            </View>
          )}
        </View>
        <Footnote>{figureText}</Footnote>
        {fixText && (
          <AppText variant="labelMedium" color={tone}>
            {fixText}
          </AppText>
        )}
        {note && <Footnote>{note}</Footnote>}
      </View>
    </View>
  );
}

/** The rest before a later entry is the rest after the list's own. */
function formatRowTitle(title: string, { check, isOfLaterEntry, context }: CheckRowProps): string {
  if (!isOfLaterEntry) return title;
  return isRestCheck(check) ? STRINGS.nextRest : `${context ?? STRINGS.laterEntry}: ${title}`;
}
