import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/primitives/AppText';
import { IconAction, type IconActionProps } from '@/components/primitives/IconAction';
import { COMMON_STRINGS } from '@/constants/strings/common';

export type AppBarAction = Omit<IconActionProps, 'color'>;

export interface AppBarProps {
  title: string;
  onBack?(): void;
  actions?: AppBarAction[];
  /** Shown at the end of the bar, before the actions. */
  accessory?: ReactNode;
}

export function AppBar({ title, onBack, actions = [], accessory }: AppBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-appBar"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="min-h-14 flex-row items-center px-1">
        {onBack && (
          <View>
            <IconAction
              icon="arrow-left"
              label={COMMON_STRINGS.back}
              color="onAppBar"
              onPress={onBack}
            />
          </View>
        )}
        <AppText
          role="heading"
          variant="titleLarge"
          color="onAppBar"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className={onBack ? 'flex-1 px-1' : 'flex-1 px-3'}
        >
          {title}
        </AppText>
        {accessory}
        {actions.map((action) => (
          <IconAction key={action.label} {...action} color="onAppBar" />
        ))}
      </View>
    </View>
  );
}
