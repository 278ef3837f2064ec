import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/primitives/Chip';

interface ChoiceChipsProps<Value extends string> {
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** An optional choice. Pressing the selected chip clears it. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { values, valueLabels, value: selectedValue, onChange } = props;
  return (
    <View className="-my-2">
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={value}
            label={valueLabels[value]}
            isSelected={value === selectedValue}
            onPress={() => onChange(value === selectedValue ? undefined : value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
