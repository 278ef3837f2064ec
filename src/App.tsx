import './global.css';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppKeyboardToolbar } from '@/components/layouts/AppKeyboardToolbar';
import { AppSnackbar } from '@/components/layouts/AppSnackbar';
import { ErrorFallback } from '@/components/layouts/ErrorFallback';
import { SettingsGate } from '@/components/storage/SettingsGate';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { AppContext } from '@/hooks/appContext';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/screens/RootNavigator';
import type { Adapters } from '@/services/adapters';
import { createStores } from '@/stores/createStores';

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [context] = useState(() => ({ adapters, stores: createStores(adapters) }));
  const isReady = useStartup(context.stores);
  if (!isReady) return null;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              {/* Dialogs open in this host, so the keyboard toolbar lies above their backdrop. */}
              <Portal.Host>
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <SettingsGate>
                    <RootNavigator />
                  </SettingsGate>
                </ErrorBoundary>
              </Portal.Host>
              <AppKeyboardToolbar />
              <AppSnackbar />
              <adapters.pdfTextExtractor.Host />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
