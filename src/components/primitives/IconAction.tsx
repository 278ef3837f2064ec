import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/colors';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  disabled?: boolean;
  /** Whether quick taps all count, as on "next" and "previous". */
  isRepeatable?: boolean;
}

/** A 48 dp icon button. */
export function IconAction(props: IconActionProps): ReactElement {
  const { icon, label, onPress, color = 'primary', disabled, isRepeatable } = props;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      disabled={disabled}
      isRepeatable={isRepeatable}
      borderRadius={TOUCH_TARGET_SIZE / 2}
      className={`w-12 items-center justify-center ${disabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
