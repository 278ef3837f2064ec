import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { AppBar } from '@/components/navigation/AppBar';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EmptyState } from './EmptyState';

/** Replaces the screens after a render error. The stores live above the boundary. */
export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1">
      <AppBar title={COMMON_STRINGS.appName} />
      <EmptyState
        icon="alert-circle-outline"
        title={COMMON_STRINGS.crashTitle}
        message={COMMON_STRINGS.crashMessage}
        action={{ label: COMMON_STRINGS.crashAction, onPress: resetErrorBoundary }}
      />
    </View>
  );
}
