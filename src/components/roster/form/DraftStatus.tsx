import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardText } from '@/components/results/ResultCard';
import { FindingCountBadge, MarginBadge } from '@/components/roster/StatusBadges';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { selectTimeZone } from '@/domain/rosterView/entryClock';
import { createZoneClock } from '@/domain/time/clockDisplay';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { useClockSettings } from '@/hooks/roster/useRosterChoices';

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
  const { draft, preview } = form;
  const describeCheck = useDescribeCheck();
  const clockSettings = useClockSettings();
  const duty = preview?.duty;
  const [finding] = preview?.findings ?? [];
  const description = finding && describeCheck(finding);
  const cutoffUtc = duty?.lastLegFits ? duty.latestCutoffUtc : null;
  const clock =
    duty && createZoneClock(selectTimeZone(clockSettings, duty.endTimeZone), duty.startUtc);
  const marginMin = finding ? null : (duty?.marginMin ?? null);
  return (
    <>
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        <CardText
          variant="titleMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="shrink"
        >
          {cutoffUtc && clock
            ? `${STRINGS.status.cutoff} ${clock.formatTime(cutoffUtc)}`
            : ROSTER_STRINGS.entryKinds[draft.kind]}
        </CardText>
        {marginMin !== null && <MarginBadge marginMin={marginMin} />}
        {preview && finding && <FindingCountBadge findings={preview.findings} />}
      </View>
      <CardText
        variant="bodySmall"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        className="min-h-9"
      >
        {description
          ? `${description.title}. ${description.fixText}`
          : describeStateWithoutFindings(form, clock?.zoneLabel)}
      </CardText>
    </>
  );
}

function describeStateWithoutFindings(
  { draft, preview, resolved }: EntryForm,
  zoneLabel: string | undefined,
): string {
  const { duty, summary, period } = STRINGS.status;
  if (draft.kind !== 'duty') return preview ? ROSTER_STRINGS.noFindings : period;
  if (draft.summary && !preview) return summary;
  if (!preview || (!draft.summary && resolved.activities.size === 0)) return duty;
  return `${zoneLabel} · ${ROSTER_STRINGS.formatPassedCount(preview.checks.length, false)}`;
}
