import { type ReactElement, useState } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { ProgressCard } from '@/components/results/ProgressCard';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { hasChanges } from '@/components/transfer/ReviewCard';
import { ReviewList } from '@/components/transfer/ReviewList';
import { IMPORT_STRINGS, REVIEW_STRINGS as STRINGS } from '@/constants/strings/import';
import type { ImportDraft } from '@/domain/import/importDraft';
import { getImportDays } from '@/domain/import/plan/planImport';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useSettings } from '@/hooks/settings/useSettings';
import { type ReviewedImport, useImportReview } from '@/hooks/transfer/useImportReview';
import { useImportSession } from '@/hooks/transfer/useImportSession';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function ImportReviewScreen({
  navigation,
}: ScreenProps<'ImportReview'>): ReactElement | null {
  const { draft, commitDraft } = useImportSession();
  const { baseTimeZone } = useSettings();
  const todayEpochDay = useRosterToday();
  const [keepsMissing, setKeepsMissing] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function saveReviewedRows({ rows, parsed }: ReviewedImport): Promise<void> {
    setIsSaving(true);
    if (!(await commitDraft(rows))) return setIsSaving(false);
    if (!navigation.isFocused()) return;
    // The day of the file's period that is nearest to today.
    const { fromDay = todayEpochDay, toDay = todayEpochDay } =
      getImportDays(parsed, baseTimeZone) ?? {};
    const month = getMonthOfDay(Math.min(Math.max(todayEpochDay, fromDay), toDay));
    navigation.popTo('Tabs', { screen: 'Roster', params: { month } });
  }

  if (isSaving) {
    return (
      <Screen title={IMPORT_STRINGS.saving}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    draft && (
      <Review
        draft={draft}
        keepsMissing={keepsMissing}
        onKeepsMissingChange={setKeepsMissing}
        onCommit={saveReviewedRows}
      />
    )
  );
}

interface ReviewProps {
  draft: ImportDraft;
  keepsMissing: boolean;
  onKeepsMissingChange(keepsMissing: boolean): void;
  onCommit(review: ReviewedImport): void;
}

function Review({ onCommit, ...listProps }: ReviewProps): ReactElement {
  const state = useImportReview(listProps.draft, listProps.keepsMissing);
  if (state.status !== 'ready') {
    return (
      <Screen title={STRINGS.title}>
        {state.status === 'failed' ? (
          <RosterFailureBanner roster={state.roster} />
        ) : (
          <ProgressCard label={IMPORT_STRINGS.checking} fraction={state.fraction} />
        )}
      </Screen>
    );
  }
  const { review, isCurrent } = state;
  const footer = review.parsed.entries.length > 0 && (
    <AppButton
      isFlexible
      label={hasChanges(review) ? STRINGS.commit : STRINGS.finish}
      disabled={!isCurrent}
      onPress={() => onCommit(review)}
    />
  );
  return (
    <Screen title={STRINGS.title} isScrollable={false} footer={footer}>
      <ReviewList {...listProps} review={review} />
    </Screen>
  );
}
