import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/primitives/Chip';
import type { IconName } from '@/components/primitives/Icon';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import type { NumberRange } from '@/models/settings';
import { IntegerDialog } from './InputDialog';

interface MinutesChipProps {
  label: string;
  icon: IconName;
  hint: string;
  range: NumberRange;
  value: number;
  onChange(value: number): void;
}

/** A number of minutes that rarely changes, edited in a dialog. */
export function MinutesChip({
  label,
  icon,
  onChange,
  ...dialogProps
}: MinutesChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const unit = SETTINGS_STRINGS.minutesUnit;
  return (
    <>
      <Chip
        icon={icon}
        label={`${label}: ${dialogProps.value} ${unit}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IntegerDialog
          {...dialogProps}
          title={label}
          label={SETTINGS_STRINGS.minutesLabel}
          unit={unit}
          onSubmit={(minutes) => {
            onChange(minutes);
            return true;
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
