import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { SearchPicker } from '@/components/forms/SearchPicker';
import { AppButton } from '@/components/primitives/AppButton';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { useAirportAddition } from '@/hooks/logbook/useAirport';
import { useAirportList, useRememberAirport } from '@/hooks/logbook/useAirportList';
import type { Airport } from '@/models/airport';
import { AirportListEmpty, TruncationNote } from './AirportListNotes';
import { AirportRow } from './AirportRow';

interface AirportPickerProps {
  title: string;
  initialQuery?: string;
  onChange(airport: Airport): void;
  /** Offers to clear the current choice. */
  onClear?(): void;
  /** Also called after a choice. */
  onDismiss(): void;
}

/** Searches the airports while mounted. An airport that the user adds from it is selected. */
export function AirportPicker(props: AirportPickerProps): ReactElement | null {
  const { title, initialQuery = '', onChange, onClear, onDismiss } = props;
  const [query, setQuery] = useState(initialQuery);
  const items = useAirportList(query);
  const rememberAirport = useRememberAirport();
  const { addedAirport, openAirportForm } = useAirportAddition();
  const isFocused = useIsFocused();

  function selectAirport(airport: Airport): void {
    void rememberAirport(airport);
    onChange(airport);
    onDismiss();
  }

  function clearChoice(): void {
    onClear?.();
    onDismiss();
  }

  const selectAddedAirport = useEffectEvent(selectAirport);
  useEffect(() => {
    if (addedAirport) selectAddedAirport(addedAirport);
  }, [addedAirport]);

  // The picker's Modal would cover the airport form.
  if (!isFocused) return null;
  return (
    <SearchPicker
      autoFocus
      title={title}
      searchLabel={AIRPORT_STRINGS.searchLabel}
      query={query}
      onQueryChange={setQuery}
      onDismiss={onDismiss}
      data={items}
      keyExtractor={(item) => item.airport.id}
      renderItem={({ item }) => (
        <View className="px-4">
          <AirportRow {...item} onPress={selectAirport} />
        </View>
      )}
      ListHeaderComponent={
        onClear && (
          <AppButton
            mode="text"
            icon="close"
            label={AIRPORT_STRINGS.clearChoice}
            onPress={clearChoice}
          />
        )
      }
      ListEmptyComponent={<AirportListEmpty query={query} onAdd={() => openAirportForm(query)} />}
      ListFooterComponent={
        <>
          <TruncationNote query={query} itemCount={items.length} />
          {items.length > 0 && (
            <AppButton
              mode="text"
              icon="plus"
              label={AIRPORT_STRINGS.addAirport}
              onPress={() => openAirportForm(query)}
            />
          )}
        </>
      }
    />
  );
}
