import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';

/** Returns the theme setting, or the system's scheme when the setting is "system". */
export function useAppColorScheme(): 'light' | 'dark' {
  const theme = useStore(useStores().settings, (state) => state.value.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}
