import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { IconCircle, type IconName } from '@/components/primitives/Icon';
import { COMMON_STRINGS } from '@/constants/strings/common';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconCircle name={icon} size={72} />
      <AppText variant="titleLarge" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" className="mb-3 max-w-80 text-center">
        {message}
      </AppText>
      {action && <AppButton {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator size="large" accessibilityLabel={COMMON_STRINGS.loading} />
    </View>
  );
}

export function LoadFailedState({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <EmptyState
      icon="database-alert-outline"
      title={COMMON_STRINGS.loadFailedTitle}
      message={COMMON_STRINGS.loadFailedMessage}
      action={{ label: COMMON_STRINGS.retry, onPress: onRetry }}
    />
  );
}
