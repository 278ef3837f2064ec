import { type ReactElement, useState } from 'react';
import { SectionList, View } from 'react-native';
import { HistoryFilterBar } from '@/components/history/HistoryFilterBar';
import { HistoryRow } from '@/components/history/HistoryRow';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen, SCREEN_STYLES } from '@/components/layouts/Screen';
import { SectionTitle } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HISTORY_STRINGS as STRINGS } from '@/constants/strings/history';
import { useStores } from '@/hooks/appContext';
import { type HistoryFilter, useHistorySections } from '@/hooks/history/useHistorySections';
import { useRecordActions } from '@/hooks/history/useRecordActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLoadedStore } from '@/hooks/useLoadedStore';

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { items, status, unreadCount, load } = useLoadedStore(useStores().history);
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const sections = useHistorySections(items, filter);
  const actions = useRecordActions();
  const hasRecords = status !== 'failed' && items.length > 0;

  function renderEmptyState(): ReactElement {
    if (status === 'loading') return <LoadingState />;
    if (!hasRecords && (status === 'failed' || unreadCount > 0))
      return <LoadFailedState onRetry={load} />;
    if (hasRecords) {
      return (
        <EmptyState
          icon="filter-outline"
          title={STRINGS.emptyFilterTitle}
          message={STRINGS.emptyFilterMessage}
        />
      );
    }
    const action = {
      label: STRINGS.emptyAction,
      onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
    };
    return (
      <EmptyState
        icon="history"
        title={STRINGS.emptyTitle}
        message={STRINGS.emptyMessage}
        action={action}
      />
    );
  }

  return (
    <Screen
      title={COMMON_STRINGS.tabs.History}
      isScrollable={false}
      accessory={
        <AppButton
          mode="text"
          icon="chart-bar"
          color="onAppBar"
          label={STRINGS.totals}
          onPress={() => navigation.navigate('Totals')}
        />
      }
    >
      {hasRecords && <HistoryFilterBar filter={filter} onChange={setFilter} />}
      <SectionList
        sections={hasRecords ? sections : []}
        keyExtractor={({ record }) => record.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[SCREEN_STYLES.content, { paddingTop: 0 }]}
        ListHeaderComponent={
          hasRecords && unreadCount > 0 ? (
            <View className="pb-2 pt-1">
              <Banner tone="error" message={STRINGS.formatUnreadCount(unreadCount)}>
                <AppButton mode="text" color="error" label={COMMON_STRINGS.retry} onPress={load} />
              </Banner>
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={status === 'loading' && sections.length > 0 ? <LoadingState /> : null}
        renderSectionHeader={({ section }) => (
          <View className="pb-2 pt-1">
            <SectionTitle>{section.title}</SectionTitle>
          </View>
        )}
        renderItem={({ item }) => (
          <HistoryRow record={item.record} epochDay={item.epochDay} actions={actions} />
        )}
      />
    </Screen>
  );
}
