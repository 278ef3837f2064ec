import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { MissingSettingsBanner } from '@/components/roster/MissingSettingsBanner';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import type { CalendarDay } from '@/domain/rosterView/buildMonth';
import { useRosterChoices } from '@/hooks/roster/useRosterChoices';
import type { CheckedMonth } from '@/hooks/roster/useRosterMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RosterEntry } from '@/models/roster';
import { toEntryReference } from '@/stores/roster/storedChange';
import { MonthCalendar } from './MonthCalendar';
import { MonthRows } from './MonthRows';

interface MonthContentProps {
  checkedMonth: CheckedMonth;
  /** A day whose row must not be folded. */
  shownEpochDay: number | undefined;
}

/** The calendar and the rows of a month that has been read. */
export function MonthContent({ checkedMonth, shownEpochDay }: MonthContentProps): ReactElement {
  const { days, rows, missingSettings } = checkedMonth;
  const navigation = useAppNavigation();
  const todayEpochDay = useRosterToday();
  const { clock } = useRosterChoices();

  function openEntry(entry: RosterEntry): void {
    navigation.navigate('RosterEntry', toEntryReference(entry));
  }

  function openDay({ entry, epochDay }: CalendarDay): void {
    if (entry) openEntry(entry);
    else navigation.navigate('RosterEntryForm', { epochDay });
  }

  const calendar = <MonthCalendar days={days} todayEpochDay={todayEpochDay} onDayPress={openDay} />;
  if (rows.length === 0) {
    return (
      <>
        <EmptyMonth />
        {calendar}
        <MissingSettingsBanner missingSettings={missingSettings} />
      </>
    );
  }
  return (
    <>
      <MissingSettingsBanner missingSettings={missingSettings} />
      {calendar}
      <MonthRows
        key={days[0]?.epochDay}
        rows={rows}
        firstShownDay={Math.min(todayEpochDay, shownEpochDay ?? todayEpochDay)}
        onEntryPress={openEntry}
      />
      <Footnote>{ROSTER_FORM_STRINGS.formatClockChip(ROSTER_FORM_STRINGS.clocks[clock])}</Footnote>
    </>
  );
}

function EmptyMonth(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="gap-3 rounded-xl bg-surface p-4">
      <View className="gap-0.5">
        <AppText variant="titleMedium">{STRINGS.emptyTitle}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {STRINGS.emptyMessage}
        </AppText>
      </View>
      <AppButton
        icon="tray-arrow-down"
        label={STRINGS.import}
        onPress={() => navigation.navigate('Import')}
      />
    </View>
  );
}
