import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import type { Airport } from '@/models/airport';
import { AirportPicker } from './AirportPicker';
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
  const { label, airport, isOptional, onChange } = props;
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
      {isOpen && (
        <AirportPicker
          title={label}
          onChange={onChange}
          onClear={isOptional && airport ? () => onChange(undefined) : undefined}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
