import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AirportListEmpty, TruncationNote } from '@/components/airports/AirportListNotes';
import { AirportRow } from '@/components/airports/AirportRow';
import { SearchField } from '@/components/forms/SearchField';
import { Screen, SCREEN_STYLES } from '@/components/layouts/Screen';
import { Footnote } from '@/components/layouts/Section';
import { AddButton } from '@/components/primitives/AddButton';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { useAirportList } from '@/hooks/logbook/useAirportList';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function AirportsScreen({ navigation }: ScreenProps<'Airports'>): ReactElement {
  const [query, setQuery] = useState('');
  const items = useAirportList(query);
  return (
    <Screen title={AIRPORT_STRINGS.title} isScrollable={false}>
      <View className="bg-surface">
        <View className="w-full max-w-content self-center px-4 py-3">
          <SearchField label={AIRPORT_STRINGS.searchLabel} query={query} onQueryChange={setQuery} />
        </View>
      </View>
      <View className="flex-1">
        <FlatList
          data={items}
          keyExtractor={(item) => item.airport.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={SCREEN_STYLES.content}
          renderItem={({ item }) => (
            <AirportRow
              {...item}
              onPress={({ id }) => navigation.navigate('Airport', { airportId: id })}
            />
          )}
          ListEmptyComponent={<AirportListEmpty query={query} />}
          ListFooterComponent={
            <View className="gap-2 pb-20 pt-2">
              <TruncationNote query={query} itemCount={items.length} />
              <Footnote>{AIRPORT_STRINGS.credit}</Footnote>
            </View>
          }
        />
        <AddButton
          label={AIRPORT_STRINGS.add}
          accessibilityLabel={AIRPORT_STRINGS.addAirport}
          onPress={() => navigation.navigate('AirportForm')}
        />
      </View>
    </Screen>
  );
}
