import type { ReactElement, ReactNode } from 'react';
import { Appbar } from 'react-native-paper';
import { AppText } from '@/components/primitives/AppText';
import { IconAction, type IconActionProps } from '@/components/primitives/IconAction';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useColors } from '@/hooks/useColors';

export type AppBarAction = Omit<IconActionProps, 'color'>;

export interface AppBarProps {
  title: string;
  onBack?(): void;
  actions?: AppBarAction[];
  /** Shown at the end of the bar, before the actions. */
  accessory?: ReactNode;
}

export function AppBar({ title, onBack, actions = [], accessory }: AppBarProps): ReactElement {
  const colors = useColors();
  return (
    <Appbar.Header mode="small" style={{ backgroundColor: colors.appBar }}>
      {onBack && (
        <IconAction
          icon="arrow-left"
          label={COMMON_STRINGS.back}
          color="onAppBar"
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant="titleLarge"
        color="onAppBar"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className={onBack ? 'flex-1 px-1' : 'flex-1 px-3'}
      >
        {title}
      </AppText>
      {accessory}
      {actions.map((action) => (
        <IconAction key={action.label} {...action} color="onAppBar" />
      ))}
    </Appbar.Header>
  );
}
