import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { guardPress } from './guardPress';
import type { IconName } from './Icon';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Makes the chip one option of a choice. */
  isSelected?: boolean;
  /** Sets the label in the primary colour, for a chip that leads to another screen. */
  isLink?: boolean;
  onPress(): void;
}

/** Paper's chip is the 48 dp touch target, and its 32 dp outline is drawn behind it. */
export function Chip(props: ChipProps): ReactElement {
  const { label, icon, accessibilityLabel = label, isSelected, isLink, onPress } = props;
  const colors = useColors();
  const labelColor = isLink ? colors.primary : colors.onSurface;
  const colorClassName = isSelected
    ? 'border-primaryContainer bg-primaryContainer'
    : 'border-outlineVariant bg-transparent';
  return (
    <View className="min-w-12 max-w-full">
      <View className={`absolute inset-x-0 inset-y-2 rounded-lg border ${colorClassName}`} />
      <PaperChip
        icon={icon}
        selected={isSelected}
        showSelectedCheck={false}
        accessibilityLabel={accessibilityLabel}
        onPress={guardPress(onPress)}
        maxFontSizeMultiplier={1.3}
        style={styles.chip}
        textStyle={[
          styles.label,
          { marginLeft: icon ? 4 : 11, color: isSelected ? colors.onPrimaryContainer : labelColor },
        ]}
      >
        {label}
      </PaperChip>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
}

const styles = StyleSheet.create({
  chip: { backgroundColor: 'transparent', borderWidth: 0 },
  label: {
    ...TYPE_SCALE.labelMedium,
    marginVertical: (TOUCH_TARGET_SIZE - TYPE_SCALE.labelMedium.lineHeight) / 2,
    marginRight: 11,
  },
});
