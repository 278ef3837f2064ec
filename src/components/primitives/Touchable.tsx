import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { guardPress } from './guardPress';

type AccessibilityProps = Pick<
  PressableProps,
  | 'role'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-selected'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

export interface TouchableProps extends AccessibilityProps {
  accessibilityLabel: string;
  onPress(): void;
  onLongPress?(): void;
  disabled?: boolean;
  /** Whether quick taps all count, as on a key or a stepper. Otherwise a double tap counts once. */
  isRepeatable?: boolean;
  /** Clips the ripple. */
  borderRadius?: number;
  /** Whether it fills the free space of its parent. */
  isFlexible?: boolean;
  /** Lays out and paints the content. */
  className?: string;
  testID?: string;
  children: ReactNode;
}

/** A pressable area of at least 48 dp with the platform's press feedback. */
export function Touchable(props: TouchableProps): ReactElement {
  const { borderRadius, isFlexible, className = '', children, role = 'button', ...rest } = props;
  const { onPress, isRepeatable, ...rippleProps } = rest;
  return (
    <TouchableRipple
      {...rippleProps}
      onPress={guardPress(onPress, isRepeatable)}
      role={role}
      borderless
      style={{ borderRadius, flexGrow: isFlexible ? 1 : 0, flexShrink: isFlexible ? 1 : 0 }}
    >
      {/* Under Yoga a growing child also stretches a parent that is sized by its content. */}
      <View className={`min-h-12 ${isFlexible ? 'grow' : 'grow-0'} ${className}`}>{children}</View>
    </TouchableRipple>
  );
}
