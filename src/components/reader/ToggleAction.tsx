import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';

interface ToggleActionProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** A 48 dp icon button that stays filled while its tool is on. */
export function ToggleAction({ icon, label, isOn, onPress }: ToggleActionProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      borderRadius={TOUCH_TARGET_SIZE / 2}
      className={`w-12 items-center justify-center rounded-full ${isOn ? 'bg-primary' : 'bg-transparent'}`}
      onPress={onPress}
    >
      <Icon name={icon} color={isOn ? 'onPrimary' : 'primary'} />
    </Touchable>
  );
}
