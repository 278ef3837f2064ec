import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { guardPress } from './guardPress';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Makes the chip one option of a single choice. */
  isSelected?: boolean;
  /** Sets the label in the primary colour, for a chip that leads to another screen. */
  isLink?: boolean;
  onPress(): void;
}

/** A 32 dp chip inside a 48 dp touch target. */
export function Chip(props: ChipProps): ReactElement {
  const { label, icon, accessibilityLabel = label, isSelected, isLink, onPress } = props;
  const labelColor = isLink ? 'primary' : 'onSurface';
  const colorClassName = isSelected
    ? 'border-primaryContainer bg-primaryContainer'
    : 'border-outlineVariant bg-transparent';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={guardPress(onPress)}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1 rounded-lg border px-2.5 ${colorClassName}`}
      >
        {icon && <Icon name={icon} size={16} color="primary" />}
        <AppText
          variant="labelMedium"
          color={isSelected ? 'onPrimaryContainer' : labelColor}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
}
