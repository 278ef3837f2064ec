import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { FONT_FAMILIES } from '@/constants/typography';
import type { TextRun } from '@/domain/documents/textRuns';
import { useAppColorScheme } from '@/hooks/settings/useAppColorScheme';
import { useColors } from '@/hooks/useColors';
import { HIGHLIGHT_TOKENS } from './highlightColors';

/** A hexadecimal alpha that keeps light text on a highlight above a contrast of 4.5. */
const DARK_HIGHLIGHT_ALPHA = '52';

function getTestId({ isSelectedMatch, isMatch, color, isRevoked }: TextRun): string | undefined {
  if (isMatch) return isSelectedMatch ? 'selected-match' : 'search-match';
  if (color) return `highlight-${color}`;
  return isRevoked ? 'revoked-text' : undefined;
}

/** Draws runs inside an `AppText`, whose font and size they inherit. */
export function RunText({ runs }: { runs: readonly TextRun[] }): ReactElement {
  const colors = useColors();
  const highlightAlpha = useAppColorScheme() === 'dark' ? DARK_HIGHLIGHT_ALPHA : '';

  function getColorStyle({
    isSelectedMatch,
    isMatch,
    color,
    isRevoked,
  }: TextRun): TextStyle | null {
    if (isSelectedMatch) return { backgroundColor: colors.primary, color: colors.onPrimary };
    if (isMatch)
      return { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer };
    if (color) {
      return {
        backgroundColor: colors[HIGHLIGHT_TOKENS[color]] + highlightAlpha,
        color: colors.onSurface,
      };
    }
    return isRevoked ? { color: colors.onSurfaceVariant } : null;
  }

  return (
    <>
      {runs.map((run, runIndex) => (
        <Text
          key={runIndex}
          testID={getTestId(run)}
          style={[
            getColorStyle(run),
            run.isMarker && { fontFamily: FONT_FAMILIES.bold },
            run.isRevoked && { textDecorationLine: 'line-through' },
          ]}
        >
          {run.text}
        </Text>
      ))}
    </>
  );
}
