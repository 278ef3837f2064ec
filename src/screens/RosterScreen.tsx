import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { AddButton } from '@/components/primitives/AddButton';
import { MissingSettingsBanner } from '@/components/roster/MissingSettingsBanner';
import { MonthContent } from '@/components/roster/month/MonthContent';
import { MonthSummaryCard } from '@/components/roster/month/MonthSummaryCard';
import { RosterActions } from '@/components/roster/month/RosterActions';
import { UnknownZoneBanner } from '@/components/settings/UnknownZoneBanner';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { LastImportBanner } from '@/components/transfer/LastImportBanner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { getFirstEpochDay, getMonthOfDay } from '@/domain/time/calendarMonth';
import { isKnownTimeZone } from '@/domain/time/zone';
import { useRosterMonth } from '@/hooks/roster/useRosterMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { TabRoutes } from '@/models/routes';

type RosterScreenProps = BottomTabScreenProps<TabRoutes, 'Roster'>;

/** `checkRoster` needs the base's zone, as does every screen that the month opens. */
export function RosterScreen(props: RosterScreenProps): ReactElement {
  const { baseTimeZone } = useSettings();
  if (isKnownTimeZone(baseTimeZone)) return <MonthScreen {...props} />;
  return (
    <Screen title={COMMON_STRINGS.tabs.Roster}>
      <UnknownZoneBanner />
    </Screen>
  );
}

function MonthScreen({ route, navigation: tabNavigation }: RosterScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const todayEpochDay = useRosterToday();
  const currentMonth = getMonthOfDay(todayEpochDay);
  const month = route.params?.month ?? currentMonth;
  const { roster, checkedMonth, uncheckedMonth } = useRosterMonth(month);
  const shownMonth = checkedMonth ?? uncheckedMonth;

  function openEntryForm(): void {
    const epochDay = month === currentMonth ? todayEpochDay : getFirstEpochDay(month);
    navigation.navigate('RosterEntryForm', { epochDay });
  }

  return (
    <Screen
      title={COMMON_STRINGS.tabs.Roster}
      accessory={<RosterActions month={month} />}
      overlay={<AddButton accessibilityLabel={ROSTER_STRINGS.add} onPress={openEntryForm} />}
    >
      <MonthSummaryCard
        month={month}
        checkedMonth={checkedMonth}
        onMonthChange={(nextMonth) =>
          tabNavigation.setParams({ month: nextMonth, epochDay: undefined })
        }
      />
      <LastImportBanner isDismissable />
      {roster.status === 'loading' && <LoadingState />}
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      {checkedMonth && <MissingSettingsBanner missingSettings={checkedMonth.missingSettings} />}
      {shownMonth && (
        <MonthContent
          rosterMonth={shownMonth}
          isEmpty={checkedMonth?.rows.length === 0}
          shownEpochDay={route.params?.epochDay}
          onAdd={openEntryForm}
        />
      )}
      <BackupReminder />
      {/* Lets the last row scroll clear of the floating button. */}
      <View className="h-12" />
    </Screen>
  );
}
