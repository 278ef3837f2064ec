import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import type { ColorToken } from '@/constants/colors';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { guardPress } from './guardPress';
import type { IconName } from './Icon';

export interface AppButtonProps {
  label: string;
  onPress(): void;
  mode?: 'contained' | 'outlined' | 'text';
  icon?: IconName;
  /** The label's colour, on an outlined or text button. */
  color?: ColorToken;
  disabled?: boolean;
  /** Whether it shares the width of a row with its siblings. */
  isFlexible?: boolean;
  /** Narrows the button to its label, down to the touch target's size. */
  isCompact?: boolean;
}

export function AppButton(props: AppButtonProps): ReactElement {
  const { label, onPress, mode = 'contained', icon, color, disabled, isFlexible } = props;
  const colors = useColors();
  return (
    <Button
      mode={mode}
      icon={icon}
      compact={isFlexible || props.isCompact}
      disabled={disabled}
      onPress={guardPress(onPress)}
      accessibilityLabel={label}
      textColor={color && colors[color]}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, isFlexible && styles.flexible]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET_SIZE / 2 },
  flexible: { flexGrow: 1 },
  content: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
});
