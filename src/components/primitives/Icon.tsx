import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Icons are decoration: the control around one carries the accessibility label. */
export function Glyph(props: { name: IconName; size: number; color?: string }): ReactElement {
  return <MaterialCommunityIcons {...props} aria-hidden allowFontScaling={false} />;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={useColors()[color]} />;
}

/** An icon in a tinted circle of diameter `size`. */
export function IconCircle({ name, size = 40 }: Omit<IconProps, 'color'>): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-primaryContainer"
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color="onPrimaryContainer" />
    </View>
  );
}
