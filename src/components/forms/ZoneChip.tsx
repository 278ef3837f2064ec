import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/primitives/Chip';
import type { IconName } from '@/components/primitives/Icon';
import { ZonePicker, type ZonePickerProps } from './ZonePicker';

interface ZoneChipProps extends Omit<ZonePickerProps, 'onDismiss'> {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
}

/** A chip that opens the zone picker. */
export function ZoneChip(props: ZoneChipProps): ReactElement {
  const { label, accessibilityLabel, icon = 'earth', ...pickerProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ZonePicker {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
