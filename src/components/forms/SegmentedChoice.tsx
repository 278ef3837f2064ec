import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Touchable } from '@/components/primitives/Touchable';

interface SegmentedChoiceProps<Value extends string | number> {
  label: string;
  /** Shows `label` above the segments, where they do not explain themselves. */
  isLabelVisible?: boolean;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  /** Null while no segment is chosen. */
  value: Value | null;
  onChange(value: Value): void;
  hint?: string;
}

/** Material 3 segmented buttons. Unlike Paper's, they are 48 dp tall and never truncate a label. */
export function SegmentedChoice<Value extends string | number>(
  props: SegmentedChoiceProps<Value>,
): ReactElement {
  const {
    label,
    isLabelVisible,
    values,
    valueLabels,
    value: selectedValue,
    onChange,
    hint,
  } = props;
  return (
    <View className="gap-1.5">
      {isLabelVisible && (
        <AppText variant="labelMedium" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row overflow-hidden rounded-3xl border border-outline"
      >
        {values.map((value, valueIndex) => {
          const isSelected = value === selectedValue;
          return (
            <View
              key={value}
              className={`shrink grow border-outline ${valueIndex > 0 ? 'border-l' : ''} ${isSelected ? 'bg-primaryContainer' : 'bg-transparent'}`}
            >
              <Touchable
                isFlexible
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={valueLabels[value]}
                onPress={() => onChange(value)}
                className="items-center justify-center px-1.5 py-1"
              >
                <AppText
                  variant="labelMedium"
                  color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
                  maxFontSizeMultiplier={1.1}
                  className="text-center"
                >
                  {valueLabels[value]}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
      {hint && <Footnote>{hint}</Footnote>}
    </View>
  );
}
