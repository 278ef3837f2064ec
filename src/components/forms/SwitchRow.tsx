import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { guardPress } from '@/components/primitives/guardPress';
import { useColors } from '@/hooks/useColors';
import { FieldLabel } from './FieldLabel';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  hint?: string;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. Screen readers focus the switch itself. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { label, value, onChange, hint, disabled } = props;
  const colors = useColors();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={guardPress(() => onChange(!value))}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <FieldLabel label={label} hint={hint} />
      <Switch
        accessible
        accessibilityState={{ checked: value, disabled }}
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        // Paper's track has a contrast below 3 while the switch is off.
        {...(!value && { trackColor: { false: colors.outline } })}
      />
    </Pressable>
  );
}
