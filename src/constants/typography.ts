/** Each weight is its own family, because Android ignores fontWeight on a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
};

export interface TypeStyle {
  fontFamily: string;
  fontWeight: 'normal';
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

function createTypeStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle {
  const fontFamily = FONT_FAMILIES[weight];
  return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing };
}

/** The Material 3 type scale. displayLarge is a result's headline; labelSmall its uppercase label. */
export const TYPE_SCALE = {
  displayLarge: createTypeStyle('bold', 56, 66),
  displayMedium: createTypeStyle('bold', 44, 54),
  displaySmall: createTypeStyle('bold', 34, 44),
  headlineLarge: createTypeStyle('bold', 28, 36),
  headlineMedium: createTypeStyle('semiBold', 26, 34),
  headlineSmall: createTypeStyle('bold', 22, 28),
  titleLarge: createTypeStyle('bold', 20, 26),
  titleMedium: createTypeStyle('bold', 16, 22),
  titleSmall: createTypeStyle('bold', 14, 20),
  bodyLarge: createTypeStyle('regular', 16, 22),
  bodyMedium: createTypeStyle('regular', 14, 20),
  bodySmall: createTypeStyle('regular', 13, 18),
  labelLarge: createTypeStyle('bold', 15, 20),
  labelMedium: createTypeStyle('semiBold', 14, 18),
  labelSmall: createTypeStyle('bold', 12, 16, 0.6),
};

export type TypeVariant = keyof typeof TYPE_SCALE;
