import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { STORAGE_STRINGS as STRINGS } from '@/constants/strings/storage';
import { formatDay } from '@/domain/time/calendarDay';
import { getFirstEpochDay } from '@/domain/time/calendarMonth';
import { useAdapters, useStores } from '@/hooks/appContext';
import type { FailedRosterView } from '@/hooks/roster/useRosterPeriod';

const MAX_NAMED_MONTH_COUNT = 3;

/** Takes the position of any balance or cut-off while part of the roster is unread. */
export function RosterFailureBanner({ roster }: { roster: FailedRosterView }): ReactElement {
  const { confirm } = useAdapters();
  const { discardDamaged } = useStores().roster.getState();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({ ...STRINGS.confirmDiscardDamaged, isDestructive: true });
    if (isConfirmed) await discardDamaged();
  }

  return (
    <Banner tone="error" icon="database-alert-outline" message={describeFailure(roster)}>
      {roster.isDamaged && (
        <AppButton
          mode="text"
          color="error"
          label={STRINGS.discardDamaged}
          onPress={confirmAndDiscard}
        />
      )}
      <AppButton mode="text" color="error" label={COMMON_STRINGS.retry} onPress={roster.retry} />
    </Banner>
  );
}

function describeFailure({ unreadEntryCount, unreadMonths }: FailedRosterView): string {
  if (unreadEntryCount === 0) return STRINGS.rosterUnread;
  const namedMonths = unreadMonths.length <= MAX_NAMED_MONTH_COUNT ? unreadMonths : [];
  const monthNames = namedMonths.map((month) => formatDay(getFirstEpochDay(month), 'MMM y'));
  return STRINGS.formatUnreadEntries(unreadEntryCount, monthNames);
}
