import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen, SCREEN_STYLES } from '@/components/layouts/Screen';
import { LogbookDayCard } from '@/components/logbook/LogbookDayCard';
import { LogbookHeader } from '@/components/logbook/LogbookHeader';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { sumTotals } from '@/domain/logbook/logTotals';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { useLogbookMonth } from '@/hooks/logbook/useLogbookMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import type { ScreenProps } from '@/hooks/useAppNavigation';

/** Enough days to fill a tablet's first screenful. */
const INITIAL_DAY_COUNT = 4;

export function LogbookScreen({ navigation, route }: ScreenProps<'Logbook'>): ReactElement {
  const currentMonth = getMonthOfDay(useRosterToday());
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const { roster, days } = useLogbookMonth(month);

  function renderEmptyList(): ReactElement {
    if (roster.status === 'loading') return <LoadingState />;
    if (roster.status === 'failed') {
      return (
        <View className="mt-2">
          <RosterFailureBanner roster={roster} />
        </View>
      );
    }
    return (
      <EmptyState
        icon="notebook-outline"
        title={STRINGS.emptyTitle}
        message={STRINGS.emptyMessage}
        action={{ label: STRINGS.addDuty, onPress: () => navigation.navigate('RosterEntryForm') }}
      />
    );
  }

  return (
    <Screen title={STRINGS.title} isScrollable={false}>
      <FlatList
        data={days}
        initialNumToRender={INITIAL_DAY_COUNT}
        keyExtractor={({ epochDay }) => String(epochDay)}
        renderItem={({ item }) => <LogbookDayCard day={item} />}
        contentContainerStyle={SCREEN_STYLES.content}
        ListHeaderComponent={
          <LogbookHeader
            month={month}
            totals={roster.status === 'loaded' ? sumTotals(days) : null}
            onMonthChange={setMonth}
          />
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
