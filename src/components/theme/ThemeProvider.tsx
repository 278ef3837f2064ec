import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Glyph } from '@/components/primitives/Icon';
import { useAppColorScheme } from '@/hooks/settings/useAppColorScheme';
import { useSettings } from '@/hooks/settings/useSettings';
import { ThemedRoot } from './ThemedRoot';
import { createPaperTheme } from './themes';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Glyph name={name} size={size} color={color} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useAppColorScheme();
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const { theme } = useSettings();
  // Native alerts and pickers take their theme from this call.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <ThemedRoot>
      {/* The app bar is dark in both themes. */}
      <StatusBar style="light" />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemedRoot>
  );
}
