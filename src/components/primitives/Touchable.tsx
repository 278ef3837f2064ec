import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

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
  return (
    <TouchableRipple
      {...rest}
      role={role}
      borderless
      style={{ borderRadius, flexGrow: isFlexible ? 1 : 0, flexShrink: isFlexible ? 1 : 0 }}
    >
      <View className={`min-h-12 grow ${className}`}>{children}</View>
    </TouchableRipple>
  );
}
