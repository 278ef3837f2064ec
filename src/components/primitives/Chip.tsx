import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Makes the chip one option of a single choice. */
  isSelected?: boolean;
  /** Without it the chip is a plain label. */
  onPress?(): void;
}

/** A 32 dp chip inside a 48 dp touch target. */
export function Chip(props: ChipProps): ReactElement {
  const { label, icon, accessibilityLabel = label, isSelected, onPress } = props;
  const colorClassName = isSelected
    ? 'border-primaryContainer bg-primaryContainer'
    : 'border-outlineVariant bg-transparent';
  const content = (
    <View
      className={`min-h-8 flex-row items-center gap-1.5 rounded-lg border px-2.5 ${colorClassName}`}
    >
      {icon && <Icon name={icon} size={16} color="primary" />}
      <AppText
        variant="labelMedium"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return <View className="max-w-full py-1">{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
    >
      {content}
    </Pressable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
}
