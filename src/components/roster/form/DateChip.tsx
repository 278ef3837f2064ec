import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/primitives/Chip';
import { TIME_STRINGS } from '@/constants/strings/time';
import type { TimeField } from '@/domain/rosterForm/entryDraft';
import { formatRelativeDay, formatShortDay, formatWeekday } from '@/domain/time/calendarDay';
import { useAdapters } from '@/hooks/appContext';
import type { FieldForm } from '@/hooks/roster/fieldForm';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface DateChipProps {
  form: FieldForm;
  field: TimeField;
  /** The label of `field`. */
  label: string;
  /** Replaces the weekday, where the chip is apart from its field. */
  prefix?: string;
}

/** The date of a time, which opens the picker. That of the first time moves the whole entry. */
export function DateChip({ form, field, label, prefix }: DateChipProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const todayEpochDay = useRosterToday();
  const isNarrow = useIsNarrowScreen();
  const [isOpen, setIsOpen] = useState(false);
  const epochDay = form.values.times[field]?.epochDay ?? form.values.epochDay;
  const dateText = formatRelativeDay(epochDay, todayEpochDay);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applyDate(pickedDay: number): void {
    setIsOpen(false);
    form.actions.dispatch(
      field === 'report' || field === 'periodStart'
        ? { type: 'setDate', epochDay: pickedDay }
        : { type: 'setTimeDate', field, epochDay: pickedDay },
    );
  }

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : 'calendar'}
        label={`${prefix ?? formatWeekday(epochDay)} ${formatShortDay(epochDay, todayEpochDay)}`}
        accessibilityLabel={TIME_STRINGS.formatDateChip(label, dateText)}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={{ epochDay, minuteOfDay: 0 }}
          onPick={(value) => applyDate(value.epochDay)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
