import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { TYPE_SCALE, type TypeVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
}

/** Text in the app's type scale and colour tokens. `className` is for layout only. */
export function AppText(props: AppTextProps): ReactElement {
  const { variant = 'bodyLarge', color = 'onSurface', style, className, ...textProps } = props;
  const colors = useColors();
  return (
    <Text
      {...textProps}
      className={className}
      style={[TYPE_SCALE[variant], { color: colors[color] }, style]}
    />
  );
}
