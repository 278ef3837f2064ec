import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PickerFieldProps {
  label: string;
  /** The choice as screen readers announce it; undefined while there is none. */
  valueText: string | undefined;
  error?: string;
  onPress(): void;
  /** Draws the choice. */
  children: ReactNode;
}

/** Looks like an outlined input and opens a picker. */
export function PickerField({
  label,
  valueText,
  error,
  onPress,
  children,
}: PickerFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className="grow gap-1 pt-1.5">
      <View
        className={`grow overflow-hidden rounded-lg ${error ? 'border-2 border-error' : 'border border-outline'}`}
      >
        <Touchable
          isFlexible
          accessibilityLabel={`${label}: ${valueText ?? AIRPORT_STRINGS.choose}`}
          accessibilityHint={error}
          onPress={onPress}
          className="min-h-14 justify-center px-3 py-2"
        >
          {valueText ? (
            children
          ) : (
            <View className="flex-row items-center justify-between">
              <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
                {AIRPORT_STRINGS.choose}
              </AppText>
              <Icon name="menu-down" size={20} />
            </View>
          )}
        </Touchable>
      </View>
      <View aria-hidden className="pointer-events-none absolute -top-0.5 left-2 bg-surface px-1">
        <AppText
          variant="bodySmall"
          color={error ? 'error' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
      </View>
      {error && (
        <AppText variant="bodySmall" color="error" role="alert" className="px-1">
          {error}
        </AppText>
      )}
    </View>
  );
}
