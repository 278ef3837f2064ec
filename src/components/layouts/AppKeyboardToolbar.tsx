import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';
import type { ColorTokens } from '@/constants/colors';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useColors } from '@/hooks/useColors';

function createToolbarColors(
  colors: ColorTokens,
): Record<'primary' | 'disabled' | 'background' | 'ripple', string> {
  const { primary, outline, surface, primaryContainer } = colors;
  return { primary, disabled: outline, background: surface, ripple: primaryContainer };
}

/** iOS's number pad has no key that closes it. Android's has. */
export function AppKeyboardToolbar(): ReactElement | null {
  const toolbarColors = createToolbarColors(useColors());
  if (Platform.OS !== 'ios') return null;
  return (
    <KeyboardToolbar theme={{ light: toolbarColors, dark: toolbarColors }}>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
      <KeyboardToolbar.Done text={COMMON_STRINGS.done} />
    </KeyboardToolbar>
  );
}
