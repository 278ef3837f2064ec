import { useTheme } from 'react-native-paper';
import { COLORS, type ColorTokens } from '@/constants/colors';

export function useColors(): ColorTokens {
  return COLORS[useTheme().dark ? 'dark' : 'light'];
}
