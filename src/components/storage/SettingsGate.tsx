import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/layouts/EmptyState';
import { SCREEN_STYLES } from '@/components/layouts/Screen';
import { AppBar } from '@/components/navigation/AppBar';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { STORAGE_STRINGS as STRINGS } from '@/constants/strings/storage';
import { useAdapters, useStores } from '@/hooks/appContext';
import { loadStartupStores } from '@/stores/createStores';

/** Replaces every screen while the settings are unread: the defaults could give a late cut-off. */
export function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  const { confirm } = useAdapters();
  const stores = useStores();
  const status = useStore(stores.settings, (state) => state.status);
  if (status !== 'unreadable' && status !== 'damaged') return children;

  /** The write quarantines the damaged text, and starts from the defaults. */
  async function resetSettings(): Promise<void> {
    const isConfirmed = await confirm({ ...STRINGS.confirmResetSettings, isDestructive: true });
    if (isConfirmed) await stores.settings.getState().update((settings) => settings);
  }

  const action =
    status === 'damaged'
      ? { label: STRINGS.resetSettings, onPress: resetSettings }
      : { label: COMMON_STRINGS.retry, onPress: () => loadStartupStores(stores) };
  return (
    <View className="flex-1 bg-background">
      <AppBar title={COMMON_STRINGS.appName} />
      <ScrollView contentContainerStyle={SCREEN_STYLES.content}>
        <EmptyState
          icon="database-alert-outline"
          title={STRINGS.settingsFailedTitle}
          message={STRINGS.settingsFailedMessage}
          action={action}
        />
      </ScrollView>
    </View>
  );
}
