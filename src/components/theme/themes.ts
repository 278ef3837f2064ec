import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS } from '@/constants/colors';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';

const PAPER_FONTS = {
  ...configureFonts({ config: TYPE_SCALE }),
  default: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
} as const;

/** Sets every Material 3 role from the tokens, so that none of Paper's default purple shows. */
export function createPaperTheme(scheme: keyof typeof COLORS): MD3Theme {
  const colors = COLORS[scheme];
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, onSurface } = colors;
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: PAPER_FONTS,
    colors: {
      ...colors,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      onErrorContainer: colors.error,
      onBackground: onSurface,
      surfaceVariant: colors.outlineVariant,
      // The suffixes are Material's opacities: 12%, 38% and 50%.
      surfaceDisabled: `${onSurface}1F`,
      onSurfaceDisabled: `${onSurface}61`,
      backdrop: `${colors.scrim}80`,
      shadow: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: keyof typeof COLORS): Theme {
  const colors = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
