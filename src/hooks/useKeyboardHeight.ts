import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the keyboard covers, which is 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
