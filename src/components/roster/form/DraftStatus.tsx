import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardText, ResultBadge } from '@/components/results/ResultCard';
import { SEVERITY_STYLES } from '@/components/roster/severityStyles';
import { FindingCountBadge, MarginBadge } from '@/components/roster/StatusBadges';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { isCompleteSoFar } from '@/domain/rosterForm/fieldOrder';
import { selectTimeZone } from '@/domain/rosterView/entryClock';
import { createZoneClock } from '@/domain/time/clockDisplay';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { useClockSettings } from '@/hooks/roster/useRosterChoices';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** Fixed, so that no field moves when a result appears. */
export const DRAFT_STATUS_HEIGHT = 76;

/** The draft's cut-off and its worst finding, pinned under the app bar. */
export function DraftStatus({ form }: { form: EntryForm }): ReactElement {
  return (
    <View
      testID="draft-status"
      className="absolute inset-x-0 top-0 rounded-b-2xl bg-resultCard"
      style={{ height: DRAFT_STATUS_HEIGHT }}
    >
      <View className="w-full max-w-content grow justify-center self-center px-4">
        <StatusLines form={form} />
      </View>
    </View>
  );
}

function StatusLines({ form }: { form: EntryForm }): ReactElement {
  const { draft, resolved, preview } = form;
  const describeCheck = useDescribeCheck();
  const clockSettings = useClockSettings();
  const isNarrow = useIsNarrowScreen();
  // The legs that are left out of an unfinished duty could bring its cut-off forward.
  const isCheckable = isCompleteSoFar(draft, resolved);
  const duty = isCheckable && preview?.duty?.lastLegFits ? preview.duty : undefined;
  const clock =
    duty && createZoneClock(selectTimeZone(clockSettings, duty.endTimeZone), duty.startUtc);
  const findings = preview?.findings ?? [];
  const [finding] = findings;
  const marginMin = duty?.marginMin ?? null;

  function describeStatus(): string {
    if (finding) {
      const { title, fixText } = describeCheck(finding);
      return `${form.formatOtherEntryDate(finding) ?? title}: ${fixText}`;
    }
    if (draft.kind !== 'duty') return preview ? ROSTER_STRINGS.noFindings : STRINGS.status.period;
    if (!isCheckable) return STRINGS.status.unfinished;
    if (draft.summary && !preview) return STRINGS.status.summary;
    if (!preview || (!draft.summary && resolved.activities.size === 0)) return STRINGS.status.duty;
    return ROSTER_STRINGS.formatPassedCount(preview.checks.length, false);
  }

  return (
    <>
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        <CardText
          variant="titleMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="shrink"
        >
          {duty?.latestCutoffUtc && clock ? (
            <>
              {`${isNarrow ? STRINGS.status.cutoffShort : STRINGS.status.cutoff} ${clock.formatTime(duty.latestCutoffUtc)} `}
              {!isNarrow && <CardText variant="bodySmall">{clock.zoneLabel}</CardText>}
            </>
          ) : (
            ROSTER_STRINGS.entryKinds[draft.kind]
          )}
        </CardText>
        {/* The badge's words would push the cut-off out of a narrow line. */}
        {finding && isNarrow && (
          <ResultBadge {...SEVERITY_STYLES[finding.severity]} text={String(findings.length)} />
        )}
        {finding && !isNarrow && <FindingCountBadge findings={findings} />}
        {!finding && marginMin !== null && <MarginBadge marginMin={marginMin} />}
      </View>
      <CardText
        variant="bodySmall"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        className="min-h-9"
      >
        {describeStatus()}
      </CardText>
    </>
  );
}
