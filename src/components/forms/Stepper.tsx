import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { IconAction } from '@/components/primitives/IconAction';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { NumberRange } from '@/models/settings';
import { FieldLabel } from './FieldLabel';

interface StepperProps {
  label: string;
  value: number;
  range: NumberRange;
  onChange(value: number): void;
  hint?: string;
}

export function Stepper({ label, value, range, onChange, hint }: StepperProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <FieldLabel label={label} />
      <View className="flex-row items-center rounded-3xl border border-outline">
        <IconAction
          isRepeatable
          icon="minus"
          label={COMMON_STRINGS.formatDecrease(label)}
          disabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="titleLarge" aria-live="polite" className="min-w-7 text-center">
          {value}
        </AppText>
        <IconAction
          isRepeatable
          icon="plus"
          label={COMMON_STRINGS.formatIncrease(label)}
          disabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      {hint && (
        <View className="w-full">
          <Footnote>{hint}</Footnote>
        </View>
      )}
    </View>
  );
}
