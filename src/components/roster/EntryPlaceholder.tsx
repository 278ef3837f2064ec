import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { RosterView } from '@/hooks/roster/useRosterPeriod';

/** The screen of an entry that is loading, unreadable or deleted. */
export function EntryPlaceholder({
  title,
  roster,
}: {
  title: string;
  roster: RosterView;
}): ReactElement {
  return (
    <Screen title={title}>
      {roster.status === 'loading' && <LoadingState />}
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      {roster.status === 'loaded' && (
        <EmptyState
          icon="calendar-remove-outline"
          title={STRINGS.missingTitle}
          message={STRINGS.missingMessage}
        />
      )}
    </Screen>
  );
}
