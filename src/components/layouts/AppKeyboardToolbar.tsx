import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { KeyboardToolbar } from 'react-native-keyboard-controller';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useColors } from '@/hooks/useColors';

/** The height that the toolbar adds to the keyboard. */
export const KEYBOARD_TOOLBAR_HEIGHT = Platform.OS === 'ios' ? 42 : 0;

type ToolbarButtonProps = Pick<PressableProps, 'children' | 'onPress' | 'disabled' | 'style'>;

/** The library's own buttons have English accessibility labels. */
function createToolbarButton(label: string): (props: ToolbarButtonProps) => ReactElement {
  return function ToolbarButton({ children, onPress, disabled, style }) {
    return (
      <Pressable
        role="button"
        accessibilityLabel={label}
        hitSlop={8}
        {...{ onPress, disabled, style }}
      >
        {children}
      </Pressable>
    );
  };
}

const PreviousButton = createToolbarButton(COMMON_STRINGS.previousField);
const NextButton = createToolbarButton(COMMON_STRINGS.nextField);
const DoneButton = createToolbarButton(COMMON_STRINGS.closeKeyboard);

/** iOS's number pad has no key that closes it. Android's has. */
export function AppKeyboardToolbar(): ReactElement | null {
  const { primary, outline, surface, primaryContainer } = useColors();
  if (Platform.OS !== 'ios') return null;
  const toolbarColors = {
    primary,
    disabled: outline,
    background: surface,
    ripple: primaryContainer,
  };
  return (
    <KeyboardToolbar theme={{ light: toolbarColors, dark: toolbarColors }}>
      <KeyboardToolbar.Prev button={PreviousButton} />
      <KeyboardToolbar.Next button={NextButton} />
      <KeyboardToolbar.Done button={DoneButton} text={COMMON_STRINGS.ok} />
    </KeyboardToolbar>
  );
}
