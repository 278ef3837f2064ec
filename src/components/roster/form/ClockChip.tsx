import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { Chip } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { type RosterClock, rosterClockSchema } from '@/models/rosterChoices';

interface ClockChipProps {
  clock: RosterClock;
  onChange(clock: RosterClock): void;
}

/** Names the clock of the times beside it, and opens the choice of another. */
export function ClockChip({ clock, onChange }: ClockChipProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : 'earth'}
        label={STRINGS.clockChips[clock]}
        accessibilityLabel={STRINGS.formatClockChip(STRINGS.clocks[clock])}
        onPress={openDialog}
      />
      {isOpen && (
        <ChoiceDialog
          label={STRINGS.clock}
          values={rosterClockSchema.options}
          valueLabels={STRINGS.clocks}
          valueHints={STRINGS.clockHints}
          value={clock}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
