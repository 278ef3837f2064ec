import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '@/components/primitives/DoubleTapGuard';
import { COLORS, type ColorTokens } from '@/constants/colors';
import { useAppColorScheme } from '@/hooks/settings/useAppColorScheme';

function createColorVariables(colors: ColorTokens): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(COLORS.light),
  dark: createColorVariables(COLORS.dark),
};

/** The root view of a window or modal. It defines the variables behind the colour classes. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 overflow-hidden" style={COLOR_VARIABLES[useAppColorScheme()]}>
      <View className="flex-1 bg-background">{children}</View>
      <DoubleTapGuard />
    </View>
  );
}
