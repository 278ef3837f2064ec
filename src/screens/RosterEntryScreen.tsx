import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { EntryDetails } from '@/components/roster/entry/EntryDetails';
import { EntryPlaceholder } from '@/components/roster/EntryPlaceholder';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { getEntryDay } from '@/domain/rosterView/entryClock';
import { formatDay, formatShortDay } from '@/domain/time/calendarDay';
import { useClockSettings } from '@/hooks/roster/useRosterChoices';
import { useRosterEntry } from '@/hooks/roster/useRosterEntry';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useWriteRoster } from '@/hooks/roster/useWriteRoster';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import { toEntryReference } from '@/stores/roster/storedChange';

export function RosterEntryScreen({ route, navigation }: ScreenProps<'RosterEntry'>): ReactElement {
  const { entry, roster } = useRosterEntry(route.params);
  const clockSettings = useClockSettings();
  const todayEpochDay = useRosterToday();
  const writeRoster = useWriteRoster();
  const offerUndo = useOfferUndo();
  const [isDeleting, setIsDeleting] = useState(false);
  // The screen is still in view while it slides away after a deletion.
  if (!entry && isDeleting) return <Screen title="">{null}</Screen>;
  if (!entry || roster.status !== 'loaded') {
    return <EntryPlaceholder title={COMMON_STRINGS.tabs.Roster} roster={roster} />;
  }
  const reference = toEntryReference(entry);

  async function deleteEntry(): Promise<void> {
    if (isDeleting) return;
    setIsDeleting(true);
    const undoDeletion = await writeRoster({ remove: [reference] });
    if (!undoDeletion) return setIsDeleting(false);
    offerUndo(STRINGS.deleted, undoDeletion);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={formatTitle(getEntryDay(entry, clockSettings), todayEpochDay)}
      actions={[
        {
          icon: 'content-copy',
          label: STRINGS.duplicate,
          onPress: () =>
            navigation.navigate('RosterEntryForm', { entry: reference, mode: 'duplicate' }),
        },
        {
          icon: 'pencil-outline',
          label: STRINGS.edit,
          onPress: () => navigation.navigate('RosterEntryForm', { entry: reference }),
        },
      ]}
    >
      <EntryDetails entry={entry} entries={roster.entries} onDelete={deleteEntry} />
    </Screen>
  );
}

/** "Quarta, 10 mar", with the year when it differs. */
function formatTitle(epochDay: number, todayEpochDay: number): string {
  const weekday = formatDay(epochDay, 'EEE');
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)}, ${formatShortDay(epochDay, todayEpochDay)}`;
}
