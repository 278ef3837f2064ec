import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '@/components/navigation/AppBar';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error, and recovers by mounting its children again. The stores live above it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1">
        <AppBar title={COMMON_STRINGS.appName} />
        <EmptyState
          icon="alert-circle-outline"
          title={COMMON_STRINGS.crashTitle}
          message={COMMON_STRINGS.crashMessage}
          action={{
            label: COMMON_STRINGS.crashAction,
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}
