import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchPicker } from '@/components/forms/SearchPicker';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { useAirportList, useRememberAirport } from '@/hooks/logbook/useAirportList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Airport } from '@/models/airport';
import { AirportListEmpty, TruncationNote } from './AirportListNotes';
import { AirportRow } from './AirportRow';
import { PickerField } from './PickerField';

interface AirportFieldProps {
  label: string;
  airport: Airport | undefined;
  /** Whether the picker offers to clear the choice. */
  isOptional: boolean;
  onChange(airport: Airport | undefined): void;
}

/** The chosen airport, which opens the airport picker. */
export function AirportField(props: AirportFieldProps): ReactElement {
  const { label, airport } = props;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View className="flex-1">
      <PickerField label={label} valueText={airport?.icao} onPress={openPicker}>
        <AppText variant="titleLarge" maxFontSizeMultiplier={1.2}>
          {airport?.icao}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} className="-mt-0.5">
          {airport?.city ?? airport?.name}
        </AppText>
      </PickerField>
      {isOpen && <AirportPicker {...props} onDismiss={() => setIsOpen(false)} />}
    </View>
  );
}

function AirportPicker(props: AirportFieldProps & { onDismiss(): void }): ReactElement {
  const { label, isOptional, onChange, onDismiss } = props;
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const items = useAirportList(query);
  const rememberAirport = useRememberAirport();

  function selectAirport(airport?: Airport): void {
    if (airport) void rememberAirport(airport);
    onChange(airport);
    onDismiss();
  }

  function openAirportForm(): void {
    onDismiss();
    navigation.navigate('AirportForm');
  }

  return (
    <SearchPicker
      autoFocus
      title={label}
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
        isOptional && props.airport ? (
          <AppButton
            mode="text"
            icon="close"
            label={AIRPORT_STRINGS.clearChoice}
            onPress={selectAirport}
          />
        ) : null
      }
      ListEmptyComponent={<AirportListEmpty query={query} onAdd={openAirportForm} />}
      ListFooterComponent={<TruncationNote query={query} itemCount={items.length} />}
    />
  );
}
