import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/primitives/Touchable';
import { FieldLabel } from './FieldLabel';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  hint?: string;
  disabled?: boolean;
}

/** A Material 3 switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  value,
  onChange,
  hint,
  disabled,
}: SwitchRowProps): ReactElement {
  const trackClassName = value
    ? 'items-end border-primary bg-primary px-0.5'
    : 'items-start border-outline bg-transparent px-1.5';
  const thumbClassName = value ? 'h-6 w-6 bg-onPrimary' : 'h-4 w-4 bg-outline';
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <FieldLabel label={label} hint={hint} />
      <View
        className={`h-8 w-[52px] justify-center rounded-2xl border-2 ${trackClassName} ${disabled ? 'opacity-50' : 'opacity-100'}`}
      >
        <View className={`rounded-xl ${thumbClassName}`} />
      </View>
    </Touchable>
  );
}
